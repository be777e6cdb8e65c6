import { fieldKinds } from "@fieldplan/domain";
import { createCompany } from "../accounts/companies.js";
import { listCompanies, setSeats } from "../accounts/operator.js";
import { generatePassword, hashPassword } from "../accounts/passwords.js";
import { readInput } from "../failure.js";
import { usingCompany, usingStore, wholeNumber, withCompanyOptions, withStorageOptions } from "./options.js";

async function create(options) {
  const { FIELDPLAN_ADMIN_PASSWORD: given } = readInput(process.env, {
    FIELDPLAN_ADMIN_PASSWORD: fieldKinds.password.optional(),
  });
  const password = given ?? generatePassword();
  const passwordHash = await hashPassword(password);
  const { code } = await usingStore(options, (store) => createCompany(store, { ...options, passwordHash }));
  console.log(`Created ${options.name}.\n  Company code  ${code}\n  E-mail        ${options.adminEmail}`);
  if (!given) console.log(`  Password      ${password}  (shown only now)`);
}

const describe = ({ code, name, seatsUsed, licenceSeats }) =>
  `${code}\t${name}\t${seatsUsed} of ${licenceSeats} seats held`;

async function list(options) {
  const companies = await usingStore(options, listCompanies);
  console.log(
    companies.map(describe).join("\n") || "No companies yet. Add one with `fieldplan company create`.",
  );
}

async function changeSeats(seats, options) {
  console.log(describe(await usingCompany(options, (store, { key }) => setSeats(store, key, { seats }))));
}

export default function addCompanyCommands(program) {
  const company = program.command("company").description("manage companies");

  withStorageOptions(company.command("create"))
    .description(
      "create a company and its first admin, whose password is FIELDPLAN_ADMIN_PASSWORD or is generated",
    )
    .requiredOption("--code <code>", "what its people type to sign in")
    .requiredOption("--name <name>", "its name")
    .requiredOption("--timezone <zone>", "such as Europe/Paris")
    .requiredOption("--seats <number>", "how many people may be signed in", wholeNumber)
    .requiredOption("--admin-email <address>", "the first admin's e-mail")
    .option("--admin-name <name>", "the first admin's name")
    .action(create);

  withStorageOptions(company.command("list")).description("list companies and their seats").action(list);

  withCompanyOptions(company.command("set-seats"))
    .description("set how many people may be signed in")
    .argument("<seats>", "the new number", wholeNumber)
    .action(changeSeats);
}
