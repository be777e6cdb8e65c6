import { resolve } from "node:path";
import { InvalidArgumentError, Option } from "commander";
import { companyWithCode } from "../accounts/companies.js";
import { openStore } from "../storage/store.js";

export function wholeNumber(text) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError("It must be a whole number.");
  return Number(text);
}

export const withStorageOptions = (command) =>
  command
    .addOption(
      new Option("--data <folder>", "where media and the SQLite database live")
        .env("FIELDPLAN_DATA")
        .default("./data"),
    )
    .addOption(new Option("--database-url <url>", "use PostgreSQL instead of SQLite").env("DATABASE_URL"));

export const storageSettings = ({ data, databaseUrl }) => ({ dataDir: resolve(data), databaseUrl });

/** Runs one command's work on the store, and closes it afterwards. */
export async function usingStore(options, work) {
  const store = await openStore(storageSettings(options));
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

export const withCompanyOptions = (command) =>
  withStorageOptions(command).requiredOption("--company <code>", "the company's code");

export const usingCompany = (options, work) =>
  usingStore(options, async (store) => work(store, await companyWithCode(store, options.company)));
