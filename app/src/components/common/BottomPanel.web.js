import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import themedStyles from "../../assets/theme/themedStyles";
import Scrim from "./Scrim";
import SheetBody from "./SheetBody";

/** Plain layout: the browser already moves it for the keyboard and scrolls it by wheel and by key. */
export default function BottomPanel({ tall, onClose, ...parts }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.window}>
      <Scrim onPress={onClose} />
      <View style={[styles.panel, tall && styles.tall, { paddingBottom: bottom }]}>
        <SheetBody {...parts} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  window: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  panel: {
    maxHeight: "92%",
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
    animationKeyframes: { from: { transform: "translateY(32px)" }, to: { transform: "translateY(0)" } },
    animationDuration: "140ms",
    animationTimingFunction: "ease-out",
  },
  tall: { height: "92%" },
}));
