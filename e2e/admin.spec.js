import { readFile } from "node:fs/promises";
import { expect, tab, test } from "./support/index.js";

const NOW = "2031-06-03T08:00:00.000Z";
const button = (page, name) => page.getByRole("button", { name, exact: true });
const dialog = (page) => page.getByRole("dialog").last();
const span = (day, from, to) => ({
  start: `2031-06-${day}T${from}:00:00.000Z`,
  end: `2031-06-${day}T${to}:00:00.000Z`,
});

async function openSection(page, name) {
  await tab(page, "Admin").click();
  await page
    .getByRole("button", { name: new RegExp(name) })
    .first()
    .click();
}

test("acceptance 8: leave is rejected only with a reason, which the employee sees", async ({
  company,
  device,
}) => {
  const {
    lead,
    members: [employee],
  } = await company.addTeam();
  const assigneeIds = [employee.id];
  await company.add("event", {
    type: "appointment",
    title: "Boiler service",
    assigneeIds,
    ...span("04", "08", "09"),
  });
  const ask = (day) =>
    company.add("event", { type: "leave", assigneeIds, ...span(day, "06", "16") }, { as: employee });
  const [first, second] = [await ask("04"), await ask("05")];

  const page = await device(lead, { now: NOW });
  await expect(tab(page, "Approvals")).toHaveAccessibleName("Approvals, 2");
  await tab(page, "Approvals").click();
  const request = page.getByRole("group", { name: /Wed 4 Jun/ });
  await expect(request.getByText("Boiler service")).toBeVisible();
  await button(request, "Reject").click();
  await button(dialog(page), "Reject").click();
  await expect(dialog(page).getByText("Fill this in to continue.")).toBeVisible();
  expect((await company.get("event", first.id)).leaveStatus).toBe("pending");

  await dialog(page).getByLabel("Reason").fill("We are short that day");
  await button(dialog(page), "Reject").click();
  await expect(request).toBeHidden();
  await button(page, "Approve").click();
  await expect(page.getByText("Nothing to approve")).toBeVisible();
  await expect.poll(async () => (await company.get("event", second.id)).leaveStatus).toBe("approved");
  expect((await company.get("event", first.id)).leaveStatus).toBe("rejected");

  const phone = await device(employee, { now: NOW });
  await expect(tab(phone, "Approvals")).toBeHidden();
  await phone.goto(`/events/${first.id}`);
  await expect(phone.getByText("We are short that day").first()).toBeVisible();
});

test("an admin adds a user who signs in, then sees their last sync before deactivating them", async ({
  company,
  device,
}) => {
  const page = await device(company.admin);
  await tab(page, "Admin").click();
  await openSection(page, "Roles, teams");
  await button(page, "Add user").click();
  await dialog(page).getByLabel("Name", { exact: true }).fill("Noor Haddad");
  await dialog(page).getByLabel("E-mail").fill("ADMIN@example.com");
  await button(dialog(page), "Save").click();
  await expect(dialog(page).getByLabel("E-mail")).toHaveAccessibleDescription(/already has this e-mail/);
  await dialog(page).getByLabel("E-mail").fill("noor@example.com");
  await button(dialog(page), "Save").click();
  await dialog(page).getByLabel("Password", { exact: true }).fill("first day at work");
  await button(dialog(page), "Set password").click();
  await button(dialog(page), "Done").click();

  const phone = await device({
    companyCode: company.code,
    email: "noor@example.com",
    password: "first day at work",
  });
  await page.getByRole("button", { name: /Noor Haddad/ }).click();
  await dialog(page).getByRole("switch", { name: "Active" }).click();
  await button(dialog(page), "Save").click();
  await expect(dialog(page).getByText(/Last synced/)).toBeVisible();
  await button(dialog(page), "Deactivate").click();
  await expect(phone.getByLabel("Company code")).toBeVisible();
});

test("an admin sets up a team, a custom field and the company, and frees a seat", async ({
  company,
  device,
}) => {
  const lead = await company.addUser("lead", { displayName: "Lena Ortiz" });
  await company.list("team", { as: lead });
  const page = await device(company.admin, { size: "tablet", colorScheme: "dark" });

  await openSection(page, "Who leads whom");
  await button(page, "Add team").click();
  await dialog(page).getByLabel("Name").fill("South");
  await dialog(page).getByLabel("Lead").selectOption({ label: "Lena Ortiz" });
  await button(dialog(page), "Save").click();
  await button(page, "Back").click();

  await openSection(page, "Custom fields");
  await button(page, "Add custom field").click();
  await dialog(page).getByLabel("Label").fill("Meter reading");
  await dialog(page).getByLabel("Kind").selectOption({ label: "Number" });
  await button(dialog(page), "Save").click();
  await button(page, "Back").click();

  await openSection(page, "Company settings");
  await page.getByLabel("Week starts on").selectOption({ label: "Sunday" });
  await button(page, "Save").click();
  await expect.poll(() => company.list("company")).toMatchObject([{ weekStart: 0 }]);
  expect(await company.list("team")).toMatchObject([{ name: "South", leadId: lead.id }]);
  expect(await company.list("customFieldDef")).toMatchObject([{ label: "Meter reading", kind: "number" }]);

  await openSection(page, "Seats and devices");
  const holder = page.getByRole("group", { name: "Lena Ortiz" });
  await button(holder, "Free seat").click();
  await button(dialog(page), "Free seat").click();
  await expect(holder).toBeHidden();
  await expect.poll(() => company.list("company")).toMatchObject([{ seatsUsed: 1 }]);
});

test("an import names a bad row, and previews a good file before saving it", async ({ company, device }) => {
  const page = await device(company.admin);
  await openSection(page, "from CSV");
  async function choose(text) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      button(page, "Choose a CSV file").click(),
    ]);
    await chooser.setFiles({ name: "clients.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  }

  await choose("Name;City\nMill Bakery;Leeds\n;Lyon");
  await expect(page.getByText("Row 3, Name")).toBeVisible();
  await choose("Name;City\nMill Bakery;Leeds\nCafé Lumière;Lyon");
  await expect(page.getByText("2 new, 0 changed, 0 unchanged")).toBeVisible();
  expect(await company.list("customer")).toEqual([]);
  await button(page, "Import 2 rows").click();
  await expect
    .poll(async () => (await company.list("customer")).map(({ name }) => name).sort())
    .toEqual(["Café Lumière", "Mill Bakery"]);
});

test("a lead totals and exports the team's hours, offline too", async ({ company, device }) => {
  const {
    lead,
    members: [employee],
  } = await company.addTeam();
  await company.add("event", {
    type: "hours",
    title: "=1+1",
    hours: 7.5,
    assigneeIds: [employee.id],
    ...span("02", "06", "14"),
  });
  const page = await device(lead, { now: NOW });
  await tab(page, "Approvals").click();
  await button(page, "Hours").click();
  await expect(page.getByText("7.5 h", { exact: true })).toBeVisible();
  await page.goOffline();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
  expect(await readFile(await download.path(), "utf8")).toContain(`"hours","08:00",7.5,,"'=1+1"`);
});
