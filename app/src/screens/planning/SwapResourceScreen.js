import { dayOf, planSwap, spanOfDays } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import ReplacementPlan from "../../components/planning/ReplacementPlan";
import useHolders from "../../hooks/planning/useHolders";
import useJobsToReplace from "../../hooks/planning/useJobsToReplace";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";

const DAYS_AHEAD = 365;

export default function SwapResourceScreen({ route: { params } }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const { resources, byId } = useHolders();
  const resource = byId.get(params.id);
  const span = spanOfDays(dayOf(useReplica().now(), zone), DAYS_AHEAD, zone);
  const found = useJobsToReplace("resourceIds", params.id, span, resources);
  return (
    <ReplacementPlan
      title={t("swap.title")}
      subtitle={resource?.name}
      field="resourceIds"
      holderId={params.id}
      propose={(choices) => found && (resource ? planSwap({ ...found, resource, resources, choices }) : [])}
    />
  );
}
