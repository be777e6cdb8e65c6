import { expect, tab, test } from "./support/index.js";

const ADDRESS = "12 Rue de l'Église & Fils #3";
const NOW = new Date("2031-06-02T06:00:00Z");

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function addJob(company, fields) {
  const employee = await company.addUser("employee", { displayName: "Emil Novak" });
  const job = await company.add("event", {
    type: "appointment",
    title: "Boiler service",
    start: "2031-06-02T07:00:00.000Z",
    end: "2031-06-02T09:30:00.000Z",
    assigneeIds: [employee.id],
    address: ADDRESS,
    notes: "Valve <b>replaced</b>",
    internalNotes: "Slow payer",
    ...fields,
  });
  return { employee, job };
}

async function openJob(device, user, job, options) {
  const page = await device(user, { permissions: ["camera"], ...options });
  await page.goto(`/events/${job.id}`);
  await expect(page.getByRole("heading", { name: "Photos" })).toBeVisible();
  return page;
}

async function draw(page) {
  const { x, y } = await page.getByRole("img", { name: "Signature pad" }).boundingBox();
  await page.mouse.move(x + 30, y + 70);
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 20, { steps: 3 });
  await page.mouse.move(x + 220, y + 90, { steps: 3 });
  await page.mouse.up();
}

async function jpegOf(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      Object.assign(canvas.getContext("2d"), { fillStyle: "teal" }).fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

/** Adds an EXIF block whose only tag is orientation 6: a phone held upright. */
function heldUpright(jpeg) {
  const exif = [
    "ffe10022",
    "457869660000",
    "4d4d002a00000008",
    "0001",
    "011200030000000100060000",
    "00000000",
  ];
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif.join(""), "hex"), jpeg.subarray(2)]);
}

async function takePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Take photo").click();
  await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

const sizeOf = (locator) =>
  locator.locator("img").evaluate((image) => [image.naturalWidth, image.naturalHeight]);

test("acceptance 7: a confirmed signature signs the slip and makes its fields read-only", async ({
  company,
  device,
}) => {
  const { employee, job } = await addJob(company);
  const page = await openJob(device, employee, job);
  await button(page, "Open slip").click();
  await button(page, "Get signature").click();
  await expect(page.getByText("Slow payer").filter({ visible: true })).toHaveCount(0);

  await draw(page);
  await button(page, "Clear").click();
  await button(page, "Confirm").click();
  await expect(page.getByText("Enter the signer's name.")).toBeVisible();
  await expect(page.getByText("Sign in the box first.")).toBeVisible();
  await page.getByLabel("Signer's name").fill("Ada Byron");
  await draw(page);
  await button(page, "Confirm").click();

  await expect(page.getByText(/^Signed by Ada Byron/)).toBeVisible();
  await expect
    .poll(() => company.list("attachment"))
    .toMatchObject([{ kind: "signature", contentType: "image/png" }]);
  expect((await company.get("event", job.id)).slipStatus).toBe("signed");
  await button(page, "Edit").click();
  await expect(page.getByRole("textbox", { name: "Title" })).not.toBeEditable();
  await expect(page.getByRole("textbox", { name: "Notes", exact: true })).not.toBeEditable();

  const office = await openJob(device, company.admin, job, { size: "tablet", colorScheme: "dark" });
  await office.evaluate(() => {
    const keepPage = ({ target }) =>
      (target.contentWindow.print = () => (window.printed = target.contentDocument.body.innerText));
    document.addEventListener("load", (event) => event.target.srcdoc && keepPage(event), true);
  });
  await button(office, "Print or share PDF").click();
  await expect.poll(() => office.evaluate(() => window.printed)).toContain("Valve <b>replaced</b>");
  await button(office, "Reopen slip").click();
  await button(office.getByRole("dialog").last(), "Reopen slip").click();
  await expect.poll(() => company.list("attachment")).toEqual([]);
});

test("acceptance 10: Navigate offers navigation apps with the destination set", async ({
  company,
  device,
}) => {
  const { employee } = await addJob(company);
  const page = await device(employee, { now: NOW });
  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(page, "Navigate").click();
  await expect(button(page, "Copy address")).toBeVisible();
  await button(page, "Google Maps").click();
  expect(new URL(await page.evaluate(() => window.opened)).searchParams.get("destination")).toBe(ADDRESS);

  await company.add("customer", { name: "Église", address: ADDRESS.toUpperCase(), lat: 45.76, lng: 4.83 });
  await button(page, "Navigate").click();
  await button(page, "Waze").click();
  expect(new URL(await page.evaluate(() => window.opened)).searchParams.get("ll")).toBe("45.76,4.83");
});

test("acceptance 12: a refused camera is explained, with a way to its settings", async ({
  company,
  device,
}) => {
  const { employee, job } = await addJob(company, { address: null });
  const page = await openJob(device, employee, job, { permissions: [] });
  await expect(button(page, "No location")).toBeDisabled();
  await button(page, "Take photo").click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await button(page, "Open settings").click();
  await expect(page.getByText("set Camera to Allow")).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Mark done").click();
  await expect.poll(async () => (await company.get("event", job.id)).status).toBe("done");
});

test("photos are upright, at most 2048 px, never enlarged, and can be cleared", async ({
  company,
  device,
}) => {
  const { employee, job } = await addJob(company);
  const page = await openJob(device, employee, job);
  await takePhoto(page, Buffer.from("not a picture"));
  await expect(page.getByText("The photo was not saved")).toBeVisible();
  await takePhoto(page, heldUpright(await jpegOf(page, 4032, 3024)));
  await expect.poll(() => sizeOf(button(page, "Photo 1 of 1")), { timeout: 60_000 }).toEqual([1536, 2048]);
  await takePhoto(page, await jpegOf(page, 800, 600));
  await expect.poll(() => sizeOf(button(page, "Photo 2 of 2"))).toEqual([800, 600]);

  const office = await openJob(device, company.admin, job);
  await expect.poll(() => sizeOf(button(office, "Photo 2 of 2"))).toEqual([800, 600]);
  await button(office, "Photo 1 of 2").click();
  await button(office, "Next photo").click();
  await expect(office.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  await office.goto("/");
  await tab(office, "Settings").click();
  await office.getByRole("button", { name: /^Clear downloaded photos/ }).click();
  await button(office, "Clear").click();
  await expect(office.getByText("Photos and signatures take 0 MB")).toBeVisible();
});

test("a day offline is recovered whole after the office deleted the job", async ({ company, device }) => {
  const { employee, job } = await addJob(company, { slipStatus: "open" });
  const page = await openJob(device, employee, job);
  await page.goOffline();
  await button(page, "Edit").click();
  await page.getByRole("textbox", { name: "Notes", exact: true }).fill("Pump bled");
  await button(page, "Save").click();
  await takePhoto(page, await jpegOf(page, 800, 600));
  await expect(button(page, "Photo 1 of 1")).toContainText("Waiting");
  await page.reload();
  await button(page, "Get signature").click();
  await page.getByLabel("Signer's name").fill("Ada Byron");
  await draw(page);
  await button(page, "Confirm").click();
  await button(page, "Log hours").click();
  await button(page, "Save").click();
  await expect(page.getByText("2.5 h · Emil Novak")).toBeVisible();
  await page.goto("/sync-status");

  await company.remove("event", job.id);
  await page.goOnline();
  await button(page, "Save as new report").click();
  await expect.poll(() => company.list("attachment")).toHaveLength(2);
  const events = await company.list("event");
  const report = events.find(({ type }) => type === "mission_report");
  expect(report).toMatchObject({ notes: "Pump bled", slip: { signerName: "Ada Byron" } });
  expect(events.find(({ type }) => type === "hours")).toMatchObject({ hours: 2.5, sourceEventId: job.id });
  expect((await company.list("attachment")).map(({ eventId }) => eventId)).toEqual([report.id, report.id]);
});
