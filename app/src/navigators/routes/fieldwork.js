export default [
  {
    name: "Signature",
    path: "events/:id/signature",
    getComponent: () => require("../../screens/fieldwork/SignatureScreen").default,
    // A stroke that starts at the edge must not swipe the pad away.
    options: { gestureEnabled: false },
  },
  {
    name: "Photo",
    path: "events/:eventId/photos/:id",
    getComponent: () => require("../../screens/fieldwork/PhotoScreen").default,
  },
];
