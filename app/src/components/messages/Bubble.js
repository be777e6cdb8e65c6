import { dayOf, formatInstant, timeOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { isDesk } from "../../helpers/messages/desk";
import { arrivedLate } from "../../helpers/messages/threadRows";
import useWording from "../../hooks/messages/useWording";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import Quote from "./Quote";
import SharedCard from "./SharedCard";
import TappableText from "./TappableText";

const ICONS = { queued: "time-outline", sent: "checkmark", seen: "checkmark-done", failed: "alert-circle" };

function stateOf({ message, readerIds }) {
  if (message.refusal) return "failed";
  if (message.unsent) return "queued";
  return readerIds.length > 0 ? "seen" : "sent";
}

export default function Bubble({ row, onMenu, onQuote }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { zone } = useViewer();
  const { nameOf, textOf } = useWording();
  const { message, isOwn, startsRun } = row;
  const { body, link, quoted, sentAt, createdAt } = message;
  const state = stateOf(row);
  const faint = isOwn ? "onAccent" : "muted";
  const isSameDay = dayOf(sentAt, zone) === dayOf(createdAt, zone);
  const when = isSameDay ? timeOf(sentAt, zone) : formatInstant(sentAt, zone);
  return (
    <Pressable
      tabIndex={-1}
      // Leaves the quote and the card within reach of a screen reader.
      accessible={!quoted && !link}
      onLongPress={isDesk ? undefined : onMenu}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        startsRun && (isOwn ? styles.ownTail : styles.theirTail),
      ]}
    >
      {quoted ? (
        <Touchable
          label={t("thread.toQuoted", { name: nameOf(quoted.senderId), text: textOf(quoted) })}
          onPress={() => onQuote(quoted)}
          onLongPress={onMenu}
        >
          <Quote message={quoted} />
        </Touchable>
      ) : null}
      {link ? <SharedCard link={link} onLongPress={onMenu} /> : null}
      {body ? <TappableText text={body} tone={isOwn ? "onAccent" : "default"} /> : null}
      <View style={styles.foot}>
        <AppText variant="caption" tone={faint}>
          {arrivedLate(message) ? t("state.written", { when }) : when}
        </AppText>
        {isOwn ? (
          <View accessible role="img" aria-label={t(`state.${state}`)}>
            <Icon name={ICONS[state]} size={15} tone={faint} />
          </View>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bubble: {
    maxWidth: "84%",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: 18,
    cursor: "auto",
  },
  own: { backgroundColor: colors.accent },
  theirs: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  ownTail: { borderTopRightRadius: 4 },
  theirTail: { borderTopLeftRadius: 4 },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    marginTop: -2,
  },
}));
