import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../components/common/AppText";
import CountBadge from "../components/common/CountBadge";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";

const useNoCount = () => 0;

/** `icon` is the filled Ionicons name; its outline shows while the tab is not chosen. */
export default function TabButton({ icon, labelKey, useCount = useNoCount, selected, onPress, style }) {
  const { t } = useTranslation();
  const count = useCount();
  const label = t(labelKey);
  const tone = selected ? "onAccentSoft" : "muted";
  const filled = icon.replace(/-outline$/, "");
  return (
    <Touchable
      role="tab"
      label={count ? t("withCount", { label, count }) : label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View>
        <Icon name={selected ? filled : `${filled}-outline`} size={21} tone={tone} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <AppText variant="chip" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", gap: 2 },
  count: { position: "absolute", top: -5, left: 13 },
  label: { fontSize: 10.5, lineHeight: 14 },
});
