import { addMinutes, resourceUsage, splitByTime, usageSpan } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

const HORIZON_MINUTES = 20 * 365 * 24 * 60;

/** A resource's `usage` and `upcoming` events, with `holderIds`, the people who have it now. */
export default function useResourceActivity(id, now) {
  const { zone } = useViewer();
  async function read(replica) {
    const end = addMinutes(now, HORIZON_MINUTES);
    const events = await replica.eventsDuring([id], { start: now, end });
    const busy = await replica.busyDuring([id], { start: usageSpan(now, zone).start, end });
    // A job that services this unit names it too, but reserves only its own van and tools.
    const usage = resourceUsage(
      busy.filter(({ resourceIds }) => resourceIds.includes(id)),
      now,
      zone,
    );
    const holderIds = events.find((event) => event.id === usage.current?.id)?.assigneeIds ?? [];
    return { usage, holderIds, upcoming: splitByTime(events, now).upcoming };
  }
  return useLiveQuery(["event", "busy"], read, [id, now, zone], { keepPrevious: true }).data;
}
