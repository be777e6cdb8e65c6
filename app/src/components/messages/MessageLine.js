import { sameValue } from "@fieldplan/domain";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { isDesk } from "../../helpers/messages/desk";
import useWording from "../../hooks/messages/useWording";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Bubble from "./Bubble";
import FailedNote from "./FailedNote";
import SwipeToAnswer from "./SwipeToAnswer";

function MessageLine({ row, isGroup, isTarget, actions }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { dayName, nameOf, namesOf } = useWording();
  const [isPointedAt, setPointedAt] = useState(false);
  const { message, isOwn, day, startsUnread, startsRun, namesReaders, readerIds } = row;
  const [point, unpoint] = [() => setPointedAt(true), () => setPointedAt(false)];
  return (
    <View testID="message">
      {day ? (
        <View style={styles.day}>
          <AppText variant="chip" tone="secondary">
            {dayName(day)}
          </AppText>
        </View>
      ) : null}
      {startsUnread ? (
        <View style={styles.unread}>
          <View style={styles.rule} />
          <AppText variant="chip" tone="accent">
            {t("thread.unreadLine")}
          </AppText>
          <View style={styles.rule} />
        </View>
      ) : null}
      <View
        style={[styles.line, startsRun && styles.firstOfRun, isTarget && styles.target]}
        onPointerEnter={point}
        onPointerLeave={unpoint}
      >
        {isGroup && startsRun && !isOwn ? (
          <AppText variant="caption" weight="semibold" numberOfLines={1} style={styles.sender}>
            {nameOf(message.senderId)}
          </AppText>
        ) : null}
        <SwipeToAnswer disabled={isDesk || Boolean(message.refusal)} onAnswer={() => actions.reply(message)}>
          <View style={[styles.row, isOwn && styles.ownRow]}>
            <Bubble row={row} onMenu={() => actions.openMenu(row)} onQuote={actions.jumpTo} />
            {isDesk ? (
              <IconButton
                icon="ellipsis-horizontal"
                size={18}
                label={t("thread.actions")}
                onPress={() => actions.openMenu(row)}
                onFocus={point}
                onBlur={unpoint}
                style={!isPointedAt && styles.unseen}
              />
            ) : null}
          </View>
        </SwipeToAnswer>
        {namesReaders && readerIds.length > 0 ? (
          <AppText variant="caption" align="right" numberOfLines={1}>
            {isGroup ? t("state.seenBy", { names: namesOf(readerIds) }) : t("state.seen")}
          </AppText>
        ) : null}
        {message.refusal ? <FailedNote refusal={message.refusal} /> : null}
      </View>
    </View>
  );
}

// Each read of the thread makes new rows, of which few differ.
export default memo(
  MessageLine,
  (a, b) => a.actions === b.actions && a.isTarget === b.isTarget && sameValue(a.row, b.row),
);

const useStyles = themedStyles(({ colors, radius, space }) => ({
  day: {
    alignSelf: "center",
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  unread: { flexDirection: "row", alignItems: "center", gap: space.sm, margin: space.md, marginBottom: 0 },
  rule: { flex: 1, height: 1, backgroundColor: colors.brand },
  line: { paddingHorizontal: space.md, paddingVertical: 2, gap: 2 },
  firstOfRun: { marginTop: space.sm },
  target: { backgroundColor: colors.accentSoft },
  sender: { marginLeft: space.xs, textAlign: "left" },
  row: { flexDirection: "row", alignItems: "center" },
  ownRow: { flexDirection: "row-reverse" },
  unseen: { opacity: 0 },
}));
