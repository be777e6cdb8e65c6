import { LIMITS, fieldKinds } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure, readInput } from "../failure.js";
import { writeCompany } from "../sync/companyWrite.js";
import { attemptPassword, forgetFailures } from "./attempts.js";
import { companyWithCode } from "./companies.js";
import { addDevice, endDevices } from "./devices.js";
import { generatePassword, hashPassword, replacePassword } from "./passwords.js";

const typedPassword = fieldKinds.prose(LIMITS.passwordMax);
const printable = fieldKinds.line().transform((text) => text.replace(/\p{C}/gu, ""));

const accountWhere = (queries, companyKey, condition) =>
  queries.first(
    sql`select user_id, email, password_hash from accounts where company = ${companyKey} and ${condition}`,
  );

export async function signIn(store, body) {
  const { companyCode, email, password, deviceId, deviceName } = readInput(body, {
    companyCode: fieldKinds.line(),
    email: printable.transform((text) => text.toLowerCase()),
    password: typedPassword,
    deviceId: fieldKinds.id.nullish(),
    deviceName: printable.optional(),
  });
  const { key: companyKey } = await companyWithCode(store, companyCode);
  const hash = (await accountWhere(store, companyKey, sql`email = ${email}`))?.password_hash;
  if (!(await attemptPassword(store, { companyKey, email, password, hash })))
    throw new Failure("wrong_credentials");

  return writeCompany(store, companyKey, async (ledger) => {
    // The password may have been reset while it was being checked.
    const account = await accountWhere(
      ledger.queries,
      companyKey,
      sql`email = ${email} and password_hash = ${hash}`,
    );
    const user = ledger.directory.users.get(account?.user_id);
    if (!user?.active) throw new Failure("wrong_credentials");
    return {
      token: await addDevice(ledger, user.id, { installId: deviceId ?? undefined, name: deviceName }),
      user,
    };
  });
}

export const signOut = (store, { companyKey, deviceId }) =>
  writeCompany(store, companyKey, (ledger) => endDevices(ledger, "revoked", sql`id = ${deviceId}`));

export async function changePassword(store, { companyKey, userId, deviceId }, body) {
  const { current, next } = readInput(body, { current: typedPassword, next: fieldKinds.password });
  const { email, password_hash: hash } = await accountWhere(store, companyKey, sql`user_id = ${userId}`);
  // Not a 401, which a device would take for a verdict on its token.
  if (!(await attemptPassword(store, { companyKey, email, password: current, hash })))
    throw new Failure("wrong_credentials", { status: 403, field: "current" });
  const nextHash = await hashPassword(next);
  await writeCompany(store, companyKey, (ledger) =>
    replacePassword(ledger, userId, nextHash, { exceptDeviceId: deviceId }),
  );
}

/** Sets a user's password, generating one if none is given, and gives it back. */
export async function resetPassword(store, companyKey, userId, input) {
  const { password = generatePassword() } = readInput(input, { password: fieldKinds.password.optional() });
  const hash = await hashPassword(password);
  await writeCompany(store, companyKey, async (ledger) => {
    const user = ledger.directory.users.get(userId);
    if (!user) throw new Failure("not_found");
    await replacePassword(ledger, userId, hash);
    await forgetFailures(ledger.queries, companyKey, user.email);
  });
  return password;
}
