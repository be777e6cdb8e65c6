import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { AFTER_TARGET } from "../../hooks/messages/useThreadWindow";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import IconButton from "../common/IconButton";
import MessageLine from "./MessageLine";

const AWAY_PX = 240;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const keyOf = ({ message }) => message.id;

/** The list is upside down, so older pages are added at its end and move nothing. */
export default function MessageScroller({ listRef, shown, rows, isGroup, actions, onOlder, onNewest }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const [isAway, setIsAway] = useState(false);
  const hasArrived = useRef(false);
  const target = shown?.target;
  const renderItem = useCallback(
    ({ item }) => (
      <MessageLine row={item} isGroup={isGroup} isTarget={item.message.id === target?.id} actions={actions} />
    ),
    [isGroup, target, actions],
  );

  function goToTarget() {
    if (!target || hasArrived.current) return;
    const index = rows.findIndex(({ message }) =>
      target.id ? message.id === target.id : message.number === target.number,
    );
    hasArrived.current = true;
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
  }

  /** The target has not been measured yet. */
  function tryAgain({ index, averageItemLength }) {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    hasArrived.current = false;
    setTimeout(goToTarget, 50);
  }

  if (rows.length === 0) {
    return (
      <View style={styles.fill}>
        {shown ? (
          <EmptyState icon="chatbubble-outline" title={t("list.noMessages")} text={t("thread.emptyHint")} />
        ) : null}
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={target ? AFTER_TARGET + 8 : 14}
        windowSize={9}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={onOlder}
        onEndReachedThreshold={1.5}
        onContentSizeChange={() => requestAnimationFrame(goToTarget)}
        onScrollToIndexFailed={tryAgain}
        onScroll={({ nativeEvent }) => setIsAway(nativeEvent.contentOffset.y > AWAY_PX)}
        scrollEventThrottle={50}
        ListHeaderComponent={
          shown.before ? (
            <Button
              variant="ghost"
              label={t("thread.showNewer")}
              onPress={() => actions.jumpTo({ number: shown.before })}
            />
          ) : null
        }
      />
      {isAway || shown.before ? (
        <IconButton
          icon="arrow-down"
          label={t("thread.toNewest")}
          onPress={onNewest}
          style={styles.toNewest}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows, space }) => ({
  fill: { flex: 1, justifyContent: "center" },
  content: { paddingVertical: space.md },
  toNewest: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
