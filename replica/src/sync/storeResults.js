import { ENTITIES, completeRecord, groupBy, toInstant } from "@fieldplan/domain";
import { dequeue, listQueued, overlay } from "../outbox/outbox.js";
import { setAside } from "../outbox/refusals.js";
import { keyOf, readRows } from "../storage/records.js";
import { absorb } from "./absorb.js";
import { addNotices, conflictNotice, scheduleNotice } from "./notices.js";

const recordKey = ({ change }) => keyOf(change.entity, change.id);
const isRefused = ({ result }) => result.status === "refused";

/** Moves refused changes to "Couldn't sync". A refused create takes its later edits with it. */
async function setRefusedAside(tx, answered, now) {
  const refused = answered.filter(isRefused);
  if (refused.length === 0) return;
  const queued = groupBy(
    await listQueued(
      tx,
      refused.map(({ change }) => change.id),
    ),
    recordKey,
  );
  for (const [key, group] of groupBy(refused, recordKey)) {
    const [{ change, result }] = group;
    const isLostCreate = change.baseVersion === 0 && !result.record;
    const entries = (queued.get(key) ?? []).filter(
      ({ seq }) => isLostCreate || group.some((item) => item.seq === seq),
    );
    if (entries.length === 0) continue;
    await setAside(tx, entries, result.error, now);
    await dequeue(
      tx,
      entries.map(({ seq }) => seq),
    );
  }
}

/** An answer can carry other people's changes too, which the next pull would then not show as new. */
async function scheduleNoticesFor(tx, groups, now) {
  const surprising = groups.filter(
    (group) =>
      group[0].change.entity === "event" &&
      group.some(
        (item) =>
          item.result.conflict ||
          isRefused(item) ||
          item.result.record?.version !== group.at(-1).result.version,
      ),
  );
  const stored = await readRows(
    tx,
    surprising.map(([{ change }]) => change),
  );
  return surprising.flatMap((group) => {
    const [{ change, result }] = group;
    const applied = group.filter((item) => !isRefused(item)).map((item) => item.change);
    const before = overlay("event", stored.get(recordKey(group[0]))?.confirmed ?? null, applied, tx.user);
    return scheduleNotice(tx.user, { id: change.id, before, after: result.record }, now) ?? [];
  });
}

/** Stores the answer to a push: `answered` is `{ seq, change, result }` in the order sent. */
export async function storeResults(tx, answered, { cursor, recentEdits, nowMs }) {
  const now = toInstant(nowMs);
  const groups = [...groupBy(answered, recordKey).values()];
  for (const { change, result } of answered) if (result.record) completeRecord(change.entity, result.record);

  const conflicts = answered
    .filter(({ result }) => result.conflict)
    .map(({ change, result }) => conflictNotice(change.entity, change.id, result.record));
  await addNotices(tx, [...conflicts, ...(await scheduleNoticesFor(tx, groups, now))]);
  await setRefusedAside(tx, answered, now);
  await dequeue(
    tx,
    answered.map(({ seq }) => seq),
  );
  await absorb(
    tx,
    groups.map(([{ change, result }]) => ({ entity: change.entity, id: change.id, record: result.record })),
  );
  if (cursor) await tx.setMeta({ cursor });

  for (const { change, result } of answered)
    if (result.status === "applied" && change.baseVersion > 0 && !ENTITIES.get(change.entity).quiet)
      recentEdits.note(change, nowMs);
}
