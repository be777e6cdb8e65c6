import { isPlanner } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";
import EventList from "./EventList";

/** The coming jobs that still count on a resource which can no longer be booked. */
export default function AffectedBookings({ resource, events }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const plans = isPlanner(useViewer().user);
  const swap = () => navigation.navigate("SwapResource", { id: resource.id });
  return (
    <>
      <Banner
        tone="warning"
        title={t("resource.affected", { count: events.length })}
        text={t(plans ? "resource.affectedHint" : "resource.affectedAskLead")}
        actions={[plans && { label: t("resource.swap"), icon: "swap-horizontal", onPress: swap }]}
      />
      <EventList events={events} size={3} />
    </>
  );
}
