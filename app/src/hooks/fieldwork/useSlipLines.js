import { asSigned, formatSpan, isBlank, labelOf, onlySharedValues, ownValue } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import customValueText from "../../helpers/customValueText";
import useDirectory from "../store/useDirectory";
import useRecords from "../store/useRecords";
import useViewer from "../store/useViewer";

/** What a customer signs for, as `{ label, value }`. It holds nothing that customers may not see. */
export default function useSlipLines(event) {
  const { t } = useTranslation("fieldwork");
  const { zone } = useViewer();
  const directory = useDirectory();
  const [customers, projects, resources] = [
    useRecords("customer"),
    useRecords("project"),
    useRecords("resource"),
  ];
  const slip = asSigned(event);

  const names = (byId, ids) => ids.flatMap((id) => (byId.has(id) ? labelOf(byId.get(id)) : [])).join(", ");
  const standard = {
    when: formatSpan(slip, zone),
    customer: names(customers.byId, [slip.customerId]),
    address: slip.address,
    project: names(projects.byId, [slip.projectId]),
    equipment: names(resources.byId, [slip.equipmentId]),
    people: names(directory.users, slip.assigneeIds),
    resources: names(resources.byId, slip.resourceIds),
    hours: slip.hours?.toString(),
    notes: slip.notes,
  };
  const shared = onlySharedValues(slip.customValues, slip.type, directory);
  const custom = directory
    .fieldDefsOf(slip.type)
    .filter((def) => !isBlank(ownValue(shared, def.key)))
    .sort((a, b) => a.position - b.position)
    .map((def) => ({ label: def.label, value: customValueText(def, shared[def.key]) }));
  const lines = Object.entries(standard).map(([key, value]) => ({ label: t(`slip.lines.${key}`), value }));
  return [...lines, ...custom].filter(({ value }) => value);
}
