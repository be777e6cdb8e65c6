import { useState } from "react";
import { StyleSheet } from "react-native";
import BrowserControl from "./BrowserControl";

export default function TimeInput({ value, onChange, ...rest }) {
  // The browser reports a half-typed time as empty. The form keeps the last whole one meanwhile.
  const [halfTyped, setHalfTyped] = useState(false);
  const change = ({ target }) => {
    setHalfTyped(!target.value);
    if (target.value) onChange(target.value);
  };
  return (
    <BrowserControl
      tag="input"
      type="time"
      value={halfTyped ? "" : (value ?? "")}
      onChange={change}
      onBlur={() => setHalfTyped(false)}
      style={styles.time}
      {...rest}
    />
  );
}

// Some browsers add "AM" or "PM" and a clock, which must fit in half a phone's width.
const styles = StyleSheet.create({ time: { fontSize: 15, paddingLeft: 10, paddingRight: 2 } });
