export const EVENT_TYPES = ["appointment", "mission_report", "hours", "leave", "booking"];
export const EVENT_STATUSES = ["planned", "in_progress", "done", "cancelled"];
export const LEAVE_STATUSES = ["pending", "approved", "rejected"];
export const TIME_FIELDS = ["start", "end", "allDay"];

/** Hours and leave belong to one person. Everything else is work. */
export const isPersonal = ({ type }) => type === "hours" || type === "leave";
export const isWork = (event) => !isPersonal(event);
export const isCancelled = ({ status }) => status === "cancelled";
export const isOpen = (event) => !isCancelled(event) && event.status !== "done";

/** Whether the event holds its people and resources. A mission report only records what happened. */
export const isReserving = (event) =>
  (event.type === "appointment" || event.type === "booking") && !isCancelled(event);

export const isLeaveIn = (leaveStatus, event) =>
  event.type === "leave" && event.leaveStatus === leaveStatus && !isCancelled(event);

export const countedHours = (event) =>
  event.type === "hours" && !isCancelled(event) ? (event.hours ?? 0) : 0;

/** Rounded, so that 0.1 + 0.2 hours is 0.3. */
export const totalHours = (events) =>
  Math.round(events.reduce((total, event) => total + countedHours(event), 0) * 1e6) / 1e6;

export const byStart = (a, b) => {
  const key = ["start", "end", "id"].find((field) => a[field] !== b[field]);
  return key ? (a[key] < b[key] ? -1 : 1) : 0;
};
