// A series is ordinary events that share a `seriesId`. Its rule is used once, to create them.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { LIMITS } from "../limits.js";
import { invalid } from "../problems.js";
import {
  addDays,
  addMinutes,
  dayOf,
  daysBetween,
  daysFrom,
  instantAt,
  minutesIn,
  startOfWeek,
  timeOf,
  weekdayOf,
} from "../time/days.js";
import { byStart } from "./kinds.js";
import { isSigned } from "./slip.js";

dayjs.extend(utc);

const UNITS = { daily: "day", weekly: "week", monthly: "month", yearly: "year" };
const LONGEST_INTERVAL = 99;

export const FREQUENCIES = Object.keys(UNITS);

const isCount = (value, max) => Number.isInteger(value) && value >= 1 && value <= max;

function checkRule(firstDay, { frequency, interval, weekdays, until, count }) {
  const max = LIMITS.occurrences;
  return [
    !isCount(interval, LONGEST_INTERVAL) &&
      invalid("repeat.interval", "whole_number", { max: LONGEST_INTERVAL }),
    frequency === "weekly" && !weekdays?.length && invalid("repeat.weekdays", "repeat_no_days"),
    until && until < firstDay && invalid("repeat.end", "repeat_ends_early"),
    !until && !isCount(count, max) && invalid("repeat.end", "whole_number", { max }),
  ].filter(Boolean);
}

/** Counted from the first day each time, so that a series on the 31st returns to it after a short month. */
function daysOfPeriod(firstDay, period, { frequency, interval, weekdays }, weekStart) {
  const day = dayjs
    .utc(firstDay)
    .add(period * interval, UNITS[frequency])
    .format("YYYY-MM-DD");
  if (frequency !== "weekly") return [day];
  return daysFrom(startOfWeek(day, weekStart), 7).filter(
    (other) => other >= firstDay && weekdays.includes(weekdayOf(other)),
  );
}

/**
 * @param rule `{ frequency, interval, weekdays }` and its end: the last day `until`, or else a `count`
 * @returns `{ days }` or `{ problems }`
 */
export function seriesDays(firstDay, rule, weekStart) {
  const problems = checkRule(firstDay, rule);
  if (problems.length > 0) return { problems };
  const days = [];
  for (let period = 0; ; period++) {
    for (const day of daysOfPeriod(firstDay, period, rule, weekStart)) {
      if (rule.until ? day > rule.until : days.length === rule.count)
        return days.length > 0 ? { days } : { problems: [invalid("repeat.end", "repeat_ends_early")] };
      if (days.push(day) > LIMITS.occurrences)
        return { problems: [invalid("repeat.end", "repeat_too_many", { max: LIMITS.occurrences })] };
    }
  }
}

/** The same wall-clock times, starting on another day. */
export function spanMovedTo(span, day, zone) {
  const start = instantAt(day, timeOf(span.start, zone), zone);
  const endDay = addDays(day, daysBetween(dayOf(span.start, zone), dayOf(span.end, zone)));
  const end = instantAt(endDay, timeOf(span.end, zone), zone);
  // A start in the hour that the clocks skip moves forward, and may pass its end.
  return { start, end: end > start ? end : addMinutes(start, minutesIn(span)) };
}

/** The later events of `event`'s series that "this and following" reaches: not the done or signed ones. */
export const followingIn = (series, event) =>
  series
    .filter((other) => byStart(other, event) > 0 && other.status !== "done" && !isSigned(other))
    .sort(byStart);

/**
 * Carries the change `fields` of `event` over to those `following` it, as `{ event, fields }` for each, itself
 * included. They come in an order in which none moves onto a time that another has yet to leave.
 */
export function seriesEdits(event, fields, following, zone) {
  const shift = fields.start ? daysBetween(dayOf(event.start, zone), dayOf(fields.start, zone)) : 0;
  const timesOf = (other) =>
    fields.start && spanMovedTo(fields, addDays(dayOf(other.start, zone), shift), zone);
  const edits = [
    { event, fields },
    ...following.map((other) => ({ event: other, fields: { ...fields, ...timesOf(other) } })),
  ];
  return fields.start > event.start ? edits.reverse() : edits;
}
