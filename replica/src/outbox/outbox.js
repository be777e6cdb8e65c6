import { ENTITIES, LIMITS, applyFields, groupBy, isUnconfirmed } from "@fieldplan/domain";
import { keyOf } from "../storage/records.js";

/** A character takes up to three bytes on the wire, and the push needs some room of its own. */
export const PUSH_CHARACTERS = Math.floor(LIMITS.pushBytes / 3) - 1000;

export async function enqueue(tx, change, seen) {
  await tx.run("INSERT INTO outbox (entity, entity_id, quiet, change, seen) VALUES (?, ?, ?, ?, ?)", [
    change.entity,
    change.id,
    ENTITIES.get(change.entity).quiet ? 1 : 0,
    JSON.stringify(change),
    JSON.stringify(seen),
  ]);
  tx.touched.add("outbox");
}

export async function dequeue(tx, seqs) {
  await tx.run("DELETE FROM outbox WHERE seq IN (SELECT value FROM json_each(?))", [JSON.stringify(seqs)]);
  tx.touched.add("outbox");
}

/** The oldest `{ seq, change }` that fit in one push of at most `limit` changes. */
export async function nextBatch(db, limit) {
  const rows = await db.all("SELECT seq, change FROM outbox ORDER BY seq LIMIT ?", [limit]);
  let characters = 0;
  const overflow = rows.findIndex(({ change }) => (characters += change.length + 1) > PUSH_CHARACTERS);
  return (overflow > 0 ? rows.slice(0, overflow) : rows).map(({ seq, change }) => ({
    seq,
    change: JSON.parse(change),
  }));
}

/** Queued `{ seq, change, seen }`, oldest first: all that count as pending, or those of some records. */
export async function listQueued(db, entityIds) {
  const rows = entityIds
    ? await db.all("SELECT * FROM outbox WHERE entity_id IN (SELECT value FROM json_each(?)) ORDER BY seq", [
        JSON.stringify(entityIds),
      ])
    : await db.all("SELECT * FROM outbox WHERE quiet = 0 ORDER BY seq", []);
  return rows.map(({ seq, change, seen }) => ({ seq, change: JSON.parse(change), seen: JSON.parse(seen) }));
}

export async function queuedChangesByRecord(db) {
  const rows = await db.all("SELECT change FROM outbox ORDER BY seq", []);
  return groupBy(
    rows.map(({ change }) => JSON.parse(change)),
    ({ entity, id }) => keyOf(entity, id),
  );
}

/** Marks a record that differs from the server's copy, so that any screen can say so. */
export const markUnsent = (entity, record, confirmed) =>
  record && { ...record, unsent: true, unconfirmed: entity === "event" && isUnconfirmed(record, confirmed) };

/** The server's copy of a record with its unsent changes laid on top. */
export function overlay(entity, confirmed, changes, actor) {
  const definition = ENTITIES.get(entity);
  let record = confirmed;
  for (const change of changes) {
    const isCreate = change.baseVersion === 0;
    if (change.op === "delete") record = null;
    else if (record ? !(isCreate && definition.createsOnce(change.id)) : isCreate)
      record = applyFields(definition, record, change, { actor, editedAt: change.createdAt });
  }
  return markUnsent(entity, record, confirmed);
}
