import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../common/Banner";
import ScheduleChanges from "./ScheduleChanges";
import StorageFullBanner from "./StorageFullBanner";

/** What sync needs the user to know, above their schedule. */
export default function SyncBanners() {
  const { t } = useTranslation("sync", { keyPrefix: "refused" });
  const navigation = useNavigation();
  const count = useSelector((state) => state.sync.refused);
  const review = { label: t("review"), onPress: () => navigation.navigate("SyncStatus") };

  return (
    <>
      <StorageFullBanner />
      {count > 0 && (
        <Banner tone="danger" title={t("banner", { count })} text={t("bannerHint")} actions={[review]} />
      )}
      <ScheduleChanges />
    </>
  );
}
