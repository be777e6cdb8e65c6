import { splitByTime } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import Section from "../common/Section";
import EventList from "./EventList";

export default function EventsByTime({ events, now }) {
  const { t } = useTranslation("catalogue");
  const { upcoming, past } = events ? splitByTime(events, now) : {};
  return (
    <>
      <Section title={t("events.upcoming")}>
        <EventList events={upcoming} size={5} emptyText={t("events.noUpcoming")} />
      </Section>
      <Section title={t("events.past")}>
        <EventList events={past} size={5} emptyText={t("events.noPast")} />
      </Section>
    </>
  );
}
