import { ENTITIES, LIMITS, fieldKinds, forbidden, invalid, toInstant } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure } from "../failure.js";
import { applyChange, refusal } from "./applyChange.js";
import { writeCompany } from "./companyWrite.js";
import { decodeCursor, encodeCursor, isFromOurPast, markAt } from "./cursor.js";
import { paceMessages } from "./messagePace.js";
import { recordSeenBy, viewerIn } from "./viewers.js";

const isId = (value) => typeof value === "string" && fieldKinds.ID_PATTERN.test(value);
const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const clockReading = (text) => (typeof text === "string" ? Date.parse(text) : NaN);
const hasTarget = (change) => ENTITIES.has(change?.entity) && isId(change.id);

function malformedPart(change) {
  if (!isId(change?.changeId)) return "changeId";
  if (!hasTarget(change)) return ENTITIES.has(change.entity) ? "id" : "entity";
  if (change.op !== "upsert" && change.op !== "delete") return "op";
  if (!Number.isSafeInteger(change.baseVersion) || change.baseVersion < 0) return "baseVersion";
  if (change.op === "upsert" && !isObject(change.fields)) return "fields";
  return Number.isNaN(clockReading(change.createdAt)) ? "createdAt" : null;
}

/** The records that judging these changes is likely to read, so that one statement can fetch them. */
export function recordsNeededBy(changes) {
  return changes.filter(hasTarget).flatMap(({ entity, id, fields, baseVersion }) => {
    const { references, projections } = ENTITIES.get(entity);
    const named = Object.entries(references).flatMap(([field, target]) =>
      [fields?.[field]]
        .flat()
        .slice(0, LIMITS.list)
        .filter(isId)
        .map((targetId) => [target, targetId]),
    );
    const projected = baseVersion === 0 ? Object.keys(projections).map((name) => [name, id]) : [];
    return [[entity, id], ...named, ...projected];
  });
}

async function earlierOutcomes({ queries, company }, userId, changes) {
  const ids = changes.map((change) => change?.changeId).filter(isId);
  const rows = await queries.all(sql`select change_id, outcome from receipts
    where company = ${company.key} and user_id = ${userId} and change_id in ${queries.list(ids)}`);
  return new Map(rows.map((row) => [row.change_id, JSON.parse(row.outcome)]));
}

async function applyAll(ledger, { userId, installId }, changes, sentAt) {
  const known = await earlierOutcomes(ledger, userId, changes);
  await ledger.load(recordsNeededBy(changes));
  // Only the time since the edit is taken from the device, so a clock that is steadily wrong does no harm.
  const editTime = ({ createdAt }) =>
    toInstant(Math.max(0, ledger.nowMs - Math.max(0, sentAt - clockReading(createdAt))));
  let viewer = await viewerIn(ledger, userId);
  if (!viewer) throw new Failure("deactivated");

  const receipts = [];
  const outcomes = [];
  for (const change of changes) {
    const part = malformedPart(change);
    if (!part && !known.has(change.changeId)) {
      const outcome = viewer
        ? await applyChange(ledger, viewer, change, { deviceId: installId, editedAt: editTime(change) })
        : refusal(forbidden());
      known.set(change.changeId, outcome);
      receipts.push([ledger.company.key, userId, change.changeId, JSON.stringify(outcome)]);
      if (ledger.directoryChanged) viewer = await viewerIn(ledger, userId);
    }
    outcomes.push(part ? refusal(invalid(part, "bad_change")) : known.get(change.changeId));
  }
  await ledger.queries.insert(
    "receipts",
    { company: "integer", user_id: "text", change_id: "text", outcome: "text" },
    receipts,
  );
  return outcomes;
}

async function withRecords(ledger, userId, changes, outcomes) {
  const viewer = await viewerIn(ledger, userId);
  const results = [];
  for (const [index, change] of changes.entries()) {
    const whole = hasTarget(change) ? await recordSeenBy(ledger, viewer, change.entity, change.id) : null;
    const record = whole && ENTITIES.get(change.entity).view(whole, viewer.user, ledger.directory);
    results.push({
      changeId: typeof change?.changeId === "string" ? change.changeId : null,
      ...outcomes[index],
      record,
    });
  }
  return results;
}

/**
 * Applies a device's changes in order, in one transaction. A device that sends its `cursor` gets it back
 * naming this commit, so a restore that loses the commit is noticed even if no pull came in between.
 *
 * @param caller `{ companyKey, userId, installId }`
 */
export async function push(store, caller, body) {
  const { changes, cursor: cursorText } = body ?? {};
  const sentAt = clockReading(body?.sentAt);
  if (!Array.isArray(changes))
    throw new Failure("invalid", { field: "changes", message: "changes must be a list." });
  if (changes.length > LIMITS.pushChanges)
    throw new Failure("too_large", { message: `A push holds at most ${LIMITS.pushChanges} changes.` });
  if (Number.isNaN(sentAt))
    throw new Failure("invalid", { field: "sentAt", message: "sentAt must be an instant." });
  const cursor = typeof cursorText === "string" ? decodeCursor(cursorText) : null;
  paceMessages(store, caller, changes);

  const work = async (ledger) => {
    if (cursorText && !(await isFromOurPast(ledger.queries, caller.companyKey, cursor)))
      throw new Failure("history_changed");
    return applyAll(ledger, caller, changes, sentAt);
  };
  const conclude = async (ledger, outcomes, mark) => ({
    results: await withRecords(ledger, caller.userId, changes, outcomes),
    ...(cursor && {
      cursor: encodeCursor({
        ...cursor,
        mark: mark ?? (await markAt(ledger.queries, caller.companyKey, ledger.company.seq)),
      }),
    }),
  });
  return writeCompany(store, caller.companyKey, work, { conclude });
}
