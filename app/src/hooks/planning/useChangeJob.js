import { ENTITIES, pick, touchedFields } from "@fieldplan/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import haptics from "../../libs/haptics";
import useReplica from "../store/useReplica";

export function showRefusal(text, problems) {
  haptics.error();
  showToast({ tone: "danger", text, detail: problems.map(problemText).join(" ") });
}

/** `change(event, fields, summary)` saves at once and offers Undo, or says why not. It resolves to whether it saved. */
export default function useChangeJob() {
  const { t } = useTranslation("planning");
  const replica = useReplica();
  return useCallback(
    async (event, wanted, summary) => {
      const fields = touchedFields(ENTITIES.get("event"), event, { ...event, ...wanted });
      const changed = Object.keys(fields);
      if (changed.length === 0) return false;
      const { problems } = await replica.save("event", event.id, fields);
      if (problems) {
        showRefusal(t("change.refused"), problems);
        return false;
      }
      const undo = async () => {
        const undone = await replica.save("event", event.id, pick(event, changed));
        if (undone.problems) showRefusal(t("change.undoRefused"), undone.problems);
        else showToast({ text: t("change.undone") });
      };
      haptics.success();
      showToast({
        tone: "success",
        text: event.title,
        detail: summary,
        action: { label: t("undo"), onPress: undo },
      });
      return true;
    },
    [replica, t],
  );
}
