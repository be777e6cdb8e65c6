import EventCard from "../events/EventCard";
import Paged from "./Paged";

export default function EventList({ events, ...paging }) {
  return (
    <Paged items={events} size={10} {...paging}>
      {(page) => page.map((event) => <EventCard key={event.id} showDay event={event} />)}
    </Paged>
  );
}
