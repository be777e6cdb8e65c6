import { day } from "./fieldKinds.js";
import { forbidden, invalid } from "./problems.js";
import { isCustomer } from "./roles.js";
import { isBlank, ownValue, pick, sameValue } from "./values.js";

export const CUSTOM_KINDS = ["text", "number", "date", "choice", "bool"];

const FITS_KIND = {
  text: (value) => typeof value === "string",
  number: (value) => typeof value === "number",
  date: (value) => day.safeParse(value).success,
  choice: (value, def) => def.options.includes(value),
  bool: (value) => typeof value === "boolean",
};

export const customField = (key) => `customValues.${key}`;

/** The custom fields that `user` fills in on an event type, a resource or a project, in their order. */
export const customFieldsFor = (owner, user, directory) =>
  directory
    .fieldDefsOf(owner)
    .filter((def) => !def.archived && (def.shared || !isCustomer(user)))
    .sort((a, b) => a.position - b.position || a.label.localeCompare(b.label));

const sharedKeys = (owner, directory) =>
  directory
    .fieldDefsOf(owner)
    .filter((def) => def.shared)
    .map((def) => def.key);

export const onlySharedValues = (values, owner, directory) =>
  pick(values ?? {}, sharedKeys(owner, directory));

/** Judged on what was sent, not on what changed, so a customer cannot confirm a guess at a hidden value. */
export function authorizeCustomValues(owner, { fields, actor, directory }) {
  if (!isCustomer(actor) || !fields.customValues) return null;
  const shared = sharedKeys(owner, directory);
  return Object.keys(fields.customValues).every((key) => shared.includes(key))
    ? null
    : forbidden("customValues");
}

export function checkCustomValues(owner, { before, record, fields, actor, directory, editedAt }) {
  if (before && !fields.customValues) return [];
  const defs = directory.fieldDefsOf(owner);
  const isNew = (key) =>
    !before || !sameValue(ownValue(before.customValues, key), ownValue(record.customValues, key));
  const problems = [];

  for (const [key, value] of Object.entries(record.customValues)) {
    if (!isNew(key)) continue;
    const def = defs.find((candidate) => candidate.key === key);
    if (!def) problems.push(invalid(customField(key), "custom_unknown"));
    else if (!FITS_KIND[def.kind](value, def))
      problems.push(invalid(customField(key), `custom_${def.kind}`, { label: def.label }));
  }
  for (const def of customFieldsFor(owner, actor, directory)) {
    const binds = def.required && def.requiredSince <= editedAt;
    if (binds && isNew(def.key) && isBlank(ownValue(record.customValues, def.key)))
      problems.push(invalid(customField(def.key), "custom_required", { label: def.label }));
  }
  return problems;
}
