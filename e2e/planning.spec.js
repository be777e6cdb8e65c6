import { addDays, dayOf, instantAt, startOfWeek } from "@fieldplan/domain";
import { expect, test } from "./support/index.js";

const ZONE = "Europe/Paris";
const MONDAY = addDays(startOfWeek(dayOf(Date.now(), ZONE), 1), 7);
const at = (time) => instantAt(MONDAY, time, ZONE);
const now = new Date(at("07:00"));

const button = (page, name) => page.getByRole("button", { name });
const row = (page, name) => page.getByRole("group", { name, exact: true });
const block = (page, rowName, title) =>
  row(page, rowName).getByRole("button", { name: new RegExp(`^${title}`) });

async function arrange(company) {
  const { lead, members } = await company.addTeam({ members: ["Emil Novak", "Farah Aziz", "Gus Meyer"] });
  const [emil, farah, gus] = members;
  const addVan = (name) => company.add("resource", { kind: "vehicle", name });
  const addJob = (title, from, to, person, fields) =>
    company.add("event", {
      type: "appointment",
      title,
      start: at(from),
      end: at(to),
      assigneeIds: person ? [person.id] : [],
      ...fields,
    });
  return { lead, emil, farah, gus, addJob, van1: await addVan("Van 1"), van2: await addVan("Van 2") };
}

async function openBoard(device, user, options) {
  const page = await device(user, { size: "tablet", now, ...options });
  await page.getByRole("tab", { name: "Team" }).click();
  return page;
}

test("a bad Monday is put right offline, and reaches the technicians", async ({ company, device }) => {
  const { lead, emil, farah, gus, addJob, van1, van2 } = await arrange(company);
  await company.update("user", gus.id, { skills: ["Gas"] });
  await addJob("Boiler 1", "08:00", "09:00", emil, { resourceIds: [van1.id] });
  await addJob("Boiler 2", "09:00", "10:00", emil, { resourceIds: [van1.id], requiredSkills: ["Gas"] });
  for (const hour of [13, 14, 15]) await addJob(`Boiler ${hour}`, `${hour}:00`, `${hour + 1}:00`, emil);
  await addJob("Survey", "13:00", "16:00", gus);
  const page = await openBoard(device, lead);
  await expect(block(page, "Emil Novak", "Boiler 15")).toBeVisible();
  await page.goOffline();

  await button(page, "Needs attention").click();
  await button(page, "Record a sick day").click();
  await page.getByRole("radio", { name: "Emil Novak" }).click();
  await expect(button(page, "Apply to 5 jobs")).toBeVisible();
  await button(page, /^Back$/).click();
  await expect(page.getByText("Emil Novak is on leave")).toBeVisible();
  await button(page, "Reassign their day").click();
  await button(page, "Apply to 5 jobs").click();
  await button(page, "Report a breakdown").click();
  await page.getByRole("radio", { name: "Van 1" }).click();
  await button(page, "Apply to 2 jobs").click();
  await expect(page.getByText("Nothing needs attention")).toBeVisible();
  await button(page, /^Back$/).click();
  await expect(block(page, "Farah Aziz", "Boiler 15")).toBeVisible();

  await page.goOnline();
  await expect(button(page, "Synced")).toBeVisible({ timeout: 30_000 });
  const events = await company.list("event");
  expect(events.find(({ type }) => type === "leave")).toMatchObject({
    leaveStatus: "approved",
    assigneeIds: [emil.id],
  });
  expect(events.find(({ title }) => title === "Boiler 2")).toMatchObject({
    assigneeIds: [gus.id],
    resourceIds: [van2.id],
  });
  for (const [technician, jobs] of [
    [farah, 4],
    [gus, 1],
  ]) {
    const phone = await device(technician, { now });
    await expect(button(phone, /^Boiler \d+, \d\d:/)).toHaveCount(jobs);
  }
});

const DRAGS = {
  async mouse(page, from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    await page.mouse.up();
  },
  async touch(page, from, to) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", from);
    for (let step = 1; step <= 8; step++)
      await send("touchMove", {
        x: from.x + ((to.x - from.x) * step) / 8,
        y: from.y + ((to.y - from.y) * step) / 8,
      });
    await send("touchEnd");
  },
};

for (const [pointer, drag] of Object.entries(DRAGS)) {
  test(`a job is moved, resized, undone and refused by ${pointer}`, async ({ company, device }) => {
    const { lead, emil, gus, addJob, van1 } = await arrange(company);
    const { id } = await addJob("Boiler", "09:00", "10:00", emil, { resourceIds: [van1.id] });
    await addJob("Survey", "14:00", "16:00", gus, { resourceIds: [van1.id] });
    const page = await openBoard(device, lead, { hasTouch: pointer === "touch" });
    const home = await block(page, "Emil Novak", "Boiler").boundingBox();
    const survey = await block(page, "Gus Meyer", "Survey").boundingBox();
    const hour = (survey.x - home.x) / 5;
    const farahY = (await row(page, "Farah Aziz").boundingBox()).y + 28;
    const grabAt = (hours) => ({ x: home.x + 20 + hours * hour, y: farahY });

    await drag(page, { x: home.x + 20, y: home.y + 20 }, grabAt(1.3));
    const moved = block(page, "Farah Aziz", "Boiler");
    await expect(moved).toHaveAccessibleName(/10:15–11:15/);
    await expect(page.getByRole("dialog")).toBeHidden();

    const grip = { x: home.x + home.width + 1.25 * hour - 8, y: farahY };
    await drag(page, grip, { ...grip, x: grip.x + hour / 2 });
    await expect(moved).toHaveAccessibleName(/10:15–11:45/);
    await expect(page.getByText(/Farah Aziz · .*11:45/).first()).toBeVisible();
    await button(page, "Undo").click();
    await expect(moved).toHaveAccessibleName(/10:15–11:15/);

    await drag(page, grabAt(1.25), grabAt(5));
    await expect(page.getByText(/Van 1 is already booked/).first()).toBeVisible();
    await expect
      .poll(async () => Math.round((await moved.boundingBox()).x))
      .toBe(Math.round(home.x + 1.25 * hour));
    await expect.poll(() => company.get("event", id)).toMatchObject({ start: at("10:15"), end: at("11:15") });
  });
}

test("on a phone, the board's menu assigns open work to someone free", async ({ company, device }) => {
  const { lead, emil, addJob } = await arrange(company);
  await addJob("Boiler", "08:00", "10:00", emil);
  await addJob("Leak", "08:30", "09:30", null);
  const page = await openBoard(device, lead, { size: "phone", colorScheme: "dark" });
  await expect(button(page, "Needs attention, 1")).toBeVisible();
  await block(page, "Unassigned", "Leak").click();
  await button(page, "Assign").last().click();
  await expect(page.getByRole("radio").last()).toHaveAccessibleName(/Emil Novak.*Busy until 10:00/);
  await page.getByRole("radio", { name: /Farah Aziz.*Free/ }).click();
  await expect(block(page, "Farah Aziz", "Leak")).toBeVisible();
  await page.getByRole("checkbox", { name: "Whole week" }).click();
  await expect(button(page, "Next week")).toBeVisible();
});

test("a booking made from Find a slot, then refused, takes another van in one tap", async ({
  company,
  device,
}) => {
  const { lead, emil, gus, addJob, van1, van2 } = await arrange(company);
  await addJob("Boiler", "08:00", "10:00", emil);
  const page = await openBoard(device, lead, { size: "phone" });
  await expect(block(page, "Emil Novak", "Boiler")).toBeVisible();
  await page.goOffline();
  await button(page, "Plan something for Emil Novak").click();
  await page.getByLabel("Title").fill("Delivery");
  await button(page, "Find a slot").click();
  await page.getByLabel("Add a resource").selectOption({ label: "Any vehicle" });
  await button(page, /10:00–11:00.*Emil Novak, Van 1/).click();
  await button(page, /^Save$/).click();
  await expect(button(page, /^Save$/)).toBeHidden();

  await addJob("Survey", "10:00", "12:00", gus, { resourceIds: [van1.id] });
  await page.goOnline();
  await page.goto("/sync-status");
  await expect(button(page, /Move to .*12:00–13:00/)).toBeVisible({ timeout: 30_000 });
  await button(page, "Use Van 2").click();
  await expect
    .poll(async () => (await company.list("event")).find(({ title }) => title === "Delivery"))
    .toMatchObject({ start: at("10:00"), resourceIds: [van2.id] });
});
