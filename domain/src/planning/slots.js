import {
  addDays,
  addMinutes,
  dayOf,
  daysFrom,
  instantAt,
  minutesOfTime,
  startOfDay,
  weekdayOf,
} from "../time/days.js";

export const SNAP_MINUTES = 15;
export const SLOT_SEARCH_DAYS = 28;

export const workdayMinutes = (company) =>
  minutesOfTime(company.workdayEnd) - minutesOfTime(company.workdayStart);

/** The working hours of a day, or null on a day off. */
export function workingSpanOf(day, { workdays, workdayStart, workdayEnd, timezone }) {
  if (!workdays.includes(weekdayOf(day))) return null;
  return { start: instantAt(day, workdayStart, timezone), end: instantAt(day, workdayEnd, timezone) };
}

/** All the time that a search starting at `from` looks at. */
export const slotSearchSpan = (from, zone) => ({
  start: from,
  end: startOfDay(addDays(dayOf(from, zone), SLOT_SEARCH_DAYS), zone),
});

function* workingSlots({ minutes, from, company }) {
  for (const day of daysFrom(dayOf(from, company.timezone), SLOT_SEARCH_DAYS)) {
    const hours = workingSpanOf(day, company);
    for (let start = hours?.start; hours; start = addMinutes(start, SNAP_MINUTES)) {
      const end = addMinutes(start, minutes);
      if (end > hours.end) break;
      if (start >= from) yield { start, end };
    }
  }
}

function fill({ ids, count }, span, occupancy) {
  const free = [];
  for (const id of ids) if (occupancy.isFree(id, span) && free.push(id) === count) return free;
  return null;
}

/**
 * The earliest slots in working hours, none overlapping another, in which every need is met. A need is
 * `{ ids, count }`: any `count` of those people or resources. No id may be in two needs.
 *
 * @returns `{ slots }`, each `{ start, end, picks }` with the ids chosen for each need; when there are none,
 *   also `obstacle`: `{ reason, need? }`
 */
export function findSlots({ minutes, from, needs, company, occupancy, ignoreId, limit = 8 }) {
  const none = (reason, need) => ({ slots: [], obstacle: { reason, need } });
  if (!(minutes > 0)) return none("noLength");
  if (minutes > workdayMinutes(company)) return none("tooLong");
  const short = needs.find(({ ids, count }) => ids.length < count);
  if (short) return none("tooFew", short);

  const slots = [];
  const everMet = new Set();
  for (const span of workingSlots({ minutes, from, company })) {
    if (span.start < slots.at(-1)?.end) continue;
    const picks = needs.map((need) => fill(need, { ...span, id: ignoreId }, occupancy));
    picks.forEach((ids, index) => ids && everMet.add(needs[index]));
    if (picks.every(Boolean) && slots.push({ ...span, picks }) === limit) break;
  }
  if (slots.length > 0) return { slots };
  const neverMet = needs.find((need) => !everMet.has(need));
  return neverMet ? none("neverFree", neverMet) : none("neverTogether");
}

export const namedNeed = (id) => ({ ids: [id], count: 1 });
