import { isCancelled, isCustomer } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useEventSummary from "../../hooks/schedule/useEventSummary";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Icon from "../common/Icon";

const namesOf = (ids, { byId }, field) =>
  ids
    .map((id) => byId.get(id)?.[field])
    .filter(Boolean)
    .join(", ");

/** An event in a list. It opens the event, unless `onPress` says otherwise. */
function EventCard({ event, showDay, onPress, style }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useViewer();
  const [users, customers, resources] = [useRecords("user"), useRecords("customer"), useRecords("resource")];
  const { shown, kind, title, when, marks, label } = useEventSummary(event, { showDay });

  const isOnlyMine = shown.assigneeIds.every((id) => id === user.id);
  const facts = [
    ["business-outline", !isCustomer(user) && namesOf([shown.customerId], customers, "name")],
    ["location-outline", shown.address],
    ["people-outline", !isOnlyMine && namesOf(shown.assigneeIds, users, "displayName")],
    ["cube-outline", namesOf(shown.resourceIds, resources, "name")],
    ["hourglass-outline", shown.hours && t("card.hours", { hours: shown.hours })],
  ].filter(([, text]) => text);

  return (
    <Card
      stripe={isCancelled(event) ? "neutral" : event.type}
      label={label}
      onPress={onPress ?? (() => navigation.navigate("EventDetail", { id: event.id }))}
      style={[styles.card, style]}
    >
      <View style={styles.top}>
        <AppText variant="label" tone="secondary" style={styles.fill}>
          {when}
        </AppText>
        {title === kind ? null : <Chip label={kind} tone={event.type} />}
      </View>
      <AppText variant="title" numberOfLines={2} style={isCancelled(event) && styles.struck}>
        {title}
      </AppText>
      {facts.map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={14} tone="muted" />
          <AppText variant="caption" numberOfLines={1} style={styles.fill}>
            {text}
          </AppText>
        </View>
      ))}
      {marks.length > 0 ? (
        <View style={styles.marks}>
          {marks.map(({ id, ...mark }) => (
            <Chip key={id} {...mark} />
          ))}
        </View>
      ) : null}
    </Card>
  );
}

export default memo(EventCard);

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.xs },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
  fact: { flexDirection: "row", alignItems: "center", gap: 6 },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: space.xs },
}));
