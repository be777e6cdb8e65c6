// What becomes of an event's pictures when the user deletes it, or settles its item in "Couldn't sync".
import { omit, problem } from "@fieldplan/domain";
import { setAside } from "../outbox/refusals.js";
import { getRecord } from "../queries/records.js";
import { UNSENT, changeMedia, putMedia, selectMedia } from "./rows.js";

async function refusedEventId(tx, refusalId) {
  const sql = "SELECT entity_id FROM refusals WHERE id = ? AND data ->> 'entity' = 'event'";
  return (await tx.all(sql, [refusalId]))[0]?.entity_id;
}

/** Puts the picture's event in "Couldn't sync", from where the work can be saved as a new report. */
export async function holdUpload(tx, row, code, at) {
  const seen = omit((await getRecord(tx, "event", row.eventId)) ?? row.seen, ["unsent", "unconfirmed"]);
  const change = {
    entity: "event",
    id: row.eventId,
    op: "upsert",
    baseVersion: seen.version || 1,
    fields: {},
  };
  await setAside(tx, [{ change: { ...change, createdAt: row.takenAt }, seen }], problem(code), at);
  await changeMedia(tx, "UPDATE media SET state = 'held' WHERE event_id = ? AND state = 'pending'", [
    row.eventId,
  ]);
}

async function moveTo(tx, fromId, event, newId) {
  for (const row of await selectMedia(tx, "event_id = ? AND seen IS NOT NULL", [fromId])) {
    const isPhoto = row.kind === "photo";
    if (!isPhoto && row.id !== event.slip?.attachmentId) continue;
    await changeMedia(tx, "DELETE FROM media WHERE id = ?", [row.id]);
    // A photo that was sent earlier keeps its id on the old event.
    await putMedia(tx, {
      ...row,
      id: isPhoto ? newId() : row.id,
      eventId: event.id,
      state: "pending",
      seen: event,
    });
  }
}

/** Runs inside a save. Pictures follow the event that replaces a refused one, and go with a deleted one. */
export async function followSave(tx, changes, records, { refusalId, newId }) {
  for (const { entity, id, op } of changes)
    if (entity === "event" && op === "delete")
      await changeMedia(tx, "DELETE FROM media WHERE event_id = ?", [id]);

  // A partial report leaves its item in "Couldn't sync", but still takes the pictures.
  for (const [index, { isPartial, fields }] of changes.entries())
    if (isPartial) await moveTo(tx, fields.sourceEventId, records[index], newId);

  const eventId = refusalId && (await refusedEventId(tx, refusalId));
  if (!eventId) return;
  const events = records.filter((record, index) => record && changes[index].entity === "event");
  if (events.length > 0 && events.every(({ id }) => id !== eventId))
    await moveTo(tx, eventId, events[0], newId);
  await changeMedia(tx, "UPDATE media SET state = 'pending' WHERE event_id = ? AND state = 'held'", [
    eventId,
  ]);
}

/** Discarding an item drops the pictures that have nowhere left to go. The others are sent after all. */
export async function followDiscard(tx, refusalId) {
  const eventId = await refusedEventId(tx, refusalId);
  if (!eventId) return;
  const hopeless = (await getRecord(tx, "event", eventId)) ? "state = 'held'" : UNSENT;
  await changeMedia(tx, `DELETE FROM media WHERE event_id = ? AND ${hopeless}`, [eventId]);
}
