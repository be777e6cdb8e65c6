import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { scheduleViewsFor } from "../../constants/scheduleViews";
import useLayout from "../../hooks/common/useLayout";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Segmented from "../common/Segmented";
import DateBar from "./DateBar";

// Asking the device for its zone is slow, so it is asked again only when its clock has shifted.
const zonesByOffset = new Map();
function deviceZone() {
  const offset = new Date().getTimezoneOffset();
  if (!zonesByOffset.has(offset)) zonesByOffset.set(offset, Intl.DateTimeFormat().resolvedOptions().timeZone);
  return zonesByOffset.get(offset);
}

const placeOf = (zone) => zone.split("/").at(-1).replaceAll("_", " ");

export default function ScheduleControls({ view, dateView, day, today, onViewChange, onDayChange }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const { isWide } = useLayout();
  const { user, zone } = useViewer();
  const options = scheduleViewsFor(user).map((id) => ({ id, label: t(`views.${id}`) }));
  const half = isWide && styles.half;
  return (
    <View style={styles.controls}>
      <View style={isWide && styles.row}>
        <Segmented label={t("view")} options={options} value={view} onChange={onViewChange} style={half} />
        <DateBar view={dateView} day={day} today={today} onChange={onDayChange} style={half} />
      </View>
      {deviceZone() === zone ? null : (
        <AppText variant="caption" style={styles.zone}>
          {t("zone", { place: placeOf(zone) })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  controls: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.xl, paddingBottom: space.sm },
  half: { flex: 1, maxWidth: 380 },
  zone: { paddingBottom: 6 },
}));
