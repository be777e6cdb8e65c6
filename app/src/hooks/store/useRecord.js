import useLiveQuery from "./useLiveQuery";

/** One record, kept current. Once loaded, `data` is null if there is no id or no such record. */
export default function useRecord(entity, id) {
  return useLiveQuery([entity], async (replica) => (id ? ((await replica.get(entity, id)) ?? null) : null), [
    entity,
    id,
  ]);
}
