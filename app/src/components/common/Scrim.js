import { StyleSheet, View } from "react-native";
import useTheme from "../../assets/theme/useTheme";

const claimTouch = () => true;

/** The dimmed page behind a sheet or dialog. It takes no focus: Escape and Close do the same job. */
export default function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={claimTouch}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
