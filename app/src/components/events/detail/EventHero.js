import { formatSpan, isRequest, isSigned } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useDirectory from "../../../hooks/store/useDirectory";
import Chip from "../../common/Chip";
import Hero from "../../common/Hero";

const TONES = {
  planned: "info",
  in_progress: "warning",
  done: "success",
  cancelled: "neutral",
  requested: "violet",
  pending: "warning",
  approved: "success",
  rejected: "danger",
};

function stateOf(event, directory) {
  if (event.status === "planned" && isRequest(event, directory)) return "requested";
  return event.type === "leave" && event.status !== "cancelled" ? event.leaveStatus : event.status;
}

export default function EventHero({ event }) {
  const { t } = useTranslation("events");
  const directory = useDirectory();
  const state = stateOf(event, directory);
  const type = t(event.away ? "away" : `types.${event.type}`);
  return (
    <Hero
      eyebrow={event.title ? type : undefined}
      title={event.title || type}
      subtitle={formatSpan(event, directory.zone)}
    >
      <View style={styles.chips}>
        <Chip label={t(`states.${state}`)} tone={TONES[state]} />
        {event.allDay ? <Chip label={t("fields.allDay")} /> : null}
        {event.seriesId ? <Chip icon="repeat" label={t("detail.repeats")} /> : null}
        {isSigned(event) ? <Chip icon="lock-closed" tone="success" label={t("detail.readOnly")} /> : null}
        {event.unconfirmed ? (
          <Chip icon="help-circle-outline" tone="warning" label={t("detail.unconfirmed")} />
        ) : null}
        {event.unsent && !event.unconfirmed ? <Chip icon="time-outline" label={t("detail.unsent")} /> : null}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
