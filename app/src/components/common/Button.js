import { ActivityIndicator } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const INK = { primary: "onAccent", secondary: "text", danger: "danger", ghost: "accent", onHero: "onHero" };

export default function Button({
  label,
  variant = "primary",
  icon,
  busy,
  disabled,
  compact,
  pill,
  style,
  ...rest
}) {
  const styles = useStyles();
  const ink = useTheme().colors[INK[variant]];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, pill && styles.pill, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={ink} /> : null}
      {icon && !busy ? <Icon name={icon} size={18} color={ink} /> : null}
      <AppText variant={compact ? "label" : "title"} color={ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones, size, radius, space }) => ({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, gap: 6, paddingHorizontal: space.md },
  pill: { borderRadius: radius.pill },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: tones.danger.background },
  ghost: {},
  onHero: { backgroundColor: colors.heroShade },
}));
