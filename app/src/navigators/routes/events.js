export default [
  {
    name: "EventDetail",
    path: "events/:id",
    getId: ({ params }) => params?.id,
    getComponent: () => require("../../screens/events/EventDetailScreen").default,
  },
  {
    name: "EventEditor",
    path: "event-editor",
    getComponent: () => require("../../screens/events/EventEditorScreen").default,
  },
];
