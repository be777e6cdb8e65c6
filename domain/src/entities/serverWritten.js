// Records that only the server writes, each on behalf of an event.
import { AUDIENCE, isAwayAudience, isCustomerAudience } from "../audiences.js";
import { isStaff } from "../roles.js";
import { toMs } from "../time/days.js";
import { DAY_MS } from "../time/zone.js";
import { omit } from "../values.js";
import { defineEntity } from "./define.js";

const BUSY_KEPT_DAYS = 30;

const childOfEvent = { parent: { entity: "event", field: "eventId" }, references: { eventId: "event" } };

export const history = defineEntity({
  name: "history",
  ...childOfEvent,
  audiences: (record, directory, readers) =>
    readers.filter((audience) => !isAwayAudience(audience) && !isCustomerAudience(audience)),
  view: (record, user) =>
    isStaff(user)
      ? record
      : {
          ...record,
          changes: omit(record.changes, ["internalNotes"]),
          lost: omit(record.lost, ["internalNotes"]),
        },
});

export const attachment = defineEntity({
  name: "attachment",
  ...childOfEvent,
  audiences: (record, directory, readers) => readers.filter((audience) => !isAwayAudience(audience)),
});

/** A reservation or an approved leave, with nothing else about it, for staff who may not see the event. */
export const busy = defineEntity({
  name: "busy",
  references: { resourceIds: "resource", userId: "user" },
  spanOf: (record) => record,
  audiences: ({ userId }) => [AUDIENCE.role("employee"), ...(userId ? [AUDIENCE.role("lead")] : [])],
  expiresAt: ({ end }) => toMs(end) + BUSY_KEPT_DAYS * DAY_MS,
});

/** Finished work on a unit, for employees of a company that shares its service history. */
export const serviceEntry = defineEntity({
  name: "serviceEntry",
  references: { equipmentId: "resource" },
  spanOf: (record) => record,
  audiences: () => [AUDIENCE.serviceLog],
});
