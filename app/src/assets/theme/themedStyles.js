import { StyleSheet } from "react-native";
import useTheme from "./useTheme";

/** Turns `theme => styles` into a hook whose style sheet is built once per colour scheme. */
export default function themedStyles(describe) {
  const sheets = {};
  const sheetFor = (theme) => (sheets[theme.scheme] ??= StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
