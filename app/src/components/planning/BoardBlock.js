import { canEditEvent, formatSpan, isPlannable, isRequest, timeOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import useBlockDrag from "../../hooks/planning/useBlockDrag";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { LANE_HEIGHT, ROW_PADDING } from "./boardLayout";

const GRIP_WIDTH = 22;
const ROOM_FOR_TWO_TIMES = 100;

function titleOf({ event, claim }, t) {
  if (event?.title) return event.title;
  if (event?.type === "hours") return t("board.hours");
  return t(claim === "work" ? "board.busy" : "board.away");
}

/** One event or stretch of busy time. `preview` is the span at which a drag in progress would leave it. */
export default function BoardBlock({ box, row, canResize, preview, actions }) {
  const { t } = useTranslation("planning");
  const { tones, colors } = useTheme();
  const styles = useStyles();
  const { user, zone } = useViewer();
  const { directory } = useReplica();
  const { block, clashes } = box;
  const { event } = block;
  const canPlan = Boolean(event) && isPlannable(event) && canEditEvent(user, event, directory);
  const { move, resize, offset, stretch, wasDragged } = useBlockDrag({
    enabled: canPlan,
    onDrag: (drag) => actions.drag(row, box, drag),
    onDrop: (drag) => actions.drop(row, box, drag),
  });

  const tone = tones[event?.type ?? "neutral"];
  const span = preview ?? block;
  const title = titleOf(block, t);
  const mark =
    (clashes && t("board.clash")) ||
    (block.claim === "pendingLeave" && t("state.pendingLeave")) ||
    (event && isRequest(event, directory) && t("board.requested"));
  const shownTimes = preview || box.width >= ROOM_FOR_TWO_TIMES ? [span.start, span.end] : [span.start];
  const times = event?.allDay
    ? t("board.allDay")
    : shownTimes.map((instant) => timeOf(instant, zone)).join("–");
  const icon =
    (clashes && "warning") ||
    (event?.status === "done" && "checkmark") ||
    (event?.unsent && "cloud-upload-outline");
  const place = {
    left: box.left,
    top: ROW_PADDING + box.lane * LANE_HEIGHT,
    width: Animated.add(stretch, box.width),
    transform: offset.getTranslateTransform(),
  };
  return (
    <Animated.View style={[styles.box, place, preview && styles.lifted]}>
      <GestureDetector gesture={move} touchAction={canPlan ? "none" : "auto"}>
        <View collapsable={false} style={styles.fill}>
          <Touchable
            label={[title, formatSpan(block, zone), row.holder?.name ?? t("board.unassigned"), mark]
              .filter(Boolean)
              .join(", ")}
            role={event ? "button" : "img"}
            onPress={() => event && !wasDragged.current && actions.press(row, event, canPlan)}
            style={[
              styles.face,
              { backgroundColor: tone.background, borderColor: clashes ? colors.danger : tone.solid },
              clashes && styles.clash,
            ]}
          >
            <View style={styles.heading}>
              {icon ? <Icon name={icon} size={12} color={clashes ? colors.danger : tone.text} /> : null}
              <AppText
                variant="chip"
                color={tone.text}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.fill}
              >
                {title}
              </AppText>
            </View>
            <AppText variant="caption" color={tone.text} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {[times, mark].filter(Boolean).join(" · ")}
            </AppText>
          </Touchable>
        </View>
      </GestureDetector>
      {canPlan && canResize && !event.allDay && box.width > 3 * GRIP_WIDTH ? (
        <GestureDetector gesture={resize}>
          <View collapsable={false} aria-hidden style={styles.grip}>
            <View style={[styles.gripBar, { backgroundColor: tone.solid }]} />
          </View>
        </GestureDetector>
      ) : null}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ radius, shadows }) => ({
  box: {
    position: "absolute",
    height: LANE_HEIGHT,
    minWidth: GRIP_WIDTH,
    padding: 1.5,
    borderRadius: radius.small,
  },
  lifted: { zIndex: 3, boxShadow: shadows.floating },
  fill: { flex: 1 },
  face: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderLeftWidth: 3,
    borderRadius: radius.small,
    overflow: "hidden",
  },
  clash: { borderWidth: 1.5 },
  heading: { flexDirection: "row", alignItems: "center", gap: 3 },
  grip: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: GRIP_WIDTH,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 4,
  },
  gripBar: { width: 3, height: 16, borderRadius: radius.pill, opacity: 0.6 },
}));
