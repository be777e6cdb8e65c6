import { randomUUID } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import { IMPORT_ENTITIES, LIMITS, PROBLEM_TEXTS, planImport, problemOfStep } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure } from "../failure.js";
import { writeCompany } from "../sync/companyWrite.js";
import { RefusedChanges, applyDirectly } from "../sync/directWrite.js";

const MOST_PROBLEMS_SHOWN = 20;

function failureOf(problems) {
  const lines = problems.slice(0, MOST_PROBLEMS_SHOWN).map(({ row, column, message }) => {
    const place = [row && `Row ${row}`, column].filter(Boolean).join(", ");
    return place ? `${place}: ${message}` : message;
  });
  if (problems.length > lines.length) lines.push(`And ${problems.length - lines.length} more.`);
  return new Failure("invalid", { message: ["Nothing was imported.", ...lines].join("\n  ") });
}

async function recordsByEntity({ queries, company }) {
  const records = {};
  for (const entity of IMPORT_ENTITIES) {
    const rows = await queries.all(
      sql`select data from records where company = ${company.key} and entity = ${entity}`,
    );
    records[entity] = rows.map(({ data }) => JSON.parse(data)).filter(({ deleted }) => !deleted);
  }
  return records;
}

/** Imports every row of CSV text or none, and gives the plan that it carried out. */
export function importText(store, companyKey, kind, text) {
  return writeCompany(store, companyKey, async (ledger) => {
    const plan = planImport(kind, text, await recordsByEntity(ledger), randomUUID);
    if (plan.problems.length > 0) throw failureOf(plan.problems);
    try {
      await applyDirectly(
        ledger,
        plan.steps.map(({ change }) => change),
      );
    } catch (thrown) {
      if (!(thrown instanceof RefusedChanges)) throw thrown;
      throw failureOf(thrown.refusals.map(({ index, error }) => problemOfStep(plan, index, error)));
    }
    return plan;
  });
}

export async function importFile(store, companyKey, kind, path) {
  if ((await stat(path)).size > LIMITS.importBytes)
    throw failureOf([{ message: PROBLEM_TEXTS.import_too_large }]);
  return importText(store, companyKey, kind, await readFile(path, "utf8"));
}
