import admin from "./admin";
import approvals from "./approvals";
import catalogue from "./catalogue";
import events from "./events";
import fieldwork from "./fieldwork";
import hours from "./hours";
import messages from "./messages";
import planning from "./planning";
import schedule from "./schedule";
import settings from "./settings";
import sync from "./sync";

/**
 * Every screen, as `{ name, path, getComponent, parse?, options?, allowed?(user), tab? }`.
 * A route with `tab: { icon, labelKey, useCount? }` is a tab, and tabs appear in this order.
 */
export default [
  schedule,
  messages,
  approvals,
  admin,
  settings,
  events,
  planning,
  catalogue,
  sync,
  fieldwork,
  hours,
].flat();
