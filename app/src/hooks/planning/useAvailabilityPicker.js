import {
  Occupancy,
  RESOURCE_KINDS,
  addMinutes,
  byAvailability,
  canAssign,
  dayOf,
  formatInstant,
  isRefusedState,
  isReserving,
  isStaff,
  missingSkills,
  personAvailability,
  resourceAvailability,
  timeOf,
  unique,
  whyUnbookable,
} from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import FilterChips from "../../components/planning/FilterChips";
import useLiveQuery from "../store/useLiveQuery";
import useRecords from "../store/useRecords";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";
import readOccupancy, { OCCUPANCY_ENTITIES } from "./readOccupancy";
import useHolders from "./useHolders";

// "Busy until" follows back-to-back jobs past the end of this one.
const LOOK_AHEAD_MINUTES = 24 * 60;
const NOBODY_BUSY = new Occupancy();

export const skillsAmong = (people) => unique(people.flatMap(({ skills }) => skills ?? [])).sort();

function chipOf(availability, job, zone, t) {
  const { state, until, missing } = availability;
  const isSameDay = until && dayOf(until, zone) === dayOf(job.start, zone);
  const when = until && (isSameDay ? timeOf(until, zone) : formatInstant(until, zone));
  const warningTone = isRefusedState(availability) ? "danger" : "warning";
  return {
    text: t(`state.${state}`, { when, skills: missing?.join(", ") }),
    tone: state === "free" ? "success" : warningTone,
  };
}

/**
 * The `options`, `chosenOptions` and `filters` of a picker for a job's `field` ("assigneeIds" or
 * "resourceIds"). Each option says whether it is free for the job, and the free ones come first.
 */
export default function useAvailabilityPicker(field, job) {
  const { t } = useTranslation("planning");
  const { user, zone } = useViewer();
  const { directory } = useReplica();
  const { people, resources } = useHolders();
  const teams = useRecords("team");
  const [filter, setFilter] = useState({});
  const forPeople = field === "assigneeIds";
  const holders = forPeople ? people : resources;

  // Outsiders are not told about other people's time, so everything would look free to them.
  const knows = isStaff(user) && isReserving(job) && job.start < job.end;
  const { data: occupancy } = useLiveQuery(
    OCCUPANCY_ENTITIES,
    (replica) =>
      knows
        ? readOccupancy(replica, holders, { start: job.start, end: addMinutes(job.end, LOOK_AHEAD_MINUTES) })
        : null,
    [knows, holders, job.start, job.end],
  );

  const isOffered = (holder) =>
    job[field].includes(holder.id) ||
    (forPeople
      ? canAssign(user, holder.id, job, directory)
      : holder.status !== "retired" && !holder.customerId);
  const describe = (holder) => {
    const availability = (forPeople ? personAvailability : resourceAvailability)(
      holder,
      job,
      occupancy ?? NOBODY_BUSY,
    );
    const details = forPeople
      ? [teams.byId.get(holder.teamId)?.name, holder.skills?.join(", ")]
      : [t(`kind.${holder.kind}`), holder.reference];
    const isKnown = occupancy || (isReserving(job) && isRefusedState(availability));
    return {
      id: holder.id,
      label: holder.name,
      detail: details.filter(Boolean).join(" · "),
      chip: isKnown ? chipOf(availability, job, zone, t) : undefined,
      disabled: !forPeople && isReserving(job) && Boolean(whyUnbookable(holder)),
      state: availability.state,
      holder,
    };
  };
  const chosenOptions = holders.filter(isOffered).map(describe).sort(byAvailability);
  const passes = ({ holder }) =>
    (!filter.team || holder.teamId === filter.team) &&
    (!filter.kind || holder.kind === filter.kind) &&
    (!filter.skill || missingSkills(holder, [filter.skill]).length === 0);
  const groups = forPeople
    ? {
        team: teams.data.map(({ id, name }) => ({ id, label: name })),
        skill: skillsAmong(people).map((id) => ({ id, label: id })),
      }
    : { kind: RESOURCE_KINDS.map((id) => ({ id, label: t(`kind.${id}`) })) };

  return {
    chosenOptions,
    options: chosenOptions.filter(passes),
    filters: <FilterChips groups={groups} value={filter} onChange={setFilter} />,
  };
}
