import { formatSpan } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useOpenLink from "../../hooks/messages/useOpenLink";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import IconRow from "../common/IconRow";

const ICONS = { event: "calendar-outline", resource: "construct-outline", project: "briefcase-outline" };

/** A message carries only an id. The card comes from the reader's own copy, so it reveals nothing new. */
export default function SharedCard({ link, onLongPress }) {
  const { t } = useTranslation("messages");
  const { zone } = useViewer();
  const openLink = useOpenLink();
  const { data: record, loading } = useRecord(link.entity, link.id);
  const kind = t(`work.kind.${link.entity}`);
  const content = record
    ? {
        icon: ICONS[link.entity],
        label: record.title || record.name || kind,
        detail: record.start ? formatSpan(record, zone) : record.reference || record.location || kind,
        onPress: () => openLink(link),
        onLongPress,
      }
    : {
        icon: "lock-closed-outline",
        tone: "neutral",
        label: kind,
        detail: t(loading ? "loading" : "work.hidden"),
      };
  return (
    <Card padded={false} style={styles.card}>
      <IconRow {...content} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: 280, maxWidth: "100%", marginTop: 4 } });
