import { expect, test } from "./support/index.js";

const NOW = "2031-06-02T06:00:00.000Z";
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const jobFor = (user, fields) => ({
  type: "appointment",
  title: "Boiler service",
  start: "2031-06-02T08:00:00.000Z",
  end: "2031-06-02T09:00:00.000Z",
  assigneeIds: [user.id],
  ...fields,
});

test("notes typed offline on a job that the office deletes are saved as a new report", async ({
  company,
  device,
}) => {
  const {
    members: [employee],
  } = await company.addTeam();
  const job = await company.add("event", jobFor(employee));
  const page = await device(employee, { now: NOW });
  await page.goOffline();
  await page.goto(`/events/${job.id}`);
  await button(page, "Edit").click();
  await page.getByLabel("Notes", { exact: true }).fill("Valve replaced");
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await page.goto("/");
  await button(page, /Pending 1/).click();
  await expect(page.getByText("1 change is saved on this device")).toBeVisible();

  await company.remove("event", job.id);
  await page.goOnline();
  await expect(page.getByText("Someone else deleted this.")).toBeVisible();
  await expect(page.getByText("Valve replaced")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("Taken off: Boiler service")).toBeVisible();
  await button(page, /1 change couldn't sync/).click();
  await button(page, "Save as new report").click();
  await expect(page.getByText("Everything is on the server")).toBeVisible();
  expect(await company.list("event")).toMatchObject([{ type: "mission_report", notes: "Valve replaced" }]);
});

test("a schedule change stays through a reload until it is dismissed", async ({ company, device }) => {
  const {
    members: [employee],
  } = await company.addTeam();
  const page = await device(employee, { now: NOW });
  await company.add("event", jobFor(employee));
  await expect(page.getByText("Added: Boiler service")).toBeVisible();
  await page.reload();
  await button(page, /Your schedule changed/).click();
  await button(page.getByRole("dialog").last(), "Dismiss").click();
  await expect(page.getByText("Your schedule changed")).toHaveCount(0);
});
