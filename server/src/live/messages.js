import { toInstant } from "@fieldplan/domain";
import { authenticate } from "../accounts/devices.js";
import { push } from "../sync/push.js";
import { randomUUID } from "node:crypto";

/** `message:send` is a push of one change, and is answered with that change's result. */
export async function receiveMessage(store, token, payload) {
  const { id, cursor, ...fields } = payload ?? {};
  const now = toInstant(store.now());
  const change = {
    changeId: randomUUID(),
    entity: "message",
    id,
    op: "upsert",
    baseVersion: 0,
    fields,
    createdAt: now,
  };
  const answer = await push(store, await authenticate(store, token), {
    sentAt: now,
    cursor,
    changes: [change],
  });
  return { ...answer.results[0], cursor: answer.cursor };
}
