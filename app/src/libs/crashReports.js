import Constants from "expo-constants";
import { Platform } from "react-native";

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

let crashlytics = null;

/** An error's message can quote an event, so only its kind and its frames leave the device. */
function withoutContent(error) {
  const frames = String(error?.stack ?? "")
    .replace(error?.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line));
  const kind = error instanceof Error ? error.name : "Error";
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join("\n") });
}

/** Does nothing in a build made without Firebase's files, where the native module is not linked. */
export function startCrashReports() {
  if (crashlytics || !Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  const sdk = require("@react-native-firebase/crashlytics");
  crashlytics = { sdk, client: sdk.getCrashlytics() };

  // The SDK has just installed handlers that would send messages as they are.
  const { ErrorUtils, HermesInternal } = globalThis;
  const sdkHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sdkHandler(withoutContent(error), isFatal));
  const tracking = { allRejections: true, onUnhandled: (id, error) => reportError(error) };
  require("promise/setimmediate/rejection-tracking").enable(tracking);
  HermesInternal?.enablePromiseRejectionTracker?.(tracking);
}

export function setCrashUser(userId) {
  if (!crashlytics || crashlytics.userId === userId) return;
  crashlytics.userId = userId;
  crashlytics.sdk.setUserId(crashlytics.client, userId ?? "");
}

export function reportError(error) {
  console.error(error);
  crashlytics?.sdk.recordError(crashlytics.client, withoutContent(error));
}
