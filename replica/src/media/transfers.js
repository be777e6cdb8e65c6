import { MINUTE_MS, toInstant } from "@fieldplan/domain";
import { getRecord } from "../queries/records.js";
import { ReplicaError } from "../replicaError.js";
import { holdUpload } from "./following.js";
import { EVENT_UNSETTLED, changeMedia, putMedia, selectMedia } from "./rows.js";

const LONGEST_WAIT_MINUTES = 30;
const LONGEST_WAIT_MS = LONGEST_WAIT_MINUTES * MINUTE_MS;
const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

const waitAfter = (tries) => Math.min(LONGEST_WAIT_MINUTES, 2 ** (tries - 1)) * MINUTE_MS;

/** No connection, or no valid token: nothing is wrong with the picture, so it costs no try. */
export const isInterruption = ({ code, status, timedOut }) =>
  (code === "offline" && !timedOut && !(status >= 400)) || status === 401 || code === "sign_in_again";

export const fileNameFor = (id, isPng) => `${id}.${isPng ? "png" : "jpg"}`;

/** A time further off than the longest wait was stored by a clock that has since been put back. */
export async function nextUpload(db, nowMs) {
  const due = `state = 'pending' AND (next_try <= ?1 OR next_try > ?1 + ${LONGEST_WAIT_MS}) AND NOT ${EVENT_UNSETTLED}`;
  return (await selectMedia(db, `${due} ORDER BY kind = 'photo', taken_at LIMIT 1`, [nowMs]))[0];
}

async function send({ files, request }, row) {
  const data = new FormData();
  for (const field of ["id", "eventId", "kind", "takenAt"]) data.append(field, row[field]);
  data.append("file", await files.formPart(row.file));
  const isValid = (body) => typeof body?.remoteKey === "string";
  await request({ method: "post", url: "/attachments", data, isValid, timeout: TRANSFER_TIMEOUT_MS });
}

/** Sends one picture. `run` is `{ files, request, read, write, now, newId }`. It throws if it was interrupted. */
export async function upload(run, row) {
  const event = await run.read((db) => getRecord(db, "event", row.eventId));
  const wasCleared = event && row.kind === "signature" && event.slip?.attachmentId !== row.id;
  if (wasCleared) return run.write((tx) => changeMedia(tx, "DELETE FROM media WHERE id = ?", [row.id]));
  try {
    await send(run, row);
  } catch (error) {
    if (isInterruption(error)) throw error;
    if (error.code === "not_found" || error.code === "forbidden")
      return run.write((tx) => holdUpload(tx, row, error.code, toInstant(run.now())));
    const retry = [row.tries + 1, run.now() + waitAfter(row.tries + 1), row.id];
    return run.write((tx) => changeMedia(tx, "UPDATE media SET tries = ?, next_try = ? WHERE id = ?", retry));
  }
  await run.write((tx) => changeMedia(tx, "UPDATE media SET state = 'sent' WHERE id = ?", [row.id]));
}

export async function download(run, id) {
  const record = await run.read((db) => getRecord(db, "attachment", id));
  const [held] = await run.read((db) => selectMedia(db, "id = ? AND file IS NOT NULL", [id]));
  if (!record || held) return;
  const bytes = new Uint8Array(
    await run.request({
      url: `/attachments/${encodeURIComponent(record.remoteKey)}`,
      responseType: "arraybuffer",
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  );
  if (bytes.length !== record.size) throw new ReplicaError("incomplete");
  const file = fileNameFor(run.newId(), record.contentType === "image/png");
  await run.write(async (tx) => {
    await run.files.write(file, bytes);
    await putMedia(tx, { ...record, file, state: "stored" });
  });
}

/** Forgets pictures that the user may no longer see, and deletes every file that no row names. */
export async function tidy(run) {
  const has = (entity, id) =>
    `EXISTS (SELECT 1 FROM records r WHERE r.entity = '${entity}' AND r.id = ${id})`;
  await run.write(async (tx) => {
    await changeMedia(
      tx,
      `UPDATE media SET state = 'stored' WHERE state = 'sent' AND ${has("attachment", "media.id")}`,
    );
    await changeMedia(
      tx,
      `DELETE FROM media WHERE CASE state WHEN 'sent' THEN NOT ${has("event", "media.event_id")}
         WHEN 'pending' THEN 0 WHEN 'held' THEN 0 ELSE NOT ${has("attachment", "media.id")} END
       AND (seen IS NULL OR NOT ${EVENT_UNSETTLED})`,
    );
  });
  // Files are written in the database's turn too, so none is caught between being written and being named.
  await run.read(async (db) => {
    const named = new Set((await db.all("SELECT file FROM media", [])).map(({ file }) => file));
    for (const file of await run.files.list()) if (!named.has(file)) await run.files.remove(file);
  });
}
