import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import useTheme from "../../assets/theme/useTheme";

export default function Spinner({ label, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label ?? t("loading")}
      color={colors.accent}
      style={[styles.spinner, style]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } });
