import { minutesOfTime, timeOfMinutes } from "@fieldplan/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import { GUTTER_WIDTH, HOUR_HEIGHT, heightOf } from "./weekLayout";

const HOURS = Array.from({ length: 24 }, (_, hour) => timeOfMinutes(hour * 60));

/** The ruled ground of the week's grid, lighter during the company's working hours. */
function WeekHours({ workdayStart, workdayEnd }) {
  const styles = useStyles();
  const [top, bottom] = [workdayStart, workdayEnd].map((time) => heightOf(minutesOfTime(time)));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.workday, { top, height: Math.max(0, bottom - top) }]} />
      {HOURS.map((time) => (
        <AppText key={time} variant="caption" maxFontSizeMultiplier={1.2} style={styles.hour}>
          {time}
        </AppText>
      ))}
    </View>
  );
}

export default memo(WeekHours);

const useStyles = themedStyles(({ colors, space }) => ({
  workday: { position: "absolute", left: GUTTER_WIDTH, right: 0, backgroundColor: colors.card },
  hour: {
    height: HOUR_HEIGHT,
    paddingLeft: space.xs,
    fontSize: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
