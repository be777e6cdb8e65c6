import { authorizeCustomValues } from "../customValues.js";
import { forbidden } from "../problems.js";
import { isAssignable, isCustomer, isPartner, isPlanner, isStaff } from "../roles.js";
import { addedTo, sameValue } from "../values.js";
import { EVENT_TYPES, isCancelled, isPersonal } from "./kinds.js";
import { authorizeDecision } from "./leave.js";
import { authorizeSlip, isSigned } from "./slip.js";

const CUSTOMER_FIELDS = [
  ...["title", "start", "end", "allDay", "projectId", "equipmentId"],
  ...["address", "lat", "lng", "notes", "customValues", "status"],
];
const FIXED_FOR_PARTNERS = ["assigneeIds", "customerId", "projectId"];

export const creatableTypes = (user) => (isCustomer(user) ? ["appointment"] : EVENT_TYPES);

/** A customer's appointment that nobody has been given yet. */
export const isRequest = (event, directory) =>
  event.type === "appointment" &&
  event.assigneeIds.length === 0 &&
  !isCancelled(event) &&
  isCustomer(directory.users.get(event.createdBy));

/** Whether `user` may put this person on an event of this type. */
export function canAssign(user, personId, event, directory) {
  if (!isAssignable(directory.users.get(personId))) return false;
  return personId === user.id || mayAddOthers(user, personId, event, directory);
}

function mayAddOthers(user, personId, event, directory) {
  if (isPersonal(event)) return directory.manages(user, personId);
  return isPlanner(user) || directory.areTeammates(user, personId);
}

/** Whether `user` may change an event that they see. */
export function canEditEvent(user, event, directory) {
  if (isCustomer(user))
    return event.type === "appointment" && event.createdBy === user.id && event.assigneeIds.length === 0;
  const isAssigned = event.assigneeIds.includes(user.id);
  if (isPersonal(event)) return isAssigned || directory.manages(user, event.assigneeIds[0]);
  return isPlanner(user) || isPartner(user) || isAssigned || event.createdBy === user.id;
}

/** A customer may still call off their booking once someone is assigned. */
export const canCancelEvent = (user, event, directory) =>
  canEditEvent(user, event, directory) ||
  (isCustomer(user) && event.createdBy === user.id && event.status !== "done");

const ownsOrPlans = (user, event, directory) =>
  canEditEvent(user, event, directory) && (event.createdBy === user.id || isPlanner(user));

export const canDeleteEvent = (user, event, directory) =>
  ownsOrPlans(user, event, directory) && !isSigned(event);

/** Whether the role lets `user` set a field; `before` is null for a new event. */
export function canSetEventField(user, field, before) {
  if (isCustomer(user)) return CUSTOMER_FIELDS.includes(field);
  if (field === "assigneeIds" && before?.type === "leave") return false;
  if (isStaff(user)) return true;
  return (
    field !== "internalNotes" && field !== "assigneeIds" && !(before && FIXED_FOR_PARTNERS.includes(field))
  );
}

/** The fields that a new event of this user's must have, whatever the editor offers. */
export function presetFields(user) {
  if (isCustomer(user)) return { type: "appointment", customerId: user.customerId };
  return isPartner(user) ? { assigneeIds: [user.id] } : {};
}

export function fillPresets(record, user) {
  for (const [field, value] of Object.entries(presetFields(user)))
    if (!record[field]?.length) record[field] = value;
}

function authorizeFields({ before, record, fields, actor, changedFields }) {
  // Refused on sight: comparing would let an outsider confirm a guess at the notes.
  if (!isStaff(actor) && before && fields.internalNotes !== undefined) return forbidden("internalNotes");
  const preset = before ? {} : presetFields(actor);
  const barred =
    Object.keys(preset).find((field) => !sameValue(record[field], preset[field])) ??
    changedFields.find((field) => !(field in preset) && !canSetEventField(actor, field, before));
  if (barred) return forbidden(barred);
  const startsOrFinishes =
    changedFields.includes("status") && !["planned", "cancelled"].includes(record.status);
  return isCustomer(actor) && startsOrFinishes ? forbidden("status") : null;
}

function authorizeAssignees({ before, record, actor, directory }) {
  const others = addedTo(before?.assigneeIds, record.assigneeIds).filter(
    (id) => id !== actor.id && directory.users.has(id),
  );
  if (others.every((id) => mayAddOthers(actor, id, record, directory))) return null;
  return forbidden("assigneeIds", isPersonal(record) ? "forbidden" : "only_teammates");
}

export function authorizeEvent(attempt) {
  const { before, record, fields, actor, directory } = attempt;
  if (before && !canEditEvent(actor, before, directory)) {
    const onlyCancels = isCancelled(record) && Object.keys(fields).every((field) => field === "status");
    return onlyCancels && canCancelEvent(actor, before, directory) ? null : forbidden();
  }
  return (
    authorizeFields(attempt) ??
    authorizeAssignees(attempt) ??
    authorizeCustomValues(record.type, attempt) ??
    authorizeDecision(attempt) ??
    authorizeSlip(attempt)
  );
}

export const authorizeEventDelete = ({ before, actor, directory }) =>
  ownsOrPlans(actor, before, directory) ? null : forbidden();
