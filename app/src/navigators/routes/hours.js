import { isAssignable } from "@fieldplan/domain";

export default [
  {
    name: "Hours",
    path: "hours",
    getComponent: () => require("../../screens/hours/HoursScreen").default,
    allowed: isAssignable,
  },
];
