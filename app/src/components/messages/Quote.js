import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useWording from "../../hooks/messages/useWording";
import AppText from "../common/AppText";

export default function Quote({ message, style }) {
  const styles = useStyles();
  const { nameOf, textOf } = useWording();
  return (
    <View style={[styles.quote, style]}>
      <AppText variant="chip" tone="accent" numberOfLines={1}>
        {nameOf(message.senderId)}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        {textOf(message)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  quote: {
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    borderLeftWidth: 3,
    borderLeftColor: colors.brandLight,
    backgroundColor: colors.accentWash,
  },
}));
