// Slows password guessing. Only failures count, and they are kept in the database so that all nodes agree.
import { MINUTE_MS } from "@fieldplan/domain";
import { sql } from "kysely";
import { Failure } from "../failure.js";
import { digest } from "./devices.js";
import { verifyPassword } from "./passwords.js";

const MAX_FAILURES = 10;
const WINDOW_MS = 15 * MINUTE_MS;

const subjectOf = (companyKey, email) => digest(`${companyKey}/${email}`);

export const forgetFailures = (queries, companyKey, email) =>
  queries.all(sql`delete from failed_attempts where subject = ${subjectOf(companyKey, email)}`);

async function failuresOf(store, subject) {
  const row = await store.first(
    sql`select count from failed_attempts where subject = ${subject} and since > ${store.now() - WINDOW_MS}`,
  );
  if (row?.count >= MAX_FAILURES) throw new Failure("too_many_attempts");
  return row?.count ?? 0;
}

export async function attemptPassword(store, { companyKey, email, password, hash }) {
  const subject = subjectOf(companyKey, email);
  await failuresOf(store, subject);
  const matches = await verifyPassword(password, hash);
  // Asked again, so that guesses sent all at once learn no more than guesses sent in turn.
  const failures = await failuresOf(store, subject);
  if (matches && failures > 0) await forgetFailures(store, companyKey, email);
  if (matches) return true;
  await store.all(sql`delete from failed_attempts where since <= ${store.now() - WINDOW_MS}`);
  await store.all(sql`insert into failed_attempts (subject, count, since) values (${subject}, 1, ${store.now()})
    on conflict (subject) do update set count = failed_attempts.count + 1`);
  return false;
}
