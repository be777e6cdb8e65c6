import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import EventDetail from "../../components/events/detail/EventDetail";
import MissingEvent from "../../components/events/MissingEvent";
import useRecord from "../../hooks/store/useRecord";

export default function EventDetailScreen({ route }) {
  const { t } = useTranslation("events");
  const { data: event, loading, error } = useRecord("event", route.params?.id);
  if (loading)
    return (
      <Screen back title={t("event")}>
        <Spinner label={t("loading")} />
      </Screen>
    );
  return event ? <EventDetail event={event} /> : <MissingEvent reason={error ? "unreadable" : "gone"} />;
}
