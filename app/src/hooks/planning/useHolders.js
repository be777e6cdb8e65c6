import { isCustomer } from "@fieldplan/domain";
import { useMemo } from "react";
import useRecords from "../store/useRecords";

const collator = new Intl.Collator(undefined, { numeric: true });
const byName = (a, b) => collator.compare(a.name, b.name);

/** Those who can hold a place on a job, in order of `name`: `people` and `resources`, and both in `byId`. */
export default function useHolders() {
  const users = useRecords("user");
  const all = useRecords("resource");
  return useMemo(() => {
    const people = users.data
      .filter((user) => !isCustomer(user))
      .map((user) => ({ ...user, name: user.displayName }))
      .sort(byName);
    const resources = [...all.data].sort(byName);
    const byId = new Map([...people, ...resources].map((holder) => [holder.id, holder]));
    return { people, resources, byId, loading: users.loading || all.loading };
  }, [users, all]);
}
