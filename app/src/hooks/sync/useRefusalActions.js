import { fixesFor } from "@fieldplan/replica";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openEditor } from "../../helpers/openEditor";
import { showToast } from "../../helpers/toast";
import useConfirm from "../common/useConfirm";
import useLiveQuery from "../store/useLiveQuery";
import useReplica from "../store/useReplica";

/** The buttons that fit a refused item, and why the last one tried did not work. */
export default function useRefusalActions(item) {
  const { t } = useTranslation("sync");
  const replica = useReplica();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [obstacle, setObstacle] = useState(null);
  const { data: fixes = {} } = useLiveQuery(["refusal", item.entity], () => fixesFor(replica, item), [
    item.id,
    item.at,
  ]);

  async function apply(change) {
    const { problems } = await replica.saveAll([change], { refusalId: change.isPartial ? null : item.id });
    setObstacle(problems?.[0] ?? null);
    if (!problems)
      showToast({ tone: "success", text: t(change.isPartial ? "refused.savedPartly" : "refused.saved") });
  }

  async function discard() {
    const question = { title: t("refused.discardTitle"), message: t("refused.discardMessage") };
    if (await confirm({ ...question, confirmLabel: t("discard"), danger: true }))
      await replica.discardRefusal(item.id);
  }

  const fix = (name) =>
    fixes[name] && {
      label: t(`refused.${name}`, { name: item.problem.values?.name }),
      onPress: () => apply(fixes[name]),
    };
  const isEditable = fixes.retry && item.entity === "event" && !item.isDelete;
  const actions = [
    fix("withoutResource"),
    fix("asNewReport"),
    isEditable && {
      label: t("refused.edit"),
      variant: "secondary",
      onPress: () => openEditor(navigation, { refusalId: item.id }),
    },
    fixes.retry && { ...fix("retry"), variant: "secondary" },
    { label: t("discard"), variant: "ghost", onPress: discard },
  ];
  const retryWith =
    isEditable && ((fields) => apply({ ...fixes.retry, fields: { ...fixes.retry.fields, ...fields } }));
  return { actions: actions.filter(Boolean), obstacle, retryWith };
}
