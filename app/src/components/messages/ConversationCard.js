import { dayOf, isDirect, timeOf, unique } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useWording from "../../hooks/messages/useWording";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
import Chip from "../common/Chip";
import CountBadge from "../common/CountBadge";
import Icon from "../common/Icon";

function iconOf(conversation) {
  if (isDirect(conversation)) return undefined;
  if (conversation.eventId) return "calendar-outline";
  return conversation.projectId ? "briefcase-outline" : "people-outline";
}

export default function ConversationCard({
  conversation,
  latest,
  at,
  unread,
  draft,
  hasFailed,
  selected,
  onPress,
}) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { zone } = useViewer();
  const { titleOf, previewOf, dayName, outsidersIn, outsiderMark } = useWording();
  const title = titleOf(conversation);
  const day = dayName(dayOf(at, zone));
  const when = day === t("today") ? timeOf(at, zone) : day;
  const marks = unique(outsidersIn(conversation).map((person) => outsiderMark(person).text));
  const said = latest ? previewOf(latest, conversation) : t("list.noMessages");
  const preview = draft ? t("said", { name: t("list.draft"), text: draft }) : said;
  const isQueued = latest?.unsent && !draft;
  const label = [
    title,
    ...marks,
    unread && t("list.unread", { count: unread }),
    hasFailed && t("state.failed"),
    isQueued && t("state.queued"),
    preview,
    when,
  ];
  return (
    <Card label={label.filter(Boolean).join(", ")} selected={selected} onPress={onPress} style={styles.card}>
      <Avatar name={title} icon={iconOf(conversation)} size={44} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="title" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" tone={unread ? "accent" : "muted"}>
            {when}
          </AppText>
        </View>
        <View style={styles.line}>
          {isQueued ? <Icon name="time-outline" size={14} tone="muted" /> : null}
          <AppText
            tone={draft ? "accent" : unread ? "default" : "muted"}
            weight={unread ? "semibold" : "regular"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unread} />
        </View>
        {marks.length > 0 || hasFailed ? (
          <View style={styles.line}>
            {hasFailed ? <Chip label={t("state.failed")} tone="danger" /> : null}
            {marks.map((mark) => (
              <Chip key={mark} label={mark} tone="warning" />
            ))}
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: 3 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1, textAlign: "left" },
}));
