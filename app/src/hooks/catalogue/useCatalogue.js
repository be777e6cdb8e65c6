import { foldText, groupBy, searchTextOf } from "@fieldplan/domain";
import { loadEventSearchIndex } from "@fieldplan/replica";
import { useMemo } from "react";
import useLiveQuery from "../store/useLiveQuery";
import useRecords from "../store/useRecords";

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

function useEntries(entity) {
  const { data, loading } = useRecords(entity);
  return useMemo(() => {
    if (loading) return null;
    return data
      .map((record) => ({ record, name: foldText(record.name), text: searchTextOf(record) }))
      .sort((a, b) => byName(a.name, b.name));
  }, [data, loading]);
}

/** Everything that Search looks through, folded once so that a keystroke only compares text. */
export default function useCatalogue() {
  const resources = useEntries("resource");
  const project = useEntries("project");
  const customer = useEntries("customer");
  const groups = useMemo(() => {
    if (!resources || !project || !customer) return null;
    const byKind = Object.fromEntries(groupBy(resources, ({ record }) => record.kind));
    return { equipment: [], vehicle: [], room: [], ...byKind, project, customer };
  }, [resources, project, customer]);
  // The events are many, so they are read last and the lists do not wait for them.
  const ready = groups !== null;
  const events = useLiveQuery(["event"], (replica) => (ready ? loadEventSearchIndex(replica) : undefined), [
    ready,
  ]);
  return { groups, events: events.data };
}
