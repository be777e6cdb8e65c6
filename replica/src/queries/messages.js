import { readMarkId } from "@fieldplan/domain";
import { listRefusals } from "../outbox/refusals.js";
import { parseRecord } from "../storage/records.js";
import { getRecords, recordsNaming } from "./records.js";

/** Counting stops here, so that joining a long thread costs no more than a short one. */
export const MOST_UNREAD = 100;

const MESSAGES_OF_CHAT = `FROM links CROSS JOIN records message USING (rid)
  WHERE links.target = chat.id AND links.entity = 'message' AND links.is_long = 0`;

const CONVERSATIONS = `
  WITH chat AS MATERIALIZED (
    SELECT id, data, coalesce((
      SELECT max(mark.data ->> 'upTo') FROM links CROSS JOIN records mark USING (rid)
      WHERE links.target = own.id AND links.entity = 'readMark' AND mark.data ->> 'userId' = ?1), 0) AS read_up_to
    FROM records own WHERE entity = 'conversation' AND ?1 IN (SELECT value FROM json_each(data, '$.memberIds')))
  SELECT data,
    (SELECT message.data ${MESSAGES_OF_CHAT} ORDER BY links.starts DESC, links.rid DESC LIMIT 1) AS latest,
    (SELECT count(*) FROM (SELECT 1 ${MESSAGES_OF_CHAT} AND links.starts > chat.read_up_to
      AND message.data ->> 'senderId' != ?1 LIMIT ${MOST_UNREAD})) AS unread
  FROM chat`;

/** The user's conversations as `{ conversation, latest, unread, at }`, newest first. */
export async function listConversations(db, userId) {
  return (await db.all(CONVERSATIONS, [userId]))
    .map((row) => {
      const conversation = parseRecord("conversation", row.data);
      const latest = parseRecord("message", row.latest);
      return { conversation, latest, unread: row.unread, at: (latest ?? conversation).createdAt };
    })
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

/** Messages that the server refused, newest first, each with its `refusal`. */
export async function failedMessages(db) {
  return (await listRefusals(db))
    .filter(({ entity }) => entity === "message")
    .map((refusal) => ({ ...refusal.record, refusal }));
}

/**
 * Up to `limit` messages below the number `before`, newest first, each with the message it `quoted`.
 * The newest page starts with those that failed.
 */
export async function readThread(db, conversationId, { before, limit }) {
  const page = await recordsNaming(db, "message", conversationId, { before, limit, newestFirst: true });
  const failed = before ? [] : await failedMessages(db);
  const messages = [...failed.filter((message) => message.conversationId === conversationId), ...page];
  const quotedIds = messages.map(({ replyToId }) => replyToId).filter(Boolean);
  const quoted = new Map((await getRecords(db, "message", quotedIds)).map((found) => [found.id, found]));
  return {
    messages: messages.map((message) => ({ ...message, quoted: quoted.get(message.replyToId) ?? null })),
    hasOlder: page.length === limit && page.at(-1).number !== 1,
  };
}

/** The change that marks a conversation as read by `userId`, up to a message number. */
export const readingOf = (conversationId, userId, upTo) => ({
  entity: "readMark",
  id: readMarkId(conversationId, userId),
  fields: { conversationId, upTo },
});
