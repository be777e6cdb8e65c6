import { LIMITS, formatSpan, isOpen, isReserving } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import useConfirm from "../../hooks/common/useConfirm";
import useDirectory from "../../hooks/store/useDirectory";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Button from "../common/Button";
import Card from "../common/Card";
import EventCard from "../events/EventCard";

const MOST_JOBS = 5;

export default function LeaveRequest({ leave }) {
  const { t } = useTranslation("approvals");
  const styles = useStyles();
  const replica = useReplica();
  const confirm = useConfirm();
  const { zone } = useViewer();
  const [busy, setBusy] = useState(false);
  const [personId] = leave.assigneeIds;
  const name = useDirectory().users.get(personId)?.displayName ?? "";
  const when = formatSpan(leave, zone);
  const { data: jobs } = useLiveQuery(
    ["event"],
    async () =>
      (await replica.eventsDuring([personId], leave)).filter(
        (event) => isReserving(event) && isOpen(event) && event.assigneeIds.includes(personId),
      ),
    [personId, leave.start, leave.end],
  );

  async function decide(fields) {
    setBusy(true);
    const { problems } = await replica
      .save("event", leave.id, fields, { baseVersion: leave.version })
      .finally(() => setBusy(false));
    showToast(
      problems
        ? { tone: "danger", text: problemText(problems[0]) }
        : { tone: "success", text: t(`decided.${fields.leaveStatus}`, { name }) },
    );
  }

  async function reject() {
    const rejectReason = await confirm({
      title: t("rejectTitle", { name }),
      message: t("rejectMessage", { when }),
      confirmLabel: t("reject"),
      danger: true,
      input: { label: t("reason"), maxLength: LIMITS.name },
    });
    if (rejectReason) await decide({ leaveStatus: "rejected", rejectReason });
  }

  return (
    <Card stripe="leave" role="group" aria-label={t("request", { name, when })} style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} />
        <View style={styles.fill}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="label" tone="secondary">
            {when}
          </AppText>
        </View>
      </View>
      {[leave.title, leave.notes].map((text, index) => (text ? <AppText key={index}>{text}</AppText> : null))}
      {jobs ? (
        <AppText variant="label" tone={jobs.length > 0 ? "warning" : "success"}>
          {jobs.length > 0 ? t("jobsHit", { count: jobs.length }) : t("noJobsHit")}
        </AppText>
      ) : null}
      {jobs?.slice(0, MOST_JOBS).map((job) => (
        <EventCard key={job.id} event={job} showDay />
      ))}
      {jobs?.length > MOST_JOBS ? (
        <AppText variant="caption">{t("picker.more", { count: jobs.length - MOST_JOBS })}</AppText>
      ) : null}
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t("reject")}
          disabled={busy}
          onPress={reject}
          style={styles.fill}
        />
        <Button
          label={t("approve")}
          disabled={busy}
          onPress={() => decide({ leaveStatus: "approved" })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
}));
