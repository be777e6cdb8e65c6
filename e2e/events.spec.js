import { instantAt } from "@fieldplan/domain";
import { expect, test } from "./support/index.js";

const DAY = "2031-06-02";
const span = (from, to, day = DAY) => ({
  start: instantAt(day, from, "Europe/Paris"),
  end: instantAt(day, to, "Europe/Paris"),
});
const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const badge = (page, text) => page.getByRole("button", { name: new RegExp(text) });
const openNew = (page, prefill) =>
  page.goto(`/event-editor?prefill=${encodeURIComponent(JSON.stringify(prefill))}`);
const addJob = (company, user, fields) =>
  company.add("event", {
    type: "appointment",
    title: "Boiler service",
    ...span("09:00", "12:00"),
    assigneeIds: [user.id],
    ...fields,
  });

async function editFromDetail(page, label, text) {
  await button(page, "Edit").click();
  await field(page, label).fill(text);
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
}

test("acceptance 3: an end before the start blocks the save, with an error under End", async ({
  company,
  device,
}) => {
  const page = await device(await company.addUser("employee"));
  await openNew(page, span("10:00", "11:00"));
  await field(page, "End time").fill("09:00");
  await button(page, "Save").click();

  const error = shown(page, "The end must be after the start.");
  await expect(error).toBeInViewport();
  await expect(shown(page, "This is required.")).toBeVisible();
  const [end, under] = [await field(page, "End time").boundingBox(), await error.boundingBox()];
  expect(under.y - (end.y + end.height)).toBeGreaterThanOrEqual(0);
  expect(under.y - (end.y + end.height)).toBeLessThan(20);
  expect(await company.list("event")).toEqual([]);
});

test("acceptance 4: a booking that overlaps another shows the conflict and saves nothing", async ({
  company,
  device,
}) => {
  const van = await company.add("resource", { kind: "vehicle", name: "Van 7" });
  await addJob(company, company.admin, { type: "booking", resourceIds: [van.id] });
  const page = await device(await company.addUser("employee"));
  await openNew(page, { resourceIds: [van.id], ...span("11:00", "13:00") });
  await field(page, "Type").selectOption({ label: "Booking" });
  await button(page, "Save").click();

  await expect(shown(page, "Van 7 is already booked Mon 2 Jun, 09:00–12:00.").first()).toBeInViewport();
  expect(await company.list("event")).toHaveLength(1);

  await field(page, "Start time").fill("12:00");
  await button(page, "Save").click();
  await expect.poll(() => company.list("event")).toHaveLength(2);
  expect(await company.list("event")).toContainEqual(
    expect.objectContaining({ title: "Van 7", ...span("12:00", "14:00") }),
  );
});

test("acceptance 5: an offline edit is pending, then synced and seen by others", async ({
  company,
  device,
}) => {
  const team = await company.addTeam();
  const job = await addJob(company, team.members[0]);
  const [phone, office] = [await device(team.members[0]), await device(team.lead, { size: "tablet" })];
  for (const page of [phone, office]) await page.goto(`/events/${job.id}`);
  await expect(button(phone, "Edit")).toBeVisible();

  await phone.goOffline();
  await editFromDetail(phone, "Notes", "Valve replaced");
  await button(phone, "Back").click();
  await expect(badge(phone, "Pending 1")).toBeVisible();

  await phone.goOnline();
  await expect(badge(phone, "Synced")).toBeVisible();
  await expect(shown(office, "Valve replaced")).toBeVisible();
});

test("acceptance 6: the later of two titles wins, with a toast, and the other can be restored", async ({
  company,
  device,
}) => {
  const team = await company.addTeam();
  const job = await addJob(company, team.members[0]);
  const [phone, office] = [await device(team.members[0]), await device(team.lead)];
  for (const page of [phone, office]) await page.goto(`/events/${job.id}`);
  await expect(button(phone, "Edit")).toBeVisible();
  const title = async () => (await company.get("event", job.id)).title;

  await phone.goOffline();
  await editFromDetail(phone, "Title", "Earlier title");
  await editFromDetail(office, "Title", "Later title");
  await expect.poll(title).toBe("Later title");
  await phone.goOnline();

  await expect(phone.getByText(/changed by another user/i)).toBeVisible();
  await expect(shown(phone, "Title: Earlier title")).toBeVisible();
  expect(await title()).toBe("Later title");

  await button(phone, "Restore").click();
  await expect.poll(title).toBe("Earlier title");
});

test("a series skips the dates that clash, and is edited and deleted from one event on", async ({
  company,
  device,
}) => {
  const van = await company.add("resource", { kind: "vehicle", name: "Van 7" });
  const lead = await company.addUser("lead");
  await addJob(company, company.admin, { resourceIds: [van.id], ...span("09:00", "12:00", "2031-06-09") });
  const page = await device(lead, { colorScheme: "dark" });
  const series = async () =>
    (await company.list("event"))
      .filter(({ seriesId }) => seriesId)
      .sort((a, b) => a.start.localeCompare(b.start));
  const starts = async () => (await series()).map(({ start }) => start.slice(5, 16));

  await openNew(page, { title: "Filter round", resourceIds: [van.id], ...span("10:00", "11:00") });
  await field(page, "Repeat").selectOption({ label: "Weekly" });
  await field(page, "Number of events").fill("4");
  await button(page, "Save").click();
  await expect(page.getByText(/^Mon 9 Jun 2031: Van 7 is already booked/)).toBeVisible();
  await button(page, "Skip this date").click();
  await expect.poll(starts).toEqual(["06-02T08:00", "06-16T08:00", "06-23T08:00"]);

  await page.goto(`/events/${(await series())[1].id}`);
  await button(page, "Edit").click();
  await field(page, "Start time").fill("14:00");
  await field(page, "Apply changes to").selectOption({ label: "This and following" });
  await button(page, "Save").click();
  await expect.poll(starts).toEqual(["06-02T08:00", "06-16T12:00", "06-23T12:00"]);

  await button(page, "More").click();
  await page.getByRole("button", { name: /^Delete this and following/ }).click();
  await expect(shown(page, "Delete these 2 events?")).toBeVisible();
  await button(page.getByRole("dialog").last(), "Delete").click();
  await expect.poll(starts).toEqual(["06-02T08:00"]);
});
