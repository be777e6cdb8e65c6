import Papa from "papaparse";
import {
  dayOf,
  daysBetween,
  daysFrom,
  instantAt,
  lastDayOf,
  minutesIn,
  timeOf,
  weekdayOf,
} from "../time/days.js";
import { groupBy } from "../values.js";
import { byStart, countedHours, isLeaveIn, totalHours } from "./kinds.js";

const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);
const hundredths = (number) => Math.round(number * 100) / 100;

/** One line per day of leave, with the share of the working day that it takes. Overlaps count once. */
function leaveLines(leaves, { from, to }, { timezone, workdays, workdayStart, workdayEnd }) {
  let countedUntil = "";
  return leaves.flatMap((event) => {
    const start = later(event.start, countedUntil);
    countedUntil = later(event.end, countedUntil);
    if (start >= event.end) return [];
    const [first, last] = [later(dayOf(start, timezone), from), earlier(lastDayOf(event, timezone), to)];
    return daysFrom(first, daysBetween(first, last) + 1).map((day) => {
      const shift = {
        start: instantAt(day, workdayStart, timezone),
        end: instantAt(day, workdayEnd, timezone),
      };
      const taken = minutesIn({ start: later(start, shift.start), end: earlier(event.end, shift.end) });
      const isWorked = workdays.includes(weekdayOf(day)) && taken > 0;
      return { event, day, leaveDays: isWorked ? hundredths(taken / minutesIn(shift)) : 0 };
    });
  });
}

/** Each person's `{ person, hours, leaveDays, lines }` from the day `period.from` to `period.to`, both included. */
export function timesheetsOf(people, events, period, company) {
  const eventsByPerson = groupBy([...events].sort(byStart), ({ assigneeIds }) => assigneeIds[0]);
  return people.map((person) => {
    const own = eventsByPerson.get(person.id) ?? [];
    const worked = own
      .filter(countedHours)
      .map((event) => ({ event, day: dayOf(event.start, company.timezone), hours: event.hours }))
      .filter(({ day }) => day >= period.from && day <= period.to);
    const away = leaveLines(
      own.filter((event) => isLeaveIn("approved", event)),
      period,
      company,
    );
    return {
      person,
      hours: totalHours(worked.map(({ event }) => event)),
      leaveDays: hundredths(away.reduce((total, { leaveDays }) => total + leaveDays, 0)),
      lines: [...worked, ...away].sort((a, b) => a.day.localeCompare(b.day)),
    };
  });
}

const HEADINGS = [
  "Date",
  "Person",
  "E-mail",
  "Type",
  "Start",
  "Hours",
  "Leave days",
  "Title",
  "Customer",
  "Project",
];

// Papa's own pattern misses a formula that has a line break in it or spaces before it.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Timesheets as a CSV file in which no cell runs as a formula. `nameOf(id)` names a customer or a project. */
export function timesheetsCsv(timesheets, zone, nameOf) {
  const rows = timesheets.flatMap(({ person, lines }) =>
    lines.map(({ event, day, hours, leaveDays }) => [
      day,
      person.displayName,
      person.email,
      event.type,
      hours && !event.allDay ? timeOf(event.start, zone) : "",
      hours,
      leaveDays,
      event.title,
      nameOf(event.customerId),
      nameOf(event.projectId),
    ]),
  );
  // Without the byte order mark, Excel misreads accents.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([HEADINGS, ...rows], { escapeFormulae: FORMULA, quotes: (cell) => typeof cell === "string" })
  );
}
