import { LOOKUP, isAssignable, isCancelled, spanOfDays, teamIdOf } from "@fieldplan/domain";
import { useMemo } from "react";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";
import readOccupancy, { OCCUPANCY_ENTITIES } from "./readOccupancy";
import useHolders from "./useHolders";

export const EVERYONE = "everyone";

const blockOf = (event) => ({ id: event.id, start: event.start, end: event.end, claim: null, event });

/**
 * The board's `{ days, field, rows }`. A row is `{ holder, blocks }`, and the Unassigned lane has no holder.
 * The last answer stays while the next loads, so draw it with its own `days` and `field`.
 */
export default function useBoardRows({ field, teamId, days }) {
  const { user, zone } = useViewer();
  const { people, resources, loading } = useHolders();
  const forPeople = field === "assigneeIds";
  const holders = useMemo(() => {
    if (!forPeople) return resources.filter(({ customerId }) => !customerId);
    if (teamId === EVERYONE) return people;
    return people.filter((person) => (teamId ? teamIdOf(person) === teamId : person.id === user.id));
  }, [forPeople, people, resources, teamId, user.id]);

  const read = async (replica) => {
    if (loading) return undefined;
    const span = spanOfDays(days[0], days.length, zone);
    const occupancy = await readOccupancy(replica, holders, span);
    const isInUse = (holder) => (forPeople ? isAssignable(holder) : holder.status !== "retired");
    const rows = holders
      .map((holder) => ({ holder, blocks: occupancy.blocksOf(holder.id) }))
      .filter(({ holder, blocks }) => isInUse(holder) || blocks.length > 0);
    if (!forPeople) return { days, field, rows };
    const waiting = (await replica.eventsDuring([LOOKUP.unassigned], span)).filter(
      (event) => event.type !== "booking" && !isCancelled(event),
    );
    return { days, field, rows: [{ holder: null, blocks: waiting.map(blockOf) }, ...rows] };
  };
  return useLiveQuery(OCCUPANCY_ENTITIES, read, [holders, days, zone, field, loading], { keepPrevious: true })
    .data;
}
