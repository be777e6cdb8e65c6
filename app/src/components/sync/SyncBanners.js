import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import themedStyles from "../../assets/theme/themedStyles";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import ScheduleChanges from "./ScheduleChanges";
import StorageFullBanner from "./StorageFullBanner";

/** What sync needs the user to know, above their schedule. */
export default function SyncBanners() {
  const { t } = useTranslation("sync", { keyPrefix: "refused" });
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useSelector((state) => state.sync.refused);
  const isFull = useSelector((state) => state.sync.storageFull);
  const { data: notices = [] } = useLiveQuery(["notice"], (replica) => replica.notices());
  const changes = notices.filter(({ kind }) => kind === "schedule");
  if (count + changes.length === 0 && !isFull) return null;

  return (
    <View style={styles.banners}>
      <StorageFullBanner />
      {count > 0 && (
        <Card padded={false}>
          <IconRow
            icon="alert-circle"
            tone="danger"
            label={t("banner", { count })}
            detail={t("bannerHint")}
            onPress={() => navigation.navigate("SyncStatus")}
          />
        </Card>
      )}
      {changes.length > 0 && <ScheduleChanges notices={changes} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  banners: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
}));
