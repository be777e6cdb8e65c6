import { unique } from "@fieldplan/domain";
import useDirectory from "../../../hooks/store/useDirectory";
import PickerField from "../../common/PickerField";
import fieldProps from "./fieldProps";

/** Shown only in a company that records its people's skills. */
export default function SkillsField({ form }) {
  const known = [...useDirectory().users.values()].flatMap((person) => person.skills ?? []);
  const options = unique([...known, ...form.values.requiredSkills])
    .sort()
    .map((skill) => ({ id: skill, label: skill }));
  return options.length > 0 ? (
    <PickerField {...fieldProps(form, "requiredSkills")} multiple options={options} />
  ) : null;
}
