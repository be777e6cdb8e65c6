import { applyChange } from "./applyChange.js";
import { writeCompany } from "./companyWrite.js";
import { recordsNeededBy } from "./push.js";
import { viewerIn } from "./viewers.js";

const SERVER_DEVICE = "server";

/** Refused changes, as `[{ index, error }]`. Nothing of the batch was stored. */
export class RefusedChanges extends Error {
  constructor(refusals) {
    super(
      `${refusals.length} refused; the first is change ${refusals[0].index}: ${refusals[0].error.field ?? ""} ${refusals[0].error.message}`,
    );
    this.refusals = refusals;
  }
}

/**
 * Applies changes that start on the server, under the same rules as a push but all or nothing.
 *
 * @param changes `{ entity, id, fields, op?, userId?, editedAt? }`, each made on the record as it stands; with
 *   no `userId` the operator makes it
 */
export async function applyDirectly(ledger, changes) {
  await ledger.load(recordsNeededBy(changes.map((change) => ({ baseVersion: 0, ...change }))));
  const refusals = [];
  for (const [index, { userId = null, editedAt = ledger.now, ...change }] of changes.entries()) {
    const baseVersion = (await ledger.entry(change.entity, change.id)).record?.version ?? 0;
    const viewer = await viewerIn(ledger, userId);
    const { error } = await applyChange(
      ledger,
      viewer,
      { op: "upsert", baseVersion, ...change },
      { deviceId: SERVER_DEVICE, editedAt },
    );
    if (error) refusals.push({ index, error });
  }
  if (refusals.length > 0) throw new RefusedChanges(refusals);
}

export const writeDirectly = (store, companyKey, changes) =>
  writeCompany(store, companyKey, (ledger) => applyDirectly(ledger, changes));
