// What whoever runs the server can do for a company whose admins are locked out.
import { sql } from "kysely";
import { Failure, readInput } from "../failure.js";
import { readCompany, writeCompany } from "../sync/companyWrite.js";
import { seatCount } from "./companies.js";
import { endDevices, setSeatCounts } from "./devices.js";

export async function listCompanies(store) {
  const companies = [];
  for (const { key } of await store.all(sql`select key from companies order by code`))
    companies.push(await readCompany(store, key, ({ directory }) => directory.company));
  return companies;
}

/** Fewer seats than are held signs nobody out: it only stops further people from signing in. */
export function setSeats(store, companyKey, input) {
  const { seats } = readInput(input, { seats: seatCount });
  return writeCompany(store, companyKey, async (ledger) => {
    await setSeatCounts(ledger, { licenceSeats: seats });
    return ledger.directory.company;
  });
}

export async function userIdWithEmail(store, companyKey, email) {
  const id = await readCompany(store, companyKey, ({ directory }) =>
    directory.userIdsByEmail.get(email.trim().toLowerCase()),
  );
  if (!id) throw new Failure("not_found", { message: `Nobody in this company has the e-mail ${email}.` });
  return id;
}

/** The user's devices must sign in again, and keep their unsent work. Gives how many there were. */
export const freeSeat = (store, companyKey, userId) =>
  writeCompany(store, companyKey, (ledger) =>
    endDevices(ledger, "sign_in_again", sql`user_id = ${userId} and ended is null`),
  );
