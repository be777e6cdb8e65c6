import { expect, test } from "./support/index.js";

const now = "2030-03-13T10:00:00.000Z";
const on = (day, from = "08", to = "09") => ({
  start: `${day}T${from}:00:00.000Z`,
  end: `${day}T${to}:00:00.000Z`,
});
const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const text = (page, words) =>
  page.getByText(words, { exact: typeof words === "string" }).filter({ visible: true });

async function search(page, words) {
  if (!page.url().includes("/search")) await button(page, "Search").click();
  await page.getByRole("searchbox").fill(words);
}

/** A school with a serviced boiler, and a project with two jobs of three done and 12.5 of 40 hours logged. */
async function arrange(company) {
  const {
    lead,
    members: [emil],
  } = await company.addTeam();
  await company.add("customFieldDef", {
    eventType: "appointment",
    key: "bar",
    label: "Pressure",
    kind: "number",
  });
  const school = await company.add("customer", {
    name: "École Pasteur",
    address: "4 rue Haute",
    phone: "01 99 00 12 34",
  });
  const customerId = school.id;
  const boiler = await company.add("resource", {
    kind: "equipment",
    name: "Chaudière Nord",
    serial: "VX_4471",
    location: "Basement",
    customerId,
    nextServiceOn: "2030-03-01",
  });
  const van = await company.add("resource", { kind: "vehicle", name: "Van 7" });
  const project = await company.add("project", {
    name: "Heating refit",
    description: "Margin is thin",
    status: "active",
    plannedHours: 40,
    customerId,
    memberIds: [emil.id],
  });
  const mine = { assigneeIds: [emil.id], projectId: project.id };
  const job = (fields) => company.add("event", { type: "appointment", customerId, ...mine, ...fields });
  const service = { equipmentId: boiler.id, status: "done" };
  await job({
    ...service,
    ...on("2029-03-05"),
    title: "First service",
    notes: "Cleaned the burner",
    customValues: { bar: 1.6 },
  });
  await job({
    ...service,
    ...on("2030-03-04"),
    title: "Leak repair",
    notes: "Replaced the relief valve",
    customValues: { bar: 1.2 },
    resourceIds: [van.id],
  });
  await job({ ...on("2030-03-13", "09", "15"), title: "Fit radiators", resourceIds: [van.id] });
  await company.add("event", { type: "hours", hours: 8, ...mine, ...on("2030-03-04") });
  await company.add("event", { type: "hours", hours: 4.5, ...mine, ...on("2030-03-12") });
  return { lead, emil, school, boiler, van, project };
}

test("offline, a technician types a serial and sees what was done last time", async ({ company, device }) => {
  const { emil } = await arrange(company);
  const page = await device(emil, { now });
  await page.goOffline();

  await search(page, "%");
  await expect(text(page, "Nothing matches")).toBeVisible();
  await search(page, "vx_44");
  await button(page, /Chaudière Nord/).click();
  await expect(text(page, "Service overdue")).toBeVisible();
  await expect(text(page, /Replaced the relief valve|Cleaned the burner/)).toHaveText([
    "Replaced the relief valve",
    "Cleaned the burner",
  ]);
  await expect(page.getByRole("img", { name: "Pressure: 1.6, 1.2" })).toBeVisible();
  await expect(button(page, "Edit")).toHaveCount(0);

  await button(page, /École Pasteur/).click();
  await expect(button(page, /01 99 00 12 34/)).toBeVisible();
  await page.goBack();
  await expect(text(page, "Service overdue")).toBeVisible();
});

test("offline, a lead sees whether a project is on track, and is warned on closing it", async ({
  company,
  device,
}) => {
  const { lead, project } = await arrange(company);
  const page = await device(lead, { now });
  await page.goOffline();

  await search(page, "refit");
  await button(page, /^\W*Heating refit/).click();
  for (const figure of ["On track", "2 of 3", "12.5 of 40 h", "4.5 h"])
    await expect(text(page, figure)).toBeVisible();
  await page.getByRole("tab", { name: "Photos" }).click();
  await expect(text(page, /No photos yet/)).toBeVisible();
  await button(page, "Close project").click();
  await expect(text(page, /1 job is still to come/)).toBeVisible();
  await button(page.getByRole("dialog"), "Close project").click();
  await expect(button(page, "Reopen")).toBeVisible();

  await page.goOnline();
  await expect.poll(async () => (await company.get("project", project.id)).status).toBe("closed");
});

test("on a tablet a van shows beside the list, with who has it and what a breakdown affects", async ({
  company,
  device,
}) => {
  const { lead } = await arrange(company);
  const page = await device(lead, { now, size: "tablet", colorScheme: "dark" });

  await search(page, "van 7");
  await button(page, /^\W*Van 7/).click();
  await expect(text(page, "Free from Wed 13 Mar, 16:00")).toBeVisible();
  await expect(text(page, "Used on 2 days")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await search(page, "");

  await button(page, "Change status").click();
  await button(page.getByRole("dialog"), /Maintenance/).click();
  await expect(text(page, "1 booking is affected")).toBeVisible();
  await expect(button(page, "Swap this resource")).toBeVisible();

  await page.getByRole("tab", { name: "Service due, 1" }).click();
  await button(page, /Chaudière Nord/).click();
  await button(page, "In 12 months").click();
  await expect(text(page, "Tue 4 Mar 2031")).toBeVisible();
  await expect(text(page, "Service overdue")).toHaveCount(0);
});

test("offline, a lead adds a unit and edits it, with errors under their fields", async ({
  company,
  device,
}) => {
  const lead = await company.addUser("lead");
  await company.add("customFieldDef", {
    eventType: "resource",
    key: "make",
    label: "Make",
    kind: "text",
    required: true,
  });
  const page = await device(lead);
  await page.goOffline();

  await search(page, "");
  await button(page, "Add").click();
  await button(page, /New equipment/).click();
  await button(page, "Save").click();
  await expect(page.getByLabel("Name", { exact: true })).toHaveAttribute("aria-invalid", "true");
  await page.getByLabel("Name", { exact: true }).fill("Scissor lift");
  await page.getByLabel("Make").fill("Altura");
  await button(page, "Save").click();
  await button(page, "Edit").click();
  await page.getByLabel("Serial number").fill("SL-9");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(text(page, "SL-9")).toBeVisible();

  await page.goOnline();
  await expect
    .poll(() => company.list("resource"))
    .toMatchObject([{ name: "Scissor lift", serial: "SL-9", customValues: { make: "Altura" } }]);
});

test("a partner gains and loses a project live", async ({ company, device }) => {
  const { project, emil } = await arrange(company);
  const partner = await company.addUser("partner");
  const page = await device(partner, { now });
  await page.goto(`/project/${project.id}`);
  await expect(text(page, "This is no longer available")).toBeVisible();

  await company.update("project", project.id, { memberIds: [emil.id, partner.id] });
  await expect(text(page, "2 of 3")).toBeVisible();
  await expect(text(page, "0 of 40 h")).toBeVisible();
  await expect(text(page, /Hours cover only/)).toBeVisible();
  await expect(button(page, "Manage members")).toHaveCount(0);

  await company.update("project", project.id, { memberIds: [emil.id] });
  await expect(text(page, "This is no longer available")).toBeVisible();
});

test("a customer sees their project and unit, without hours or private readings", async ({
  company,
  device,
}) => {
  const { school } = await arrange(company);
  await company.add("customer", { name: "École Curie" });
  const page = await device(await company.addUser("customer", { customerId: school.id }), { now });

  await search(page, "ecole");
  await expect(text(page, "Customers (1)")).toBeVisible();
  await button(page, /^\W*École Pasteur/).click();
  await button(page, /^\W*Heating refit/).click();
  await expect(text(page, "2 of 3")).toBeVisible();
  await expect(text(page, /Hours logged|Margin is thin|Members/)).toHaveCount(0);

  await button(page, "Back").click();
  await button(page, /^\W*Chaudière Nord/).click();
  await expect(text(page, "Replaced the relief valve")).toBeVisible();
  await expect(text(page, /Pressure|Change status/)).toHaveCount(0);
});

test("an event found by its reading leads to its unit, van, project and customer", async ({
  company,
  device,
}) => {
  const { lead } = await arrange(company);
  const page = await device(lead, { now });
  await search(page, "leak 1.2");
  await button(page, /Leak repair/).click();
  await expect(text(page, "When is the next service of Chaudière Nord?")).toBeVisible();

  const signs = {
    "Chaudière Nord": "VX_4471",
    "Van 7": "Coming two weeks",
    "Heating refit": "2 of 3",
    "École Pasteur": "Installed units",
  };
  for (const [name, sign] of Object.entries(signs)) {
    await button(page, new RegExp(name)).click();
    await expect(text(page, sign)).toBeVisible();
    await button(page, "Back").click();
  }
});

test("offline, a lead adds a member, then a job with a unit created in its picker", async ({
  company,
  device,
}) => {
  const { lead, emil, project, school } = await arrange(company);
  const partner = await company.addUser("partner");
  const page = await device(lead, { now });
  await page.goOffline();
  await page.goto(`/project/${project.id}`);

  await button(page, "Manage members").click();
  await page.getByRole("checkbox", { name: /Test partner/ }).click();
  await button(page, "Done (2)").click();
  await button(page, "Add event").click();
  await page.getByLabel("Title").fill("Commission the pump");
  await button(page, /^Equipment serviced/).click();
  await page.getByRole("searchbox").fill("Heat pump");
  await button(page, /Add “Heat pump”/).click();
  await page.getByLabel("Serial number").fill("HP-1");
  await button(page.getByRole("dialog"), "Add").click();
  await expect(button(page, /: Heat pump/)).toBeVisible();
  await button(page, "Save").click();

  await page.goOnline();
  const savedJob = async () =>
    (await company.list("event")).find(({ title }) => title === "Commission the pump");
  await expect
    .poll(savedJob)
    .toMatchObject({ projectId: project.id, customerId: school.id, address: "4 rue Haute" });
  expect(await company.get("resource", (await savedJob()).equipmentId)).toMatchObject({
    serial: "HP-1",
    customerId: school.id,
  });
  expect((await company.get("project", project.id)).memberIds).toEqual([emil.id, partner.id]);
});
