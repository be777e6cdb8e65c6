import { toInstant } from "@fieldplan/domain";

/** The change that sends a message written now. */
export const newMessage = (replica, fields) => ({
  entity: "message",
  id: replica.newId(),
  fields: { sentAt: toInstant(replica.now()), ...fields },
});
