// An instant is ISO 8601 text in UTC (or milliseconds), a day is "YYYY-MM-DD", a time is "HH:mm", and a span
// is a half-open `{ start, end }` of instants. Instants of this form sort as text.
import { DAY_MS, MINUTE_MS, instantOfWallClock, offsetAt } from "./zone.js";

export const toMs = (instant) => (typeof instant === "number" ? instant : Date.parse(instant));
export const toInstant = (ms) => new Date(ms).toISOString();

/** What the zone's clocks read at an instant, as if that reading were UTC. */
export function wallClockMs(instant, zone) {
  const ms = toMs(instant);
  return ms + offsetAt(ms, zone);
}

const utcMidnight = (day) => Date.parse(`${day}T00:00:00.000Z`);

export const dayOf = (instant, zone) => toInstant(wallClockMs(instant, zone)).slice(0, 10);
export const timeOf = (instant, zone) => toInstant(wallClockMs(instant, zone)).slice(11, 16);
export const minutesOfTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const timeOfMinutes = (minutes) => toInstant(minutes * MINUTE_MS).slice(11, 16);

export const instantAtMinute = (day, minutes, zone) =>
  toInstant(instantOfWallClock(utcMidnight(day) + minutes * MINUTE_MS, zone));
export const instantAt = (day, time, zone) => instantAtMinute(day, minutesOfTime(time), zone);
export const startOfDay = (day, zone) => instantAtMinute(day, 0, zone);

export const addDays = (day, count) => toInstant(utcMidnight(day) + count * DAY_MS).slice(0, 10);
export const addMinutes = (instant, minutes) => toInstant(toMs(instant) + minutes * MINUTE_MS);
export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
export const daysFrom = (day, count) => Array.from({ length: count }, (_, index) => addDays(day, index));

/** 0 is Sunday, as in a company's `weekStart`. */
export const weekdayOf = (day) => new Date(utcMidnight(day)).getUTCDay();
export const startOfWeek = (day, weekStart) => addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

export const spanOfDays = (day, count, zone) => ({
  start: startOfDay(day, zone),
  end: startOfDay(addDays(day, count), zone),
});

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;
export const minutesIn = (span) => (toMs(span.end) - toMs(span.start)) / MINUTE_MS;
export const lastDayOf = (span, zone) => dayOf(toMs(span.end) - 1, zone);
export const isMidnight = (instant, zone) => startOfDay(dayOf(instant, zone), zone) === instant;
