export default [
  {
    name: "Schedule",
    path: "schedule",
    getComponent: () => require("../../screens/schedule/ScheduleScreen").default,
    tab: { icon: "calendar", labelKey: "tabs.schedule" },
  },
];
