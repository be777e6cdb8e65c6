import { dayOf, fieldKinds, formatDay, planReassignment, spanOfDays } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import ReplacementPlan from "../../components/planning/ReplacementPlan";
import useHolders from "../../hooks/planning/useHolders";
import useJobsToReplace from "../../hooks/planning/useJobsToReplace";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";

export default function ReassignDayScreen({ route: { params } }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const { people, byId } = useHolders();
  const today = dayOf(useReplica().now(), zone);
  const day = fieldKinds.day.safeParse(params.day).data ?? today;
  const person = byId.get(params.id);
  const found = useJobsToReplace("assigneeIds", params.id, spanOfDays(day, 1, zone), people);
  return (
    <ReplacementPlan
      title={t("reassign.title")}
      subtitle={[person?.name, formatDay(day)].filter(Boolean).join(" · ")}
      field="assigneeIds"
      holderId={params.id}
      propose={(choices) => found && planReassignment({ ...found, person, people, choices })}
    />
  );
}
