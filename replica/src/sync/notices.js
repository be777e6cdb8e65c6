// What the user must be told of other people's changes. A notice is kept until it is dismissed.
//
// - `{ id, kind: "conflict", entity, entityId, title }`
// - `{ id, kind: "schedule", change, entityId, title, span, was, byId }`, where `change` is "added", "moved" or
//   "removed" and `was` is the span that the user last knew
import { MINUTE_MS, labelOf, pathsOf, pick, sameValue, scheduleChangeFor, valueAt } from "@fieldplan/domain";
import { keyOf } from "../storage/records.js";

const JUST_EDITED_MS = 10 * MINUTE_MS;

export async function listNotices(db) {
  return (await db.all("SELECT data FROM notices ORDER BY rowid", [])).map(({ data }) => JSON.parse(data));
}

export async function dropNotices(tx, ids) {
  await tx.run("DELETE FROM notices WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
  tx.touched.add("notice");
}

export async function addNotices(tx, notices) {
  if (notices.length === 0) return;
  await tx.run("INSERT OR REPLACE INTO notices SELECT value ->> 'id', value FROM json_each(?)", [
    JSON.stringify(notices),
  ]);
  tx.touched.add("notice");
}

export const conflictNotice = (entity, entityId, record) => ({
  id: `conflict/${keyOf(entity, entityId)}`,
  kind: "conflict",
  entity,
  entityId,
  title: record ? labelOf(record) : "",
});

const spanOf = (event) => pick(event, ["start", "end", "allDay"]);

export function scheduleNotice(user, { id, before, after }, now) {
  const change = scheduleChangeFor(user, before, after, now);
  if (!change) return null;
  const event = after ?? before;
  return {
    id: `schedule/${id}`,
    kind: "schedule",
    change,
    entityId: id,
    title: event.title,
    span: spanOf(event),
    was: before && spanOf(before),
    byId: after?.updatedBy ?? null,
  };
}

/** This device's last acknowledged edits, to notice when a pull overwrites or removes one. */
export class RecentEdits {
  #edits = new Map();

  note({ entity, id, fields }, nowMs) {
    const key = keyOf(entity, id);
    const paths = [...(this.#edits.get(key)?.paths ?? []), ...pathsOf(fields)];
    this.#edits.delete(key);
    this.#edits.set(key, { paths: [...new Set(paths)], at: nowMs });
  }

  forgetOld(nowMs) {
    for (const [key, { at }] of this.#edits) {
      if (nowMs - at < JUST_EDITED_MS) return;
      this.#edits.delete(key);
    }
  }

  has(entity, id) {
    return this.#edits.has(keyOf(entity, id));
  }

  isOverwritten({ entity, id, before, after }) {
    const paths = before && this.#edits.get(keyOf(entity, id))?.paths;
    return (
      Boolean(paths) &&
      (!after || paths.some((path) => !sameValue(valueAt(before, path), valueAt(after, path))))
    );
  }
}
