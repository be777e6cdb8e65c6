import { forbidden, problem } from "../problems.js";
import { isAdmin } from "../roles.js";
import { isBlank } from "../values.js";
import { TIME_FIELDS, isCancelled } from "./kinds.js";

export function canDecideLeave(user, { assigneeIds: [personId] }, directory) {
  return directory.manages(user, personId) && (personId !== user.id || isAdmin(user));
}

const asksAgain = (record, before) =>
  TIME_FIELDS.some((field) => record[field] !== before[field]) ||
  (isCancelled(before) && !isCancelled(record));

const isDecision = ({ before, fields }) =>
  before?.type === "leave" && (fields.leaveStatus !== undefined || fields.rejectReason !== undefined);

export function settleLeave(record, { before }) {
  if (record.type !== "leave") record.leaveStatus = null;
  else if (!before || !record.leaveStatus || asksAgain(record, before)) record.leaveStatus = "pending";
  if (record.leaveStatus !== "rejected") record.rejectReason = null;
}

export function authorizeDecision(attempt) {
  const { before, fields, actor, directory } = attempt;
  const decides =
    isDecision(attempt) &&
    ["leaveStatus", "rejectReason"].some((field) => field in fields && fields[field] !== before[field]);
  return decides && !canDecideLeave(actor, before, directory)
    ? forbidden("leaveStatus", "not_your_decision")
    : null;
}

export function checkDecision(attempt) {
  const { record, fields, rivalOf } = attempt;
  if (!isDecision(attempt)) return [];
  if (fields.leaveStatus !== "pending" && rivalOf("start"))
    return [problem("stale_decision", { field: "leaveStatus" })];
  const lacksReason = record.leaveStatus === "rejected" && isBlank(record.rejectReason);
  return lacksReason ? [problem("reason_required", { field: "rejectReason" })] : [];
}
