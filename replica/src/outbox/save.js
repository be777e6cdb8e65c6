import { DIRECTORY_ENTITIES, ENTITIES, judgeChange, omit, pick, problem } from "@fieldplan/domain";
import { busyDuring, eventsDuring, getRecord, isNamed } from "../queries/records.js";
import { keyOf, readRows, writeRows } from "../storage/records.js";
import { PUSH_CHARACTERS, enqueue, markUnsent } from "./outbox.js";

const factsIn = (tx) => ({
  record: (entity, id) => getRecord(tx, entity, id),
  isNamed: (id) => isNamed(tx, id),
  eventsDuring: (ids, span) => eventsDuring(tx, ids, span),
  busyDuring: (ids, span) => busyDuring(tx, ids, span),
});

function piecesOf({ queuedApart }, { before, fields }) {
  const pieces = before ? [omit(fields, queuedApart), pick(fields, queuedApart)] : [];
  return pieces.length > 0 && pieces.every((piece) => Object.keys(piece).length > 0) ? pieces : [fields];
}

function noteInDirectory(tx, entity, id, record) {
  if (!DIRECTORY_ENTITIES.includes(entity)) return;
  if (!tx.ownsDirectory) Object.assign(tx, { directory: tx.directory.clone(), ownsDirectory: true });
  tx.directory.set(entity, id, record);
}

/**
 * Judges one change and, if it passes, stores the record with its PendingChange.
 *
 * @returns `{ record }` or `{ problems }`
 */
export async function saveChange(
  tx,
  { entity, id, op = "upsert", fields = {}, baseVersion },
  { newId, now },
) {
  const definition = ENTITIES.get(entity);
  const stored = (await readRows(tx, [{ entity, id }])).get(keyOf(entity, id));
  const before = stored?.data ?? null;
  if (stored && !before) return { problems: [problem("not_found")] };
  if (before && baseVersion === 0 && definition.createsOnce(id)) return { record: before };

  const change = { entity, id, op, baseVersion: baseVersion ?? before?.version ?? 0, fields, createdAt: now };
  const context = { before, actor: tx.user, directory: tx.directory, editedAt: now, now };
  const { problems, attempt } = await judgeChange(definition, change, context, factsIn(tx));
  if (problems) return { problems };
  if (before && op === "upsert" && attempt.changedFields.length === 0) return { record: before };
  if (JSON.stringify(change).length > PUSH_CHARACTERS) return { problems: [problem("too_large")] };

  const confirmed = stored?.confirmed ?? null;
  const record = markUnsent(entity, attempt.record, confirmed);
  await writeRows(tx, [{ entity, id, data: record, confirmed, download: stored?.download }]);
  for (const piece of op === "delete" ? [{}] : piecesOf(definition, attempt))
    await enqueue(tx, { changeId: newId(), ...change, fields: piece }, attempt.record ?? before);
  noteInDirectory(tx, entity, id, record);
  return { record };
}
