import { isAdmin } from "@fieldplan/domain";

export default [
  {
    name: "Admin",
    path: "manage",
    getComponent: () => require("../../screens/admin/AdminScreen").default,
    tab: { icon: "shield", labelKey: "tabs.admin" },
  },
  {
    name: "AdminUsers",
    path: "manage/users",
    getComponent: () => require("../../screens/admin/UsersScreen").default,
  },
  {
    name: "AdminTeams",
    path: "manage/teams",
    getComponent: () => require("../../screens/admin/TeamsScreen").default,
  },
  {
    name: "AdminResources",
    path: "manage/resources",
    getComponent: () => require("../../screens/admin/ResourcesScreen").default,
  },
  {
    name: "AdminFields",
    path: "manage/fields",
    getComponent: () => require("../../screens/admin/FieldsScreen").default,
  },
  {
    name: "AdminCompany",
    path: "manage/company",
    getComponent: () => require("../../screens/admin/CompanyScreen").default,
  },
  {
    name: "AdminSeats",
    path: "manage/seats",
    getComponent: () => require("../../screens/admin/SeatsScreen").default,
  },
  {
    name: "AdminImport",
    path: "manage/import",
    getComponent: () => require("../../screens/admin/ImportScreen").default,
  },
].map((route) => ({ ...route, allowed: isAdmin }));
