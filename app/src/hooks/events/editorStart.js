import {
  ENTITIES,
  asSigned,
  copyOfEvent,
  newEventValues,
  pick,
  presetFields,
  readFields,
  toInstant,
  withFields,
} from "@fieldplan/domain";

const NEW_DRAFTS = "event/new/";

function editing(record, draftKey, { fields, draft }) {
  const before = asSigned(record);
  return {
    id: record.id,
    before,
    baseVersion: record.version,
    initial: withFields(before, fields),
    draftKey,
    draft,
  };
}

async function retrying(replica, refusalId, blank) {
  const refusal = (await replica.refusals()).find(({ id }) => id === refusalId);
  if (!refusal) return null;
  const draftKey = `event/retry/${refusalId}`;
  const draft = await replica.draft(draftKey);
  const record = await replica.get("event", refusal.entityId);
  if (record) return { ...editing(record, draftKey, { fields: refusal.fields, draft }), refusal };
  // A refused create keeps its id, which its photos name. The id of a deleted event cannot be used again.
  const keepsId = refusal.isCreate && !["deleted", "not_found"].includes(refusal.problem.code);
  const fields = keepsId
    ? pick(refusal.record, ENTITIES.get("event").fieldNames)
    : copyOfEvent(refusal.record);
  return {
    id: keepsId ? refusal.entityId : replica.newId(),
    initial: blank(fields),
    draftKey,
    draft,
    refusal,
  };
}

function readPrefill(text) {
  try {
    return readFields(ENTITIES.get("event"), JSON.parse(text ?? "{}")).fields;
  } catch {
    // A link that was cut short still opens an empty form.
    return {};
  }
}

async function withCustomerAddress(replica, fields) {
  const customerId = presetFields(replica.status.user).customerId ?? fields.customerId;
  const customer = "address" in fields ? null : await replica.get("customer", customerId);
  return customer?.address ? { ...fields, ...pick(customer, ["address", "lat", "lng"]) } : fields;
}

async function creating(replica, { prefill, draftKey: chosenKey }, blank) {
  const drafts = [...(await replica.drafts(NEW_DRAFTS))].map(([key, draft]) => ({ key, ...draft }));
  const draft = drafts.findLast((other) => (chosenKey ? other.key === chosenKey : other.prefill === prefill));
  const id = draft?.key.slice(NEW_DRAFTS.length) ?? replica.newId();
  const otherDrafts = drafts.filter((other) => other !== draft);
  return {
    id,
    initial: blank(await withCustomerAddress(replica, readPrefill(prefill))),
    prefill,
    draftKey: NEW_DRAFTS + id,
    draft,
    otherDrafts,
  };
}

/**
 * What the editor opens on, or null if that no longer exists: the event's `id`, the record `before` (unless it
 * is new), the `initial` values, and any `draft` that was left under `draftKey`.
 */
export default async function editorStart(replica, params) {
  const { user, company } = replica.status;
  const blank = (fields) => newEventValues(fields, user, company, toInstant(replica.now()));
  if (params.refusalId) return retrying(replica, params.refusalId, blank);
  if (!params.id) return creating(replica, params, blank);
  const draftKey = `event/edit/${params.id}`;
  const record = await replica.get("event", params.id);
  return record && editing(record, draftKey, { draft: await replica.draft(draftKey) });
}
