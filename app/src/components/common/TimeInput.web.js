import { useState } from "react";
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
      {...rest}
    />
  );
}
