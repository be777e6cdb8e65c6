import { canEditEvent } from "@fieldplan/domain";
import { Failure } from "../failure.js";
import { readCompany, writeCompany } from "../sync/companyWrite.js";
import { recordSeenBy, viewerIn } from "../sync/viewers.js";

async function eventToAttachTo(ledger, userId, { id, eventId, kind }) {
  const viewer = await viewerIn(ledger, userId);
  const event = await recordSeenBy(ledger, viewer, "event", eventId);
  if (!event) throw new Failure("not_found");
  if (!canEditEvent(viewer.user, event, ledger.directory)) throw new Failure("forbidden");
  if ((kind === "signature") !== (event.slip?.attachmentId === id))
    throw new Failure("invalid", {
      field: "id",
      message: "A signature's id is the one that its slip names.",
    });
  return event;
}

/** Records an upload against its event. A repeated id changes nothing. */
export function addAttachment(store, { companyKey, userId }, input, { keep, ...file }) {
  return writeCompany(store, companyKey, async (ledger) => {
    const entry = await ledger.entry("attachment", input.id);
    const event = await eventToAttachTo(ledger, userId, input);
    if (entry.live?.eventId === event.id) return { remoteKey: entry.live.remoteKey };
    if (entry.live && (await ledger.entry("event", entry.live.eventId)).live)
      throw new Failure("invalid", { field: "id", message: "This id belongs to another event." });

    await keep();
    ledger.put(entry, {
      ...input,
      ...file,
      signerName: input.kind === "signature" ? event.slip.signerName : null,
      remoteKey: input.id,
      companyId: ledger.company.id,
      version: (entry.record?.version ?? 0) + 1,
      updatedAt: ledger.now,
      updatedBy: userId,
    });
    return { remoteKey: input.id };
  });
}

export const attachmentSeenBy = (store, { companyKey, userId }, remoteKey) =>
  readCompany(store, companyKey, async (ledger) =>
    recordSeenBy(ledger, await viewerIn(ledger, userId), "attachment", remoteKey),
  );
