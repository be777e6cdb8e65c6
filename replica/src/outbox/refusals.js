// "Couldn't sync": one item per record, holding all that was typed. Only the user removes one.
//
// An item is `{ id, entity, entityId, problem, at, record, changes, fields, isCreate, isDelete }`. `record` is
// the record as the user last left it, `changes` are the refused changes in order, and `fields` is their sum.
import { ENTITIES, omit, pick, problem } from "@fieldplan/domain";
import { keyOf, parseRow } from "../storage/records.js";

export async function listRefusals(db) {
  return (await db.all("SELECT data FROM refusals ORDER BY rowid DESC", [])).map(({ data }) =>
    JSON.parse(data),
  );
}

export async function dropRefusal(tx, id) {
  await tx.run("DELETE FROM refusals WHERE id = ?", [id]);
  tx.touched.add("refusal");
}

const sumOfFields = (sum, { fields }) => ({
  ...sum,
  ...fields,
  ...(fields.customValues && { customValues: { ...sum.customValues, ...fields.customValues } }),
});

/** Sets aside `{ change, seen }` entries of one record. */
export async function setAside(tx, entries, cause, at) {
  const { entity, id: entityId } = entries[0].change;
  if (ENTITIES.get(entity).quiet) return;
  const id = keyOf(entity, entityId);
  const [row] = await tx.all("SELECT data FROM refusals WHERE id = ?", [id]);
  const earlier = row && JSON.parse(row.data);
  const changes = [...(earlier?.changes ?? []), ...entries.map(({ change }) => change)];
  const item = {
    id,
    entity,
    entityId,
    at,
    changes,
    // What follows a lost create fails only because of it.
    problem: earlier?.isCreate ? earlier.problem : cause,
    record: omit(entries.at(-1).seen, ["unsent", "unconfirmed"]),
    fields: changes.reduce(sumOfFields, {}),
    isCreate: changes[0].baseVersion === 0,
    isDelete: changes.at(-1).op === "delete",
  };
  await tx.run("INSERT OR REPLACE INTO refusals VALUES (?, ?, ?)", [id, entityId, JSON.stringify(item)]);
  tx.touched.add("refusal");
}

/** After a restore, what this user wrote since `keptUntil` may exist nowhere but here. */
export async function rescueLostWrites(tx, keptUntil, at) {
  const rows = await tx.all(
    `SELECT entity, id, download, data, confirmed FROM records
     WHERE coalesce(confirmed, data) ->> 'updatedBy' = ? AND coalesce(confirmed, data) ->> 'updatedAt' > ?`,
    [tx.user.id, keptUntil],
  );
  for (const row of rows) {
    const { entity, id } = row;
    const { fieldNames } = ENTITIES.get(entity);
    const { confirmed: seen } = parseRow(row);
    if (!seen || fieldNames.length === 0) continue;
    const change = {
      entity,
      id,
      op: "upsert",
      baseVersion: 0,
      fields: pick(seen, fieldNames),
      createdAt: seen.updatedAt,
    };
    await setAside(tx, [{ change, seen }], problem("lost_in_restore"), at);
  }
}
