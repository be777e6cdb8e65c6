import { KeyboardAvoidingView, Platform, View } from "react-native";
import { Surface } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import themedStyles from "../../assets/theme/themedStyles";
import Scrim from "./Scrim";

/** A panel in the middle of the window, above the keyboard. */
export default function DialogFrame({ onClose, style, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== "web"} style={styles.fill}>
      <Scrim onPress={onClose} />
      <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
        <Surface elevation={0} style={[styles.panel, style]}>
          {children}
        </Surface>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, radius, shadows, space }) => ({
  fill: { flex: 1 },
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
    pointerEvents: "box-none",
  },
  panel: {
    width: "100%",
    maxWidth: 520,
    maxHeight: "100%",
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: "hidden",
  },
}));
