import { daysFrom, formatDay, startOfWeek, weekdayOf } from "@fieldplan/domain";
import { StyleSheet, View } from "react-native";
import useViewer from "../../../hooks/store/useViewer";
import Chip from "../../common/Chip";
import Field from "../../common/Field";

const ANY_DAY = "2001-01-01";

/** `value` holds weekdays, where 0 is Sunday. */
export default function WeekdaysField({ value, onChange, ...field }) {
  const { company } = useViewer();
  const toggle = (weekday) =>
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday]);
  return (
    <Field {...field}>
      <View style={styles.days}>
        {daysFrom(startOfWeek(ANY_DAY, company.weekStart), 7).map((day) => (
          <Chip
            key={day}
            label={formatDay(day, "ddd")}
            selected={value.includes(weekdayOf(day))}
            onPress={() => toggle(weekdayOf(day))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ days: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 } });
