export { fixesFor } from "./outbox/fixes.js";
export { loadEventSearchIndex, readServiceHistory } from "./queries/catalogue.js";
export { hiddenBusyDuring } from "./queries/records.js";
export { openReplica } from "./replica.js";
export { ReplicaError } from "./replicaError.js";
export { createTransport } from "./sync/transport.js";
export * from "./queries/messages.js";
export * from "./queries/messagesSearch.js";
