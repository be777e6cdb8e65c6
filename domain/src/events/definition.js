import { PLACE_FIELDS, clearStaleCoordinates, defineEntity } from "../entities/define.js";
import * as kind from "../fieldKinds.js";
import { LIMITS } from "../limits.js";
import { problem } from "../problems.js";
import { pick } from "../values.js";
import { busyTimeOf } from "./busy.js";
import { EVENT_STATUSES, EVENT_TYPES, LEAVE_STATUSES, TIME_FIELDS, isWork } from "./kinds.js";
import { settleLeave } from "./leave.js";
import { eventLookups } from "./lookups.js";
import { authorizeEvent, authorizeEventDelete, fillPresets } from "./permissions.js";
import { checkEvent } from "./rules.js";
import { SLIP_FIELDS, SLIP_STATUSES, asSigned, ignoreLateOpening, isSigned, settleSlip } from "./slip.js";
import { eventAudiences, eventShares, eventView } from "./visibility.js";

const fields = {
  type: [kind.oneOf(EVENT_TYPES)],
  title: [kind.line(), ""],
  start: [kind.instant],
  end: [kind.instant],
  allDay: [kind.flag, false],
  assigneeIds: [kind.ids, []],
  resourceIds: [kind.ids, []],
  customerId: [kind.optionalId, null],
  projectId: [kind.optionalId, null],
  equipmentId: [kind.optionalId, null],
  address: [kind.lineOrNull(LIMITS.address), null],
  lat: [kind.place.lat, null],
  lng: [kind.place.lng, null],
  notes: [kind.prose(), ""],
  internalNotes: [kind.prose(), ""],
  hours: [kind.number(0, LIMITS.hoursPerDay, "hours_range").nullable(), null],
  status: [kind.oneOf(EVENT_STATUSES), "planned"],
  leaveStatus: [kind.oneOf(LEAVE_STATUSES).nullable(), null],
  rejectReason: [kind.lineOrNull(LIMITS.notes), null],
  slipStatus: [kind.oneOf(SLIP_STATUSES), "none"],
  requiredSkills: [kind.tags, []],
  seriesId: [kind.optionalId, null],
  sourceEventId: [kind.optionalId, null],
  customValues: [kind.customValues, {}],
};

const slip = kind.shape({
  signerName: kind.line(),
  signedAt: kind.instant,
  attachmentId: kind.id,
  fields: kind.shape(Object.fromEntries(SLIP_FIELDS.map((field) => [field, fields[field][0].optional()]))),
});

const SERVICE_ENTRY_FIELDS = [
  "equipmentId",
  "type",
  "title",
  "start",
  "end",
  "assigneeIds",
  "notes",
  "customValues",
];

function serviceEntryOf(record) {
  const isService = isWork(record) && record.status === "done" && record.equipmentId;
  return isService
    ? { ...pick(asSigned(record), SERVICE_ENTRY_FIELDS), equipmentId: record.equipmentId }
    : null;
}

async function dropClearedSignature({ before, record }, facts) {
  const cleared =
    isSigned(before) && !isSigned(record) && (await facts.record("attachment", before.slip.attachmentId));
  const isOurs = cleared?.kind === "signature" && cleared.eventId === record.id;
  return isOurs ? [{ entity: "attachment", id: cleared.id, fields: null }] : [];
}

export const event = defineEntity({
  name: "event",
  fields: { ...fields, slip: [slip.nullable(), null] },
  fixed: ["type"],
  references: {
    assigneeIds: "user",
    resourceIds: "resource",
    customerId: "customer",
    projectId: "project",
    equipmentId: "resource",
    sourceEventId: "event",
  },
  mayDangle: ["sourceEventId"],
  spanOf: (record) => record,
  lookupsOf: eventLookups,

  groups: [TIME_FIELDS, PLACE_FIELDS, ["leaveStatus", "rejectReason"]],
  unmerged: ["slipStatus", "slip"],
  queuedApart: ["status"],
  screen: ignoreLateOpening,
  settle(record, context) {
    if (!context.before) fillPresets(record, context.actor);
    clearStaleCoordinates(record, context.before);
    settleLeave(record, context);
    settleSlip(record, context);
  },
  authorize: authorizeEvent,
  authorizeDelete: authorizeEventDelete,
  check: checkEvent,
  checkDelete: ({ before }) => (isSigned(before) ? [problem("slip_frozen")] : []),

  keepsHistory: true,
  projections: { busy: busyTimeOf, serviceEntry: serviceEntryOf },
  consequences: dropClearedSignature,

  audiences: eventAudiences,
  shares: eventShares,
  variesForStaff: ({ type }) => type === "leave",
  view: eventView,
});
