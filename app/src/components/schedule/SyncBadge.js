import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Chip from "../common/Chip";

const LOOKS = {
  pending: { tone: "warning", icon: "cloud-upload-outline" },
  offline: { tone: "neutral", icon: "cloud-offline-outline" },
  connecting: { tone: "neutral", icon: "cloud-outline" },
  synced: { tone: "success", icon: "cloud-done-outline" },
};

function selectState({ sync: { pending, online } }) {
  if (pending > 0) return "pending";
  if (online === null) return "connecting";
  return online ? "synced" : "offline";
}

export default function SyncBadge() {
  const { t } = useTranslation("schedule");
  const navigation = useNavigation();
  const state = useSelector(selectState);
  const count = useSelector(({ sync }) => sync.pending);
  return (
    <Chip
      {...LOOKS[state]}
      label={t(`badge.${state}`, { count })}
      accessibilityHint={t("badge.hint")}
      onPress={() => navigation.navigate("SyncStatus")}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { marginLeft: 6 } });
