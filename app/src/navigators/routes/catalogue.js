import { isCustomer, isPlanner } from "@fieldplan/domain";

export default [
  {
    name: "Search",
    path: "search",
    getComponent: () => require("../../screens/catalogue/SearchScreen").default,
  },
  {
    name: "ResourceDetail",
    path: "equipment/:id",
    getComponent: () => require("../../screens/catalogue/ResourceDetailScreen").default,
  },
  {
    name: "ProjectDetail",
    path: "project/:id",
    getComponent: () => require("../../screens/catalogue/ProjectDetailScreen").default,
  },
  {
    name: "CustomerDetail",
    path: "customer/:id",
    getComponent: () => require("../../screens/catalogue/CustomerOverviewScreen").default,
  },
  {
    name: "ResourceEditor",
    path: "edit-equipment",
    getComponent: () => require("../../screens/catalogue/ResourceEditorScreen").default,
    allowed: isPlanner,
  },
  {
    name: "ProjectEditor",
    path: "edit-project",
    getComponent: () => require("../../screens/catalogue/ProjectEditorScreen").default,
    allowed: (user) => !isCustomer(user),
  },
  {
    name: "CustomerEditor",
    path: "edit-customer",
    getComponent: () => require("../../screens/catalogue/CustomerEditorScreen").default,
    allowed: isPlanner,
  },
];
