import { isBlank, ownValue } from "@fieldplan/domain";
import customValueText from "../../helpers/customValueText";
import useDirectory from "../../hooks/store/useDirectory";
import IconRow from "../common/IconRow";

const ICONS = {
  text: "text-outline",
  number: "calculator-outline",
  date: "calendar-outline",
  choice: "list-outline",
  bool: "checkbox-outline",
};

/** A row for each custom value that is filled in, archived fields included. Goes under other rows in a Card. */
export default function CustomValueRows({ owner, values }) {
  return useDirectory()
    .fieldDefsOf(owner)
    .filter((def) => !isBlank(ownValue(values, def.key)))
    .sort((a, b) => a.position - b.position)
    .map((def) => (
      <IconRow
        key={def.id}
        divider
        icon={ICONS[def.kind]}
        label={def.label}
        value={customValueText(def, values[def.key])}
      />
    ));
}
