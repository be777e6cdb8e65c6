import { isRefusedState } from "@fieldplan/domain";
import useAvailabilityPicker from "../../hooks/planning/useAvailabilityPicker";
import CreatablePicker from "../catalogue/CreatablePicker";

/** A PickerField for a job's `field` that says who or what is free, and warns about a doubtful choice. */
export default function AvailabilityField({ field, job, hint, ...rest }) {
  const picker = useAvailabilityPicker(field, job);
  const chosen = [rest.value].flat();
  const warnings = picker.chosenOptions
    .filter((option) => chosen.includes(option.id) && option.chip && option.state !== "free")
    .filter((option) => !(rest.error && isRefusedState(option)))
    .map(({ label, chip }) => `${label}: ${chip.text}`);
  return <CreatablePicker {...rest} {...picker} hint={warnings.join(" · ") || hint} />;
}
