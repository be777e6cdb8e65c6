// Keeps each user's account row in step with the records that decide what they see.
import { isCustomer, isPartner, unique } from "@fieldplan/domain";
import { sql } from "kysely";
import { audiencesOfMember } from "../sync/viewers.js";
import { endDevices } from "./devices.js";

const ACCOUNT = { company: "integer", user_id: "text", email: "text", access: "text", scope: "integer" };

export async function accessOf(queries, companyKey, userId) {
  const { access, scope } = await queries.first(
    sql`select access, scope from accounts where company = ${companyKey} and user_id = ${userId}`,
  );
  return { audiences: JSON.parse(access).audiences, scope };
}

function usersAffectedBy({ entity, id, stored, record }, { users }) {
  switch (entity) {
    case "user":
      return [id];
    case "team":
      return [stored?.leadId, record.leadId].filter((leadId) => users.has(leadId));
    case "project":
      return [...(stored?.memberIds ?? []), ...record.memberIds].filter((memberId) =>
        isPartner(users.get(memberId)),
      );
    case "customFieldDef":
      return [...users.values()].filter(isCustomer).map((user) => user.id);
    case "company":
      return stored?.shareServiceHistory === record.shareServiceHistory ? [] : [...users.keys()];
    default:
      return [];
  }
}

async function describeAccess(ledger, user) {
  if (!user) return JSON.stringify({ audiences: [] });
  const defs = isCustomer(user) ? [...ledger.directory.fieldDefs.values()] : [];
  const sharedFieldIds = defs
    .filter(({ shared }) => shared)
    .map(({ id }) => id)
    .sort();
  return JSON.stringify({ audiences: await audiencesOfMember(ledger, user), sharedFieldIds });
}

export async function refreshAccounts(ledger) {
  const { queries, company, directory } = ledger;
  const userIds = unique([...ledger.written].flatMap((entry) => usersAffectedBy(entry, directory)));
  if (userIds.length === 0) return;
  const stored = await queries.all(sql`select user_id, access, scope from accounts
    where company = ${company.key} and user_id in ${queries.list(userIds)}`);
  const accounts = new Map(stored.map((row) => [row.user_id, row]));

  const rows = [];
  for (const userId of userIds) {
    const [user, account] = [directory.users.get(userId), accounts.get(userId)];
    const access = await describeAccess(ledger, user);
    const hasChanged = account && account.access !== access;
    if (hasChanged)
      ledger.rescoped.push({
        userId,
        before: JSON.parse(account.access).audiences,
        after: JSON.parse(access).audiences,
      });
    rows.push([
      company.key,
      userId,
      user?.email ?? null,
      access,
      (account?.scope ?? 0) + (hasChanged ? 1 : 0),
    ]);
  }
  await queries.insert(
    "accounts",
    ACCOUNT,
    rows,
    sql`on conflict (company, user_id)
    do update set email = excluded.email, access = excluded.access, scope = excluded.scope`,
  );

  const leaverIds = userIds.filter((id) => accounts.has(id) && !directory.users.get(id)?.active);
  if (leaverIds.length > 0)
    await endDevices(ledger, "deactivated", sql`user_id in ${queries.list(leaverIds)}`);
}
