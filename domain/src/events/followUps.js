import { customFieldsFor } from "../customValues.js";
import { LIMITS } from "../limits.js";
import { isPartner } from "../roles.js";
import { toMs } from "../time/days.js";
import { MINUTE_MS } from "../time/zone.js";
import { pick } from "../values.js";
import { TIME_FIELDS } from "./kinds.js";
import { canAssign } from "./permissions.js";

const CARRIED_FIELDS = [...TIME_FIELDS, "title", "customerId", "projectId"];
const REPORT_FIELDS = ["resourceIds", "equipmentId", "address", "lat", "lng", "notes"];

/** What a mission report of a job starts from. */
export function reportPrefill(job, user, directory) {
  const type = "mission_report";
  const crew = job.assigneeIds.filter((id) => canAssign(user, id, { type }, directory));
  const customKeys = customFieldsFor(type, user, directory).map(({ key }) => key);
  return {
    ...pick(job, [...CARRIED_FIELDS, ...REPORT_FIELDS]),
    type,
    sourceEventId: job.id,
    assigneeIds: crew.length === 0 || isPartner(user) ? [user.id] : crew,
    customValues: pick(job.customValues, customKeys),
  };
}

/** What the user's hours on a job start from. A job of whole days does not say how long they worked. */
export function hoursPrefill(job, user) {
  const hours = Math.round(((toMs(job.end) - toMs(job.start)) / MINUTE_MS / 60) * 100) / 100;
  return {
    ...pick(job, CARRIED_FIELDS),
    type: "hours",
    sourceEventId: job.id,
    assigneeIds: [user.id],
    hours: job.allDay || hours > LIMITS.hoursPerDay ? null : hours,
  };
}
