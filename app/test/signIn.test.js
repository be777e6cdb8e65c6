import { fireEvent, screen } from "@testing-library/react-native";
import { parseServerAddress } from "../src/helpers/serverAddress";
import { createCompany, press, renderApp, type } from "./support/app";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from "./support/expoSecureStore";

async function submit(server, { companyCode, email, password }) {
  await type("Server address", server);
  await type("Company code", companyCode);
  await type("E-mail", email);
  await type("Password", password);
  await press("Sign in");
}

test("an empty form shows every error at once", async () => {
  await renderApp(null);
  await press("Sign in");
  expect(await screen.findAllByText("Fill this in to continue.")).toHaveLength(4);
});

test("each refusal is named, and what was typed stays", async () => {
  const company = await createCompany({ seats: 1 });
  const employee = await company.addUser("employee");
  const device = await renderApp(null);

  await submit("not an address", employee);
  await screen.findByText("Enter an address such as plan.example.com.");
  await submit(device.serverUrl, { ...employee, companyCode: "nobody" });
  await screen.findByText("Unknown company");
  await submit(device.serverUrl, { ...employee, password: "not the password" });
  await screen.findByText("Wrong credentials");
  await submit(device.serverUrl, employee);
  await screen.findByText("No licence seat available");
  device.goOffline();
  await press("Sign in");
  await screen.findByText("Sign-in needs a connection the first time");

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(employee.email);
});

test("signing in opens the app, with a token that background sync can read", async () => {
  const company = await createCompany();
  const device = await renderApp(null);

  await submit(device.serverUrl, company.admin);

  await screen.findByRole("tab", { name: "Settings" });
  expect(device.replica.status.serverUrl).toBe(device.serverUrl);
  expect([...keychain.values()].map(({ options }) => options.keychainAccessible)).toEqual([
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  ]);
});

test("after a password reset the app asks only for the password, and sends the work that it kept", async () => {
  const company = await createCompany();
  const lead = await company.addUser("lead");
  const device = await renderApp(lead);
  device.goOffline();
  await device.add("customer", { name: "Typed offline" });
  await company.request("POST", `/admin/users/${lead.id}/password`, { body: { password: "the new one" } });
  device.goOnline();

  await screen.findByText("Your unsent change is safe on this device.");
  expect(screen.queryByLabelText("Company code")).toBeNull();
  await type("Password", "the new one");
  fireEvent(screen.getByLabelText("Password"), "submitEditing");

  await screen.findByRole("tab", { name: "Settings" });
  await device.sync();
  expect(await company.list("customer")).toMatchObject([{ name: "Typed offline" }]);
});

test("a deactivated user is told why the device is empty", async () => {
  const company = await createCompany();
  const employee = await company.addUser("employee");
  const device = await renderApp(employee);

  await company.update("user", employee.id, { active: false });
  await device.sync();

  await screen.findByText(/Your account was deactivated/);
  expect(await device.replica.list("user")).toEqual([]);
});

test.each([
  [" Plan.Example.com ", "https://plan.example.com"],
  ["http://192.168.1.20:4000/", "http://192.168.1.20:4000"],
  ["plan.example.com:8443", "https://plan.example.com:8443"],
  ["https://plan.example.com/settings?tab=1", "https://plan.example.com"],
  ["ftp://plan.example.com", null],
  ["lena@example.com", null],
  ["https://", null],
])("the server address %j is %j", (typed, url) => {
  expect(parseServerAddress(typed)).toBe(url);
});
