import { byStart } from "../events/kinds.js";
import { addDays, dayOf, daysFrom, minutesIn, overlaps, spanOfDays } from "../time/days.js";

export const USAGE_DAYS = 30;
export const OUTLOOK_DAYS = 14;

/** Spans that overlap or touch become one, so that no minute counts twice. */
function joinSpans(spans) {
  const joined = [];
  for (const { start, end } of [...spans].sort(byStart)) {
    const last = joined.at(-1);
    if (!last || start > last.end) joined.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return joined;
}

const partsWithin = (spans, window) =>
  spans
    .filter((span) => overlaps(span, window))
    .map(({ start, end }) => ({
      start: start > window.start ? start : window.start,
      end: end < window.end ? end : window.end,
    }));

const hoursOf = (spans) => spans.reduce((total, span) => total + minutesIn(span), 0) / 60;

/** The days of recent use: the last 30, today included. */
export const usageSpan = (now, zone) =>
  spanOfDays(addDays(dayOf(now, zone), 1 - USAGE_DAYS), USAGE_DAYS, zone);

/**
 * What a resource's reservations say at `now`: the `current` one, when it is `freeAt` (null if it is free),
 * the `next` to begin, its use so far in the last 30 days, and the taken parts of each coming day.
 */
export function resourceUsage(reservations, now, zone) {
  const taken = joinSpans(reservations);
  const isUnderWay = ({ start, end }) => start <= now && now < end;
  const recent = { start: usageSpan(now, zone).start, end: now };
  const past = partsWithin(taken, recent);
  const wasUsedOn = (day) => past.some((span) => overlaps(span, spanOfDays(day, 1, zone)));
  return {
    current: reservations.find(isUnderWay) ?? null,
    freeAt: taken.find(isUnderWay)?.end ?? null,
    next: taken.find(({ start }) => start > now) ?? null,
    hoursUsed: hoursOf(past),
    daysUsed: daysFrom(dayOf(recent.start, zone), USAGE_DAYS).filter(wasUsedOn).length,
    outlook: daysFrom(dayOf(now, zone), OUTLOOK_DAYS).map((day) => {
      const span = spanOfDays(day, 1, zone);
      const parts = partsWithin(taken, span);
      return { day, span, parts, hours: hoursOf(parts) };
    }),
  };
}
