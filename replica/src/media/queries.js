import { selectRecords } from "../queries/records.js";
import { selectMedia } from "./rows.js";

const TRIES_BEFORE_FAILED = 5;

function uploadStateOf(row, uploadingId) {
  if (row.id === uploadingId) return "uploading";
  if (row.state === "pending") return row.tries >= TRIES_BEFORE_FAILED ? "failed" : "pending";
  return row.state === "held" ? "failed" : "done";
}

/** The Attachments of some events, oldest first, sent or not. `file` is null until it is on this device. */
export async function attachmentsOf(db, eventIds, uploadingId) {
  const ids = [JSON.stringify(eventIds)];
  const records = await selectRecords(
    db,
    "attachment",
    `SELECT data FROM records WHERE rid IN
     (SELECT rid FROM links WHERE target IN (SELECT value FROM json_each(?)) AND entity = 'attachment')`,
    ids,
  );
  const byId = new Map(records.map((record) => [record.id, { ...record, file: null, uploadState: "done" }]));
  for (const row of await selectMedia(db, "event_id IN (SELECT value FROM json_each(?))", ids)) {
    const { id, eventId, kind, takenAt, file } = row;
    const uploadState = uploadStateOf(row, uploadingId);
    byId.set(id, { remoteKey: null, ...byId.get(id), id, eventId, kind, takenAt, file, uploadState });
  }
  return [...byId.values()].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
}

/** What is not on the device yet: signatures first, then the photos of the events nearest to now. */
export async function missingAttachmentIds(db, nowMs) {
  const rows = await db.all(
    `SELECT a.id FROM records a CROSS JOIN records e ON e.entity = 'event' AND e.id = a.data ->> 'eventId'
     WHERE a.entity = 'attachment' AND a.id NOT IN (SELECT id FROM media)
     ORDER BY a.data ->> 'kind' = 'photo', abs(e.starts - ?)`,
    [nowMs],
  );
  return rows.map(({ id }) => id);
}

/** The title of each event that has a picture in the upload queue, by its id. */
export async function waitingEventTitles(db) {
  const rows = await selectMedia(db, "state = 'pending'");
  return Object.fromEntries(rows.map(({ eventId, seen }) => [eventId, seen.title]));
}

/** In bytes. `clearable` is the part of `pictures` that the server also has. */
export async function storageUsed(db) {
  const [usage] = await db.all(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS records,
       total(size) AS pictures, total(size) FILTER (WHERE state = 'stored' AND kind = 'photo') AS clearable
     FROM media`,
    [],
  );
  return usage;
}
