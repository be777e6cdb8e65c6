import { AUDIENCE } from "../audiences.js";
import * as kind from "../fieldKinds.js";
import { invalid, problem } from "../problems.js";
import { ROLES, isAdmin, isCustomer, isStaff } from "../roles.js";
import { pick } from "../values.js";
import { STAMP_FIELDS, defineEntity, onlyIf, refuseWhileNamed } from "./define.js";

const isActiveAdmin = (user) => isAdmin(user) && user.active;

function checkAnAdminRemains({ before, record, directory }) {
  if (!isActiveAdmin(before) || isActiveAdmin(record)) return [];
  const remains = [...directory.users.values()].some(
    (other) => other.id !== before.id && isActiveAdmin(other),
  );
  return remains ? [] : [problem("last_admin", { field: record?.active ? "role" : "active" })];
}

export const user = defineEntity({
  name: "user",
  fields: {
    email: [kind.email],
    displayName: [kind.line()],
    role: [kind.oneOf(ROLES)],
    teamId: [kind.optionalId, null],
    customerId: [kind.optionalId, null],
    active: [kind.flag, true],
    phone: [kind.line(), ""],
    skills: [kind.tags, []],
  },
  references: { teamId: "team", customerId: "customer" },
  authorize: onlyIf(isAdmin),
  authorizeDelete: onlyIf(isAdmin),

  check(attempt) {
    const { record, directory } = attempt;
    const problems = checkAnAdminRemains(attempt);
    if ((directory.userIdsByEmail.get(record.email) ?? record.id) !== record.id)
      problems.push(problem("email_taken", { field: "email" }));
    if (isCustomer(record) && !record.customerId) problems.push(invalid("customerId", "required"));
    return problems;
  },
  checkDelete: async (attempt, facts) => [
    ...checkAnAdminRemains(attempt),
    ...(await refuseWhileNamed(attempt, facts)),
  ],

  consequences({ record, changed, directory }) {
    const team = directory.teams.get(record.teamId);
    const takesTheLead =
      record.role === "lead" && team && !team.leadId && (changed("teamId") || changed("role"));
    return takesTheLead ? [{ entity: "team", id: team.id, fields: { leadId: record.id } }] : [];
  },

  shareable: true,
  audiences: (record) => (isStaff(record) ? [AUDIENCE.everyone] : [AUDIENCE.staff, AUDIENCE.user(record.id)]),
  view: (record, viewer) =>
    isStaff(viewer) || viewer.id === record.id
      ? record
      : pick(record, [...STAMP_FIELDS, "displayName", "role"]),
});
