import { useTranslation } from "react-i18next";
import useCustomerEvents from "../../hooks/schedule/useCustomerEvents";
import Button from "../common/Button";
import EventList from "./EventList";

export default function CustomerEvents({ customerId, day }) {
  const { t } = useTranslation("schedule");
  const { events, error, showEarlier, showLater } = useCustomerEvents(customerId, day);
  const header = showEarlier ? (
    <Button variant="ghost" compact icon="arrow-up" label={t("customer.showEarlier")} onPress={showEarlier} />
  ) : null;
  return <EventList showDay events={events} error={error} header={header} onEndReached={showLater} />;
}
