import { isOpen, isReserving } from "../events/kinds.js";
import { isSigned } from "../events/slip.js";
import { isStaff, teamIdOf } from "../roles.js";
import { minutesIn, overlaps } from "../time/days.js";
import { personAvailability, resourceAvailability } from "./availability.js";
import { findSlots, namedNeed } from "./slots.js";

/** Work that is still to do and can still be changed. */
export const isPlannable = (event) => isReserving(event) && isOpen(event) && !isSigned(event);

/** Gives each job, in order, the cheapest candidate that the plan has not already used at that time. */
function planReplacements(jobs, { candidatesFor, costOf, choices = {} }) {
  const given = new Map();
  const jobsOf = (id) => given.get(id) ?? [];
  const give = (job, id) => id && given.set(id, [...jobsOf(id), job]);
  for (const job of jobs) give(job, choices[job.id]);

  return jobs.map((job) => {
    if (Object.hasOwn(choices, job.id)) return { job, replacementId: choices[job.id] };
    const [best] = candidatesFor(job)
      .filter(({ id }) => !jobsOf(id).some((other) => overlaps(other, job)))
      .map((candidate) => ({ id: candidate.id, cost: costOf(candidate, jobsOf(candidate.id)) }))
      .sort((a, b) => a.cost - b.cost);
    give(job, best?.id);
    return { job, replacementId: best?.id ?? null };
  });
}

const OTHER_TEAM_COST = 1e9;

/**
 * A free, qualified member of staff for each of a person's jobs: teammates first, then the least loaded.
 * `choices` maps a job's id to the planner's own pick. Returns `{ job, replacementId }`, null where nobody fits.
 */
export function planReassignment({ person, jobs, people, occupancy, choices }) {
  const workOf = (id) => occupancy.blocksOf(id).filter(({ claim }) => claim === "work");
  return planReplacements(jobs, {
    choices,
    candidatesFor: (job) =>
      people.filter(
        (other) =>
          isStaff(other) &&
          (other.role !== "admin" || teamIdOf(other)) &&
          !job.assigneeIds.includes(other.id) &&
          personAvailability(other, job, occupancy).state === "free",
      ),
    // A lead is wanted at the desk, so goes out only when no technician of their team can.
    costOf: (other, planned) =>
      (teamIdOf(other) === teamIdOf(person) ? 0 : OTHER_TEAM_COST) +
      (other.role === "employee" ? 0 : OTHER_TEAM_COST / 2) +
      [...workOf(other.id), ...planned].reduce((total, span) => total + minutesIn(span), 0),
  });
}

const freeOfSameKind = (resource, job, resources, occupancy) =>
  resources.filter(
    (other) =>
      other.kind === resource.kind &&
      !job.resourceIds.includes(other.id) &&
      resourceAvailability(other, job, occupancy).state === "free",
  );

/** A free resource of the same kind for each job, keeping to the same one where it can. */
export const planSwap = ({ resource, jobs, resources, occupancy, choices }) =>
  planReplacements(jobs, {
    choices,
    candidatesFor: (job) => freeOfSameKind(resource, job, resources, occupancy),
    costOf: (_, planned) => -planned.length,
  });

/** Two ways out when `resource` cannot be had for `job`: a `substitute`, and the job's `nextTime`. Each may be null. */
export function waysOut({ resource, job, resources, occupancy, company, now }) {
  const [substitute = null] = freeOfSameKind(resource, job, resources, occupancy);
  if (resourceAvailability(resource, job, occupancy).state !== "taken" || job.allDay)
    return { substitute, nextTime: null };
  const { slots } = findSlots({
    minutes: minutesIn(job),
    from: job.start > now ? job.start : now,
    needs: [...job.resourceIds, ...job.assigneeIds].map(namedNeed),
    ignoreId: job.id,
    limit: 1,
    company,
    occupancy,
  });
  return { substitute, nextTime: slots[0] ? { start: slots[0].start, end: slots[0].end } : null };
}
