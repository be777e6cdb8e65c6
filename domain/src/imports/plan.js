import { ENTITIES } from "../entities/index.js";
import { readValue } from "../fieldKinds.js";
import { invalid } from "../problems.js";
import { sameValue } from "../values.js";
import { CellReader } from "./cellReader.js";
import { createMatcher } from "./matching.js";
import { IMPORT_SHEETS } from "./sheets.js";
import { readTable } from "./table.js";

export const IMPORT_KINDS = Object.keys(IMPORT_SHEETS);

/** The entities whose records `planImport` needs. */
export const IMPORT_ENTITIES = ["customer", "resource", "user", "team"];

function readRow(sheet, reader, cells) {
  const { kinds, required } = ENTITIES.get(sheet.entity);
  reader.startRow(cells);
  const given = Object.entries(sheet.fieldsOf(cells, reader)).filter(([, value]) => value !== undefined);
  const fields = {};
  const problems = [...reader.problems];
  for (const [field, input] of given) {
    const { value, problem } = readValue(kinds.get(field), field, input);
    if (problem) problems.push(problem);
    else fields[field] = value;
  }
  const isMissing = (field) =>
    !fields[field] && !sheet.whenNew?.[field] && !problems.some((problem) => problem.field === field);
  return {
    fields,
    problems: [...problems, ...required.filter(isMissing).map((field) => invalid(field, "required"))],
  };
}

/**
 * Works out what a CSV file would change, and changes nothing. An empty cell leaves its field as it is.
 *
 * @param records lists of the company's records, by entity
 * @returns `steps`, each `{ row, name, isNew, change }`; the counts `added`, `updated` and `unchanged`; the
 *   `newTeams` and `ignored` columns by name; and `problems`, with their `row` and `column` where known
 */
export function planImport(kind, text, records, newId) {
  const sheet = IMPORT_SHEETS[kind];
  const { rows = [], headingOf, ignored = [], problems } = readTable(text, sheet);
  const report = (row, found) => problems.push({ ...found, row, column: headingOf(found.field) });
  const reader = new CellReader(records, newId);

  const entries = rows.flatMap(({ row, cells }) => {
    const read = readRow(sheet, reader, cells);
    for (const found of read.problems) report(row, found);
    return read.problems.length > 0 ? [] : [{ row, fields: read.fields }];
  });

  const match = createMatcher(sheet, entries, records[sheet.entity]);
  const steps = [];
  let unchanged = 0;
  for (const { row, fields } of entries) {
    const { record, problem: mismatch } = match({ row, fields });
    const problem = mismatch ?? (record && sheet.checkUpdate?.(record, fields));
    const changed = Object.entries(fields).filter(([field, value]) => !sameValue(value, record?.[field]));
    if (problem) report(row, problem);
    else if (changed.length === 0) unchanged += 1;
    else {
      const sent = record ? Object.fromEntries(changed) : { ...sheet.whenNew, ...fields };
      const change = { entity: sheet.entity, id: record?.id ?? newId(), fields: sent };
      steps.push({ row, name: fields[sheet.name], isNew: !record, change });
    }
  }

  const added = steps.filter(({ isNew }) => isNew).length;
  const teamSteps = reader.newTeams.map(({ id, name }) => ({
    name,
    isNew: true,
    change: { entity: "team", id, fields: { name } },
  }));
  return {
    steps: [...teamSteps, ...steps],
    added,
    updated: steps.length - added,
    unchanged,
    newTeams: teamSteps.map(({ name }) => name),
    ignored,
    problems: problems.sort((a, b) => a.row - b.row),
  };
}

/** Places the refusal of a plan's change, by its index, in the file. */
export function problemOfStep({ steps }, index, problem) {
  return { ...problem, row: steps[index].row, column: problem.field?.replace(/Id$/, "") };
}
