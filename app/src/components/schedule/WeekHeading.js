import { formatDay } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import WeekBlock from "./WeekBlock";
import { GUTTER_WIDTH } from "./weekLayout";
import WeekOverflow from "./WeekOverflow";

const MOST_ALL_DAY = 2;

/** The names of the week's days, each of which opens that day, and the all-day row. */
export default function WeekHeading({ columns, today, roomy, onOpenDay }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();

  const renderName = ({ day }) => (
    <Touchable
      key={day}
      label={t("openDay", { day: formatDay(day, t("formats.heading")) })}
      aria-current={day === today ? "date" : undefined}
      onPress={() => onOpenDay(day)}
      style={[styles.name, day === today && styles.today]}
    >
      <AppText variant="caption" tone={day === today ? "onAccentSoft" : "muted"} maxFontSizeMultiplier={1.3}>
        {formatDay(day, t("formats.weekday"))}
      </AppText>
      <AppText variant="title" tone={day === today ? "onAccentSoft" : "default"} maxFontSizeMultiplier={1.3}>
        {formatDay(day, t("formats.date"))}
      </AppText>
    </Touchable>
  );

  const renderAllDay = ({ day, allDay }) => {
    const shown = allDay.length > MOST_ALL_DAY ? allDay.slice(0, MOST_ALL_DAY - 1) : allDay;
    const more = allDay.length - shown.length;
    return (
      <View key={day} style={styles.cell}>
        {shown.map((event) => (
          <WeekBlock key={event.id} event={event} roomy={roomy} style={styles.allDay} />
        ))}
        {more > 0 ? <WeekOverflow count={more} day={day} onOpenDay={onOpenDay} /> : null}
      </View>
    );
  };

  return (
    <View style={styles.heading}>
      <View style={styles.names}>{columns.map(renderName)}</View>
      {columns.some(({ allDay }) => allDay.length > 0) ? (
        <View style={styles.row}>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.gutter}>
            {t("allDay")}
          </AppText>
          {columns.map(renderAllDay)}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  heading: {
    paddingVertical: space.xs,
    gap: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  names: { flexDirection: "row", paddingLeft: GUTTER_WIDTH },
  name: {
    flex: 1,
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.accentSoft },
  row: { flexDirection: "row" },
  gutter: { width: GUTTER_WIDTH, alignSelf: "center", fontSize: 10 },
  cell: { flex: 1 },
  allDay: { justifyContent: "center" },
}));
