import { sameValue } from "../values.js";
import { isLeaveIn, isReserving } from "./kinds.js";

/** What an event takes out of everyone else's planning: resources, or a person on leave. Null if nothing. */
export function busyTimeOf(event) {
  const { start, end, resourceIds } = event;
  if (isReserving(event) && resourceIds.length > 0) return { start, end, resourceIds };
  if (isLeaveIn("approved", event)) return { start, end, resourceIds: [], userId: event.assigneeIds[0] };
  return null;
}

/** Whether `event` holds a reservation that the server has not yet granted in `confirmed`. */
export function isUnconfirmed(event, confirmed) {
  const wanted = isReserving(event) && busyTimeOf(event);
  return Boolean(wanted) && !sameValue(wanted, confirmed && busyTimeOf(confirmed));
}
