import { useState } from "react";
import { unstable_createElement as createElement, View } from "react-native-web";
import themedStyles from "../../assets/theme/themedStyles";
import useControlStyles from "./useControlStyles";

/** Web only: one of the browser's own form elements, drawn in the box that our inputs share. */
export default function BrowserControl({ tag, label, error, disabled, trailing, onBlur, style, ...rest }) {
  const control = useControlStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        control.box,
        focused && control.focused,
        error && control.invalid,
        disabled && control.disabled,
      ]}
    >
      {createElement(tag, {
        "aria-label": label,
        "aria-invalid": Boolean(error),
        disabled,
        onFocus: () => setFocused(true),
        onBlur: () => {
          setFocused(false);
          onBlur?.();
        },
        style: [control.input, styles.element, style],
        ...rest,
      })}
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ radius, scheme }) => ({
  element: {
    width: 0,
    colorScheme: scheme,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: "inherit",
    appearance: "none",
  },
}));
