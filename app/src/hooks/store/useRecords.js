import { useMemo, useSyncExternalStore } from "react";
import { createLiveQuery } from "./liveQuery";
import useReplica from "./useReplica";

const NOTHING = { records: [], byId: new Map() };

const queriesByReplica = new WeakMap();

function queriesOf(replica) {
  if (!queriesByReplica.has(replica)) {
    const queries = new Map();
    replica.onChange((changed) => changed.forEach((entity) => queries.get(entity)?.invalidate()));
    // The next person to sign in must not glimpse these.
    replica.onStatus(() => replica.status.phase === "signedOut" && queries.clear());
    queriesByReplica.set(replica, queries);
  }
  return queriesByReplica.get(replica);
}

function sharedQuery(replica, entity) {
  const queries = queriesOf(replica);
  if (!queries.has(entity)) {
    const readAll = async () => {
      const records = await replica.list(entity);
      return { records, byId: new Map(records.map((record) => [record.id, record])) };
    };
    queries.set(entity, createLiveQuery(readAll));
  }
  return queries.get(entity);
}

/**
 * Every record of a small entity, as `{ data, byId, loading, error }`; both are empty while loading.
 * All components share one read and one array, so copy `data` before sorting it.
 */
export default function useRecords(entity) {
  const replica = useReplica();
  const query = useMemo(() => sharedQuery(replica, entity), [replica, entity]);
  const { data = NOTHING, loading, error } = useSyncExternalStore(query.watch, query.getResult);
  return useMemo(() => ({ data: data.records, byId: data.byId, loading, error }), [data, loading, error]);
}
