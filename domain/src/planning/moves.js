import {
  addDays,
  addMinutes,
  dayOf,
  instantAt,
  minutesIn,
  startOfDay,
  timeOf,
  toInstant,
  toMs,
} from "../time/days.js";
import { MINUTE_MS } from "../time/zone.js";
import { unique } from "../values.js";
import { SNAP_MINUTES } from "./slots.js";

const SNAP_MS = SNAP_MINUTES * MINUTE_MS;

const snapped = (instant, minutes) =>
  toInstant(Math.round((toMs(instant) + minutes * MINUTE_MS) / SNAP_MS) * SNAP_MS);

export const startingAt = (span, start) => ({ start, end: addMinutes(start, minutesIn(span)) });

/** A wobble of the hand on the way to another row is not a move, so 09:10 stays 09:10. */
export function movedByMinutes(event, minutes) {
  const stays = event.allDay || Math.abs(minutes) < SNAP_MINUTES / 2;
  return startingAt(event, stays ? event.start : snapped(event.start, minutes));
}

/** Keeps the time on the clock, and whole days whole, across a clock change. */
export function movedByDays(event, days, zone) {
  if (days === 0) return { start: event.start, end: event.end };
  const later = (instant) => addDays(dayOf(instant, zone), days);
  if (event.allDay)
    return { start: startOfDay(later(event.start), zone), end: startOfDay(later(event.end), zone) };
  return startingAt(event, instantAt(later(event.start), timeOf(event.start, zone), zone));
}

export function resizedByMinutes({ start, end }, minutes) {
  const [wanted, shortest] = [snapped(end, minutes), addMinutes(start, SNAP_MINUTES)];
  return { start, end: wanted > shortest ? wanted : shortest };
}

/** `ids` with one holder in another's place. Either may be null, to only add or only take off. */
export const handedOver = (ids, fromId, toId) =>
  unique(ids.includes(fromId) ? ids.map((id) => (id === fromId ? toId : id)) : [...ids, toId]).filter(
    Boolean,
  );
