import { whyUnbookable } from "../events/reservations.js";
import { isAssignable } from "../roles.js";
import { dayOf } from "../time/days.js";
import { groupBy } from "../values.js";
import { clashesAmong } from "./occupancy.js";
import { isPlannable } from "./replacements.js";

export const ATTENTION_DAYS = 14;

export const needsSomeone = (event) =>
  event.type === "appointment" && event.assigneeIds.length === 0 && isPlannable(event);

const isJob = ({ event }) => Boolean(event) && isPlannable(event);
const jobsAmong = (blocks) => blocks.filter(isJob).map(({ event }) => event);

function personItems(person, occupancy, dayFor) {
  const blocks = occupancy.blocksOf(person.id);
  const byDay = (kind, jobs) =>
    [...groupBy(jobs, dayFor)].map(([day, ofDay]) => ({ kind, holderId: person.id, day, jobs: ofDay }));
  const jobs = jobsAmong(blocks);
  if (!isAssignable(person)) return byDay("inactive", jobs);

  const [absent, doubled] = [new Set(), new Set()];
  for (const pair of clashesAmong(blocks)) {
    if (pair.some(({ claim }) => claim === "leave")) pair.forEach(({ id }) => absent.add(id));
    else if (pair.every(isJob)) pair.forEach(({ id }) => doubled.add(id));
  }
  const missed = jobs.filter(({ id }) => absent.has(id));
  const twice = jobs.filter(({ id }) => doubled.has(id) && !absent.has(id));
  return [...byDay("onLeave", missed), ...byDay("doubleBooked", twice)];
}

/**
 * What a planner has to put right, soonest first: `{ id, kind, holderId, day, jobs }`, where `kind` is
 * "onLeave", "inactive", "outOfService", "doubleBooked" or "unassigned".
 */
export function attentionItems({ people, resources, unassigned, occupancy, today, zone }) {
  const dayFor = ({ start }) => (dayOf(start, zone) > today ? dayOf(start, zone) : today);
  const outOfService = resources
    .filter(whyUnbookable)
    .map(({ id }) => ({ kind: "outOfService", holderId: id, jobs: jobsAmong(occupancy.blocksOf(id)) }))
    .filter(({ jobs }) => jobs.length > 0);
  return [
    ...people.flatMap((person) => personItems(person, occupancy, dayFor)),
    ...outOfService,
    ...unassigned.filter(needsSomeone).map((job) => ({ kind: "unassigned", holderId: null, jobs: [job] })),
  ]
    .map((item) => ({
      ...item,
      id: `${item.kind}:${item.holderId}:${item.jobs[0].id}`,
      day: dayFor(item.jobs[0]),
    }))
    .sort((a, b) => a.day.localeCompare(b.day));
}
