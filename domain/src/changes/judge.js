import { referencesOf } from "../entities/index.js";
import { invalid, problem } from "../problems.js";
import { isBlank, sameValue } from "../values.js";
import { applyFields, readFields } from "./apply.js";
import { mergeFields } from "./merge.js";

const noRival = () => null;

/** What rules are given: the record before and after, and what differs. A new record differs from the defaults. */
function attemptOf(definition, id, fields, context) {
  const { before } = context;
  const record = applyFields(definition, before, { id, fields }, context);
  const baseline = before ?? definition.defaults;
  const changedFields = definition.fieldNames.filter((field) => !sameValue(baseline[field], record[field]));
  return { ...context, record, fields, changedFields, changed: (field) => changedFields.includes(field) };
}

async function checkReferences(definition, { before, record, changedFields }, facts) {
  if (!changedFields.some((field) => field in definition.references)) return [];
  const known = new Set(
    before ? referencesOf(definition, before).map(({ field, id }) => `${field}/${id}`) : [],
  );
  const problems = [];
  for (const { field, entity, id } of referencesOf(definition, record)) {
    if (known.has(`${field}/${id}`) || definition.mayDangle?.includes(field)) continue;
    if (!(await facts.record(entity, id))) problems.push(invalid(field, "unknown_reference"));
  }
  return problems;
}

const checkFields = (definition, { before, record, changed }) => [
  ...definition.required.filter((field) => isBlank(record[field])).map((field) => invalid(field, "required")),
  ...definition.fixed.filter((field) => before && changed(field)).map((field) => invalid(field, "fixed")),
];

/** A value that is not of its kind also reads as missing, and only the first says what is wrong. */
const withoutEchoes = (unreadable, problems) => [
  ...unreadable,
  ...problems.filter(({ field }) => !unreadable.some((first) => first.field === field)),
];

async function judgeDelete(definition, context, facts) {
  const attempt = { ...context, record: null };
  const denial = definition.authorizeDelete(attempt);
  const problems = denial ? [denial] : await definition.checkDelete(attempt, facts);
  return problems.length > 0 ? { problems } : { attempt };
}

/**
 * Judges one change, the same way on a device and on the server.
 *
 * @param context `{ before, actor, directory, editedAt, now, rivalOf }`; `before` is the stored record if the
 *   actor sees one, and only the server knows of rivals
 * @param facts what rules may look up, inside the caller's write transaction: `record(entity, id)` (only
 *   what the actor sees), `isNamed(id)`, `eventsDuring(ids, span)` and `busyDuring(ids, span)`
 * @returns `{ problems }`, or `{ attempt, merge }` where `attempt.record` is the result (null for a delete)
 */
export async function judgeChange(definition, change, { rivalOf = noRival, ...rest }, facts) {
  const context = { ...rest, rivalOf };
  const { before } = context;
  if (!before && (change.op === "delete" || change.baseVersion > 0))
    return { problems: [problem("not_found")] };
  if (change.op === "delete") return judgeDelete(definition, context, facts);

  const { fields, problems: unreadable } = readFields(definition, change.fields);
  const sent = definition.screen?.(fields, context) ?? fields;

  // Permission is judged on all that was sent: a value that loses the merge still reaches the history.
  const asSent = attemptOf(definition, change.id, sent, context);
  const denial = definition.authorize(asSent);
  if (denial) return { problems: [denial] };

  const merge = mergeFields(definition, before, sent, context);
  const attempt =
    merge.lostFields.length > 0 ? attemptOf(definition, change.id, merge.fields, context) : asSent;
  const problems = withoutEchoes(unreadable, [
    ...checkFields(definition, attempt),
    ...(await checkReferences(definition, attempt, facts)),
    ...(await definition.check(attempt, facts)),
  ]);
  return problems.length > 0 ? { problems } : { attempt, merge };
}
