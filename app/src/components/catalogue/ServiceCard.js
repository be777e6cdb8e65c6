import { formatInstant } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useAttachments from "../../hooks/fieldwork/useAttachments";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import CustomValueRows from "../events/CustomValueRows";
import PhotoStrip from "../fieldwork/PhotoStrip";

export default function ServiceCard({ service }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const navigation = useNavigation();
  const { zone } = useViewer();
  const { byId: users } = useRecords("user");
  const { id, summaryOnly } = service;
  const hasPhotos = useAttachments([id]).some(({ kind }) => kind === "photo");
  const names = service.assigneeIds
    .map((userId) => users.get(userId)?.displayName)
    .filter(Boolean)
    .join(", ");
  return (
    <Card padded={false}>
      <IconRow
        icon="checkmark-done"
        tone="success"
        label={service.title}
        detail={[formatInstant(service.start, zone, t("calendar.dayFormat")), names]
          .filter(Boolean)
          .join(" · ")}
        onPress={summaryOnly ? undefined : () => navigation.navigate("EventDetail", { id })}
      />
      {service.notes ? (
        <AppText selectable style={styles.inset}>
          {service.notes}
        </AppText>
      ) : null}
      <CustomValueRows owner={service.type} values={service.customValues} />
      {hasPhotos ? (
        <View style={styles.inset}>
          <PhotoStrip eventIds={[id]} />
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  inset: { paddingHorizontal: space.card, paddingBottom: space.md },
}));
