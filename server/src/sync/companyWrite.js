import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import { refreshAccounts } from "../accounts/access.js";
import { Failure } from "../failure.js";
import { directoryOf } from "./directories.js";
import { flush } from "./flush.js";
import { Ledger } from "./ledger.js";

async function commitLedger(ledger) {
  const { queries, company } = ledger;
  if (ledger.written.size === 0) return { audiences: [] };
  await refreshAccounts(ledger);
  const { seq, audiences } = await flush(ledger);
  const stamp = randomBytes(9).toString("base64url");
  const directoryStamp = ledger.directoryChanged ? stamp : company.directory_stamp;
  await queries.all(
    sql`update companies set seq = ${seq}, directory_stamp = ${directoryStamp} where key = ${company.key}`,
  );
  await queries.all(
    sql`insert into commits (company, seq, stamp, at) values (${company.key}, ${seq}, ${stamp}, ${ledger.nowMs})`,
  );
  return { audiences, mark: { seq, stamp, at: ledger.nowMs } };
}

async function openLedger(store, queries, company) {
  if (!company) throw new Failure("unknown_company");
  return new Ledger(queries, company, await directoryOf(store, queries, company), store.now());
}

/**
 * The one way to write a company's data. Writers take turns on the company's row, so change numbers follow
 * commit order and no rule can be raced.
 *
 * @param work `(ledger) => outcome`
 * @param options `claim(queries)` gives the company's key from inside the transaction, in place of
 *   `companyKey`; `conclude(ledger, outcome, mark)` shapes the answer once the indexes are up to date
 */
export async function writeCompany(
  store,
  companyKey,
  work,
  { claim, conclude = (ledger, outcome) => outcome } = {},
) {
  const { ledger, audiences, mark, answer } = await store.transaction(async (queries) => {
    const key = claim ? await claim(queries) : companyKey;
    const company = await queries.first(sql`update companies set seq = seq where key = ${key} returning *`);
    const ledger = await openLedger(store, queries, company);
    const outcome = await work(ledger);
    const committed = await commitLedger(ledger);
    return { ledger, ...committed, answer: await conclude(ledger, outcome, committed.mark) };
  });

  const { company, directory, endedDeviceIds, rescoped } = ledger;
  if (ledger.directoryChanged) store.directories.set(company.key, { stamp: mark.stamp, directory });
  const created = [...ledger.written].filter(({ row, live }) => !row && live);
  store.events.emit("commit", {
    companyKey: company.key,
    audiences,
    endedDeviceIds,
    rescoped,
    created,
    ledger,
  });
  return answer;
}

/** Gives `work` a ledger over one moment of a company's data, for reading. */
export function readCompany(store, companyKey, work) {
  return store.snapshot(async (queries) => {
    const company = await queries.first(sql`select * from companies where key = ${companyKey}`);
    return work(await openLedger(store, queries, company));
  });
}
