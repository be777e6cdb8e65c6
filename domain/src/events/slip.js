import { forbidden, invalid, problem } from "../problems.js";
import { isAdmin } from "../roles.js";
import { omit, pick } from "../values.js";

export const SLIP_STATUSES = ["none", "open", "signed"];

/** What a customer signs for, and what freezes when they have. */
export const SLIP_FIELDS = [
  ...["title", "start", "end", "allDay", "assigneeIds", "resourceIds", "customerId", "projectId"],
  ...["equipmentId", "address", "notes", "hours", "customValues"],
];

export const canHaveSlip = ({ type }) => type === "appointment" || type === "mission_report";
export const isSigned = (event) => event?.slipStatus === "signed";

const firstSlipStatus = ({ type }) => (type === "mission_report" ? "open" : "none");

/** The fields of the one change that signs an event as it stands. */
export const signingOf = (event, { signerName, signedAt, attachmentId }) => ({
  slipStatus: "signed",
  slip: { signerName, signedAt, attachmentId, fields: pick(event, SLIP_FIELDS) },
});

/** The event as it is shown and printed: once signed, that is the copy that the customer saw. */
export const asSigned = (event) => (isSigned(event) ? { ...event, ...event.slip.fields } : event);

/** "Open slip" from a device that had not yet seen the signature must not reopen it. */
export function ignoreLateOpening(fields, { before, rivalOf }) {
  const isLate = fields.slipStatus === "open" && isSigned(before) && rivalOf("slipStatus");
  return isLate ? omit(fields, ["slipStatus", "slip"]) : fields;
}

export function settleSlip(record, { before }) {
  if (!before && record.slipStatus === "none") record.slipStatus = firstSlipStatus(record);
  if (!isSigned(record)) record.slip = null;
}

export const authorizeSlip = ({ before, record, actor }) =>
  isSigned(before) && !isSigned(record) && !isAdmin(actor) ? forbidden("slipStatus") : null;

export function checkSlip({ before, record, fields, changed }) {
  if (record.slipStatus !== "none" && !canHaveSlip(record) && !isSigned(record))
    return [invalid("slipStatus", "no_slip")];
  if (fields.slipStatus === "signed" || (isSigned(record) && changed("slip"))) {
    if ((before?.slipStatus ?? firstSlipStatus(record)) !== "open")
      return [problem("slip_not_open", { field: "slipStatus" })];
    if (!record.slip?.signerName) return [invalid("slip", "required")];
  }
  const frozen = isSigned(before) && isSigned(record) && SLIP_FIELDS.find(changed);
  return frozen ? [problem("slip_frozen", { field: frozen })] : [];
}
