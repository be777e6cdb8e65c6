import { formatDay, timeOfMinutes } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useStartEvent from "../../hooks/schedule/useStartEvent";
import Touchable from "../common/Touchable";
import WeekBlock from "./WeekBlock";
import { heightOf } from "./weekLayout";
import WeekOverflow from "./WeekOverflow";

const SLOT_MINUTES = 30;

/** The half hour under a tap. A key or a screen reader presses no place, and gives none. */
function timeOfPress({ locationY, offsetY } = {}) {
  const y = locationY ?? offsetY;
  return y > 0 ? timeOfMinutes(Math.floor(y / heightOf(SLOT_MINUTES)) * SLOT_MINUTES) : undefined;
}

/** One day of the grid. `nowMinute` draws the line for now. */
export default function WeekColumn({ day, blocks, nowMinute, roomy, onOpenDay }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const startEvent = useStartEvent();

  function renderBlock({ event, more, from, to, lane, lanes }) {
    const height = heightOf(to - from);
    const place = [
      styles.block,
      { top: heightOf(from), height, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
    ];
    if (more) return <WeekOverflow key={from} count={more} day={day} onOpenDay={onOpenDay} style={place} />;
    const lines = Math.max(1, Math.floor(roomy ? (height - 20) / 16 : (height - 4) / 12));
    const narrowHeight = !roomy && lanes > 1 ? height : null;
    return (
      <WeekBlock
        key={event.id}
        event={event}
        lines={lines}
        roomy={roomy}
        narrowHeight={narrowHeight}
        style={place}
      />
    );
  }

  return (
    <View style={styles.column}>
      <Touchable
        label={t("addOn", { day: formatDay(day, t("formats.heading")) })}
        onPress={(press) => startEvent({ day, time: timeOfPress(press?.nativeEvent) })}
        style={StyleSheet.absoluteFill}
      />
      {blocks.map(renderBlock)}
      {nowMinute === null ? null : (
        <View testID="now-line" style={[styles.now, { top: heightOf(nowMinute) }]}>
          <View style={styles.dot} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  block: { position: "absolute" },
  now: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
  dot: {
    width: 8,
    height: 8,
    marginTop: -3,
    marginLeft: -4,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
}));
