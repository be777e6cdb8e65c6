import { readingOf } from "@fieldplan/replica";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";

/** The conversations that are in front of the user, and so need no toast. */
export const conversationsOnShow = new Set();

function watchAppState(notify) {
  const listener = AppState.addEventListener("change", notify);
  return () => listener.remove();
}

/** Raises the viewer's read mark from `readUpTo` to `shownUpTo`, but only while they can see the thread. */
export default function useReading(conversationId, { readUpTo, shownUpTo }) {
  const replica = useReplica();
  const userId = useViewer().user.id;
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
  const isLooking = useIsFocused() && isInFront;

  useEffect(() => {
    if (!isLooking) return undefined;
    conversationsOnShow.add(conversationId);
    return () => void conversationsOnShow.delete(conversationId);
  }, [conversationId, isLooking]);

  useEffect(() => {
    if (isLooking && shownUpTo > readUpTo)
      replica.saveAll([readingOf(conversationId, userId, shownUpTo)]).catch(console.warn);
  }, [replica, conversationId, userId, isLooking, readUpTo, shownUpTo]);
}
