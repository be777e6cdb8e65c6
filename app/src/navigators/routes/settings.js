export default [
  {
    name: "Settings",
    path: "settings",
    getComponent: () => require("../../screens/settings/SettingsScreen").default,
    tab: { icon: "settings", labelKey: "tabs.settings" },
  },
  {
    name: "Password",
    path: "settings/password",
    getComponent: () => require("../../screens/settings/PasswordScreen").default,
  },
];
