import { daysBetween, isAssignable, spanOfDays, timesheetsOf } from "@fieldplan/domain";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

/** The timesheets of the user, who comes first, and of those they manage. A period that is null has none. */
export default function useTimesheets(period) {
  const { user } = useViewer();

  async function read(replica) {
    if (!period) return [];
    const { directory } = replica;
    const others = [...directory.users.values()]
      .filter(({ id }) => id !== user.id && directory.manages(user, id))
      .sort((a, b) => a.displayName.localeCompare(b.displayName));
    const people = [user, ...others];
    const span = spanOfDays(period.from, daysBetween(period.from, period.to) + 1, directory.zone);
    const events = await replica.eventsDuring(
      people.map(({ id }) => id),
      span,
    );
    return timesheetsOf(people, events, period, directory.company).filter(
      ({ person, lines }) => lines.length > 0 || isAssignable(person),
    );
  }

  return useLiveQuery(["event", "user", "team", "company"], read, [user, period?.from, period?.to]);
}
