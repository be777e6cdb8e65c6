import { useCallback } from "react";
import { showToast } from "../../helpers/toast";
import { problemText } from "../../helpers/problems";
import useReplica from "../store/useReplica";

/** Gives `save(changes, options)`, which resolves to whether they were saved, and tells the user why not. */
export default function useChatSave() {
  const replica = useReplica();
  return useCallback(
    async (changes, options) => {
      const { problems } = await replica.saveAll(changes, options);
      if (problems) showToast({ tone: "danger", text: problemText(problems[0]) });
      return !problems;
    },
    [replica],
  );
}
