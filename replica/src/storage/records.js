import {
  ENTITIES,
  childEntitiesOf,
  completeRecord,
  groupBy,
  referencesOf,
  toMs,
  unique,
} from "@fieldplan/domain";

export const keyOf = (entity, id) => `${entity}/${id}`;

export const parseRecord = (entity, text) => (text ? completeRecord(entity, JSON.parse(text)) : null);

const PAIRS = "(SELECT value ->> 0, value ->> 1 FROM json_each(?))";

function indexColumns(entity, record) {
  if (!record) return [0, 0, []];
  const definition = ENTITIES.get(entity);
  const targets = unique([
    ...referencesOf(definition, record).map(({ id }) => id),
    ...definition.lookupsOf(record),
  ]);
  const span = definition.spanOf?.(record);
  const order = definition.orderOf?.(record) ?? 0;
  return span ? [toMs(span.start), toMs(span.end), targets] : [order, order, targets];
}

/** Stores `{ entity, id, data, confirmed? }` rows in one call, since on a phone each call is costly. */
export async function writeRows(tx, rows) {
  if (rows.length === 0) return;
  const values = rows.map(({ entity, id, data, confirmed = null, download = tx.download }) => [
    entity,
    id,
    download,
    ...indexColumns(entity, data),
    data,
    confirmed,
  ]);
  await tx.run(
    `INSERT INTO records (entity, id, download, starts, ends, targets, data, confirmed)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?) WHERE true
     ON CONFLICT (entity, id) DO UPDATE SET download = excluded.download, starts = excluded.starts,
       ends = excluded.ends, targets = excluded.targets, data = excluded.data, confirmed = excluded.confirmed`,
    [JSON.stringify(values)],
  );
  for (const { entity } of rows) tx.touched.add(entity);
}

/** Deletes `{ entity, id }` records together with their children. */
export async function deleteRows(tx, rows) {
  if (rows.length === 0) return;
  await tx.run(`DELETE FROM records WHERE (entity, id) IN ${PAIRS}`, [
    JSON.stringify(rows.map(({ entity, id }) => [entity, id])),
  ]);
  for (const [entity, group] of groupBy(rows, (row) => row.entity)) {
    tx.touched.add(entity);
    for (const { name } of childEntitiesOf(entity)) {
      await tx.run(
        `DELETE FROM records WHERE rid IN
         (SELECT rid FROM links WHERE target IN (SELECT value FROM json_each(?)) AND entity = ?)`,
        [JSON.stringify(group.map(({ id }) => id)), name],
      );
      tx.touched.add(name);
    }
  }
}

/** What is stored of `{ entity, id }` records, by key: `{ data, confirmed, download }`. */
export async function readRows(db, wanted) {
  if (wanted.length === 0) return new Map();
  const rows = await db.all(
    `SELECT entity, id, download, data, confirmed FROM records WHERE (entity, id) IN ${PAIRS}`,
    [JSON.stringify(wanted.map(({ entity, id }) => [entity, id]))],
  );
  return new Map(rows.map((row) => [keyOf(row.entity, row.id), parseRow(row)]));
}

export function parseRow({ entity, download, ...row }) {
  const data = parseRecord(entity, row.data);
  return { data, download, confirmed: data && !data.unsent ? data : parseRecord(entity, row.confirmed) };
}
