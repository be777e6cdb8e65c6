import { formatInstant, toMs } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Card from "../common/Card";

const HEIGHT = 88;
const MARGIN = 8;

const place = (value, low, high, length) =>
  MARGIN + (high === low ? 0.5 : (value - low) / (high - low)) * (length - 2 * MARGIN);

/** One numeric reading over time. `points` are `{ at, value }`, oldest first. */
export default function ReadingChart({ label, points }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { colors } = useTheme();
  const { zone } = useViewer();
  const [width, setWidth] = useState(0);
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [first, last] = [points[0], points.at(-1)];
  const dots = points.map(({ at, value }) => [
    place(toMs(at), toMs(first.at), toMs(last.at), width),
    HEIGHT - place(value, low, high, HEIGHT),
  ]);
  const dayText = ({ at }) => formatInstant(at, zone, "D MMM YYYY");

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="title">{label}</AppText>
          <AppText variant="caption">{t("service.range", { low, high })}</AppText>
        </View>
        <AppText variant="hero" tone="accent">
          {last.value}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("withValue", { label, value: values.join(", ") })}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          {[MARGIN, HEIGHT - MARGIN].map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline points={dots.join(" ")} fill="none" stroke={colors.brand} strokeWidth={2} />
          {dots.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors.accent} />
          ))}
        </Svg>
      </View>
      <View style={styles.row}>
        <AppText variant="caption">{dayText(first)}</AppText>
        <AppText variant="caption">{dayText(last)}</AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm },
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.md },
  fill: { flex: 1 },
  plot: { height: HEIGHT },
}));
