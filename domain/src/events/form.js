// What the editor offers for each type of event, and what it sends.
import { touchedFields } from "../changes/units.js";
import { customFieldsFor } from "../customValues.js";
import { addMinutes, dayOf, instantAt, lastDayOf, minutesIn, startOfDay, addDays } from "../time/days.js";
import { isCustomer } from "../roles.js";
import { LIMITS } from "../limits.js";
import { omit, pick } from "../values.js";
import { event as definition } from "./definition.js";
import { TIME_FIELDS, isPersonal } from "./kinds.js";
import { canSetEventField, presetFields } from "./permissions.js";
import { asSigned } from "./slip.js";

const EVERY_TYPE = ["title", ...TIME_FIELDS, "assigneeIds", "notes", "customValues"];
const WORK = [
  ...EVERY_TYPE,
  "resourceIds",
  "customerId",
  "projectId",
  "address",
  "lat",
  "lng",
  "internalNotes",
];
const FIELDS_BY_TYPE = {
  appointment: [...WORK, "equipmentId", "requiredSkills"],
  mission_report: [...WORK, "equipmentId", "hours"],
  hours: [...EVERY_TYPE, "hours", "customerId", "projectId"],
  leave: EVERY_TYPE,
  booking: WORK,
};
const TYPED_FIELDS = Object.values(FIELDS_BY_TYPE).flat();

export const typeHasField = (type, field) => FIELDS_BY_TYPE[type].includes(field);

/** The fields that start a copy of an event: its plan, and nothing of how it went. */
export const copyOfEvent = (event) => pick(asSigned(event), ["type", ...FIELDS_BY_TYPE[event.type]]);

export const withFields = (values, fields) => ({
  ...values,
  ...fields,
  customValues: { ...values.customValues, ...fields?.customValues },
});

const hoursIn = (span) => {
  const hours = Math.round(minutesIn(span) / 0.6) / 100;
  return hours > 0 && hours <= LIMITS.hoursPerDay && !span.allDay ? hours : null;
};

/** The span as whole days, or as times within the company's working hours. */
export function spanAs(allDay, span, { timezone: zone, workdayStart, workdayEnd }) {
  const first = dayOf(span.start, zone);
  const last = span.end > span.start ? lastDayOf(span, zone) : first;
  return allDay
    ? { allDay, start: startOfDay(first, zone), end: startOfDay(addDays(last, 1), zone) }
    : { allDay, start: instantAt(first, workdayStart, zone), end: instantAt(last, workdayEnd, zone) };
}

/** The values after an edit, with what follows from it: one person on hours and leave, and hours from the span. */
export function editedValues(values, patch, user) {
  const next = { ...values, ...patch };
  if (patch.type && isPersonal(next) && next.assigneeIds.length !== 1) next.assigneeIds = [user.id];
  if (patch.type && values.type === "hours" && values.hours === hoursIn(values)) next.hours = null;
  const followsSpan = values.hours === null || values.hours === hoursIn(values);
  const isRetimed = patch.type || patch.start || patch.end;
  if (next.type === "hours" && isRetimed && followsSpan && !("hours" in patch)) next.hours = hoursIn(next);
  return next;
}

/** A new event of the user's, by default for the next full hour. */
export function newEventValues(prefill, user, company, now) {
  const start = prefill?.start ?? addMinutes(`${now.slice(0, 13)}:00:00.000Z`, 60);
  const blank = {
    ...definition.defaults,
    start,
    end: addMinutes(start, 60),
    assigneeIds: isCustomer(user) ? [] : [user.id],
  };
  const values = editedValues(blank, { type: "appointment", ...prefill, ...presetFields(user) }, user);
  return (prefill?.allDay ?? values.type === "leave")
    ? { ...values, ...spanAs(true, values, company) }
    : values;
}

/** What creates the event: nothing that was typed for another type, or that the role may not set. */
export function fieldsToCreate(values, user, directory) {
  const { type } = values;
  const keys = customFieldsFor(type, user, directory).map((def) => def.key);
  const own = { ...values, customValues: pick(values.customValues, keys) };
  const fields = touchedFields(definition, definition.defaults, own);
  const isForeign = (field) => TYPED_FIELDS.includes(field) && !typeHasField(type, field);
  const barred = Object.keys(fields).filter(
    (field) => isForeign(field) || !canSetEventField(user, field, null),
  );
  return { type, ...omit(fields, barred), ...presetFields(user) };
}
