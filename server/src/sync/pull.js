import { ENTITIES, groupBy, isStaff } from "@fieldplan/domain";
import { sql } from "kysely";
import { accessOf } from "../accounts/access.js";
import { Failure } from "../failure.js";
import { readCompany } from "./companyWrite.js";
import { decodeCursor, encodeCursor, isFromOurPast, lastSharedMoment, markAt } from "./cursor.js";

export const PAGE_RECORDS = 5000;
const PAGE_CHARACTERS = 8_000_000;

const feedAfter = ({ queries, company }, audiences, after) =>
  sql`feed where company = ${company.key} and audience in ${queries.list(audiences)} and seq > ${after}`;

/** The change number up to which no audience has more than a page, so that a page never sorts the whole feed. */
async function pageBound({ queries, company }, audiences, after, limit) {
  const { bound } = await queries.first(sql`select min((select seq from feed
      where company = ${company.key} and audience = mine.item and seq > ${after} order by seq limit 1 offset ${limit})) as bound
    from ${queries.list(audiences)} as mine`);
  return bound === null ? company.seq : bound - 1;
}

async function readPage(ledger, audiences, { after }, limit) {
  const { queries, company } = ledger;
  if (after >= company.seq) return { rows: [], upTo: after };
  const bound = await pageBound(ledger, audiences, after, limit);
  // A record that left one audience is still sent, afresh, to whoever has it through another.
  const found = await queries.all(sql`select page.seq, r.entity, r.id, r.plain, r.expires_at,
      case when page.holds > 0 or exists (select 1 from feed other
        where other.rid = page.rid and other.holds > 0 and other.audience in ${queries.list(audiences)})
      then r.data end as data
    from (select seq, max(rid) as rid, max(holds) as holds from ${feedAfter(ledger, audiences, after)} and seq <= ${bound}
      group by seq order by seq limit ${limit}) as page
    cross join records r where r.rid = page.rid order by page.seq`);

  let characters = 0;
  const overflow = found.findIndex(({ data }) => (characters += data?.length ?? 0) > PAGE_CHARACTERS);
  const rows = overflow > 0 ? found.slice(0, overflow) : found;
  return { rows, upTo: overflow > 0 || rows.length === limit ? rows.at(-1).seq : bound };
}

/** Counted once per download and then carried in the cursor, since it only drives a progress bar. */
async function countRemaining(ledger, audiences, position, { rows, upTo }) {
  if (upTo >= ledger.company.seq) return 0;
  if (position.left > rows.length) return position.left - rows.length;
  const { count } = await ledger.queries.first(
    sql`select count(distinct seq) as count from ${feedAfter(ledger, audiences, upTo)}`,
  );
  return count;
}

async function startingPoint({ queries, company }, since, scope) {
  const fresh = { after: 0, began: company.seq, left: 0 };
  if (!since) return { position: fresh, reset: null };
  const cursor = decodeCursor(since);
  if (!(await isFromOurPast(queries, company.key, cursor)))
    return {
      position: fresh,
      reset: "history",
      keptUntil: await lastSharedMoment(queries, company.key, cursor),
    };
  return cursor.scope === scope ? { position: cursor, reset: null } : { position: fresh, reset: "scope" };
}

/** Joins stored texts, so that a staff page is never parsed and rebuilt. */
function serialise(rows, user, directory) {
  const textOf = ({ entity, data, plain }) =>
    plain && isStaff(user)
      ? data
      : JSON.stringify(ENTITIES.get(entity).view(JSON.parse(data), user, directory));
  const section = (members, render) => {
    const lists = [...groupBy(members, ({ entity }) => entity)].map(
      ([entity, group]) =>
        `"${entity}":[${[...new Map(group.map((row) => [row.id, row])).values()].map(render).join(",")}]`,
    );
    return `{${lists.join(",")}}`;
  };
  const [present, gone] = [rows.filter(({ data }) => data), rows.filter(({ data }) => !data)];
  return `"changes":${section(present, textOf)},"removed":${section(gone, ({ id }) => JSON.stringify(id))}`;
}

/** One page of what changed for a user since a cursor, as JSON text. */
export function pull(store, { companyKey, userId }, { since, limit = PAGE_RECORDS }) {
  return readCompany(store, companyKey, async (ledger) => {
    const { queries, company, directory, nowMs } = ledger;
    const user = directory.users.get(userId);
    if (!user?.active) throw new Failure("deactivated");
    const { audiences, scope } = await accessOf(queries, companyKey, userId);
    const { position, reset, keptUntil } = await startingPoint(ledger, since, scope);

    const page = await readPage(ledger, audiences, position, Math.min(limit, PAGE_RECORDS));
    const remaining = await countRemaining(ledger, audiences, position, page);
    const mark =
      position.mark?.seq === company.seq ? position.mark : await markAt(queries, companyKey, company.seq);
    const after = remaining > 0 ? page.upTo : company.seq;
    const cursor = encodeCursor({ after, began: position.began, scope, left: remaining, mark });

    const isWorthSending = ({ seq, data, expires_at: expiresAt }) =>
      seq > position.began || (data && (expiresAt ?? Infinity) > nowMs);
    const head = JSON.stringify({ cursor, more: remaining > 0, remaining, reset, keptUntil });
    return `${head.slice(0, -1)},${serialise(page.rows.filter(isWorthSending), user, directory)}}`;
  });
}
