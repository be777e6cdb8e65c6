import { asSigned, byStart, foldText } from "@fieldplan/domain";
import { selectRecords } from "./records.js";

/** `{ id, text }` for all work, newest first. SQLite cannot ignore accents, so searches run on this. */
export async function readEventSearchIndex(db) {
  const rows = await db.all(
    `SELECT records.id, concat_ws(' ', data ->> 'title', data ->> 'address',
       (SELECT group_concat(value, ' ') FROM json_each(data, '$.customValues')
        WHERE type NOT IN ('true', 'false'))) AS text
     FROM records WHERE entity = 'event' AND data ->> 'type' NOT IN ('hours', 'leave') ORDER BY starts DESC`,
    [],
  );
  return rows.map(({ id, text }) => ({ id, text: foldText(text) }));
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
