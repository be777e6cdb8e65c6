import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import NoticeStrip from "./NoticeStrip";

export default function OfflineStrip() {
  const { t } = useTranslation("messages");
  const isOffline = useSelector((state) => state.sync.online === false);
  return isOffline ? <NoticeStrip icon="cloud-offline-outline" tone="neutral" text={t("offline")} /> : null;
}
