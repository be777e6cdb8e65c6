import { useTranslation } from "react-i18next";
import ChoiceInput from "./ChoiceInput";
import Field from "./Field";

/** One of a few `options`, each `{ id, label }`. `clearable` adds "None", which gives null. */
export default function ChoiceField({ label, value, options, clearable, error, hint, style, ...rest }) {
  const { t } = useTranslation();
  const choices = clearable ? [{ id: null, label: t("none") }, ...options] : options;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <ChoiceInput
        label={label}
        error={error}
        options={choices}
        chosen={choices.find(({ id }) => id === (value ?? null))}
        {...rest}
      />
    </Field>
  );
}
