import { dayOf, daysBetween, lastDayOf, minutesIn, minutesOfTime, overlaps, timeOf } from "../time/days.js";
import { workingSpanOf } from "./slots.js";

const DAY_MINUTES = 24 * 60;

/** Where a span lies on one day's clock, in minutes from midnight. */
export function clockExtent({ start, end }, day, zone) {
  const minuteOf = (instant) => {
    const itsDay = dayOf(instant, zone);
    if (itsDay === day) return minutesOfTime(timeOf(instant, zone));
    return itsDay < day ? 0 : DAY_MINUTES;
  };
  return { from: minuteOf(start), to: minuteOf(end) };
}

/** Which days a span touches, counted from `firstDay`. */
export const dayExtent = (span, firstDay, zone) => ({
  from: daysBetween(firstDay, dayOf(span.start, zone)),
  to: daysBetween(firstDay, lastDayOf(span, zone)) + 1,
});

/** The whole hours that a day's board shows: working hours, widened for whatever falls outside them. */
export function hoursShown(spans, day, company) {
  let [from, to] = [minutesOfTime(company.workdayStart), minutesOfTime(company.workdayEnd)];
  for (const span of spans) {
    const extent = clockExtent(span, day, company.timezone);
    if (extent.to - extent.from < DAY_MINUTES)
      [from, to] = [Math.min(from, extent.from), Math.max(to, extent.to)];
  }
  return { from: Math.floor(from / 60) * 60, to: Math.ceil(to / 60) * 60 };
}

/** Gives each `{ left, width }` the first `lane` in which it covers no other. */
export function stackInLanes(boxes) {
  const laneEnds = [];
  return [...boxes]
    .sort((a, b) => a.left - b.left)
    .map((box) => {
      const open = laneEnds.findIndex((end) => end <= box.left + 0.01);
      const lane = open === -1 ? laneEnds.length : open;
      laneEnds[lane] = box.left + box.width;
      return { ...box, lane };
    });
}

export const workingSpansOf = (days, company) =>
  days.map((day) => workingSpanOf(day, company)).filter(Boolean);

/** The share of working time that work takes. Above 1, the holder is overbooked. */
export function loadOf(blocks, workingSpans) {
  let [booked, capacity] = [0, 0];
  for (const hours of workingSpans) {
    capacity += minutesIn(hours);
    for (const { start, end } of blocks.filter((block) => block.claim === "work" && overlaps(block, hours)))
      booked += minutesIn({
        start: start > hours.start ? start : hours.start,
        end: end < hours.end ? end : hours.end,
      });
  }
  return capacity && booked / capacity;
}
