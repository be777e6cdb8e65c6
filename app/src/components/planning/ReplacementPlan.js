import { formatSpan, handedOver } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Banner from "../common/Banner";
import Button from "../common/Button";
import Card from "../common/Card";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import Spinner from "../common/Spinner";
import AvailabilityField from "./AvailabilityField";

/**
 * A screen that shows who or what takes the holder's place in each job's `field`, and saves all or nothing.
 * `propose(choices)` gives the plan around the planner's own picks, or nothing while it loads.
 */
export default function ReplacementPlan({ field, holderId, propose, ...header }) {
  const { t } = useTranslation("planning");
  const navigation = useNavigation();
  const replica = useReplica();
  const { zone } = useViewer();
  const [choices, setChoices] = useState({});
  const [errors, setErrors] = useState({});
  const [saving, setSaving] = useState(false);
  const plan = propose(choices);
  const steps = plan?.filter(({ replacementId }) => replacementId && replacementId !== holderId) ?? [];
  const left = (plan?.length ?? 0) - steps.length;

  const apply = async () => {
    setSaving(true);
    const { problems } = await replica
      .saveAll(
        steps.map(({ job, replacementId }) => ({
          entity: "event",
          id: job.id,
          fields: { [field]: handedOver(job[field], holderId, replacementId) },
        })),
      )
      .finally(() => setSaving(false));
    if (problems) {
      setErrors(
        Object.fromEntries(problems.map((found) => [steps[found.index ?? 0].job.id, problemText(found)])),
      );
      showToast({ tone: "danger", text: t("change.refused"), detail: problemText(problems[0]) });
      return;
    }
    showToast({ tone: "success", text: t("plan.applied", { count: steps.length }) });
    if (navigation.canGoBack()) navigation.goBack();
  };
  const renderStep = ({ item: { job, replacementId } }) => (
    <Card stripe={replacementId ? "success" : "warning"}>
      <View style={styles.step}>
        <View style={styles.half}>
          <AppText variant="title">{job.title}</AppText>
          <AppText variant="caption">{formatSpan(job, zone)}</AppText>
        </View>
        <AvailabilityField
          clearable
          field={field}
          job={job}
          label={t("plan.replacement")}
          placeholder={t("plan.unchanged")}
          value={replacementId}
          error={errors[job.id]}
          hint={replacementId || job.id in choices ? undefined : t(`plan.noneFree.${field}`)}
          onChange={(id) => {
            setChoices({ ...choices, [job.id]: id });
            setErrors({});
          }}
          style={styles.half}
        />
      </View>
    </Card>
  );

  return (
    <Screen
      back
      scroll={false}
      fullWidth={false}
      {...header}
      footer={
        plan?.length ? (
          <Button
            label={t("plan.apply", { count: steps.length })}
            disabled={steps.length === 0}
            busy={saving}
            onPress={apply}
          />
        ) : null
      }
    >
      <FlatList
        data={plan}
        keyExtractor={({ job }) => job.id}
        renderItem={renderStep}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          left > 0 ? <Banner tone="warning" text={t("plan.left", { count: left })} /> : null
        }
        ListEmptyComponent={
          plan ? (
            <EmptyState icon="checkmark-circle-outline" title={t("plan.empty")} text={t("plan.emptyHint")} />
          ) : (
            <Spinner />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, gap: 8 },
  step: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
