import { listConversations } from "@fieldplan/replica";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

/** The viewer's `{ conversation, latest, unread, at }`, newest first, or undefined while they load. */
export default function useConversations() {
  const userId = useViewer().user.id;
  const read = (replica) => replica.read(listConversations, userId);
  return useLiveQuery(["conversation", "message", "readMark"], read, [userId]).data;
}
