export { fixesFor } from "./outbox/fixes.js";
export { readEventSearchIndex, readServiceHistory } from "./queries/catalogue.js";
export { hiddenBusyDuring } from "./queries/records.js";
export { openReplica } from "./replica.js";
export { ReplicaError } from "./replicaError.js";
export { createTransport } from "./sync/transport.js";
