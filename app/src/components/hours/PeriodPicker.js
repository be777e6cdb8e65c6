import { addDays, startOfWeek } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import DateField from "../common/DateField";
import PillTabs from "../common/PillTabs";

const weekOf = (day, weekStart) => ({
  from: startOfWeek(day, weekStart),
  to: addDays(startOfWeek(day, weekStart), 6),
});
const firstOfMonth = (day) => `${day.slice(0, 8)}01`;
const monthOf = (day) => ({
  from: firstOfMonth(day),
  to: addDays(firstOfMonth(addDays(firstOfMonth(day), 31)), -1),
});

export const usualPeriods = (today, weekStart) => ({
  thisWeek: weekOf(today, weekStart),
  lastWeek: weekOf(addDays(today, -7), weekStart),
  thisMonth: monthOf(today),
  lastMonth: monthOf(addDays(firstOfMonth(today), -1)),
});

export default function PeriodPicker({ periods, value, onChange, error }) {
  const { t } = useTranslation("hours");
  const styles = useStyles();
  const ids = Object.keys(periods);
  return (
    <>
      <PillTabs
        label={t("period")}
        options={ids.map((id) => ({ id, label: t(id) }))}
        value={ids.find((id) => periods[id].from === value.from && periods[id].to === value.to)}
        onChange={(id) => onChange(periods[id])}
      />
      <View style={styles.row}>
        <DateField
          label={t("from")}
          value={value.from}
          onChange={(from) => onChange({ ...value, from })}
          style={styles.day}
        />
        <DateField
          label={t("to")}
          value={value.to}
          error={error}
          onChange={(to) => onChange({ ...value, to })}
          style={styles.day}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  day: { flexGrow: 1, flexBasis: 200 },
}));
