import { isCustomer } from "../roles.js";
import { addMinutes } from "../time/days.js";
import { isCancelled, isOpen, isWork } from "./kinds.js";

const COMING_MINUTES = 14 * 24 * 60;

/** Whether an event belongs on the user's own Day and Week. */
export function isOnScheduleOf(user, event) {
  if (isCustomer(user)) return event.customerId === user.customerId;
  return event.assigneeIds.length > 0 ? event.assigneeIds.includes(user.id) : event.createdBy === user.id;
}

/** How someone else's change alters the user's coming days: "added", "moved", "removed", or null. */
export function scheduleChangeFor(user, before, after, now) {
  const isTheirs = (event) =>
    Boolean(event) && isWork(event) && !isCancelled(event) && event.assigneeIds.includes(user.id);
  const isComing = (event) =>
    isTheirs(event) && isOpen(event) && event.end > now && event.start < addMinutes(now, COMING_MINUTES);
  if (!isComing(before) && !isComing(after)) return null;
  if (!isTheirs(before)) return "added";
  if (!isTheirs(after)) return "removed";
  return before.start !== after.start || before.end !== after.end ? "moved" : null;
}
