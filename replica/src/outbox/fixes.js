import {
  ENTITIES,
  asSigned,
  canHaveSlip,
  isPartner,
  isPlanner,
  isSigned,
  pick,
  presetFields,
} from "@fieldplan/domain";

const REPORT_FIELDS = [
  ...["title", "start", "end", "allDay", "resourceIds", "customerId", "projectId", "equipmentId"],
  ...["address", "lat", "lng", "notes", "hours", "slipStatus", "slip"],
];
const JOB_IS_GONE = ["deleted", "not_found", "forbidden", "slip_not_open", "slip_frozen"];

/** The refused change made again on the record as it now stands, or made anew if it never arrived. */
async function retryOf(replica, { entity, entityId: id, fields, record, isCreate, isDelete, problem }) {
  const exists = Boolean(await replica.get(entity, id));
  if (isDelete) return exists ? { entity, id, op: "delete" } : null;
  if (exists) return { entity, id, fields };
  if (!isCreate) return null;
  // A deleted record's id stays taken.
  return {
    entity,
    id: problem.code === "deleted" ? replica.newId() : id,
    fields: pick(record, ENTITIES.get(entity).fieldNames),
  };
}

async function withoutResource(replica, item) {
  const resourceId = item.problem.values?.resourceId;
  const change = resourceId && (await retryOf(replica, item));
  if (!change) return null;
  return {
    ...change,
    fields: { ...change.fields, resourceIds: item.record.resourceIds.filter((id) => id !== resourceId) },
  };
}

async function asNewReport(replica, { entity, entityId, record, problem, isDelete }) {
  if (entity !== "event" || isDelete || !canHaveSlip(record) || !JOB_IS_GONE.includes(problem.code))
    return null;
  const { user } = replica.status;
  const fields = {
    ...pick(asSigned(record), REPORT_FIELDS),
    type: "mission_report",
    sourceEventId: entityId,
    assigneeIds: isPlanner(user) ? record.assigneeIds : [user.id],
    ...(!isSigned(record) && { slipStatus: "open" }),
    ...presetFields(user),
  };
  // A partner who lost the job may have lost sight of what it named too.
  const isKnown = async (target, id) => Boolean(await replica.get(target, id));
  for (const [field, target] of [
    ["customerId", "customer"],
    ["projectId", "project"],
    ["equipmentId", "resource"],
  ])
    if (!(await isKnown(target, fields[field]))) fields[field] = null;
  fields.resourceIds = (await replica.getMany("resource", fields.resourceIds)).map(({ id }) => id);
  if (fields.type !== "mission_report") return null;

  const { customValues, leftovers } = splitCustomValues(record, replica.directory);
  // Leftovers may be private, so they go where only staff read. A partner has no such place and keeps the item.
  if (!isPartner(user))
    fields.internalNotes = [record.internalNotes, ...leftovers].filter(Boolean).join("\n");
  const isPartial = isPartner(user) && leftovers.length > 0;
  return { entity, id: replica.newId(), fields: { ...fields, customValues }, isPartial };
}

/** The custom values that a report has a field for, and the others as lines of text. */
function splitCustomValues({ type, customValues }, directory) {
  const fits = (def) =>
    directory.fieldDefsOf("mission_report").some(({ key, kind }) => key === def.key && kind === def.kind);
  const filled = directory.fieldDefsOf(type).filter(({ key }) => Object.hasOwn(customValues, key));
  return {
    customValues: pick(
      customValues,
      filled.filter(fits).map(({ key }) => key),
    ),
    leftovers: filled.filter((def) => !fits(def)).map(({ key, label }) => `${label}: ${customValues[key]}`),
  };
}

/**
 * The ways out that fit an item of "Couldn't sync": `{ retry, withoutResource, asNewReport }`, each a change
 * or null. Save one with `saveAll([change], { refusalId })`; one that `isPartial` leaves the item.
 */
export async function fixesFor(replica, item) {
  return {
    retry: await retryOf(replica, item),
    withoutResource: await withoutResource(replica, item),
    asNewReport: await asNewReport(replica, item),
  };
}
