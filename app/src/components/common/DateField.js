import { formatDay } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Field from "./Field";
import FieldButton from "./FieldButton";
import MonthPicker from "./MonthPicker";
import Sheet from "./Sheet";

/** `value` is "YYYY-MM-DD" or null. The remaining props go to MonthPicker. */
export default function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
  clearable,
  placeholder,
  format,
  style,
  ...calendar
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (day) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        text={value && formatDay(value, format ?? t("calendar.dayFormat"))}
        placeholder={placeholder}
        icon="calendar-outline"
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={clearable && (() => onChange(null))}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <MonthPicker value={value} onChange={choose} {...calendar} />
      </Sheet>
    </Field>
  );
}
