import { ENTITIES, completeRecord, toInstant } from "@fieldplan/domain";
import { rescueLostWrites } from "../outbox/refusals.js";
import { getRecord } from "../queries/records.js";
import { keyOf, readRows } from "../storage/records.js";
import { absorb } from "./absorb.js";
import { addNotices, conflictNotice, scheduleNotice } from "./notices.js";

const SWEEP_ROWS = 2000;

// A newer server may know entities that this app does not.
const knownEntries = (byEntity = {}) => Object.entries(byEntity).filter(([entity]) => ENTITIES.has(entity));

const arrivalsOf = (page) => [
  ...knownEntries(page.removed).flatMap(([entity, ids]) => ids.map((id) => ({ entity, id, record: null }))),
  ...knownEntries(page.changes).flatMap(([entity, records]) =>
    records.map((record) => ({ entity, id: record.id, record: completeRecord(entity, record) })),
  ),
];

/** The other party to a conflict learns of it from the history entry that names them. */
async function conflictsInHistory(tx, arrivals, stored) {
  const notices = [];
  for (const { entity, id, record } of arrivals)
    if (
      entity === "history" &&
      record?.rivalIds?.includes(tx.user.id) &&
      record.userId !== tx.user.id &&
      !stored.has(keyOf(entity, id))
    )
      notices.push(conflictNotice("event", record.eventId, await getRecord(tx, "event", record.eventId)));
  return notices;
}

async function absorbAndNotify(tx, arrivals, { recentEdits, nowMs }) {
  // During the first download everything is new, and nothing is news.
  if (tx.meta.session.phase !== "ready") return absorb(tx, arrivals);
  recentEdits.forgetOld(nowMs);
  const watched = arrivals.filter(
    ({ entity, id, record }) => entity === "event" || record?.rivalIds || recentEdits.has(entity, id),
  );
  const stored = await readRows(tx, watched);
  await absorb(tx, arrivals);

  const notices = await conflictsInHistory(tx, watched, stored);
  for (const { entity, id, record, shown } of watched) {
    const { data = null, confirmed = null } = stored.get(keyOf(entity, id)) ?? {};
    if (recentEdits.isOverwritten({ entity, id, before: confirmed, after: record }))
      notices.push(conflictNotice(entity, id, record ?? confirmed));
    if (entity === "event" && record?.updatedBy !== tx.user.id)
      notices.push(scheduleNotice(tx.user, { id, before: data, after: shown }, toInstant(nowMs)));
  }
  await addNotices(tx, notices.filter(Boolean));
}

/** Drops what a full download did not bring. */
async function sweep(tx, context) {
  for (let after = 0; ;) {
    const stale = await tx.all(
      "SELECT rid, entity, id FROM records WHERE rid > ? AND download <> ? ORDER BY rid LIMIT ?",
      [after, tx.download, SWEEP_ROWS],
    );
    if (stale.length === 0) return;
    await absorbAndNotify(
      tx,
      stale.map(({ entity, id }) => ({ entity, id, record: null })),
      context,
    );
    after = stale.at(-1).rid;
  }
}

/** Stores a page together with its cursor, so a download that is cut off resumes where it stopped. */
export async function storePage(tx, page, context) {
  const now = toInstant(context.nowMs);
  if (page.reset === "history") await rescueLostWrites(tx, page.keptUntil ?? "", now);
  if (page.reset) await tx.setMeta({ download: { number: tx.download + 1, needsSweep: true } });
  await absorbAndNotify(tx, arrivalsOf(page), context);
  if (page.more) return tx.setMeta({ cursor: page.cursor });

  const { download, session } = tx.meta;
  if (download?.needsSweep) await sweep(tx, context);
  await tx.setMeta({
    cursor: page.cursor,
    lastSyncedAt: now,
    ...(download?.needsSweep && { download: { number: download.number } }),
    ...(session.phase === "downloading" && { session: { ...session, phase: "ready", hasDownloaded: true } }),
  });
}
