// A device is one sign-in and its token. A user with a working token holds a seat.
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { AUDIENCE, MINUTE_MS, toInstant } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure } from "../failure.js";

const TOKEN = /^fp_[\w-]{43}$/;

export const digest = (text) => createHash("sha256").update(text).digest("base64url");

/** @returns the caller, `{ companyKey, userId, deviceId, installId }`; else fails with the token's code */
export async function authenticate(store, token) {
  if (typeof token !== "string" || !TOKEN.test(token)) throw new Failure("unauthenticated");
  const device = await store.first(sql`select * from devices where token_hash = ${digest(token)}`);
  // A token that is merely unknown may have been lost in a restore, which must not wipe the device.
  if (!device || device.ended) throw new Failure(device?.ended ?? "sign_in_again");
  if (store.now() - device.last_seen_at > MINUTE_MS)
    await store.all(sql`update devices set last_seen_at = ${store.now()} where id = ${device.id}`);
  return {
    companyKey: device.company,
    userId: device.user_id,
    deviceId: device.id,
    installId: device.install_id,
  };
}

async function seatHolderIds({ queries, company }) {
  const rows = await queries.all(
    sql`select distinct user_id from devices where company = ${company.key} and ended is null`,
  );
  return rows.map((row) => row.user_id);
}

export async function setSeatCounts(ledger, counts) {
  const entry = await ledger.entry("company", ledger.company.id);
  if (Object.entries(counts).some(([field, count]) => entry.record[field] !== count))
    ledger.putFor(AUDIENCE.role("admin"), entry, { ...entry.record, ...counts });
}

/**
 * Ends the tokens that `condition` picks, so that they are answered with `code`. A wipe also overrides an
 * earlier "sign in again".
 */
export async function endDevices(ledger, code, condition) {
  const ended = await ledger.queries.all(sql`update devices set ended = ${code}
    where company = ${ledger.company.key} and (ended is null or ended = 'sign_in_again') and ${condition} returning id`);
  if (ended.length === 0) return 0;
  ledger.endedDeviceIds.push(...ended.map(({ id }) => id));
  await setSeatCounts(ledger, { seatsUsed: (await seatHolderIds(ledger)).length });
  return ended.length;
}

/** Takes a seat for the user if they hold none, and gives the new device's token. */
export async function addDevice(ledger, userId, { installId = randomUUID(), name = "" } = {}) {
  const holderIds = await seatHolderIds(ledger);
  const holdsSeat = holderIds.includes(userId);
  if (!holdsSeat && holderIds.length >= ledger.directory.company.licenceSeats) throw new Failure("no_seat");
  await endDevices(ledger, "sign_in_again", sql`user_id = ${userId} and install_id = ${installId}`);

  const token = `fp_${randomBytes(32).toString("base64url")}`;
  await ledger.queries
    .all(sql`insert into devices (id, token_hash, company, user_id, install_id, name, last_seen_at)
    values (${randomUUID()}, ${digest(token)}, ${ledger.company.key}, ${userId}, ${installId}, ${name}, ${ledger.nowMs})`);
  await setSeatCounts(ledger, { seatsUsed: holderIds.length + (holdsSeat ? 0 : 1) });
  return token;
}

export async function listDevices({ queries, company }) {
  const rows = await queries.all(sql`select id, user_id, name, last_seen_at from devices
    where company = ${company.key} and ended is null order by last_seen_at desc`);
  return rows.map((row) => ({
    id: row.id,
    userId: row.user_id,
    deviceName: row.name,
    lastSeenAt: toInstant(row.last_seen_at),
  }));
}

export async function hasEverSignedIn({ queries, company }, userId) {
  return Boolean(
    await queries.first(
      sql`select 1 as found from devices where company = ${company.key} and user_id = ${userId} limit 1`,
    ),
  );
}
