import { useTranslation } from "react-i18next";
import themedStyles from "../../assets/theme/themedStyles";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, count, tone, size = 22, filled, style, ...rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={count ? t("withCount", { label, count }) : label}
      style={[styles.button, filled && styles.filled, style]}
      {...rest}
    >
      <Icon name={icon} size={size} tone={tone ?? (filled ? "onAccent" : "secondary")} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, size, radius }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: colors.accent },
  count: { position: "absolute", top: 2, right: 0 },
}));
