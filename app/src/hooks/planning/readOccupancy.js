import { Occupancy } from "@fieldplan/domain";
import { hiddenBusyDuring } from "@fieldplan/replica";

export const OCCUPANCY_ENTITIES = ["event", "busy"];

/** The calendars of these people and resources during a span, from the local store. */
export default async function readOccupancy(replica, holders, span) {
  const ids = holders.map(({ id }) => id);
  return new Occupancy(
    await replica.eventsDuring(ids, span),
    await replica.read(hiddenBusyDuring, ids, span),
  );
}
