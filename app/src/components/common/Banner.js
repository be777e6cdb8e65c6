import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import toneIcons from "../../assets/theme/toneIcons";
import useTheme from "../../assets/theme/useTheme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";

/** `actions` are the props of buttons. */
export default function Banner({
  tone = "info",
  icon,
  title,
  text,
  actions = [],
  onDismiss,
  style,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text: ink, background } = useTheme().tones[tone];
  const buttons = actions.filter(Boolean);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <Icon name={icon ?? toneIcons[tone] ?? toneIcons.info} color={ink} />
      <View style={styles.body}>
        {title ? (
          <AppText weight="bold" color={ink}>
            {title}
          </AppText>
        ) : null}
        {text ? <AppText color={ink}>{text}</AppText> : null}
        {children}
        {buttons.length > 0 ? (
          <View style={styles.actions}>
            {buttons.map((action) => (
              <Button key={action.label} variant="secondary" compact style={styles.action} {...action} />
            ))}
          </View>
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton icon="close" size={18} label={t("dismiss")} onPress={onDismiss} style={styles.dismiss} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  banner: { flexDirection: "row", gap: 10, padding: space.md, borderRadius: radius.control },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: 6 },
  action: { maxWidth: "100%", borderWidth: 0 },
  dismiss: { margin: -space.md, marginLeft: 0 },
}));
