import { invalid } from "../problems.js";
import { foldText, groupBy } from "../values.js";

/** Gives `match(entry)`: `{ record }` for the one that a row updates, `{ problem }`, or nothing for a new one. */
export function createMatcher(sheet, entries, records) {
  const keyOf = (fields) => fields[sheet.key]?.toLowerCase() ?? "";
  const nameOf = (fields) => foldText(fields[sheet.name] ?? "");
  const fullNameOf = (fields) => `${nameOf(fields)}\n${foldText(fields[sheet.detail] ?? "")}`;
  const identityOf = (fields) => keyOf(fields) || fullNameOf(fields);

  const rowsByKey = groupBy(entries, ({ fields }) => keyOf(fields));
  const rowsByName = groupBy(entries, ({ fields }) => nameOf(fields));
  const byKey = groupBy(records, keyOf);
  const unclaimed = records.filter((record) => !keyOf(record) || !rowsByKey.has(keyOf(record)));
  const [byName, byFullName] = [nameOf, fullNameOf].map((textOf) => groupBy(unclaimed, textOf));
  const firstRowOf = new Map();

  function candidatesFor(fields) {
    const key = keyOf(fields);
    if (key && byKey.has(key)) return byKey.get(key);
    // Two records with different keys are never the same, whatever their names.
    const compatible = (found = []) => (key ? found.filter((record) => !keyOf(record)) : found);
    const exact = compatible(byFullName.get(fullNameOf(fields)));
    if (exact.length > 0 || rowsByName.get(nameOf(fields)).length > 1) return exact;
    return compatible(byName.get(nameOf(fields)));
  }

  return ({ row, fields }) => {
    const [record, rival] = candidatesFor(fields);
    if (rival) return { problem: invalid(undefined, "import_ambiguous", { name: fields[sheet.name] }) };
    const identity = record ?? identityOf(fields);
    if (firstRowOf.has(identity))
      return { problem: invalid(undefined, "import_repeated", { row: firstRowOf.get(identity) }) };
    firstRowOf.set(identity, row);
    return { record };
  };
}
