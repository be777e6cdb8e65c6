import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// The probe would call Google, and would report a Wi-Fi that reaches only our server as offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the network coming and going, and the app returning to the front. Returns the way to stop. */
export function watchConnectivity({ onConnected, onForeground }) {
  // Null means not known yet, which is worth a try.
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onConnected(isConnected !== false));
  const appState = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    // iOS reports no network changes to an app in the background.
    NetInfo.refresh();
    onForeground();
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}
