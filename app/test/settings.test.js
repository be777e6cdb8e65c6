import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor, within } from "@testing-library/react-native";
import { createCompany, press, renderApp, type } from "./support/app";
import { keychain } from "./support/expoSecureStore";

const viewOption = (name) => within(screen.getByLabelText("Default view")).queryByRole("tab", { name });

async function openSettings(role) {
  const company = await createCompany();
  const user = await company.addUser(role, { displayName: "Noor Haddad" });
  const device = await renderApp(user, { path: "settings" });
  await screen.findByText("Noor Haddad");
  return { company, user, device };
}

test("the default view survives a restart", async () => {
  const { device } = await openSettings("lead");
  await press(viewOption("Team"));

  await device.restart();

  await screen.findByText("Noor Haddad");
  expect(viewOption("Team")).toBeSelected();
});

test("a customer is not offered the Team view", async () => {
  await openSettings("customer");
  expect(viewOption("Week")).not.toBeNull();
  expect(viewOption("Team")).toBeNull();
});

test("Sync now says how it went", async () => {
  const { device } = await openSettings("lead");
  await press(/Sync now/);
  await screen.findByText("Everything is up to date");

  device.goOffline();
  await device.add("customer", { name: "Typed offline" });
  await press(/Sync now/);
  await screen.findByText("The server can't be reached");
  expect(screen.getByText(/1 change waiting to be sent/)).toBeOnTheScreen();
});

test("signing out warns about unsent work, then wipes the token and the settings", async () => {
  const { device } = await openSettings("lead");
  await press(viewOption("Week"));
  device.goOffline();
  await device.add("customer", { name: "Typed offline" });

  await press("Sign out");
  await screen.findByText(/1 change has not reached the server/);
  await press("Cancel");
  expect(device.replica.status.pending).toBe(1);

  await press("Sign out");
  await press("Sign out anyway");
  await screen.findByLabelText("Company code");
  // The token is kept only until it has freed the seat.
  device.goOnline();
  await waitFor(() => expect(keychain.size).toBe(0));
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(["fieldplan.device.settings"]));
});

test("a new password needs the current one and a proper length", async () => {
  const { company, user } = await openSettings("employee");
  await press("Change password");

  await type("Current password", "a wrong guess");
  await type("New password", "short");
  await press("Save");
  await screen.findByRole("alert", { name: "Use 8 to 200 characters." });
  await type("New password", "long enough now");
  await press("Save");
  await screen.findByText("That is not your current password.");
  await type("Current password", user.password);
  await press("Save");
  await screen.findByText("Password changed");

  const body = { companyCode: company.code, email: user.email, password: "long enough now" };
  expect((await company.request("POST", "/auth/sign-in", { body })).user.id).toBe(user.id);
});

test("a conflict is announced once", async () => {
  const { company, device } = await openSettings("lead");
  const customer = await company.add("customer", { name: "Mill" });
  await device.sync();
  device.goOffline();
  await device.save("customer", customer.id, { name: "Old Mill" });
  await company.update("customer", customer.id, { name: "New Mill" });
  device.goOnline();

  await screen.findByText("This item was changed by another user");
  await waitFor(async () => expect(await device.replica.notices()).toEqual([]));
});
