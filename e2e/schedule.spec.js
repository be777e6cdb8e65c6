import { instantAt } from "@fieldplan/domain";
import { expect, tab, test } from "./support/index.js";

const ZONE = "Europe/Paris";
const WEDNESDAY = "2025-06-04";
const EMPTY = "No events — tap + to add one.";

const at = (time, day = WEDNESDAY) => instantAt(day, time, ZONE);
const now = at("09:15");
const button = (page, name) => page.getByRole("button", { name, exact: true });
const eventNamed = (page, title) => page.getByRole("button", { name: new RegExp(`^${title},`) });
const view = (page, name) =>
  page.getByRole("tablist", { name: "View", exact: true }).getByRole("tab", { name });
const plan = (company, title, from, to, fields) =>
  company.add("event", { type: "appointment", title, start: at(from), end: at(to), ...fields });

test("acceptance 1: a new company's schedule is empty, and offers +", async ({ company, device }) => {
  const page = await device(company.admin);

  await expect(tab(page, "Schedule")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(button(page, "Add event")).toBeVisible();
  await expect(button(page, "Synced")).toBeVisible();
  await page.goOffline();
  await expect(button(page, "Offline")).toBeVisible();
});

test("acceptance 2: a new appointment shows in Day and Week, and on a second device", async ({
  company,
  device,
}) => {
  const employee = await company.addUser("employee");
  const [first, second] = [await device(employee, { now }), await device(employee, { now, size: "tablet" })];

  await button(first, "Add event").click();
  await first.getByLabel("Title").fill("Boiler service");
  await first.getByLabel("Start time").fill("10:00");
  await first.getByLabel("End time").fill("11:00");
  await button(first, "Save").click();

  await expect(eventNamed(first, "Boiler service")).toHaveAccessibleName("Boiler service, 10:00–11:00");
  await view(first, "Week").click();
  await expect(button(first, "Show Wednesday 4 June")).toBeVisible();
  await expect(eventNamed(first, "Boiler service")).toBeVisible();
  await expect(eventNamed(second, "Boiler service")).toHaveAccessibleName("Boiler service, 10:00–11:00");
});

test("acceptance 9: a customer has no Team view, and sees only their own events", async ({
  company,
  device,
}) => {
  const customer = await company.addUser("customer");
  const other = await company.add("customer", { name: "Other client" });
  await plan(company, "Our visit", "10:00", "11:00", { customerId: customer.customerId });
  await plan(company, "Their visit", "10:00", "11:00", { customerId: other.id });
  await plan(company, "Their stocktaking", "12:00", "13:00");
  const page = await device(customer, { now });

  await expect(view(page)).toHaveText(["Day", "Week", "Customer"]);
  for (const name of ["Week", "Customer", "Day"]) {
    await view(page, name).click();
    await expect(view(page, name)).toHaveAttribute("aria-selected", "true");
    await expect(eventNamed(page, "Our visit")).toBeVisible();
    await expect(page.getByText(/Their|Other client/)).toHaveCount(0);
  }
});

test("the week sets overlaps side by side, and an empty slot starts an event there", async ({
  company,
  device,
}) => {
  await plan(company, "Survey", "09:00", "11:00");
  await plan(company, "Delivery", "10:00", "12:00");
  const page = await device(company.admin, { now });
  await view(page, "Week").click();

  const survey = await eventNamed(page, "Survey").boundingBox();
  const delivery = await eventNamed(page, "Delivery").boundingBox();
  const hour = survey.height / 2;
  expect(delivery.x).toBeCloseTo(survey.x + survey.width, 0);
  expect(delivery.y).toBeCloseTo(survey.y + hour, 0);

  await button(page, "Add event on Thursday 5 June").click({ position: { x: 20, y: 11.75 * hour } });
  await expect(page.getByLabel("Start time")).toHaveValue("11:30");
  await expect(page.getByRole("button", { name: /^Start date: Thu 5 Jun/ })).toBeVisible();
});

test("a device in another zone shows the company's day and times, and says so", async ({
  company,
  device,
}) => {
  await plan(company, "Early call", "01:00", "02:00");
  const page = await device(company.admin, { now: at("00:30"), timezoneId: "America/New_York" });

  await expect(page.getByText("Times are in Paris time")).toBeVisible();
  await expect(button(page, "Go to a day: Wed 4 Jun")).toBeVisible();
  await expect(button(page, "Early call, 01:00–02:00")).toBeVisible();
});
