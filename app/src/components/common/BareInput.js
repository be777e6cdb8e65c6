import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useEffect, useState } from "react";
import { TextInput } from "react-native";
import InSheet from "./InSheet";

export default function BareInput({ value, onChangeText, ...rest }) {
  const Input = useContext(InSheet) ? BottomSheetTextInput : TextInput;

  // A new value reaches a portal one render late. Echoing the keystroke for that render keeps the
  // native input from being reset to the old text, which would move the cursor.
  const [echo, setEcho] = useState(null);
  useEffect(() => setEcho(null), [echo]);
  const change = (text) => {
    setEcho(text);
    onChangeText?.(text);
  };
  return <Input value={echo ?? value} onChangeText={change} {...rest} />;
}
