import { isAssignable } from "@fieldplan/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import BoardBlock from "./BoardBlock";

function obstacleOf(holder) {
  if (holder.role) return isAssignable(holder) ? null : "inactive";
  return holder.status === "available" ? null : holder.status;
}

/** `drag` is set on the row that a block is being dragged from, and `isTarget` on the row under it. */
function BoardRow({ row, axis, nameWidth, scrollX, drag, isTarget, actions }) {
  const { t } = useTranslation("planning");
  const styles = useStyles();
  const { holder, top, height, load } = row;
  const obstacle = holder && obstacleOf(holder);
  const name = holder?.name ?? t("board.unassigned");
  const Heading = holder ? Touchable : View;
  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.row,
        { top, height },
        (!holder || obstacle) && styles.shaded,
        isTarget && styles.target,
        drag && styles.source,
      ]}
    >
      <Animated.View style={[styles.name, { width: nameWidth, transform: [{ translateX: scrollX }] }]}>
        <Heading
          {...(holder && { label: t("board.addFor", { name }), onPress: () => actions.addFor(holder) })}
          style={styles.heading}
        >
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          {holder ? (
            <AppText variant="caption" tone={obstacle || load > 1 ? "danger" : "muted"} numberOfLines={1}>
              {obstacle ? t(`state.${obstacle}`) : t("board.load", { percent: Math.round(load * 100) })}
            </AppText>
          ) : null}
        </Heading>
      </Animated.View>
      <View style={{ width: axis.width }}>
        {row.boxes.map((box) => (
          <BoardBlock
            key={box.block.id}
            box={box}
            row={row}
            canResize={Boolean(axis.resized)}
            preview={drag?.blockId === box.block.id ? drag.span : null}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(BoardRow);

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  shaded: { backgroundColor: colors.track },
  target: { backgroundColor: colors.accentWash },
  source: { zIndex: 2 },
  heading: { flex: 1, justifyContent: "center", paddingHorizontal: space.sm },
  name: {
    zIndex: 1,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
