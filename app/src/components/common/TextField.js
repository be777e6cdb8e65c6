import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useTheme from "../../assets/theme/useTheme";
import BareInput from "./BareInput";
import Field from "./Field";
import Icon from "./Icon";
import IconButton from "./IconButton";
import useControlStyles from "./useControlStyles";

/** Other props, such as `keyboardType`, `autoComplete`, `onSubmitEditing` and `ref`, go to the input. */
export default function TextField({
  label,
  hideLabel,
  value,
  onChange,
  error,
  hint,
  disabled,
  multiline,
  secure,
  icon,
  pill,
  right,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...rest
}) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useControlStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const track = (isFocused, notify) => (event) => {
    setFocused(isFocused);
    notify?.(event);
  };
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint} noteId={noteId} style={style}>
      <View
        style={[
          styles.box,
          pill && styles.pill,
          focused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
          boxStyle,
        ]}
      >
        {icon ? <Icon name={icon} size={18} tone="muted" style={styles.leading} /> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={track(true, onFocus)}
          onBlur={track(false, onBlur)}
          readOnly={disabled}
          multiline={multiline}
          secureTextEntry={secure && !revealed}
          {...(secure && { autoCapitalize: "none", autoCorrect: false })}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...rest}
        />
        {secure ? (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            size={20}
            tone="muted"
            label={t(revealed ? "hidePassword" : "showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
        {right}
      </View>
    </Field>
  );
}
