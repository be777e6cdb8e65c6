import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";

/** In a browser a tab that is not on show stays in the page, where the Tab key would still reach it. */
export default function TabScene({ children }) {
  const isBehind = !useIsFocused() && Platform.OS === "web";
  return <View style={[styles.scene, isBehind && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: "hidden" } });
