import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** With a `value` the label is its caption; without one the label leads, as in a menu, over `detail`. */
export default function IconRow({
  icon,
  left,
  label,
  value,
  detail,
  tone = "accent",
  right,
  onPress,
  chevron = Boolean(onPress),
  divider,
  style,
  ...rest
}) {
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  const hasValue = value != null;
  return (
    <Row onPress={onPress} style={[styles.row, divider && styles.divider, style]} {...rest}>
      {left ?? (icon ? <Avatar icon={icon} tone={tone} size={34} style={styles.tile} /> : null)}
      <View style={styles.texts}>
        {hasValue ? <AppText variant="caption">{label}</AppText> : null}
        <AppText
          weight="semibold"
          tone={tone === "danger" ? "danger" : "default"}
          selectable={hasValue && !onPress}
        >
          {hasValue ? value : label}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {chevron ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  tile: { borderRadius: 10 },
  texts: { flex: 1, gap: 1 },
  right: { maxWidth: "50%" },
}));
