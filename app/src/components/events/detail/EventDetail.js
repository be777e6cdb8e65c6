import { asSigned, isCustomer, isWork } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useEventActions from "../../../hooks/events/useEventActions";
import useViewer from "../../../hooks/store/useViewer";
import NextServiceOffer from "../../catalogue/NextServiceOffer";
import ActionMenu from "../../common/ActionMenu";
import Button from "../../common/Button";
import Screen from "../../common/Screen";
import FieldworkSections from "../../fieldwork/FieldworkSections";
import NavigateButton from "../../fieldwork/NavigateButton";
import WorkMessaging from "../../messages/WorkMessaging";
import EventFields from "./EventFields";
import EventHero from "./EventHero";
import EventHistory from "./EventHistory";
import EventNotices from "./EventNotices";

export default function EventDetail({ event }) {
  const { t } = useTranslation("events");
  const { user } = useViewer();
  const [menuOpen, setMenuOpen] = useState(false);
  const { edit, steps, menu, restore } = useEventActions(event);
  const shown = asSigned(event);
  const more = menu.length > 0 && {
    label: t("more"),
    icon: "ellipsis-horizontal",
    onPress: () => setMenuOpen(true),
  };
  const footer = steps.length > 0 && (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <Button
          key={step.label}
          variant={index === 0 ? "primary" : "secondary"}
          style={styles.step}
          {...step}
        />
      ))}
    </View>
  );
  return (
    <Screen back title={t("event")} actions={[edit, more]} footer={footer}>
      <EventHero event={shown} />
      <EventNotices event={event} />
      <NextServiceOffer event={event} />
      {isWork(event) ? <NavigateButton event={event} variant="secondary" compact /> : null}
      <EventFields event={shown} />
      <FieldworkSections event={event} />
      {event.away ? null : <WorkMessaging entity="event" record={event} />}
      {event.away || isCustomer(user) ? null : <EventHistory event={event} onRestore={restore} />}
      <ActionMenu
        visible={menuOpen}
        title={shown.title || t(`types.${event.type}`)}
        actions={menu}
        onClose={() => setMenuOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ steps: { flexDirection: "row", gap: 8 }, step: { flex: 1 } });
