import { ATTENTION_DAYS, LOOKUP, attentionItems, dayOf, spanOfDays } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";
import readOccupancy, { OCCUPANCY_ENTITIES } from "./readOccupancy";
import useHolders from "./useHolders";

// A customer's request waits for an answer however far ahead it is.
const UNASSIGNED_DAYS = 3650;

export default function useAttention() {
  const { zone } = useViewer();
  const { people, resources } = useHolders();
  const today = dayOf(useReplica().now(), zone);
  const read = async (replica) =>
    attentionItems({
      occupancy: await readOccupancy(
        replica,
        [...people, ...resources],
        spanOfDays(today, ATTENTION_DAYS, zone),
      ),
      unassigned: await replica.eventsDuring([LOOKUP.unassigned], spanOfDays(today, UNASSIGNED_DAYS, zone)),
      people,
      resources,
      today,
      zone,
    });
  return useLiveQuery(OCCUPANCY_ENTITIES, read, [people, resources, today, zone], { keepPrevious: true });
}
