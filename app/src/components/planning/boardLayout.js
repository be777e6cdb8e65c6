import {
  clashingIds,
  clockExtent,
  dayExtent,
  formatDay,
  hoursShown,
  loadOf,
  movedByDays,
  movedByMinutes,
  resizedByMinutes,
  stackInLanes,
  timeOfMinutes,
  workingSpansOf,
} from "@fieldplan/domain";

export const LANE_HEIGHT = 48;
export const ROW_PADDING = 4;
const NARROWEST = { block: 44, hour: 72, day: 104 };

// An axis lays spans out as `{ left, width }`, and turns a drag of `dx` pixels back into a span.
function hoursAxis(day, blocks, company, room) {
  const { from, to } = hoursShown(blocks, day, company);
  const scale = Math.max(NARROWEST.hour / 60, room / (to - from));
  const xOf = (minute) => (Math.min(Math.max(minute, from), to) - from) * scale;
  return {
    width: xOf(to),
    columnWidth: 60 * scale,
    labels: Array.from({ length: (to - from) / 60 }, (_, hour) => timeOfMinutes(from + hour * 60)),
    boxOf(span) {
      const extent = clockExtent(span, day, company.timezone);
      const width = Math.max(xOf(extent.to) - xOf(extent.from), NARROWEST.block);
      return { left: Math.min(xOf(extent.from), xOf(to) - width), width };
    },
    moved: (event, dx) => movedByMinutes(event, dx / scale),
    resized: (event, dx) => resizedByMinutes(event, dx / scale),
  };
}

function daysAxis(days, { timezone }, room) {
  const columnWidth = Math.max(NARROWEST.day, room / days.length);
  const xOf = (index) => Math.min(Math.max(index, 0), days.length) * columnWidth;
  return {
    width: xOf(days.length),
    columnWidth,
    labels: days.map((day) => formatDay(day)),
    boxOf(span) {
      const { from, to } = dayExtent(span, days[0], timezone);
      return { left: xOf(from), width: xOf(to) - xOf(from) };
    },
    moved: (event, dx) => movedByDays(event, Math.round(dx / columnWidth), timezone),
  };
}

/** Places every row and block of a board that has `room` pixels beside its names. */
export default function boardLayout({ rows, days }, company, room) {
  const allBlocks = rows.flatMap(({ blocks }) => blocks);
  const axis =
    days.length === 1 ? hoursAxis(days[0], allBlocks, company, room) : daysAxis(days, company, room);
  const workingSpans = workingSpansOf(days, company);
  let height = 0;
  const placed = rows.map(({ holder, blocks }) => {
    const clashing = new Set(clashingIds(blocks));
    const boxes = stackInLanes(
      blocks.map((block) => ({ ...axis.boxOf(block), block, clashes: clashing.has(block.id) })),
    );
    const lanes = boxes.reduce((most, { lane }) => Math.max(most, lane + 1), 1);
    const row = {
      id: holder?.id ?? null,
      holder,
      boxes,
      top: height,
      height: lanes * LANE_HEIGHT + 2 * ROW_PADDING,
      load: loadOf(blocks, workingSpans),
    };
    height += row.height;
    return row;
  });
  return { axis, rows: placed, height };
}
