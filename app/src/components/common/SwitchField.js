import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Field from "./Field";
import SlidingThumb from "./SlidingThumb";
import Touchable from "./Touchable";

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchField({ label, value, onChange, error, hint, disabled, style }) {
  const styles = useStyles();
  return (
    <Field error={error} style={style}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText weight="semibold">{label}</AppText>
          {hint ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.lane}>
            <SlidingThumb index={value ? 1 : 0} count={2} style={styles.knob} />
          </View>
        </View>
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, tones, radius, size, space }) => ({
  row: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  track: { padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.solid },
  trackOn: { backgroundColor: colors.accent },
  lane: { width: 44, height: 22 },
  knob: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
