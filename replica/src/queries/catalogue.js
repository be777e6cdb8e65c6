import { asSigned, byStart, foldText } from "@fieldplan/domain";
import { selectRecords } from "./records.js";

const INDEX_PAGE = 1000;

// The plus keeps SQLite walking by rid, where the entity's index would sort every event for each page.
const readIndexPage = (db, afterRid) =>
  db.all(
    `SELECT rid, records.id, starts, concat_ws(' ', data ->> 'title', data ->> 'address',
       (SELECT group_concat(value, ' ') FROM json_each(data, '$.customValues')
        WHERE type NOT IN ('true', 'false'))) AS text
     FROM records WHERE rid > ? AND +entity = 'event' AND data ->> 'type' NOT IN ('hours', 'leave')
     ORDER BY rid LIMIT ${INDEX_PAGE}`,
    [afterRid],
  );

/**
 * `{ id, text }` for all work, newest first. SQLite cannot ignore accents, so searches run on this.
 * It is read in pages, so that other reads and saves get their turn meanwhile.
 */
export async function loadEventSearchIndex(replica) {
  const entries = [];
  let page = await replica.read(readIndexPage, 0);
  while (page.length > 0) {
    for (const { id, starts, text } of page) entries.push({ id, starts, text: foldText(text) });
    page = await replica.read(readIndexPage, page.at(-1).rid);
  }
  return entries.sort((a, b) => b.starts - a.starts);
}

const latestOnUnit = (db, entity, unitId, limit, condition) =>
  selectRecords(
    db,
    entity,
    `SELECT data FROM links CROSS JOIN records AS found USING (rid)
     WHERE target = ?1 AND links.entity = ?2 AND data ->> 'equipmentId' = ?1 AND ${condition}
     ORDER BY links.starts DESC LIMIT ?3`,
    [unitId, entity, limit],
  );

/** Finished work on a unit, newest first. `summaryOnly` marks what is known from the shared history alone. */
export async function readServiceHistory(db, unitId, limit) {
  const isDoneWork = "data ->> 'status' = 'done' AND data ->> 'type' NOT IN ('hours', 'leave')";
  const isUnseen = "NOT EXISTS (SELECT 1 FROM records WHERE entity = 'event' AND id = found.id)";
  const events = await latestOnUnit(db, "event", unitId, limit, isDoneWork);
  const entries = await latestOnUnit(db, "serviceEntry", unitId, limit, isUnseen);
  return [...events.map(asSigned), ...entries.map((entry) => ({ ...entry, summaryOnly: true }))]
    .sort((a, b) => byStart(b, a))
    .slice(0, limit);
}
