import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import parseDecimal from "../../helpers/parseDecimal";
import TextField from "./TextField";

const NUMBER_SO_FAR = /^\s*[-+]?\d*[.,]?\d*\s*$/;

// iOS's decimal pad has no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: "numbers-and-punctuation", android: "numeric" });

/** `value` is a number or null. `signed` asks for a keypad with a minus. */
export default function NumberField({ value, onChange, signed, error, ...rest }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  // "7," and "7.50" stay as typed for as long as they mean the value.
  const text = parseDecimal(typed) === (value ?? null) ? typed : String(value ?? "");
  const change = (next) => {
    setTyped(next);
    onChange(parseDecimal(next));
  };
  return (
    <TextField
      value={text}
      onChange={change}
      error={text === typed && !NUMBER_SO_FAR.test(typed) ? t("notANumber") : error}
      keyboardType={signed ? SIGNED_KEYPAD : "decimal-pad"}
      autoComplete="off"
      {...rest}
    />
  );
}
