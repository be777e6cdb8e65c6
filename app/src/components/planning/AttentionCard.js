import { formatDay, formatSpan, isRequest } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import IconRow from "../common/IconRow";

const MOST_JOBS = 5;
const TONES = { unassigned: "info", doubleBooked: "warning" };

/** `onHandOver(job)` asks who should take one job. */
export default function AttentionCard({ item, name, onHandOver }) {
  const { t } = useTranslation("planning");
  const navigation = useNavigation();
  const { zone } = useViewer();
  const { directory } = useReplica();
  const { kind, holderId: id, day, jobs } = item;
  const reassignDay = {
    label: t("reassign.title"),
    onPress: () => navigation.navigate("ReassignDay", { id, day }),
  };
  const fix = {
    onLeave: reassignDay,
    inactive: reassignDay,
    outOfService: { label: t("swap.title"), onPress: () => navigation.navigate("SwapResource", { id }) },
    doubleBooked: { label: t("attention.reassignLater"), onPress: () => onHandOver(jobs.at(-1)) },
    unassigned: { label: t("attention.assign"), onPress: () => onHandOver(jobs[0]) },
  }[kind];
  const heading = kind === "unassigned" && isRequest(jobs[0], directory) ? "request" : kind;
  return (
    <Card padded={false} stripe={TONES[kind] ?? "danger"}>
      <View style={styles.top}>
        <View style={styles.texts}>
          <AppText variant="title">{t(`attention.kind.${heading}`, { name })}</AppText>
          <AppText variant="caption">
            {t("attention.jobs", { count: jobs.length, day: formatDay(day) })}
          </AppText>
        </View>
        <Button compact {...fix} />
      </View>
      {jobs.slice(0, MOST_JOBS).map((job) => (
        <IconRow
          key={job.id}
          divider
          label={job.title}
          detail={formatSpan(job, zone)}
          onPress={() => navigation.navigate("EventDetail", { id: job.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, padding: 14 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
