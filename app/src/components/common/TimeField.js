import { StyleSheet } from "react-native";
import Field from "./Field";
import TimeInput from "./TimeInput";

/** `value` is a wall-clock time as "HH:mm". */
export default function TimeField({ hint, style, ...input }) {
  return (
    <Field label={input.label} error={input.error} hint={hint} style={[styles.field, style]}>
      <TimeInput {...input} />
    </Field>
  );
}

const styles = StyleSheet.create({ field: { minWidth: 124 } });
