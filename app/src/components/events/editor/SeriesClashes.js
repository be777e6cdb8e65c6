import { formatDay, groupBy } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { problemText } from "../../../helpers/problems";
import AppText from "../../common/AppText";
import Banner from "../../common/Banner";

/** The dates of a series that cannot be booked, with the offer to save the rest. */
export default function SeriesClashes({ form }) {
  const { t } = useTranslation("events");
  if (form.clashes.length === 0) return null;
  const byDay = groupBy(form.clashes, ({ day }) => day);
  const days = [...byDay.keys()].sort();
  const skip = {
    label: t("repeat.skip", { count: days.length }),
    onPress: () => form.save([...form.skippedDays, ...days]),
  };
  return (
    <Banner
      tone="warning"
      title={t("repeat.clashes", { count: days.length })}
      actions={[form.freeCount > 0 && form.problems.length === 0 && skip]}
    >
      <ScrollView style={styles.list}>
        {days.map((day) => (
          <AppText key={day} tone="warning">
            {t("withValue", {
              label: formatDay(day, t("calendar.dayFormat")),
              value: byDay.get(day).map(problemText).join(" "),
            })}
          </AppText>
        ))}
      </ScrollView>
    </Banner>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 140 } });
