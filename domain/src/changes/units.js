// A unit is what merges as one: a field, a group such as start, end and allDay, or one custom value. A path
// is a field's name, or `customValues.<key>`.
import { customField } from "../customValues.js";
import { ownValue, sameValue, unique } from "../values.js";

const CUSTOM_PREFIX = customField("");

const customKeyOf = (path) => (path.startsWith(CUSTOM_PREFIX) ? path.slice(CUSTOM_PREFIX.length) : null);

export const unitOf = (definition, path) =>
  definition.groups.find((group) => group.includes(path))?.[0] ?? path;

export const pathsOf = (fields) =>
  Object.keys(fields).flatMap((field) =>
    field === "customValues" ? Object.keys(fields[field]).map(customField) : field,
  );

export function valueAt(record, path) {
  const key = customKeyOf(path);
  return (key ? ownValue(record.customValues, key) : record[path]) ?? null;
}

/** Turns `{ path: value }`, as history keeps it, into the fields of a change. */
export function fieldsOfPaths(valuesByPath) {
  const fields = {};
  for (const [path, value] of Object.entries(valuesByPath)) {
    const key = customKeyOf(path);
    if (key) fields.customValues = { ...fields.customValues, [key]: value };
    else fields[path] = value;
  }
  return fields;
}

export function changedPaths(definition, before, after) {
  return definition.fieldNames
    .filter((field) => !sameValue(before[field], after[field]))
    .flatMap((field) => {
      if (field !== "customValues") return field;
      const keys = unique([...Object.keys(before[field] ?? {}), ...Object.keys(after[field] ?? {})]);
      return keys.map(customField).filter((path) => !sameValue(valueAt(before, path), valueAt(after, path)));
    });
}

/** The fields of the change that turns `before` into `after`: what differs, with groups kept whole. */
export function touchedFields(definition, before, after) {
  const paths = changedPaths(definition, before, after).flatMap(
    (path) => definition.groups.find((group) => group.includes(path)) ?? path,
  );
  return fieldsOfPaths(Object.fromEntries(paths.map((path) => [path, valueAt(after, path)])));
}
