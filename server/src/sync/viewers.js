import { audiencesOfUser, isOutsider, isPartner } from "@fieldplan/domain";
import { sql } from "kysely";

/** Stands for whoever runs the command line. It has an admin's rights and no account. */
export const OPERATOR_ID = "operator";

export async function audiencesOfMember(ledger, user) {
  const projects = isPartner(user) ? await ledger.naming([user.id], { entities: ["project"] }) : [];
  const projectIds = projects.filter(({ live }) => live.memberIds.includes(user.id)).map(({ id }) => id);
  return audiencesOfUser(user, ledger.directory, projectIds);
}

/** A user with their audiences as the transaction now stands, or null if they are gone or deactivated. */
export async function viewerIn(ledger, userId) {
  const operator = userId === null && {
    id: OPERATOR_ID,
    companyId: ledger.company.id,
    role: "admin",
    active: true,
  };
  const user = operator || ledger.directory.users.get(userId);
  return user?.active ? { user, audiences: new Set(await audiencesOfMember(ledger, user)) } : null;
}

/** Reads the parents of any children among `entries`, which `audiencesOfEntry` needs. */
export const loadParents = (ledger, entries) =>
  ledger.load(
    entries
      .filter(({ definition, record }) => definition.parent && record)
      .map(({ definition: { parent }, record }) => [parent.entity, record[parent.field]]),
  );

/** Who sees an entry's record, or saw it until it was deleted. */
export function audiencesOfEntry(ledger, { definition, record }) {
  const parent =
    definition.parent && ledger.loaded(definition.parent.entity, record[definition.parent.field]);
  return definition.audiences(record, ledger.directory, parent?.live ? audiencesOfEntry(ledger, parent) : []);
}

export async function isInAudience(ledger, viewer, entry) {
  if (!viewer || !entry.record) return false;
  if (entry.definition.parent) await loadParents(ledger, [entry]);
  if (audiencesOfEntry(ledger, entry).some((audience) => viewer.audiences.has(audience))) return true;
  if (!isOutsider(viewer.user) || !entry.definition.shareable || !entry.rid) return false;
  const shared = await ledger.queries.first(sql`select 1 as found from feed
    where rid = ${entry.rid} and holds > 0 and audience in ${ledger.queries.list([...viewer.audiences])} limit 1`);
  return Boolean(shared);
}

/** The whole record if the viewer sees any of it, else null. */
export async function recordSeenBy(ledger, viewer, entity, id) {
  const entry = await ledger.entry(entity, id);
  return entry.live && (await isInAudience(ledger, viewer, entry)) ? entry.live : null;
}
