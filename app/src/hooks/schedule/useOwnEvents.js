import { LOOKUP, isCustomer, isOnScheduleOf, spanOfDays } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

/** The events on the user's own schedule during `count` days from `firstDay`, by start. */
export default function useOwnEvents(firstDay, count) {
  const { user, zone } = useViewer();
  return useLiveQuery(
    ["event"],
    async (replica) => {
      const targets = isCustomer(user) ? [user.customerId] : [user.id, LOOKUP.unassigned];
      const events = await replica.eventsDuring(targets, spanOfDays(firstDay, count, zone));
      return events.filter((event) => isOnScheduleOf(user, event));
    },
    [user, zone, firstDay, count],
  );
}
