// The `media` table: one row per picture that this device has, or had. Its `state` is
// - "pending": taken here and not sent yet; "held": the server refused it, so it waits in "Couldn't sync"
// - "sent": the server has it, but its attachment record has not arrived yet
// - "stored": a copy of the server's; "cleared": a copy that the user removed to make room

export const UNSENT = "state IN ('pending', 'held')";

/** Whether the event has changes that are queued or refused. Its pictures wait for them. */
export const EVENT_UNSETTLED = `(event_id IN (SELECT entity_id FROM outbox) OR event_id IN (SELECT entity_id FROM refusals))`;

export async function selectMedia(db, condition, params = []) {
  const rows = await db.all(
    `SELECT id, event_id AS eventId, kind, taken_at AS takenAt, file, size, state, tries, seen
     FROM media WHERE ${condition}`,
    params,
  );
  return rows.map((row) => ({ ...row, seen: row.seen && JSON.parse(row.seen) }));
}

/** `seen` is the event as it stood when the picture was taken on this device. */
export async function putMedia(tx, { id, eventId, kind, takenAt, file, size, state, seen }) {
  await tx.run(
    `INSERT OR REPLACE INTO media (id, event_id, kind, taken_at, file, size, state, seen)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, eventId, kind, takenAt, file, size, state, seen ? JSON.stringify(seen) : null],
  );
  tx.touched.add("media");
}

/** Runs an UPDATE or a DELETE, and tells screens only if it changed something. */
export async function changeMedia(tx, statement, params = []) {
  const changed = await tx.all(`${statement} RETURNING id`, params);
  if (changed.length > 0) tx.touched.add("media");
}
