import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

export default function NoticeStrip({ icon, tone, text }) {
  const styles = useStyles();
  const { text: ink, background } = useTheme().tones[tone];
  return (
    <View role="status" style={[styles.strip, { backgroundColor: background }]}>
      <Icon name={icon} size={14} color={ink} />
      <AppText variant="caption" color={ink} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
}));
