import { recordError, setUserId } from "@react-native-firebase/crashlytics";
import { fireEvent, render, screen } from "@testing-library/react-native";
import AppText from "../src/components/common/AppText";
import UiProviders from "../src/components/common/UiProviders";
import CrashBoundary from "../src/components/fieldwork/CrashBoundary";
import { setCrashUser, startCrashReports } from "../src/libs/crashReports";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { crashReports: { android: true, ios: true } } },
}));
jest.mock("promise/setimmediate/rejection-tracking", () => ({ enable() {} }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "client",
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

test("a screen's failure is reported with the user's id and no content, and the user carries on", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const sdkHandler = jest.fn();
  let handler = sdkHandler;
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  startCrashReports();
  setCrashUser("user-1");

  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new TypeError("Cannot draw Mrs Byron's boiler");
    return <AppText role="heading" />;
  }
  render(
    <UiProviders>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </UiProviders>,
  );
  const retry = await screen.findByRole("button", { name: "Try again" });
  handler(new Error("Byron\n    at Byron 9:30:00"), true);

  expect(setUserId).toHaveBeenCalledWith("client", "user-1");
  const reported = [recordError.mock.lastCall[1], sdkHandler.mock.lastCall[0]];
  expect(reported.map(({ message }) => message)).toEqual(["TypeError", "Error"]);
  expect(reported[0].stack).toContain("Fragile");
  for (const { stack } of reported) expect(stack).not.toContain("Byron");

  isBroken = false;
  fireEvent.press(retry);
  expect(screen.getByRole("heading")).toBeTruthy();
});
