import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "./Chip";
import Field from "./Field";
import FieldButton from "./FieldButton";
import PickerSheet from "./PickerSheet";

const MOST_CHIPS = 8;

/** Shows what is chosen and opens a PickerSheet, which gets the remaining props. */
export default function PickerField({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
  options,
  chosenOptions,
  multiple,
  clearable,
  placeholder,
  onOpen,
  style,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // A filter may take a chosen option out of `options`, so `chosenOptions` can name it instead.
  const known = chosenOptions ?? options;
  const ids = multiple ? (value ?? []) : [value];
  const chosen = ids.map((id) => known.find((option) => option.id === id)).filter(Boolean);
  const show = () => {
    onOpen?.();
    setOpen(true);
  };
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        text={chosen.map((option) => option.label).join(", ")}
        placeholder={placeholder}
        error={error}
        disabled={disabled}
        onPress={show}
        onClear={clearable && (() => onChange(multiple ? [] : null))}
      >
        {multiple && chosen.length > 0 ? (
          <View style={styles.chips}>
            {chosen.slice(0, MOST_CHIPS).map((option) => (
              <Chip key={option.id} label={option.label} tone="accent" />
            ))}
            {chosen.length > MOST_CHIPS ? (
              <Chip label={t("picker.more", { count: chosen.length - MOST_CHIPS })} />
            ) : null}
          </View>
        ) : null}
      </FieldButton>
      <PickerSheet
        title={label}
        {...sheetProps}
        visible={open}
        options={options}
        value={value}
        multiple={multiple}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
