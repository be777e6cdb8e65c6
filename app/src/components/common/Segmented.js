import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import SlidingThumb from "./SlidingThumb";
import Touchable from "./Touchable";

/** `options` are `{ id, label }`, and `value` is an id. */
export default function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      <SlidingThumb
        index={options.findIndex(({ id }) => id === value)}
        count={options.length}
        style={styles.thumb}
      />
      {options.map((option) => (
        <Touchable
          key={option.id}
          role="tab"
          label={option.label}
          aria-selected={option.id === value}
          onPress={() => onChange(option.id)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            tone={option.id === value ? "accent" : "secondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, shadows, space }) => ({
  track: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.track },
  thumb: {
    margin: 3,
    borderRadius: radius.control - 3,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
}));
