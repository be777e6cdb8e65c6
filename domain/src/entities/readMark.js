import * as kind from "../fieldKinds.js";
import { forbidden } from "../problems.js";
import { defineEntity } from "./define.js";

/** One id per person and conversation, so that a person's devices share a mark. */
export const readMarkId = (conversationId, userId) => `${conversationId}.${userId}`;

export const readMark = defineEntity({
  name: "readMark",
  fields: { conversationId: [kind.id], upTo: [kind.wholeNumber(0, Number.MAX_SAFE_INTEGER), 0] },
  derived: { userId: null },
  fixed: ["conversationId"],
  parent: { entity: "conversation", field: "conversationId" },
  references: { conversationId: "conversation" },
  unmerged: ["conversationId", "upTo"],
  quiet: true,

  settle(record, { before, actor }) {
    record.userId ??= actor.id;
    record.upTo = Math.max(record.upTo, before?.upTo ?? 0);
  },
  authorize({ record, actor }) {
    const squatsAnother =
      record.id.startsWith(`${record.conversationId}.`) &&
      record.id !== readMarkId(record.conversationId, actor.id);
    return record.userId === actor.id && !squatsAnother ? null : forbidden();
  },

  audiences: (record, directory, members) => members,
});
