import { AUDIENCE } from "../audiences.js";
import * as kind from "../fieldKinds.js";
import { LIMITS } from "../limits.js";
import { forbidden, invalid } from "../problems.js";
import { isAdmin, isOutsider } from "../roles.js";
import { addedTo, unique } from "../values.js";
import { defineEntity } from "./define.js";

export const directConversationId = (memberIds) => `dm:${[...memberIds].sort().join(":")}`;
export const isDirect = ({ id }) => id.startsWith("dm:");

export const canRemoveMembers = (user, record) =>
  !isDirect(record) && (record.createdBy === user.id || isAdmin(user));

function checkFirstMembers({ record, actor, directory }) {
  const others = record.memberIds.filter((id) => id !== actor.id);
  const fitsId =
    !isDirect(record) || (others.length === 1 && record.id === directConversationId(record.memberIds));
  if (!record.memberIds.includes(actor.id) || others.length === 0 || !fitsId)
    return [invalid("memberIds", "bad_members")];
  const meetsOutsider = isOutsider(actor) && others.some((id) => isOutsider(directory.users.get(id)));
  return meetsOutsider ? [forbidden("memberIds", "staff_only")] : [];
}

export const conversation = defineEntity({
  name: "conversation",
  fields: {
    memberIds: [kind.ids],
    title: [kind.line(), ""],
    eventId: [kind.optionalId, null],
    projectId: [kind.optionalId, null],
  },
  // Membership travels as differences, so that a stale device brings nobody back.
  inputs: { addMemberIds: kind.ids, removeMemberIds: kind.ids },
  derived: { lastMessageAt: null, lastNumber: 0 },
  fixed: ["eventId", "projectId"],
  references: { memberIds: "user", eventId: "event", projectId: "project" },
  mayDangle: ["eventId", "projectId"],
  unmerged: ["memberIds", "addMemberIds", "removeMemberIds"],
  createsOnce: (id) => isDirect({ id }),

  settle(record, { before, fields: { addMemberIds = [], removeMemberIds = [] } }) {
    const memberIds = unique([...((before ?? record).memberIds ?? []), ...addMemberIds]);
    record.memberIds = memberIds.filter((id) => !removeMemberIds.includes(id));
  },
  authorize({ before, record, fields, actor, changedFields }) {
    if (!before) return null;
    if (isDirect(before)) return changedFields.length > 0 ? forbidden() : null;
    if (fields.memberIds) return forbidden("memberIds");
    const removesOthers = addedTo(record.memberIds, before.memberIds).some((id) => id !== actor.id);
    return removesOthers && !canRemoveMembers(actor, before) ? forbidden("removeMemberIds") : null;
  },
  check(attempt) {
    const { before, record, directory } = attempt;
    if (record.memberIds.length > LIMITS.list)
      return [invalid("memberIds", "too_many", { max: LIMITS.list })];
    const problems = before ? [] : checkFirstMembers(attempt);
    for (const id of addedTo(before?.memberIds, record.memberIds)) {
      const member = directory.users.get(id);
      const values = { name: member?.displayName };
      if (member?.active === false) problems.push(invalid("memberIds", "inactive_member", values));
      else if (before && isOutsider(member))
        problems.push(invalid("memberIds", "outsider_joins_late", values));
    }
    return problems;
  },

  audiences: ({ memberIds }) => memberIds.map(AUDIENCE.user),
  shares({ memberIds }, directory) {
    const outsiders = memberIds.filter((id) => isOutsider(directory.users.get(id)));
    return outsiders.flatMap((id) => outsiders.map((reader) => ["user", id, AUDIENCE.user(reader)]));
  },
});
