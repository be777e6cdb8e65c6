import { readValue } from "../fieldKinds.js";
import { isBlank } from "../values.js";

/** Keeps the fields that a change may send, normalised, and lists those that are not of their kind. */
export function readFields(definition, input) {
  const fields = {};
  const problems = [];
  for (const field of Object.keys(input)) {
    const kind = definition.kinds.get(field);
    if (!kind || input[field] === undefined) continue;
    const { value, problem } = readValue(kind, field, input[field]);
    if (problem) problems.push(problem);
    else fields[field] = value;
  }
  return { fields, problems };
}

const withCustomValues = (values, changes) =>
  Object.fromEntries(Object.entries({ ...values, ...changes }).filter(([, value]) => !isBlank(value)));

/**
 * The record that results from a change, with no rule checked. The server stores it once the change is
 * judged; a device also uses it to lay unsent changes over the server's copy.
 */
export function applyFields(definition, before, { id, fields }, { actor, editedAt, now = editedAt }) {
  const record = before
    ? { ...before }
    : {
        id,
        companyId: actor.companyId,
        ...definition.defaults,
        createdBy: actor.id,
        createdAt: editedAt,
        deleted: false,
        version: 1,
      };
  for (const field in fields) {
    if (field === "customValues")
      record.customValues = withCustomValues(record.customValues, fields.customValues);
    else if (field in definition.defaults) record[field] = fields[field];
  }
  definition.settle?.(record, { before, fields, actor, editedAt, now });
  record.updatedAt = now;
  record.updatedBy = actor.id;
  return record;
}
