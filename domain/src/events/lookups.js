import { isLeaveIn } from "./kinds.js";

/** Keys that a device finds events by, besides the ids that they name. No id starts with "#". */
export const LOOKUP = { unassigned: "#unassigned", pendingLeave: "#pendingLeave" };

export const eventLookups = (event) =>
  [
    event.assigneeIds.length === 0 && LOOKUP.unassigned,
    isLeaveIn("pending", event) && LOOKUP.pendingLeave,
    event.seriesId,
  ].filter(Boolean);
