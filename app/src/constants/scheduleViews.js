import { isStaff } from "@fieldplan/domain";

const SCHEDULE_VIEWS = ["day", "week", "team", "customer"];

/** The views offered to this user. Only staff have teams. */
export const scheduleViewsFor = (user) => SCHEDULE_VIEWS.filter((view) => view !== "team" || isStaff(user));
