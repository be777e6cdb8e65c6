import { addDays, dayOf, nowAndNext } from "@fieldplan/domain";
import { useMemo } from "react";
import useViewer from "../store/useViewer";
import useOwnEvents from "./useOwnEvents";

// A job that was started before a long weekend is still in hand after it.
const DAYS_BACK = 4;

export default function useNowAndNext(now) {
  const { zone } = useViewer();
  const { data } = useOwnEvents(addDays(dayOf(now, zone), -DAYS_BACK), DAYS_BACK + 1);
  return useMemo(() => nowAndNext(data ?? [], now, zone), [data, now, zone]);
}
