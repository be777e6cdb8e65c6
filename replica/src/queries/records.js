// Reads of the local copy. Each takes the database, so that it can also run inside a write.
import { DIRECTORY_ENTITIES, Directory, busyTimeOf, byStart, toMs } from "@fieldplan/domain";
import { parseRecord } from "../storage/records.js";
import { SHORT_SPAN_MS } from "../storage/schema.js";

const LIST = "(SELECT value FROM json_each(?))";

/** Runs a query whose `data` column holds records of one entity. */
export async function selectRecords(db, entity, sql, params) {
  return (await db.all(sql, params)).map(({ data }) => parseRecord(entity, data));
}

const where = (db, entity, condition, params = []) =>
  selectRecords(db, entity, `SELECT data FROM records WHERE entity = ? AND data IS NOT NULL ${condition}`, [
    entity,
    ...params,
  ]);

export const listRecords = (db, entity) => where(db, entity, "");
export const getRecords = (db, entity, ids) => where(db, entity, `AND id IN ${LIST}`, [JSON.stringify(ids)]);
export const getRecord = async (db, entity, id) =>
  id ? ((await where(db, entity, "AND id = ?", [id]))[0] ?? null) : null;

/** The rows of `links` for targets ?1 and entity ?2 that overlap ?3 to ?4. */
export const LINKED_DURING = `
  SELECT rid FROM links WHERE target IN (SELECT value FROM json_each(?1)) AND entity = ?2
    AND is_long = 0 AND starts > ?3 - ${SHORT_SPAN_MS} AND starts < ?4 AND ends > ?3
  UNION ALL SELECT rid FROM links WHERE target IN (SELECT value FROM json_each(?1)) AND entity = ?2
    AND is_long = 1 AND starts < ?4 AND ends > ?3`;

const duringParams = (entity, targets, { start, end }) => [
  JSON.stringify(targets),
  entity,
  toMs(start),
  toMs(end),
];

/** The events that overlap a span and name any of `targets` (ids, or keys of `LOOKUP`), by start. */
export async function eventsDuring(db, targets, span) {
  const sql = `SELECT data FROM records WHERE rid IN (${LINKED_DURING})`;
  return (await selectRecords(db, "event", sql, duringParams("event", targets, span))).sort(byStart);
}

/** The `busy` records during a span whose event this device does not hold, or has not deleted. */
export function hiddenBusyDuring(db, targets, span) {
  const sql = `SELECT data FROM records busy WHERE rid IN (${LINKED_DURING})
    AND NOT EXISTS (SELECT 1 FROM records WHERE entity = 'event' AND id = busy.id)`;
  return selectRecords(db, "busy", sql, duringParams("busy", targets, span));
}

/** Every reservation and approved leave of `targets` during a span, whether or not its event is seen. */
export async function busyDuring(db, targets, span) {
  const seen = (await eventsDuring(db, targets, span))
    .filter(busyTimeOf)
    .map((event) => ({ id: event.id, ...busyTimeOf(event) }));
  return [...seen, ...(await hiddenBusyDuring(db, targets, span))].sort(byStart);
}

/**
 * The records that name `target`, in the order of their start (a message's number), from `from` and before
 * `before`. Short and long spans are read apart, so that a page costs a page.
 */
export function recordsNaming(
  db,
  entity,
  target,
  { from = -1, before = Number.MAX_SAFE_INTEGER, newestFirst, limit = -1 } = {},
) {
  const direction = newestFirst ? "DESC" : "ASC";
  const order = `ORDER BY starts ${direction}, rid ${direction} LIMIT ?5`;
  const ofLength = (isLong) => `SELECT * FROM (SELECT rid, starts FROM links
    WHERE target = ?1 AND entity = ?2 AND is_long = ${isLong} AND starts >= ?3 AND starts < ?4 ${order})`;
  const sql = `SELECT data FROM (${ofLength(0)} UNION ALL ${ofLength(1)} ${order}) AS page
    CROSS JOIN records USING (rid) ORDER BY page.starts ${direction}, rid ${direction}`;
  return selectRecords(db, entity, sql, [target, entity, toMs(from), toMs(before), limit]);
}

export async function isNamed(db, id) {
  return (await db.all("SELECT 1 FROM links WHERE target = ? LIMIT 1", [id])).length > 0;
}

export async function readDirectory(db) {
  const rows = await db.all(`SELECT entity, data FROM records WHERE entity IN ${LIST} AND data IS NOT NULL`, [
    JSON.stringify(DIRECTORY_ENTITIES),
  ]);
  return new Directory(rows.map(({ entity, data }) => [entity, parseRecord(entity, data)]));
}
