import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useAttachments from "../../hooks/fieldwork/useAttachments";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import FailedUploads from "./FailedUploads";
import Picture from "./Picture";
import UploadChip from "./UploadChip";

/** The photos of some events. With none it shows `emptyText`, or nothing if that is null. */
export default function PhotoStrip({ eventIds, emptyText }) {
  const { t } = useTranslation("fieldwork");
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = useAttachments(eventIds).filter(({ kind }) => kind === "photo");

  if (photos.length === 0)
    return emptyText === null ? null : <AppText tone="muted">{emptyText ?? t("photos.none")}</AppText>;

  const renderItem = ({ item, index }) => (
    <Touchable
      label={t("photos.position", { number: index + 1, total: photos.length })}
      onPress={() => navigation.navigate("Photo", { eventId: item.eventId, id: item.id })}
      style={styles.tile}
    >
      <Picture attachment={item} fit="cover" style={StyleSheet.absoluteFill} />
      <UploadChip state={item.uploadState} style={styles.chip} />
    </Touchable>
  );
  return (
    <>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderItem}
        initialNumToRender={6}
        windowSize={3}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      />
      <FailedUploads attachments={photos} />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  strip: { flexGrow: 0 },
  tiles: { gap: space.sm },
  tile: {
    width: 112,
    height: 112,
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.track,
  },
  chip: { position: "absolute", left: space.xs, bottom: space.xs },
}));
