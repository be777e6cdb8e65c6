import * as kind from "../fieldKinds.js";
import { LIMITS } from "../limits.js";
import { forbidden, invalid } from "../problems.js";
import { defineEntity } from "./define.js";

const link = kind.shape({ entity: kind.oneOf(["event", "resource", "project"]), id: kind.id });

export const message = defineEntity({
  name: "message",
  fields: {
    conversationId: [kind.id],
    body: [kind.prose(LIMITS.message), ""],
    sentAt: [kind.instant, null],
    replyToId: [kind.optionalId, null],
    link: [link.nullable(), null],
  },
  derived: { senderId: null, number: null },
  parent: { entity: "conversation", field: "conversationId" },
  references: { conversationId: "conversation" },
  // Unsent messages have no number yet. Their time puts them after every number.
  orderOf: ({ number, createdAt }) => number ?? Date.parse(createdAt),
  createsOnce: () => true,

  settle(record, { actor, editedAt, now }) {
    record.senderId = actor.id;
    if (!record.sentAt || record.sentAt > now) record.sentAt = editedAt;
  },
  authorize: ({ before }) => (before ? forbidden() : null),
  async check({ record }, facts) {
    if (!record.body.trim() && !record.link) return [invalid("body", "required")];
    const quoted = record.replyToId && (await facts.record("message", record.replyToId));
    const quotesElsewhere = record.replyToId && quoted?.conversationId !== record.conversationId;
    return quotesElsewhere ? [invalid("replyToId", "unknown_reference")] : [];
  },
  async consequences({ record, now }, facts) {
    const number = (await facts.record("conversation", record.conversationId)).lastNumber + 1;
    return [
      { entity: "message", id: record.id, fields: { number } },
      {
        entity: "conversation",
        id: record.conversationId,
        fields: { lastNumber: number, lastMessageAt: now },
      },
    ];
  },

  audiences: (record, directory, members) => members,
});
