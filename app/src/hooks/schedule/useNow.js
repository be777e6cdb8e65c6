import { MINUTE_MS, toInstant } from "@fieldplan/domain";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const thisMinute = () => toInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);

function subscribe(notify) {
  const timer = setInterval(notify, MINUTE_MS / 6);
  // Timers sleep in the background.
  const waking = AppState.addEventListener("change", notify);
  return () => {
    clearInterval(timer);
    waking?.remove();
  };
}

/** The current instant, to the minute. */
export default function useNow() {
  return useSyncExternalStore(subscribe, thisMinute);
}
