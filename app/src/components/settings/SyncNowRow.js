import { formatInstant } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useSelector } from "react-redux";
import useTheme from "../../assets/theme/useTheme";
import useSyncNow from "../../hooks/settings/useSyncNow";
import useViewer from "../../hooks/store/useViewer";
import IconRow from "../common/IconRow";

export default function SyncNowRow() {
  const { t } = useTranslation("settings", { keyPrefix: "data" });
  const { colors } = useTheme();
  const { zone } = useViewer();
  const { syncNow, busy } = useSyncNow();
  const count = useSelector((state) => state.sync.pending);
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);

  const lastSync = lastSyncedAt ? t("lastSynced", { when: formatInstant(lastSyncedAt, zone) }) : t("never");
  return (
    <IconRow
      icon="sync-outline"
      label={t("syncNow")}
      detail={count > 0 ? `${t("waiting", { count })}\n${lastSync}` : lastSync}
      right={busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
      chevron={false}
      aria-busy={busy}
      disabled={busy}
      onPress={syncNow}
    />
  );
}
