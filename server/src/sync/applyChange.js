import { randomUUID } from "node:crypto";
import {
  NO_PROVENANCE,
  changedPaths,
  historyEntryOf,
  isConflict,
  judgeChange,
  pathsOf,
  problem,
  rivalsOf,
  sameValue,
  unitOf,
  withWrite,
} from "@fieldplan/domain";
import { hasEverSignedIn } from "../accounts/devices.js";
import { isInAudience, recordSeenBy } from "./viewers.js";

export const refusal = (error, conflict = false) => ({ status: "refused", conflict, error });
const acceptance = (version, conflict = false, lostFields = []) => ({
  status: "applied",
  version,
  conflict,
  lostFields,
});

export function factsFor(ledger, viewer) {
  const during = (entity) => async (ids, span) =>
    (await ledger.naming(ids, { entities: [entity], span })).map(({ live }) => live);
  return {
    record: (entity, id) => recordSeenBy(ledger, viewer, entity, id),
    isNamed: async (id) =>
      (await ledger.naming([id], { limit: 1 })).length > 0 || hasEverSignedIn(ledger, id),
    eventsDuring: during("event"),
    busyDuring: during("busy"),
  };
}

/** Keeps the records that are views of this one, such as `busy`, in step with it. */
async function project(ledger, { definition, id }, before, record) {
  for (const [entity, fieldsOf] of Object.entries(definition.projections)) {
    const fields = record && fieldsOf(record);
    if (sameValue(before && fieldsOf(before), fields)) continue;
    const entry = await ledger.entry(entity, id);
    const version = (entry.record?.version ?? 0) + 1;
    if (fields) ledger.put(entry, { id, ...fields, version, updatedAt: ledger.now, updatedBy: null });
    else if (entry.live) ledger.remove(entry, null);
  }
}

/** What follows from a change is nobody's edit: it leaves no provenance and causes no conflict. */
async function followThrough(ledger, changed, attempt, facts) {
  for (const { entity, id, fields } of await changed.definition.consequences(attempt, facts)) {
    const entry = await ledger.entry(entity, id);
    const version = entry.record.version + (entry === changed ? 0 : 1);
    if (fields) ledger.put(entry, { ...entry.record, ...fields, version });
    else ledger.remove(entry, attempt.actor.id);
  }
}

function write(ledger, entry, { attempt, merge }, origin) {
  const { definition } = entry;
  const { before, record, editedAt } = attempt;
  const paths = before ? [...pathsOf(merge.fields), ...changedPaths(definition, before, record)] : [];
  if (before && paths.length === 0) return;
  record.version = (entry.record?.version ?? 0) + 1;
  const units = paths.map((path) => unitOf(definition, path));
  entry.provenance = withWrite(before ? entry.provenance : NO_PROVENANCE, units, {
    ...origin,
    version: record.version,
    editedAt,
  });
  ledger.put(entry, record);
}

function remember(ledger, { definition }, { attempt, merge }) {
  const entry = definition.keepsHistory && attempt.before && historyEntryOf(definition, attempt, merge);
  if (entry)
    ledger.add("history", {
      id: randomUUID(),
      ...entry,
      version: 1,
      updatedAt: ledger.now,
      updatedBy: attempt.actor.id,
    });
}

/** Applies one well-formed change to the ledger, whole or not at all, and gives its outcome. */
export async function applyChange(ledger, viewer, change, { deviceId, editedAt }) {
  const entry = await ledger.entry(change.entity, change.id);
  const { definition, live: before } = entry;
  const origin = { baseVersion: change.baseVersion, userId: viewer.user.id, deviceId };

  if (entry.record && !(await isInAudience(ledger, viewer, entry))) return refusal(problem("not_found"));
  if (entry.record?.deleted)
    return change.op === "delete" ? acceptance(entry.record.version) : refusal(problem("deleted"), true);
  if (before && change.op === "upsert" && change.baseVersion === 0 && definition.createsOnce(change.id))
    return acceptance(before.version);

  const conflict = !definition.quiet && isConflict(entry.provenance, origin);
  const facts = factsFor(ledger, viewer);
  const { directory, now } = ledger;
  const context = {
    before,
    actor: viewer.user,
    directory,
    editedAt,
    now,
    rivalOf: rivalsOf(entry.provenance, origin),
  };
  const verdict = await judgeChange(definition, change, context, facts);
  if (verdict.problems) return refusal(verdict.problems[0], conflict);

  if (change.op === "delete") ledger.remove(entry, viewer.user.id);
  else {
    write(ledger, entry, verdict, origin);
    remember(ledger, entry, verdict);
    await followThrough(ledger, entry, verdict.attempt, facts);
  }
  await project(ledger, entry, before, entry.live);
  return acceptance(entry.record.version, conflict, verdict.merge?.lostFields);
}
