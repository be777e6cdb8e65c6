import { isPlanner } from "@fieldplan/domain";

export default [
  {
    name: "NeedsAttention",
    path: "attention",
    getComponent: () => require("../../screens/planning/NeedsAttentionScreen").default,
    allowed: isPlanner,
  },
  {
    name: "ReassignDay",
    path: "attention/reassign/:id",
    getComponent: () => require("../../screens/planning/ReassignDayScreen").default,
    allowed: isPlanner,
  },
  {
    name: "SwapResource",
    path: "attention/swap/:id",
    getComponent: () => require("../../screens/planning/SwapResourceScreen").default,
    allowed: isPlanner,
  },
];
