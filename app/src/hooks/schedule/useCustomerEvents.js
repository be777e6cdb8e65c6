import { byStart, spanOfDays } from "@fieldplan/domain";
import { useState } from "react";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

const PAGE = 30;

/** A customer's events from `day` onwards, a page at a time in both directions. */
export default function useCustomerEvents(customerId, day) {
  const { zone } = useViewer();
  const [earlier, setEarlier] = useState(0);
  const [later, setLater] = useState(PAGE);

  async function read(replica) {
    const span = spanOfDays(day, 1, zone);
    const [past, onTheDay, coming] = await Promise.all([
      replica.naming("event", customerId, { before: span.start, newestFirst: true, limit: earlier + 1 }),
      replica.eventsDuring([customerId], span),
      replica.naming("event", customerId, { from: span.end, limit: later + 1 }),
    ]);
    const found = [...past.slice(0, earlier), ...onTheDay, ...coming.slice(0, later)];
    return {
      events: [...new Map(found.map((event) => [event.id, event])).values()].sort(byStart),
      hasEarlier: past.length > earlier,
      hasLater: coming.length > later,
    };
  }

  const deps = [customerId, day, zone, earlier, later];
  const { data, loading, error } = useLiveQuery(["event"], read, deps, { keepPrevious: true });
  return {
    events: data?.events,
    error,
    showEarlier: data?.hasEarlier ? () => setEarlier(earlier + PAGE) : null,
    showLater: data?.hasLater && !loading ? () => setLater(later + PAGE) : null,
  };
}
