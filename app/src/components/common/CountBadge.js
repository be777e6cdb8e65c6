import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";

const MOST_SHOWN = 99;

export default function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="chip"
        tone="onAccent"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.count}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, lineHeight: 14 },
}));
