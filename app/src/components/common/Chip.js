import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A pastel pill. With `onPress` it is a button, and with `selected` as well, a filter that toggles. */
export default function Chip({
  label,
  tone = "neutral",
  icon,
  trailingIcon,
  selected,
  onPress,
  style,
  ...rest
}) {
  const { tones, colors } = useTheme();
  const styles = useStyles();
  const isFilter = selected !== undefined;
  const filterColors = selected ? tones.accent : { text: colors.textSecondary, background: colors.card };
  const { text, background } = isFilter ? filterColors : tones[tone];
  const pill = [styles.pill, { backgroundColor: background }];
  const content = (
    <>
      {icon ? <Icon name={icon} size={13} color={text} /> : null}
      <AppText variant="chip" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon ? <Icon name={trailingIcon} size={14} color={text} /> : null}
    </>
  );
  if (!onPress)
    return (
      <View style={[pill, styles.alone, style]} {...rest}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isFilter ? "checkbox" : "button"}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.target, styles.alone, style]}
      {...rest}
    >
      <View style={[pill, styles.large, isFilter && (selected ? styles.on : styles.off)]}>{content}</View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  alone: { alignSelf: "flex-start", maxWidth: "100%" },
  label: { flexShrink: 1 },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  large: { minHeight: 34, paddingHorizontal: space.md, justifyContent: "center" },
  on: { borderWidth: 1, borderColor: colors.brand },
  off: { borderWidth: 1, borderColor: colors.controlBorder },
}));
