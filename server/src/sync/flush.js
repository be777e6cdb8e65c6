// Writes a ledger's records and their indexes, in a fixed number of statements.
import { NO_PROVENANCE, addedTo, sameValue } from "@fieldplan/domain";
import { sql } from "kysely";
import { footprintsToStore, storedFootprint } from "./footprints.js";
import { SHORT_SPAN_MS } from "./ledger.js";

// A row id is the company's key and the change number at which the record was made, so new records can be
// linked and indexed without asking the database for ids.
const CHANGES_PER_COMPANY = 2 ** 36;

const RECORD = {
  rid: "bigint",
  company: "integer",
  entity: "text",
  id: "text",
  deleted: "integer",
  plain: "integer",
  expires_at: "bigint",
  data: "text",
  footprint: "text",
  provenance: "text",
};
const FEED = { rid: "bigint", audience: "text", company: "integer", seq: "bigint", holds: "integer" };
const LINK_KEY = {
  company: "integer",
  target: "text",
  entity: "text",
  is_long: "integer",
  starts: "bigint",
  rid: "bigint",
};

function recordRow(company, entry, footprintText) {
  const { definition, record, provenance } = entry;
  return [
    entry.rid,
    company.key,
    entry.entity,
    entry.id,
    record.deleted ? 1 : 0,
    definition.variesForStaff(record) ? 0 : 1,
    definition.expiresAt?.(record) ?? null,
    JSON.stringify(record),
    footprintText,
    provenance === NO_PROVENANCE ? null : JSON.stringify(provenance),
  ];
}

function linkRows(company, entry, { targets, span: [starts, ends] }, unchanged) {
  const isLong = ends - starts > SHORT_SPAN_MS ? 1 : 0;
  const kept = sameValue([starts, ends], unchanged.span) ? unchanged.targets : [];
  return addedTo(kept, targets).map((target) => [
    company.key,
    target,
    entry.entity,
    isLong,
    starts,
    entry.rid,
    ends,
  ]);
}

async function writeLinks({ queries, company }, moves) {
  const stale = moves.flatMap(({ entry, before, after }) => linkRows(company, entry, before, after));
  const fresh = moves.flatMap(({ entry, before, after }) => linkRows(company, entry, after, before));
  if (stale.length > 0)
    await queries.all(sql`delete from links
      where (${sql.raw(Object.keys(LINK_KEY).join(", "))}) in ${queries.rows(LINK_KEY, stale)}`);
  await queries.insert("links", { ...LINK_KEY, ends: "bigint" }, fresh);
}

/** By how much each record's reasons to be seen by each audience change: `entry → audience → amount`. */
async function holdChanges(ledger, moves) {
  await ledger.load(
    moves.flatMap(({ before, after }) =>
      [...before.shares, ...after.shares].map(([entity, id]) => [entity, id]),
    ),
  );
  const changes = new Map();
  const add = (entry, audience, amount) => {
    if (!changes.has(entry)) changes.set(entry, new Map());
    changes.get(entry).set(audience, (changes.get(entry).get(audience) ?? 0) + amount);
  };
  const count = (entry, { audiences, shares }, amount) => {
    for (const audience of audiences) add(entry, audience, amount);
    for (const [entity, id, audience] of shares) add(ledger.loaded(entity, id), audience, amount);
  };
  for (const { entry, before, after } of moves) {
    count(entry, before, -1);
    count(entry, after, 1);
  }
  return changes;
}

async function moveToEndOfFeed({ queries }, rows) {
  if (rows.length === 0) return;
  await queries.all(sql`update feed set seq = moved.seq
    from ${queries.rows({ rid: "bigint", seq: "bigint", only_for: "text" }, rows)} as moved
    where feed.rid = moved.rid and feed.holds > 0 and feed.audience = coalesce(moved.only_for, feed.audience)`);
}

async function audiencesSharing({ queries }, entries) {
  const rids = entries.filter(({ definition }) => definition.shareable).map(({ rid }) => rid);
  if (rids.length === 0) return [];
  const rows = await queries.all(
    sql`select distinct audience from feed where holds > 0 and rid in ${queries.list(rids, "bigint")}`,
  );
  return rows.map(({ audience }) => audience);
}

/** @returns the company's new change number, and the audiences that have something to pull */
export async function flush(ledger) {
  const { queries, company } = ledger;
  const footprints = await footprintsToStore(ledger);
  const numbers = new Map();
  const numberOf = (entry) => {
    if (!numbers.has(entry)) numbers.set(entry, company.seq + numbers.size + 1);
    return numbers.get(entry);
  };

  const audiences = new Set();
  const moves = [];
  const records = [];
  for (const [entry, { footprint, text, changed }] of footprints) {
    const seq = numberOf(entry);
    entry.rid ??= company.key * CHANGES_PER_COMPANY + seq;
    records.push(recordRow(company, entry, text));
    if (changed) moves.push({ entry, before: storedFootprint(entry), after: footprint });
    if (ledger.written.has(entry))
      for (const audience of entry.onlyFor ? [entry.onlyFor] : footprint.audiences) audiences.add(audience);
  }
  await queries.insert(
    "records",
    RECORD,
    records,
    sql`on conflict (rid) do update set deleted = excluded.deleted,
    plain = excluded.plain, expires_at = excluded.expires_at, data = excluded.data, footprint = excluded.footprint,
    provenance = excluded.provenance`,
  );
  await writeLinks(ledger, moves);

  const edited = [...ledger.written].filter(({ row }) => row);
  await moveToEndOfFeed(
    ledger,
    edited.map((entry) => [entry.rid, numberOf(entry), entry.onlyFor]),
  );
  for (const audience of await audiencesSharing(ledger, edited)) audiences.add(audience);

  const holds = [];
  for (const [entry, amounts] of await holdChanges(ledger, moves))
    for (const [audience, amount] of amounts) {
      if (amount === 0 || !entry.rid) continue;
      holds.push([entry.rid, audience, company.key, numberOf(entry), amount]);
      audiences.add(audience);
    }
  // A row moves to the end of the feed only when its audience gains or loses the record.
  await queries.insert(
    "feed",
    FEED,
    holds,
    sql`on conflict (rid, audience) do update set holds = feed.holds + excluded.holds,
    seq = case when feed.holds = 0 or feed.holds + excluded.holds = 0 then excluded.seq else feed.seq end`,
  );

  return { seq: company.seq + numbers.size, audiences: [...audiences] };
}
