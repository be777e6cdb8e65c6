import { whyUnbookable } from "../events/reservations.js";
import { isAssignable } from "../roles.js";
import { foldText } from "../values.js";

/** Best first. From "leave" on, a save would be refused; the others only warn. */
const STATES = ["free", "unskilled", "pendingLeave", "busy", "leave", "taken", "maintenance"];
const rankOf = ({ state }) => (STATES.includes(state) ? STATES.indexOf(state) : STATES.length);

export const isRefusedState = (availability) => rankOf(availability) >= STATES.indexOf("leave");
export const byAvailability = (a, b) => rankOf(a) - rankOf(b);

export function missingSkills(person, requiredSkills = []) {
  const held = new Set((person.skills ?? []).map(foldText));
  return requiredSkills.filter((skill) => !held.has(foldText(skill)));
}

/** Whether a person can take `job` (a span, with its `id` and `requiredSkills` if any): `{ state, until, missing }`. */
export function personAvailability(person, job, occupancy) {
  if (!isAssignable(person)) return { state: "inactive" };
  const missing = missingSkills(person, job.requiredSkills);
  const claims = occupancy.claimsDuring(person.id, job).map(({ claim }) => claim);
  if (claims.includes("leave")) return { state: "leave", missing };
  if (claims.includes("work"))
    return { state: "busy", until: occupancy.freeAgainAt(person.id, job), missing };
  if (claims.length > 0) return { state: "pendingLeave", missing };
  return { state: missing.length > 0 ? "unskilled" : "free", missing };
}

export function resourceAvailability(resource, job, occupancy) {
  const obstacle = whyUnbookable(resource);
  if (obstacle) return { state: obstacle };
  if (occupancy.isFree(resource.id, job)) return { state: "free" };
  return { state: "taken", until: occupancy.freeAgainAt(resource.id, job) };
}
