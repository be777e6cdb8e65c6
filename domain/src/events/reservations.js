import { problem } from "../problems.js";
import { isStaff } from "../roles.js";
import { formatSpan } from "../time/format.js";
import { addedTo } from "../values.js";
import { isReserving } from "./kinds.js";

/** Why a resource cannot be reserved at any time: "maintenance", "retired", "installed", or null. */
export function whyUnbookable(resource) {
  if (resource.status !== "available") return resource.status;
  return resource.customerId ? "installed" : null;
}

/** Outsiders may not learn other people's times, so their refusal leaves them out. */
function clash({ code, field, vagueReason, values }, busy, { actor, directory }) {
  if (!isStaff(actor)) return problem(code, { field, reason: vagueReason, values });
  const { start, end } = busy;
  return problem(code, { field, values: { ...values, start, end, when: formatSpan(busy, directory.zone) } });
}

async function checkResource(resourceId, busyTimes, attempt, facts) {
  const resource = await facts.record("resource", resourceId);
  const about = { field: "resourceIds", values: { name: resource?.name ?? "", resourceId } };
  const obstacle = resource && whyUnbookable(resource);
  if (obstacle) return problem("resource_unavailable", { ...about, reason: `resource_${obstacle}` });
  const busy = busyTimes.find(({ resourceIds }) => resourceIds.includes(resourceId));
  return busy && clash({ ...about, code: "resource_conflict", vagueReason: "resource_taken" }, busy, attempt);
}

function checkPerson(userId, busyTimes, attempt) {
  const busy = busyTimes.find((candidate) => candidate.userId === userId);
  const values = { name: attempt.directory.users.get(userId)?.displayName, userId };
  return (
    busy &&
    clash(
      { code: "on_leave", field: "assigneeIds", vagueReason: "person_unavailable", values },
      busy,
      attempt,
    )
  );
}

/** Judges only what the change adds, so notes still save on a job whose van has since broken down. */
export async function checkReservations(attempt, facts) {
  const { before, record, changed } = attempt;
  if (!isReserving(record)) return [];
  const granted = before && isReserving(before) && !changed("start") && !changed("end") ? before : null;
  const resourceIds = addedTo(granted?.resourceIds, record.resourceIds);
  const userIds = addedTo(granted?.assigneeIds, record.assigneeIds);
  if (resourceIds.length + userIds.length === 0) return [];

  const busyTimes = (await facts.busyDuring([...resourceIds, ...userIds], record)).filter(
    ({ id }) => id !== record.id,
  );
  const problems = [];
  for (const id of resourceIds) problems.push(await checkResource(id, busyTimes, attempt, facts));
  return [...problems, ...userIds.map((id) => checkPerson(id, busyTimes, attempt))].filter(Boolean);
}
