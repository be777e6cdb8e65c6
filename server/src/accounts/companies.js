import { randomUUID } from "node:crypto";
import { ENTITIES, applyFields, fieldKinds } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure, readInput } from "../failure.js";
import { writeCompany } from "../sync/companyWrite.js";
import { applyDirectly } from "../sync/directWrite.js";
import { OPERATOR_ID } from "../sync/viewers.js";
import { storePasswordHash } from "./passwords.js";

const CODE = /^[a-z0-9][a-z0-9_-]{0,39}$/;
const normalCode = (code) => code.trim().toLowerCase();

export const seatCount = fieldKinds.wholeNumber(1, 1_000_000);

export async function findCompany(queries, code) {
  if (!CODE.test(normalCode(code))) return undefined;
  return queries.first(sql`select key, id, code from companies where code = ${normalCode(code)}`);
}

export async function companyWithCode(queries, code) {
  const company = await findCompany(queries, code);
  if (!company) throw new Failure("unknown_company");
  return company;
}

/**
 * Creates a company with its first admin. In the same transaction, `populate(ledger, adminId)` may add records
 * and `finish(ledger)` runs once their accounts exist.
 */
export async function createCompany(
  store,
  { code: givenCode, passwordHash, adminName, ...input },
  { populate, finish } = {},
) {
  const code = normalCode(givenCode);
  if (!CODE.test(code))
    throw new Failure("invalid", { message: "A company code is up to 40 letters, digits, - and _." });
  const filled = (kind) => kind.refine(Boolean, "required");
  const { name, timezone, seats, adminEmail } = readInput(input, {
    name: filled(fieldKinds.line()),
    timezone: fieldKinds.timeZone,
    seats: seatCount,
    adminEmail: filled(fieldKinds.email),
  });
  const [id, adminId] = [randomUUID(), randomUUID()];

  async function claim(queries) {
    const row = await queries.first(sql`insert into companies (id, code, seq, directory_stamp)
      values (${id}, ${code}, 0, ${id}) on conflict (code) do nothing returning key`);
    if (!row) throw new Failure("invalid", { message: `A company with the code "${code}" already exists.` });
    return row.key;
  }
  async function work(ledger) {
    const context = { actor: { id: OPERATOR_ID, companyId: id }, editedAt: ledger.now };
    const record = applyFields(ENTITIES.get("company"), null, { id, fields: { name, timezone } }, context);
    ledger.add("company", { ...record, code, licenceSeats: seats, seatsUsed: 0 });
    const fields = { email: adminEmail, displayName: adminName ?? adminEmail.split("@")[0], role: "admin" };
    await applyDirectly(ledger, [{ entity: "user", id: adminId, fields }]);
    await populate?.(ledger, adminId);
  }
  async function conclude(ledger) {
    await storePasswordHash(ledger, adminId, passwordHash);
    await finish?.(ledger);
    return { key: ledger.company.key, id, code, adminId };
  }
  return writeCompany(store, null, work, { claim, conclude });
}
