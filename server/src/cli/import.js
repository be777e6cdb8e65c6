import { IMPORT_KINDS } from "@fieldplan/domain";
import { Argument } from "commander";
import { importFile } from "../imports/importFile.js";
import { usingCompany, withCompanyOptions } from "./options.js";

async function run(kind, file, options) {
  const { added, updated, unchanged, newTeams, ignored } = await usingCompany(options, (store, company) =>
    importFile(store, company.key, kind, file),
  );
  console.log(
    `Imported ${added + updated + unchanged} ${kind}: ${added} added, ${updated} updated, ${unchanged} unchanged.`,
  );
  if (newTeams.length > 0) console.log(`New teams: ${newTeams.join(", ")}`);
  if (ignored.length > 0) console.log(`Columns not used: ${ignored.join(", ")}`);
  if (kind === "users" && added > 0)
    console.log("New users need a password: set one in Admin, or with `fieldplan user reset-password`.");
}

export default function addImportCommand(program) {
  withCompanyOptions(program.command("import"))
    .description("add and update records from a CSV file, all rows or none")
    .addArgument(new Argument("<kind>", "what the file lists").choices(IMPORT_KINDS))
    .argument("<file>", "a CSV file in UTF-8, with a header row")
    .action(run);
}
