import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const READING_MS = 4000;
const ACTING_MS = 8000;

/** `tone` is "info", "success", "warning" or "danger"; `action` is `{ label, onPress }`. */
export function showToast({ text, detail, tone = "info", onPress, action }) {
  Toast.show({
    type: "card",
    visibilityTime: action || onPress || tone === "danger" ? ACTING_MS : READING_MS,
    props: { text, detail, tone, onPress, action },
  });
  AccessibilityInfo.announceForAccessibility([text, detail].filter(Boolean).join(". "));
}
