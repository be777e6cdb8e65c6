import { useSyncExternalStore } from "react";
import useReplica from "./useReplica";

/** The company, its people, teams and custom fields, as the rules in the domain take them. */
export default function useDirectory() {
  const replica = useReplica();
  return useSyncExternalStore(replica.onChange, () => replica.directory);
}
