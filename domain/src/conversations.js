import { directConversationId, isDirect } from "./entities/conversation.js";
import { isOutsider, isStaff } from "./roles.js";
import { addedTo, sameValue, unique } from "./values.js";

/** Whether `user` may start a conversation with `person`. */
export const canMessage = (user, person) =>
  Boolean(person) && person.id !== user.id && person.active !== false && (isStaff(user) || isStaff(person));

/** The change that opens a conversation with one person. It changes nothing if they already have one. */
export function directOpening(user, personId) {
  const memberIds = [user.id, personId];
  return {
    entity: "conversation",
    id: directConversationId(memberIds),
    baseVersion: 0,
    fields: { memberIds },
  };
}

/** Whom `user` can write to about an event or a project: its people, or failing them whoever set it up. */
export function crewOf(user, work, directory) {
  const reachable = (ids) => ids.filter((id) => canMessage(user, directory.users.get(id)));
  const crew = reachable(work.assigneeIds ?? work.memberIds ?? []);
  return crew.length > 0 ? crew : reachable([work.createdBy]);
}

/**
 * The change that opens the conversation of an event or a project, and brings in staff who joined the work.
 * One of `existing` is reused only if it has the same outsiders, who can neither join late nor overhear.
 */
export function crewOpening(user, { entity, work }, { existing, directory, newId }) {
  const memberIds = unique([user.id, ...crewOf(user, work, directory)]);
  const outsidersIn = (ids) => ids.filter((id) => isOutsider(directory.users.get(id))).sort();
  const reused = existing.find(
    (found) =>
      !isDirect(found) &&
      found.memberIds.includes(user.id) &&
      sameValue(outsidersIn(found.memberIds), outsidersIn(memberIds)),
  );
  const fields = reused
    ? { addMemberIds: addedTo(reused.memberIds, memberIds) }
    : { memberIds, title: work.title ?? work.name, [`${entity}Id`]: work.id };
  return { entity: "conversation", id: reused?.id ?? newId(), fields };
}
