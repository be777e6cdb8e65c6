import { dayOf } from "../time/days.js";
import { byStart, isOpen, isWork } from "./kinds.js";

/**
 * The work in hand and the work to come, out of one person's events. `current` is the job marked as
 * started, else one whose time it is, else today's latest that was left undone. `next` starts later today.
 */
export function nowAndNext(events, now, zone) {
  const today = dayOf(now, zone);
  const open = events.filter((event) => isWork(event) && isOpen(event)).sort(byStart);
  const startsToday = (event) => dayOf(event.start, zone) === today;
  const begun = open.filter((event) => event.start <= now);
  const current =
    open.findLast((event) => event.status === "in_progress") ??
    begun.findLast((event) => event.end > now) ??
    begun.findLast(startsToday) ??
    null;
  const next = open.find((event) => event !== current && event.start > now && startsToday(event)) ?? null;
  return { current, next };
}
