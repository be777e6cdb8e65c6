import { isSigned } from "../events/slip.js";
import { changedPaths, valueAt } from "./units.js";

function actionOf({ before, record, changed }) {
  if (changed("slipStatus") && isSigned(record)) return "signed";
  if (changed("slipStatus") && isSigned(before)) return "reopened";
  if (changed("leaveStatus") && record.leaveStatus !== "pending") return record.leaveStatus;
  return "updated";
}

/** The history entry for an edit, or null if it changed nothing and no value lost. */
export function historyEntryOf(definition, attempt, { lost, rivalIds }) {
  const { before, record, actor, editedAt } = attempt;
  const paths = changedPaths(definition, before, record);
  if (paths.length === 0 && rivalIds.length === 0) return null;
  const changes = Object.fromEntries(
    paths.map((path) => [path, { from: valueAt(before, path), to: valueAt(record, path) }]),
  );
  return {
    eventId: record.id,
    at: editedAt,
    userId: actor.id,
    action: actionOf(attempt),
    changes,
    lost,
    ...(rivalIds.length > 0 && { rivalIds }),
  };
}
