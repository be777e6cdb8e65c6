import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import themedStyles from "../../assets/theme/themedStyles";
import toneIcons from "../../assets/theme/toneIcons";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Button from "./Button";
import ToastLayer from "./ToastLayer";
import Touchable from "./Touchable";

const HEADER_HEIGHT = 62;

function ToastCard({ text, detail, tone, onPress, action }) {
  const styles = useStyles();
  const hideThen = (run) => () => {
    Toast.hide();
    run?.();
  };
  return (
    <View style={styles.card}>
      <Touchable onPress={hideThen(onPress)} style={styles.message}>
        <Avatar icon={toneIcons[tone] ?? toneIcons.info} tone={tone} size={32} />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={4}>
            {text}
          </AppText>
          {detail ? (
            <AppText variant="caption" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {action ? (
        <Button variant="ghost" compact label={action.label} onPress={hideThen(action.onPress)} />
      ) : null}
    </View>
  );
}

// The live region stays mounted so that a browser announces what enters it. A hidden toast is unmounted,
// or its buttons would stay within reach of the keyboard.
const LAYOUTS = {
  card: ({ isVisible, props }) => <ToastRegion>{isVisible ? <ToastCard {...props} /> : null}</ToastRegion>,
};

function ToastRegion({ children }) {
  return (
    <View role="status" style={useStyles().region}>
      {children}
    </View>
  );
}

/** Toasts drop in beneath the header, which leaves Back and the screen's actions free. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <ToastLayer>
      <Toast config={LAYOUTS} type="card" topOffset={top + HEADER_HEIGHT} />
    </ToastLayer>
  );
}

const useStyles = themedStyles(({ colors, radius, shadows, space }) => ({
  region: { width: "92%", maxWidth: 440 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: space.md },
  texts: { flex: 1 },
}));
