import { isPlannable } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import readOccupancy, { OCCUPANCY_ENTITIES } from "./readOccupancy";

/** `{ jobs, occupancy }`: the holder's open jobs during `span`, and what `candidates` have on meanwhile. */
export default function useJobsToReplace(field, holderId, span, candidates) {
  const read = async (replica) => {
    const jobs = (await replica.eventsDuring([holderId], span)).filter(
      (event) => isPlannable(event) && event[field].includes(holderId),
    );
    const start = [span.start, ...jobs.map((job) => job.start)].sort()[0];
    const end = [span.start, ...jobs.map((job) => job.end)].sort().at(-1);
    return { jobs, occupancy: await readOccupancy(replica, candidates, { start, end }) };
  };
  return useLiveQuery(OCCUPANCY_ENTITIES, read, [holderId, span.start, span.end, candidates]).data;
}
