import { minutesOfTime, overlaps, spanOfDays, timeOf } from "@fieldplan/domain";

export const HOUR_HEIGHT = 56;
export const GUTTER_WIDTH = 40;
const DAY_MINUTES = 24 * 60;
// A shorter event is drawn this long, so that it can be read and tapped.
const LEAST_MINUTES = 30;

export const heightOf = (minutes) => (minutes * HOUR_HEIGHT) / 60;
export const minuteOf = (instant, zone) => minutesOfTime(timeOf(instant, zone));

function blockOf(event, span, zone) {
  const start = event.start <= span.start ? 0 : minuteOf(event.start, zone);
  const end = event.end >= span.end ? DAY_MINUTES : minuteOf(event.end, zone);
  const from = Math.min(start, DAY_MINUTES - LEAST_MINUTES);
  return { event, from, to: Math.max(end, from + LEAST_MINUTES) };
}

/** Runs of blocks that touch each other, in which each block takes the first lane that is free. */
function clustersOf(blocks) {
  const clusters = [];
  for (const block of blocks) {
    if (!clusters.at(-1)?.laneEnds.some((end) => end > block.from))
      clusters.push({ blocks: [], laneEnds: [] });
    const cluster = clusters.at(-1);
    const free = cluster.laneEnds.findIndex((end) => end <= block.from);
    const lane = free === -1 ? cluster.laneEnds.length : free;
    cluster.laneEnds[lane] = block.to;
    cluster.blocks.push({ ...block, lane });
  }
  return clusters;
}

function fitInto(mostLanes, { blocks, laneEnds }) {
  const lanes = Math.min(laneEnds.length, mostLanes);
  const placed = blocks.map((block) => ({ ...block, lanes }));
  if (laneEnds.length <= mostLanes) return placed;
  const lane = lanes - 1;
  const hidden = placed.filter((block) => block.lane >= lane);
  const to = Math.max(...hidden.map((block) => block.to));
  return [
    ...placed.filter((block) => block.lane < lane),
    { more: hidden.length, from: hidden[0].from, to, lane, lanes },
  ];
}

/**
 * One column of the week: its `allDay` events, and `blocks` of `{ event, from, to, lane, lanes }` in minutes
 * by the clock. What needs over `mostLanes` lanes is gathered into a block with a count, `more`.
 */
export function layOutDay(events, day, zone, mostLanes) {
  const span = spanOfDays(day, 1, zone);
  const touching = events.filter((event) => overlaps(event, span));
  // Logged hours cover the day's jobs, and in the grid would squeeze every one of them.
  const fillsDay = (event) =>
    event.allDay || event.type === "hours" || (event.start <= span.start && event.end >= span.end);
  const timed = touching
    .filter((event) => !fillsDay(event))
    .map((event) => blockOf(event, span, zone))
    .sort((a, b) => a.from - b.from || b.to - a.to);
  return {
    day,
    allDay: touching.filter(fillsDay),
    blocks: clustersOf(timed).flatMap((cluster) => fitInto(mostLanes, cluster)),
  };
}
