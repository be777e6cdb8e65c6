export default [
  {
    name: "SyncStatus",
    path: "sync-status",
    getComponent: () => require("../../screens/sync/SyncStatusScreen").default,
  },
];
