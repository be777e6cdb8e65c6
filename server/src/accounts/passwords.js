import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { sql } from "kysely";
import { endDevices } from "./devices.js";

// One of OWASP's equivalent scrypt settings, chosen for its small memory when a whole office signs in.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// No letters or digits that look alike: these get read out over the phone.
const ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

const derive = (password, salt, cost) => promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, cost);

export async function hashPassword(password, cost = COST) {
  const salt = randomBytes(16).toString("base64url");
  return [
    "scrypt",
    cost.N,
    cost.r,
    cost.p,
    salt,
    (await derive(password, salt, cost)).toString("base64url"),
  ].join("$");
}

/** Takes as long with no stored hash, so that timing does not tell which accounts exist. */
export async function verifyPassword(password, stored) {
  if (!stored) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = stored.split("$");
  return timingSafeEqual(
    await derive(password, salt, { N: +N, r: +r, p: +p }),
    Buffer.from(key, "base64url"),
  );
}

export function generatePassword() {
  const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  return [group(), group(), group(), group()].join("-");
}

export const storePasswordHash = ({ queries, company }, userId, hash) =>
  queries.all(
    sql`update accounts set password_hash = ${hash} where company = ${company.key} and user_id = ${userId}`,
  );

/** The user's other devices must sign in again, and keep their unsent work. */
export async function replacePassword(ledger, userId, hash, { exceptDeviceId = "" } = {}) {
  await storePasswordHash(ledger, userId, hash);
  await endDevices(ledger, "sign_in_again", sql`user_id = ${userId} and id <> ${exceptDeviceId}`);
}
