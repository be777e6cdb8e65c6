import {
  canAssign,
  findSlots,
  isStaff,
  missingSkills,
  namedNeed,
  slotSearchSpan,
  startOfDay,
  toInstant,
  whyUnbookable,
} from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";
import readOccupancy, { OCCUPANCY_ENTITIES } from "./readOccupancy";
import useHolders from "./useHolders";

const idsOf = (holders) => holders.map(({ id }) => id);

/** Each need has the `field` that it fills, and a `name`, `kind` or `skills` that tell it apart. */
function needsOf(job, { namedIds, anyPeople, skill, anyKind }, { people, resources, byId }, mayAssign) {
  const named = ["assigneeIds", "resourceIds"].flatMap((field) =>
    job[field]
      .filter((id) => namedIds.includes(id) && byId.has(id))
      .map((id) => {
        const isUsable = field === "assigneeIds" || !whyUnbookable(byId.get(id));
        return { ...namedNeed(id), ...(!isUsable && { ids: [] }), field, name: byId.get(id).name };
      }),
  );
  const isOther = ({ id }) => !namedIds.includes(id);
  const skills = [...new Set([skill, ...(job.requiredSkills ?? [])])].filter(Boolean);
  const crew = people
    .filter(
      (person) =>
        isOther(person) && isStaff(person) && mayAssign(person) && missingSkills(person, skills).length === 0,
    )
    .sort((a, b) => (a.role !== "employee") - (b.role !== "employee"));
  const fleet = resources.filter(
    (resource) => isOther(resource) && resource.kind === anyKind && !whyUnbookable(resource),
  );
  return [
    ...named,
    anyPeople > 0 && { field: "assigneeIds", ids: idsOf(crew), count: anyPeople, skills },
    anyKind && { field: "resourceIds", ids: idsOf(fleet), count: 1, kind: anyKind },
  ].filter(Boolean);
}

/** `{ slots, obstacle }` for a search. Each slot is the fields that would put the job there. */
export default function useSlots(job, search) {
  const { user, company, zone } = useViewer();
  const holders = useHolders();
  const read = async (replica) => {
    const needs = needsOf(job, search, holders, ({ id }) => canAssign(user, id, job, replica.directory));
    const from = [toInstant(replica.now()), startOfDay(search.day, zone)].sort()[1];
    const involved = needs.flatMap(({ ids }) => ids.map((id) => ({ id })));
    const occupancy = await readOccupancy(replica, involved, slotSearchSpan(from, zone));
    const { slots, obstacle } = findSlots({
      minutes: search.minutes,
      ignoreId: job.id,
      from,
      needs,
      company,
      occupancy,
    });
    const fieldsOf = ({ start, end, picks }) => {
      const picked = (field) => picks.filter((_, index) => needs[index].field === field).flat();
      return {
        start,
        end,
        allDay: false,
        assigneeIds: picked("assigneeIds"),
        resourceIds: picked("resourceIds"),
      };
    };
    return { slots: slots.map(fieldsOf), obstacle };
  };
  return useLiveQuery(OCCUPANCY_ENTITIES, read, [search, holders, company]).data;
}
