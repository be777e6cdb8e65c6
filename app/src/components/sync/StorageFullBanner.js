import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../common/Banner";

export default function StorageFullBanner() {
  const { t } = useTranslation("sync", { keyPrefix: "storageFull" });
  const isFull = useSelector((state) => state.sync.storageFull);
  return isFull ? <Banner tone="danger" title={t("title")} text={t("text")} /> : null;
}
