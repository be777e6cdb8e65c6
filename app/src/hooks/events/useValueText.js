import { customField, formatInstant, isBlank, labelOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import customValueText from "../../helpers/customValueText";
import useDirectory from "../store/useDirectory";
import useRecords from "../store/useRecords";

export const customDefAt = (path, event, directory) =>
  directory.fieldDefsOf(event.type).find((def) => customField(def.key) === path);

/** Gives `textOf(path, value)`: a value of one of the event's fields in words, or "" if it is empty. */
export default function useValueText(event) {
  const { t } = useTranslation("events");
  const directory = useDirectory();
  const resources = useRecords("resource").byId;
  const named = {
    assigneeIds: directory.users,
    createdBy: directory.users,
    resourceIds: resources,
    equipmentId: resources,
    customerId: useRecords("customer").byId,
    projectId: useRecords("project").byId,
  };
  return function textOf(path, value) {
    if (isBlank(value)) return "";
    if (Array.isArray(value)) return value.map((item) => textOf(path, item)).join(", ");
    if (named[path]) return named[path].has(value) ? labelOf(named[path].get(value)) : t("notShared");
    if (path === "start" || path === "end") return formatInstant(value, directory.zone);
    if (["status", "leaveStatus", "slipStatus"].includes(path)) return t(`states.${value}`);
    return customValueText(customDefAt(path, event, directory), value);
  };
}
