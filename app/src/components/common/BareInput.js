import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { TextInput } from "react-native";
import InSheet from "./InSheet";

export default function BareInput(props) {
  const Input = useContext(InSheet) ? BottomSheetTextInput : TextInput;
  return <Input {...props} />;
}
