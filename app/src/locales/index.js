import "intl-pluralrules";
import { PROBLEM_TEXTS } from "@fieldplan/domain";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import admin from "./en/admin.json";
import approvals from "./en/approvals.json";
import catalogue from "./en/catalogue.json";
import common from "./en/common.json";
import events from "./en/events.json";
import fieldwork from "./en/fieldwork.json";
import hours from "./en/hours.json";
import messages from "./en/messages.json";
import planning from "./en/planning.json";
import schedule from "./en/schedule.json";
import settings from "./en/settings.json";
import sync from "./en/sync.json";

const en = {
  account,
  admin,
  approvals,
  catalogue,
  common,
  events,
  fieldwork,
  hours,
  messages,
  planning,
  problems: PROBLEM_TEXTS,
  schedule,
  settings,
  sync,
};

const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: "en",
  fallbackLng: "en",
  ns: Object.keys(en),
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws, and a user's "{{x}}" or "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export default i18n;
