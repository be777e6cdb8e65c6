import { isCustomer, projectCoverage } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import ProgressBar from "../common/ProgressBar";

const HEALTH_TONES = {
  onTrack: "success",
  finished: "success",
  behind: "warning",
  overBudget: "danger",
  empty: "neutral",
};

function Measure({ label, text, value, tone }) {
  const styles = useStyles();
  return (
    <View style={styles.measure}>
      <View style={styles.row}>
        <AppText tone="muted">{label}</AppText>
        <AppText variant="title">{text}</AppText>
      </View>
      {Number.isFinite(value) ? <ProgressBar label={label} value={value} tone={tone} /> : null}
    </View>
  );
}

export default function ProjectProgress({ project, totals }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { user } = useViewer();
  const { jobCount, doneCount, lateCount, hours, health } = totals;
  const planned = project.plannedHours;
  const coverage = projectCoverage(user, project);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title">{t("project.progress")}</AppText>
        <Chip tone={HEALTH_TONES[health]} label={t(`project.health.${health}`, { count: lateCount })} />
      </View>
      <Measure
        label={t("project.jobsDone")}
        tone="success"
        value={doneCount / jobCount}
        text={t("project.ofAll", { doneCount, jobCount })}
      />
      {isCustomer(user) ? null : (
        <Measure
          label={t("project.hoursLogged")}
          tone={health === "overBudget" ? "danger" : "accent"}
          value={planned ? hours / planned : null}
          text={t(planned ? "project.ofPlanned" : "hours", { hours, planned })}
        />
      )}
      {coverage.hours ? null : (
        <AppText variant="caption">{t(coverage.jobs ? "project.partialHours" : "project.partial")}</AppText>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.md },
  measure: { gap: space.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
}));
