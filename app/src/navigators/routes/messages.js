import useUnreadTotal from "../../hooks/messages/useUnreadTotal";

export default [
  {
    name: "Messages",
    path: "messages",
    getComponent: () => require("../../screens/messages/MessagesScreen").default,
    tab: { icon: "chatbubbles", labelKey: "tabs.messages", useCount: useUnreadTotal },
  },
  {
    name: "Thread",
    path: "messages/:id",
    getComponent: () => require("../../screens/messages/ThreadScreen").default,
  },
];
