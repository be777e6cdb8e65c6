import { addDays, formatDay, startOfWeek } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import MonthPicker from "../common/MonthPicker";
import Sheet from "../common/Sheet";
import Touchable from "../common/Touchable";

/** Names the day or week on show, and moves to another. */
export default function DateBar({ view, day, today, onChange, style }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const { company } = useViewer();
  const [picking, setPicking] = useState(false);
  const [unit, step] = view === "week" ? ["week", 7] : ["day", 1];

  const named = (date, format) =>
    formatDay(date, t(`formats.${format}${date.slice(0, 4) === today.slice(0, 4) ? "" : "WithYear"}`));
  const first = startOfWeek(day, company.weekStart);
  const texts = {
    week: t("weekRange", {
      from: formatDay(first, t("formats.short")),
      to: named(addDays(first, 6), "short"),
    }),
    customer: t("fromDay", { day: named(day, "short") }),
  };
  const text = texts[view] ?? named(day, "day");
  const pick = (picked) => {
    setPicking(false);
    onChange(picked);
  };

  return (
    <View style={[styles.bar, style]}>
      <Touchable
        label={t("withValue", { label: t("pickDay"), value: text })}
        onPress={() => setPicking(true)}
        style={styles.date}
      >
        <AppText variant="title" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      <IconButton
        icon="chevron-back"
        label={t(`previous.${unit}`)}
        onPress={() => onChange(addDays(day, -step))}
      />
      <Button
        variant="ghost"
        compact
        label={t("today")}
        onPress={() => onChange(today)}
        style={styles.today}
      />
      <IconButton
        icon="chevron-forward"
        label={t(`next.${unit}`)}
        onPress={() => onChange(addDays(day, step))}
      />
      <Sheet visible={picking} title={t("pickDay")} onClose={() => setPicking(false)}>
        <MonthPicker value={day} onChange={pick} />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  bar: { flexDirection: "row", alignItems: "center" },
  date: { flex: 1, minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flexShrink: 1 },
  today: { paddingHorizontal: space.xs },
}));
