import { sql } from "kysely";

// `after`: the last change number delivered. `began`: the number at which the download began; what left
// before then was never sent. `scope`: the account's counter. `left`: the estimate for the progress bar.
// `mark`: the newest commit that the device has heard of.
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.(\d{1,9})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([\w-]{1,32})$/;

export const encodeCursor = ({ after, began, scope, left, mark }) =>
  [after, began, scope, left, mark.seq, mark.at, mark.stamp].join(".");

export function decodeCursor(text) {
  const match = CURSOR.exec(text);
  if (!match) return null;
  const [after, began, scope, left, seq, at] = match.slice(1, 7).map(Number);
  return { after, began, scope, left, mark: { seq, at, stamp: match[7] } };
}

export const markAt = (queries, companyKey, seq) =>
  queries.first(sql`select seq, stamp, at from commits where company = ${companyKey} and seq = ${seq}`);

/** False when the cursor comes from a past that this database does not have, as after a restore. */
export async function isFromOurPast(queries, companyKey, cursor) {
  return Boolean(cursor) && (await markAt(queries, companyKey, cursor.mark.seq))?.stamp === cursor.mark.stamp;
}

/** The time of the last commit that this database shares with a cursor from a lost past. */
export async function lastSharedMoment(queries, companyKey, cursor) {
  const row = await queries.first(sql`select at from commits
    where company = ${companyKey} and at < ${cursor?.mark.at ?? Number.MAX_SAFE_INTEGER} order by seq desc limit 1`);
  return new Date(row?.at ?? 0).toISOString();
}
