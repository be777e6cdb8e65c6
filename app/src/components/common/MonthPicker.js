import { dayOf, formatDay } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { monthOf, shiftMonth, weeksOf } from "../../helpers/monthGrid";
import useViewer from "../../hooks/store/useViewer";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** Days are "YYYY-MM-DD". `marked` days get a dot, and `onMonthChange` gets the "YYYY-MM" paged to. */
export default function MonthPicker({
  value,
  onChange,

  marked,
  min,
  max,
  onMonthChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { company, zone } = useViewer();
  const [today] = useState(() => dayOf(Date.now(), zone));
  const [month, setMonth] = useState(monthOf(value || today));
  const weeks = weeksOf(month, company.weekStart);
  const dotted = new Set(marked);
  const page = (by) => () => {
    const next = shiftMonth(month, by);
    setMonth(next);
    onMonthChange?.(next);
  };

  const renderDay = (day) => {
    const selected = day === value;
    const plainTone = monthOf(day) === month ? "default" : "muted";
    const unselectedTone = day === today ? "accent" : plainTone;
    return (
      <Touchable
        key={day}
        label={formatDay(day, t("calendar.spokenDayFormat"))}
        aria-current={day === today ? "date" : undefined}
        aria-pressed={selected}
        accessibilityState={{ selected }}
        disabled={day < min || day > max}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View style={[styles.day, day === today && styles.today, selected && styles.selected]}>
          <AppText
            tone={selected ? "onAccent" : unselectedTone}
            weight={monthOf(day) === month ? "semibold" : "regular"}
            maxFontSizeMultiplier={1.4}
          >
            {formatDay(day, "D")}
          </AppText>
          {dotted.has(day) && !selected ? <View style={styles.dot} /> : null}
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="play-back-outline"
          size={16}
          label={t("calendar.previousYear")}
          onPress={page(-12)}
        />
        <IconButton icon="chevron-back" label={t("calendar.previousMonth")} onPress={page(-1)} />
        <AppText aria-live="polite" variant="title" align="center" style={styles.share}>
          {formatDay(`${month}-01`, t("calendar.monthFormat"))}
        </AppText>
        <IconButton icon="chevron-forward" label={t("calendar.nextMonth")} onPress={page(1)} />
        <IconButton icon="play-forward-outline" size={16} label={t("calendar.nextYear")} onPress={page(12)} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map((day) => (
          <AppText key={day} variant="caption" align="center" style={styles.share}>
            {formatDay(day, "dd")}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  share: { flex: 1 },
  weekdays: { paddingVertical: space.xs },
  cell: {
    flex: 1,
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  day: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  today: { backgroundColor: colors.accentWash, borderWidth: 1, borderColor: colors.brand },
  selected: { backgroundColor: colors.accent, borderWidth: 0 },
  dot: {
    position: "absolute",
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
}));
