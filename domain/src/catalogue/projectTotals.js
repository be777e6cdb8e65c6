import { byStart, countedHours, isCancelled, isOpen, isWork, totalHours } from "../events/kinds.js";
import { isAdmin, isPartner, isPlanner } from "../roles.js";
import { dayOf, startOfWeek } from "../time/days.js";
import { groupBy, unique } from "../values.js";

/** Work still to come or under way, soonest first, and all other work, newest first. */
export function splitByTime(events, now) {
  const work = events.filter(isWork).sort(byStart);
  const isUpcoming = (event) => isOpen(event) && event.end > now;
  return { upcoming: work.filter(isUpcoming), past: work.filter((event) => !isUpcoming(event)).reverse() };
}

/** A booking only holds a resource, and the report on an appointment is the same job as that appointment. */
function jobsAmong(work) {
  const appointmentIds = new Set(work.filter(({ type }) => type === "appointment").map(({ id }) => id));
  return work.filter(
    ({ type, sourceEventId }) =>
      type === "appointment" || (type === "mission_report" && !appointmentIds.has(sourceEventId)),
  );
}

const hoursBy = (entries, keyOf) =>
  [...groupBy(entries, keyOf)].map(([key, group]) => ({ key, hours: totalHours(group) }));

function healthOf({ jobCount, doneCount, lateCount, hours }, plannedHours) {
  if (plannedHours && hours > plannedHours) return "overBudget";
  if (lateCount > 0) return "behind";
  if (jobCount === 0) return "empty";
  return doneCount === jobCount ? "finished" : "onTrack";
}

/** A project's figures, from the events that name it. Cancelled events count for nothing. */
export function projectTotals(project, events, { now, zone, weekStart }) {
  const work = events.filter((event) => isWork(event) && !isCancelled(event));
  const jobs = jobsAmong(work);
  const entries = events.filter((event) => countedHours(event) > 0);
  const figures = {
    jobCount: jobs.length,
    doneCount: jobs.filter(({ status }) => status === "done").length,
    lateCount: jobs.filter((job) => isOpen(job) && job.end <= now).length,
    hours: totalHours(entries),
  };
  return {
    ...figures,
    health: healthOf(figures, project.plannedHours),
    byWeek: hoursBy(entries, ({ start }) => startOfWeek(dayOf(start, zone), weekStart)).sort((a, b) =>
      b.key.localeCompare(a.key),
    ),
    byPerson: hoursBy(entries, ({ assigneeIds }) => assigneeIds[0]).sort((a, b) => b.hours - a.hours),
    resourceIds: unique(work.flatMap((event) => [...event.resourceIds, event.equipmentId])).filter(Boolean),
    unsigned: work.filter(({ slipStatus }) => slipStatus === "open"),
  };
}

/** Whether a user's device is sure to hold all of a project's `jobs`, and all of its `hours`. */
export const projectCoverage = (user, project) => ({
  jobs: isPlanner(user) || (isPartner(user) && project.memberIds.includes(user.id)),
  hours: isAdmin(user),
});
