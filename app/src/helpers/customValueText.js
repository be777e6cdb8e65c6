import { formatDay } from "@fieldplan/domain";
import i18n from "../locales";

export default function customValueText(def, value) {
  if (typeof value === "boolean") return i18n.t(value ? "events:yes" : "events:no");
  return def?.kind === "date" ? formatDay(value, i18n.t("calendar.dayFormat")) : String(value);
}
