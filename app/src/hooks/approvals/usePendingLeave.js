import { LOOKUP, canDecideLeave } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

/** The leave requests that wait for this user's decision, earliest first. */
export default function usePendingLeave() {
  const { user } = useViewer();
  return useLiveQuery(
    ["event", "user", "team"],
    async (replica) =>
      (await replica.naming("event", LOOKUP.pendingLeave)).filter((leave) =>
        canDecideLeave(user, leave, replica.directory),
      ),
    [user],
  );
}
