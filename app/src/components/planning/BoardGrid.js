import { formatSpan, handedOver, sameValue } from "@fieldplan/domain";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useChangeJob from "../../hooks/planning/useChangeJob";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import boardLayout, { LANE_HEIGHT, ROW_PADDING } from "./boardLayout";
import BoardRow from "./BoardRow";

// Rows are drawn from one step above the view to two below it.
const SCROLL_STEP = 120;
const UNDER_FAB = 88;

/** The timeline itself, `size` large. Names and hours stay in sight, and only the rows in view are drawn. */
export default function BoardGrid({ board, size, onPressJob, onAddFor }) {
  const { t } = useTranslation("planning");
  const styles = useStyles();
  const { company, zone } = useViewer();
  const change = useChangeJob();
  const nameWidth = size.width < 600 ? 104 : 150;
  const layout = useMemo(
    () => boardLayout(board, company, size.width - nameWidth),
    [board, company, size.width, nameWidth],
  );
  const { axis, rows } = layout;
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrollTop, setScrollTop] = useState(0);
  const [drag, setDrag] = useState(null);
  const latest = useRef();
  latest.current = { onPressJob, onAddFor };

  const actions = useMemo(() => {
    function landingOf(row, { block: { event }, lane }, { mode, dx, dy, grabY }) {
      if (mode === "resize") return { target: row, span: axis.resized(event, dx) };
      const y = row.top + ROW_PADDING + lane * LANE_HEIGHT + grabY + dy;
      const target = rows.find(({ top, height }) => y >= top && y < top + height);
      return { target, span: axis.moved(event, dx) };
    }
    return {
      addFor: (holder) => latest.current.onAddFor(holder),
      press: (row, job, canPlan) => latest.current.onPressJob({ job, holder: row.holder, canPlan }),
      drag(row, box, gesture) {
        if (!gesture) return setDrag(null);
        const { target, span } = landingOf(row, box, gesture);
        const next = { rowId: row.id, blockId: box.block.id, targetTop: target?.top, span };
        setDrag((last) => (sameValue(last, next) ? last : next));
      },
      drop(row, box, gesture) {
        const { event } = box.block;
        const { target, span } = landingOf(row, box, gesture);
        if (!target) return false;
        const holders =
          target === row ? {} : { [board.field]: handedOver(event[board.field], row.id, target.id) };
        return change(
          event,
          { ...span, ...holders },
          `${target.holder?.name ?? t("board.unassigned")} · ${formatSpan(span, zone)}`,
        );
      },
    };
  }, [axis, rows, board.field, change, t, zone]);

  const isDragged = (row) => drag !== null && drag.rowId === row.id;
  const isInView = ({ top, height }) =>
    top + height > scrollTop - SCROLL_STEP && top < scrollTop + size.height + 2 * SCROLL_STEP;
  const followScroll = ({ nativeEvent }) =>
    setScrollTop(Math.floor(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP);

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== "web",
      })}
    >
      <View style={{ width: nameWidth + axis.width, height: size.height }}>
        <View style={styles.ruler}>
          <Animated.View
            style={[styles.corner, { width: nameWidth, transform: [{ translateX: scrollX }] }]}
          />
          {axis.labels.map((label) => (
            <AppText
              key={label}
              variant="caption"
              numberOfLines={1}
              style={[styles.tick, { width: axis.columnWidth }]}
            >
              {label}
            </AppText>
          ))}
        </View>
        <ScrollView
          nestedScrollEnabled
          scrollEnabled={!drag}
          scrollEventThrottle={16}
          onScroll={followScroll}
        >
          <View style={{ height: layout.height + UNDER_FAB }}>
            {axis.labels.map((label, index) => (
              <View
                key={label}
                style={[styles.line, { left: nameWidth + index * axis.columnWidth, height: layout.height }]}
              />
            ))}
            {rows
              .filter((row) => isInView(row) || isDragged(row))
              .map((row) => (
                <BoardRow
                  key={String(row.id)}
                  row={row}
                  axis={axis}
                  nameWidth={nameWidth}
                  scrollX={scrollX}
                  drag={isDragged(row) ? drag : null}
                  isTarget={drag?.targetTop === row.top}
                  actions={actions}
                />
              ))}
          </View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  ruler: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.border },
  corner: { zIndex: 1, backgroundColor: colors.card },
  tick: { paddingVertical: 6, paddingLeft: space.xs },
  line: { position: "absolute", top: 0, width: 1, backgroundColor: colors.border },
}));
