import { overlay, queuedChangesByRecord } from "../outbox/outbox.js";
import { deleteRows, keyOf, writeRows } from "../storage/records.js";

/**
 * Takes in the server's word on some records, `{ entity, id, record }` with a null record for one that is
 * gone, and lays what is still unsent on top. Each gains `shown`: the record as screens will now see it.
 */
export async function absorb(tx, arrivals) {
  if (arrivals.length === 0) return;
  const queued = await queuedChangesByRecord(tx);
  const [kept, gone] = [[], []];
  for (const arrival of arrivals) {
    const { entity, id, record } = arrival;
    const changes = queued.size > 0 && queued.get(keyOf(entity, id));
    arrival.shown = changes ? overlay(entity, record, changes, tx.user) : record;
    if (record || arrival.shown)
      kept.push({ entity, id, data: arrival.shown, confirmed: changes ? record : null });
    else gone.push(arrival);
  }
  await deleteRows(tx, gone);
  await writeRows(tx, kept);
}
