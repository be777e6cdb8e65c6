import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import Touchable from "./Touchable";

/** `stripe` is a tone. `padded={false}` suits a group of rows, which bring their own padding. */
export default function Card({ stripe, selected, padded = true, style, children, ...rest }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.card,
        padded && styles.padded,
        stripe && styles.striped,
        selected && styles.selected,
        style,
      ]}
      {...rest}
    >
      {stripe ? <View style={[styles.stripe, { backgroundColor: tones[stripe].solid }]} /> : null}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(({ colors, radius, space, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: "hidden",
  },
  padded: { padding: space.card, gap: space.sm },
  striped: { paddingLeft: space.card + 4 },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  selected: { borderColor: colors.brand, backgroundColor: colors.accentWash },
}));
