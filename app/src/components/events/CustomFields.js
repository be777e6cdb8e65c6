import { customField, customFieldsFor, ownValue } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useDirectory from "../../hooks/store/useDirectory";
import useViewer from "../../hooks/store/useViewer";
import ChoiceField from "../common/ChoiceField";
import DateField from "../common/DateField";
import NumberField from "../common/NumberField";
import SwitchField from "../common/SwitchField";
import TextField from "../common/TextField";

function CustomInput({ def, value, ...field }) {
  const { t } = useTranslation("events");
  if (def.kind === "number") return <NumberField signed value={value} {...field} />;
  if (def.kind === "date") return <DateField clearable value={value} {...field} />;
  if (def.kind === "text") return <TextField value={value ?? ""} {...field} />;
  if (def.kind === "bool" && !def.required) return <SwitchField value={Boolean(value)} {...field} />;
  if (def.kind === "bool") {
    // A switch cannot tell "No" from not having been answered.
    const options = ["yes", "no"].map((id) => ({ id, label: t(id) }));
    const answer = value === null ? null : options[value ? 0 : 1].id;
    return (
      <ChoiceField
        {...field}
        options={options}
        value={answer}
        onChange={(id) => field.onChange(id === "yes")}
      />
    );
  }
  // A value stays on show after the admin has taken it off the list.
  const names = value === null || def.options.includes(value) ? def.options : [...def.options, value];
  const options = names.map((name) => ({ id: name, label: name }));
  return <ChoiceField clearable={!def.required} options={options} value={value} {...field} />;
}

/**
 * The company's own fields of `owner`: an event type, "resource" or "project".
 * `onChange` gets all the values, and `errors` is what `errorsByField` gives.
 */
export default function CustomFields({ owner, values, onChange, errors = {}, disabled }) {
  const { t } = useTranslation("events");
  const { user } = useViewer();
  const directory = useDirectory();
  return customFieldsFor(owner, user, directory).map((def) => (
    <CustomInput
      key={def.id}
      def={def}
      label={def.label}
      hint={def.required ? t("custom.required") : undefined}
      value={ownValue(values, def.key) ?? null}
      onChange={(value) => onChange({ ...values, [def.key]: value === "" ? null : value })}
      error={errors[customField(def.key)]}
      disabled={disabled}
    />
  ));
}
