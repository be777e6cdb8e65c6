import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import useReplica from "../store/useReplica";

/** Saves fields of a record outside a form, shows a refusal as a toast, and says whether it worked. */
export default function useQuickSave(entity, id) {
  const replica = useReplica();
  return async (fields) => {
    const { problems } = await replica.save(entity, id, fields);
    if (problems) showToast({ tone: "danger", text: problemText(problems[0]) });
    return !problems;
  };
}
