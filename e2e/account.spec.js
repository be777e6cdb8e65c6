import { expect, submitSignIn, tab, test } from "./support/index.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function signOut(page) {
  await tab(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog").last(), "Sign out").click();
  await expect(page.getByLabel("Company code")).toBeVisible();
}

async function endDevices(company, user, { wipe }) {
  const { devices } = await company.request("GET", "/admin/devices");
  for (const { id } of devices.filter(({ userId }) => userId === user.id)) {
    await company.request("DELETE", `/admin/devices/${id}?wipe=${wipe}`);
  }
}

test.describe("with one seat, which the admin holds", () => {
  test.use({ seats: 1 });

  test("sign-in names each reason for a refusal, and keeps what was typed", async ({ company, device }) => {
    const employee = await company.addUser("employee");
    const page = await device(null);

    await submitSignIn(page, { ...employee, companyCode: "nobody" });
    await expect(page.getByLabel("Company code")).toHaveAccessibleDescription("Unknown company");
    await submitSignIn(page, { ...employee, password: "not the password" });
    await expect(page.getByText("Wrong credentials")).toBeVisible();
    await submitSignIn(page, employee);
    await expect(page.getByText("No licence seat available")).toBeVisible();
    await page.goOffline();
    await button(page, "Sign in").click();
    await expect(page.getByText("Sign-in needs a connection the first time")).toBeVisible();
    await expect(page.getByLabel("E-mail")).toHaveValue(employee.email);
  });
});

test("any screen reloads offline, with its data and settings", async ({ company, device }) => {
  const team = await company.addTeam({ name: "Harbour" });
  const page = await device(team.lead);
  await tab(page, "Settings").click();
  const week = page.getByRole("tablist", { name: "Default view" }).getByRole("tab", { name: "Week" });
  await week.click();

  await page.goOffline();
  await page.reload();

  await expect(page.getByText("Team lead · Harbour")).toBeVisible();
  await expect(week).toHaveAttribute("aria-selected", "true");
});

test("signing out frees the seat and leaves nothing of the user", async ({ company, device }) => {
  const employee = await company.addUser("employee");
  const page = await device(employee);
  const seatsUsed = async () => (await company.list("company"))[0].seatsUsed;
  expect(await seatsUsed()).toBe(2);
  await tab(page, "Settings").click();
  await page.getByRole("tablist", { name: "Default view" }).getByRole("tab", { name: "Week" }).click();

  await signOut(page);

  await expect.poll(seatsUsed).toBe(1);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).not.toContain("fieldplan.token");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("week");
  await page.reload();
  await expect(page.getByLabel("Company code")).toBeVisible();
});

test("a freed seat asks only for the password; deactivation says why", async ({ company, device }) => {
  const employee = await company.addUser("employee");
  const page = await device(employee);

  await endDevices(company, employee, { wipe: false });
  await expect(page.getByText("Sign in again")).toBeVisible();
  await page.getByLabel("Password", { exact: true }).fill(employee.password);
  await page.keyboard.press("Enter");
  await expect(tab(page, "Settings")).toBeVisible();

  await company.update("user", employee.id, { active: false });
  await expect(page.getByText("Your account was deactivated")).toBeVisible();
});

test("a second tab explains itself, and can take over", async ({ company, device }) => {
  const first = await device(company.admin);
  const second = await first.context().newPage();
  await second.goto("/");
  await expect(second.getByText("Fieldplan is open in another tab")).toBeVisible();

  await button(second, "Use it here").click();
  await expect(tab(second, "Settings")).toBeVisible();
  await expect(first.getByText("Fieldplan is open in another tab")).toBeVisible();

  await second.close();
  await expect(tab(first, "Settings")).toBeVisible();
});
