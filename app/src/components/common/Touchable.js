import { Platform, Pressable, StyleSheet } from "react-native";

// react-native-web presses on Space only when the role is "button".
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== " " || event.target !== event.currentTarget) return;
  event.preventDefault();
  onPress?.(event);
};

/** The base of everything that can be tapped: a role, a pressed state and a disabled state. */
export default function Touchable({ role = "button", label, disabled, style, ...rest }) {
  const needsSpaceKey = Platform.OS === "web" && role !== "button" && !disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={needsSpaceKey ? pressOnSpace(rest.onPress) : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
