import { isPlanner } from "@fieldplan/domain";
import usePendingLeave from "../../hooks/approvals/usePendingLeave";

const useCount = () => usePendingLeave().data?.length ?? 0;

export default [
  {
    name: "Approvals",
    path: "approvals",
    getComponent: () => require("../../screens/approvals/ApprovalsScreen").default,
    allowed: isPlanner,
    tab: { icon: "checkmark-circle", labelKey: "tabs.approvals", useCount },
  },
];
