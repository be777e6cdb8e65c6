import { IMPORT_ENTITIES, LIMITS, planImport, problem, problemOfStep } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import { pickCsv } from "../../libs/csvFiles";
import useReplica from "../store/useReplica";

/** Chooses a CSV file, previews it as a `plan`, and carries that out. */
export default function useImport(kind) {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const [preview, setPreview] = useState(null);
  const [busy, setBusy] = useState(false);

  // Planned afresh for the import itself, since a sync may have brought records in after the preview.
  async function attempt(file, { dryRun }) {
    if (file.size > LIMITS.importBytes) return { problems: [problem("import_too_large")] };
    const lists = await Promise.all(
      IMPORT_ENTITIES.map(async (entity) => [entity, await replica.list(entity)]),
    );
    const plan = planImport(kind, await file.text(), Object.fromEntries(lists), replica.newId);
    if (plan.problems.length > 0) return plan;
    const { problems = [] } = await replica.saveAll(
      plan.steps.map(({ change }) => change),
      { dryRun },
    );
    return {
      ...plan,
      problems: problems.map((found) =>
        found.index === undefined ? found : problemOfStep(plan, found.index, found),
      ),
    };
  }

  async function run(getFile, dryRun) {
    try {
      const file = await getFile();
      if (!file) return;
      setBusy(true);
      const plan = await attempt(file, { dryRun });
      setPreview({ kind, file, plan, isDone: !dryRun && plan.problems.length === 0 });
    } catch {
      showToast({ tone: "danger", text: t("import.unreadable") });
    } finally {
      setBusy(false);
    }
  }

  return {
    ...(preview?.kind === kind && preview),
    busy,
    choose: () => run(pickCsv, true),
    apply: () => run(() => preview.file, false),
  };
}
