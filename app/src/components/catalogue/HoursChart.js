import { formatDay } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useRecords from "../../hooks/store/useRecords";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ProgressBar from "../common/ProgressBar";
import Segmented from "../common/Segmented";
import Paged from "./Paged";

export default function HoursChart({ totals }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { byId: users } = useRecords("user");
  const [view, setView] = useState("byWeek");
  const bars = totals[view];
  const most = Math.max(...bars.map(({ hours }) => hours));
  const nameOf = (key) => (view === "byWeek" ? formatDay(key, "D MMM YYYY") : users.get(key)?.displayName);
  return (
    <Card style={styles.card}>
      <Segmented
        label={t("project.hoursLogged")}
        value={view}
        onChange={setView}
        options={["byWeek", "byPerson"].map((id) => ({ id, label: t(`project.${id}`) }))}
      />
      <Paged key={view} items={bars} size={8}>
        {(page) =>
          page.map(({ key, hours }) => (
            <View key={key} style={styles.row}>
              <AppText variant="caption" numberOfLines={2} style={styles.name}>
                {nameOf(key)}
              </AppText>
              <ProgressBar label={nameOf(key)} value={hours / most} style={styles.bar} />
              <AppText variant="label" align="right" style={styles.figure}>
                {t("hours", { hours })}
              </AppText>
            </View>
          ))
        }
      </Paged>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { width: 88 },
  bar: { flex: 1, height: 14 },
  figure: { minWidth: 56 },
}));
