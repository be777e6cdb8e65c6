import { formatInstant } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../assets/theme/metrics";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import Screen from "../../components/common/Screen";
import Picture from "../../components/fieldwork/Picture";
import UploadChip from "../../components/fieldwork/UploadChip";
import useAttachments from "../../hooks/fieldwork/useAttachments";
import useViewer from "../../hooks/store/useViewer";

export default function PhotoScreen({ navigation, route: { params } }) {
  const { t } = useTranslation("fieldwork");
  const { zone } = useViewer();
  const photos = useAttachments([params.eventId]).filter(({ kind }) => kind === "photo");
  const index = photos.findIndex(({ id }) => id === params.id);
  const photo = photos[index];
  if (!photo)
    return (
      <Screen back title={t("photos.title")}>
        <EmptyState icon="image-outline" text={t("photos.gone")} />
      </Screen>
    );

  const stepTo = (other) => ({ disabled: !other, onPress: () => navigation.setParams({ id: other.id }) });
  const title = t("photos.position", { number: index + 1, total: photos.length });
  const footer = (
    <View style={styles.steps}>
      <IconButton icon="chevron-back" label={t("photos.previous")} {...stepTo(photos[index - 1])} />
      <UploadChip state={photo.uploadState} style={styles.chip} />
      <IconButton icon="chevron-forward" label={t("photos.next")} {...stepTo(photos[index + 1])} />
    </View>
  );
  return (
    <Screen back scroll={false} title={title} subtitle={formatInstant(photo.takenAt, zone)} footer={footer}>
      <Picture attachment={photo} label={title} style={styles.picture} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, width: "100%" },
  chip: { alignSelf: "center" },
  steps: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.sm },
});
