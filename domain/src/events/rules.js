import { checkCustomValues } from "../customValues.js";
import { LIMITS } from "../limits.js";
import { invalid, problem } from "../problems.js";
import { isAssignable } from "../roles.js";
import { dayOf, isMidnight, spanOfDays } from "../time/days.js";
import { formatDay } from "../time/format.js";
import { addedTo } from "../values.js";
import { TIME_FIELDS, countedHours, isPersonal, isWork, totalHours } from "./kinds.js";
import { checkDecision } from "./leave.js";
import { checkReservations } from "./reservations.js";
import { checkSlip } from "./slip.js";

const yearsLater = (instant, years) => `${Number(instant.slice(0, 4)) + years}${instant.slice(4)}`;

function checkTimes({ record: { start, end, allDay }, changed, directory: { zone } }) {
  if (!TIME_FIELDS.some(changed)) return [];
  if (end <= start) return [invalid("end", "end_before_start")];
  if (end > yearsLater(start, LIMITS.eventYears))
    return [invalid("end", "event_too_long", { years: LIMITS.eventYears })];
  if (allDay && !isMidnight(start, zone)) return [invalid("start", "not_whole_days")];
  if (allDay && !isMidnight(end, zone)) return [invalid("end", "not_whole_days")];
  return [];
}

function checkShape({ record }) {
  const problems = [];
  if (isWork(record) && !record.title) problems.push(invalid("title", "required"));
  if (isPersonal(record) && record.assigneeIds.length !== 1)
    problems.push(invalid("assigneeIds", "one_person"));
  if (isPersonal(record) && record.resourceIds.length > 0)
    problems.push(invalid("resourceIds", "no_resources"));
  if (record.type === "hours" && !record.hours) problems.push(invalid("hours", "hours_range"));
  return problems;
}

export function checkAssignable(field, { before, record, directory }) {
  return addedTo(before?.[field], record[field])
    .map((id) => directory.users.get(id))
    .filter((user) => user && !isAssignable(user))
    .map((user) => invalid(field, "not_assignable", { name: user.displayName }));
}

async function checkDayTotal({ before, record, changed, directory: { zone } }, facts) {
  const addsHours =
    !before || changed("start") || changed("assigneeIds") || countedHours(record) > countedHours(before);
  if (countedHours(record) === 0 || !addsHours) return [];
  const day = dayOf(record.start, zone);
  const span = spanOfDays(day, 1, zone);
  const others = (await facts.eventsDuring(record.assigneeIds, span)).filter(
    (other) =>
      other.id !== record.id && other.start >= span.start && other.assigneeIds[0] === record.assigneeIds[0],
  );
  const total = totalHours([record, ...others]);
  if (total <= LIMITS.hoursPerDay) return [];
  return [problem("hours_exceeded", { field: "hours", values: { total, day: formatDay(day) } })];
}

export async function checkEvent(attempt, facts) {
  const { record } = attempt;
  if (!record.type) return [];
  const hasTimes = Boolean(record.start && record.end);
  const timeProblems = hasTimes ? checkTimes(attempt) : [];
  const problems = [
    ...checkSlip(attempt),
    ...timeProblems,
    ...checkShape(attempt),
    ...checkAssignable("assigneeIds", attempt),
    ...checkCustomValues(record.type, attempt),
    ...checkDecision(attempt),
  ];
  if (!hasTimes || timeProblems.length > 0) return problems;
  return [
    ...problems,
    ...(await checkReservations(attempt, facts)),
    ...(await checkDayTotal(attempt, facts)),
  ];
}
