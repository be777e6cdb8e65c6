import useLiveQuery from "../store/useLiveQuery";

/** The records of an entity that name `id`; undefined while they load. */
export default function useNaming(entity, id) {
  return useLiveQuery([entity], (replica) => replica.naming(entity, id), [entity, id]).data;
}
