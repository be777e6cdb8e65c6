import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

/**
 * A short form that the server must accept. `check(values)` gives messages by field, and
 * `fieldOf` says under which field a refusal's code belongs; any other is the form's `problem`.
 */
export default function useAccountForm({ initial, check, send, fieldOf, describe }) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [busy, setBusy] = useState(false);
  const inputs = useRef({});

  function reject(found) {
    setErrors(found);
    inputs.current[Object.keys(found)[0]]?.focus();
  }

  async function submit() {
    if (busy) return;
    const found = Object.keys(values)
      .map((name) => [name, values[name] === "" ? t("required") : check?.(values)[name]])
      .filter(([, message]) => message);
    reject(Object.fromEntries(found));
    if (found.length > 0) return;
    setBusy(true);
    try {
      await send(values);
    } catch (error) {
      reject({ [fieldOf[error.code] ?? "form"]: describe(error) });
    }
    setBusy(false);
  }

  /** The props of a TextField. Enter moves on to the first empty field, or submits if there is none. */
  const field = (name) => ({
    ref: (input) => void (inputs.current[name] = input),
    value: values[name],
    error: errors[name],
    onChange(value) {
      setValues((others) => ({ ...others, [name]: value }));
      setErrors((others) => ({ ...others, [name]: undefined }));
    },
    submitBehavior: "submit",
    onSubmitEditing() {
      const empty = Object.keys(values).find((other) => other !== name && values[other] === "");
      return empty ? inputs.current[empty].focus() : submit();
    },
  });

  return { field, submit, busy, problem: errors.form };
}
