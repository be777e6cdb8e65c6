import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";

/** `value` runs from 0 to 1. */
export default function ProgressBar({ label, value, tone = "accent", style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border, overflow: "hidden" },
  bar: { height: "100%", borderRadius: radius.pill },
}));
