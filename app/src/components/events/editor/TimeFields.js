import {
  addDays,
  addMinutes,
  dayOf,
  instantAt,
  lastDayOf,
  minutesIn,
  spanAs,
  spanMovedTo,
  startOfDay,
  timeOf,
} from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../../assets/theme/themedStyles";
import useLayout from "../../../hooks/common/useLayout";
import useReplica from "../../../hooks/store/useReplica";
import useViewer from "../../../hooks/store/useViewer";
import AppText from "../../common/AppText";
import DateField from "../../common/DateField";
import Field from "../../common/Field";
import NumberField from "../../common/NumberField";
import SwitchField from "../../common/SwitchField";
import TimeField from "../../common/TimeField";
import fieldProps from "./fieldProps";

function Moment({ form, field, day, onDay, onTime }) {
  const { t } = useTranslation("events");
  const { zone } = useViewer();
  const styles = useStyles();
  const { isWide } = useLayout();
  // Beside a time, a phone has room for the weekday or the year.
  const isThisYear = day.slice(0, 4) === dayOf(useReplica().now(), zone).slice(0, 4);
  const shortFormat = t(isThisYear ? "editor.dayThisYear" : "editor.dayOtherYear");
  const disabled = form.locks(field);
  return (
    <Field error={form.errors[field]}>
      <View style={styles.row}>
        <DateField
          label={t(`editor.${field}Date`)}
          value={day}
          format={isWide || form.values.allDay ? undefined : shortFormat}
          onChange={onDay}
          disabled={disabled}
          style={styles.day}
        />
        {form.values.allDay ? null : (
          <TimeField
            label={t(`editor.${field}Time`)}
            value={timeOf(form.values[field], zone)}
            onChange={onTime}
            disabled={disabled}
            style={styles.time}
          />
        )}
      </View>
    </Field>
  );
}

/** Moving the start takes the end along. The end moves alone. */
export default function TimeFields({ form }) {
  const { t } = useTranslation("events");
  const { zone, company } = useViewer();
  const { values, set } = form;
  const startDay = dayOf(values.start, zone);
  const endDay = values.allDay ? lastDayOf(values, zone) : dayOf(values.end, zone);
  const endOn = (day) =>
    values.allDay ? startOfDay(addDays(day, 1), zone) : instantAt(day, timeOf(values.end, zone), zone);

  function startAt(time) {
    const start = instantAt(startDay, time, zone);
    set(minutesIn(values) > 0 ? { start, end: addMinutes(start, minutesIn(values)) } : { start });
  }

  return (
    <>
      <SwitchField
        {...fieldProps(form, "allDay")}
        onChange={(allDay) => set(spanAs(allDay, values, company))}
      />
      <Moment
        form={form}
        field="start"
        day={startDay}
        onDay={(day) => set(spanMovedTo(values, day, zone))}
        onTime={startAt}
      />
      <Moment
        form={form}
        field="end"
        day={endDay}
        onDay={(day) => set({ end: endOn(day) })}
        onTime={(time) => set({ end: instantAt(endDay, time, zone) })}
      />
      {Intl.DateTimeFormat().resolvedOptions().timeZone === zone ? null : (
        <AppText variant="caption">{t("editor.zone", { zone })}</AppText>
      )}
      {form.shows("hours") ? <NumberField {...fieldProps(form, "hours")} /> : null}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", gap: space.sm },
  day: { flex: 3 },
  time: { flex: 2 },
}));
