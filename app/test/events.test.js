import { signingOf } from "@fieldplan/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { createCompany, press, renderApp, type } from "./support/app";

const MORNING = { start: "2031-06-02T07:00:00.000Z", end: "2031-06-02T08:00:00.000Z" };
const newEvent = (prefill) =>
  `event-editor?prefill=${encodeURIComponent(JSON.stringify({ ...MORNING, ...prefill }))}`;
const button = (name) => screen.queryByRole("button", { name });

async function companyWith(role) {
  const company = await createCompany();
  const user = await company.addUser(role);
  const addJob = (fields) =>
    company.add("event", {
      type: "appointment",
      title: "Boiler service",
      ...MORNING,
      assigneeIds: [user.id],
      ...fields,
    });
  return { company, user, addJob };
}

async function saveAndSync(device, label = "Save") {
  await press(label);
  await waitFor(() => expect(screen.queryByLabelText("Notes")).toBeNull());
  await device.sync();
}

test("Save shows every error at once, and a draft survives a restart", async () => {
  const { company, user } = await companyWith("employee");
  await company.add("customFieldDef", {
    eventType: "appointment",
    key: "bar",
    label: "Pressure",
    kind: "number",
    required: true,
  });
  const device = await renderApp(user, { path: newEvent() });
  await type("Notes", "Side door");
  await press("Save");
  await screen.findByText("This is required.");
  await screen.findByText("Pressure is required.");

  await type("Title", "Leak");
  expect(screen.queryByText("This is required.")).toBeNull();
  await type("Pressure", "1,5");
  await waitFor(async () =>
    expect([...(await device.replica.drafts("event/")).values()][0].fields.customValues).toEqual({
      bar: 1.5,
    }),
  );
  await device.restart();

  await screen.findByDisplayValue("Side door");
  await saveAndSync(device);
  expect(await company.list("event")).toMatchObject([
    { title: "Leak", notes: "Side door", assigneeIds: [user.id], customValues: { bar: 1.5 } },
  ]);
  expect((await device.replica.drafts("event/")).size).toBe(0);
});

test("an edit keeps what someone else changed while the form was open", async () => {
  const { company, user, addJob } = await companyWith("employee");
  const { id } = await addJob();
  const device = await renderApp(user, { path: `event-editor?id=${id}` });
  await type("Notes", "Valve replaced");
  await company.update("event", id, { title: "Renamed by the office" });
  await device.sync();

  await saveAndSync(device);
  expect(await company.get("event", id)).toMatchObject({
    title: "Renamed by the office",
    notes: "Valve replaced",
  });
});

test("a customer gets a short form, and sends a request", async () => {
  const { company, user } = await companyWith("customer");
  const device = await renderApp(user, { path: newEvent({ assigneeIds: [user.id] }) });
  await type("Title", "No hot water");
  expect(screen.queryByLabelText(/^(Type|Assignees|Resources|Internal notes|Repeat)/)).toBeNull();

  await saveAndSync(device, "Send request");
  expect(await company.list("event")).toMatchObject([
    { type: "appointment", customerId: user.customerId, assigneeIds: [] },
  ]);
});

test("hours start from the length of their span", async () => {
  const { company, user } = await companyWith("partner");
  const device = await renderApp(user, {
    path: newEvent({ type: "hours", end: "2031-06-02T09:30:00.000Z" }),
  });
  await screen.findByDisplayValue("2.5");
  await saveAndSync(device);
  expect(await company.list("event")).toMatchObject([{ type: "hours", hours: 2.5, assigneeIds: [user.id] }]);
});

test("a booking that couldn't sync is edited and sent again", async () => {
  const { company, user, addJob } = await companyWith("lead");
  const van = await company.add("resource", { kind: "vehicle", name: "Van 7" });
  const { id } = await addJob();
  const device = await renderApp(user, { path: `events/${id}` });
  device.goOffline();
  await device.save("event", id, { resourceIds: [van.id], notes: "Typed offline" });
  const rival = await addJob({ title: "First to sync", resourceIds: [van.id] });
  device.goOnline();

  await press("Edit and retry");
  await screen.findByDisplayValue("Typed offline");
  await company.remove("event", rival.id);
  await device.sync();
  await saveAndSync(device);
  expect(await company.get("event", id)).toMatchObject({ resourceIds: [van.id], notes: "Typed offline" });
  expect(await device.replica.refusals()).toEqual([]);
});

test("an assignee starts and finishes a job, but cannot delete it", async () => {
  const { company, user, addJob } = await companyWith("employee");
  const { id } = await addJob();
  const device = await renderApp(user, { path: `events/${id}` });
  await press("Start");
  await screen.findByText("In progress");
  await press("Mark done");
  await waitFor(() => expect(button("Mark done")).toBeNull());
  await device.sync();
  expect((await company.get("event", id)).status).toBe("done");
  await screen.findByText("Status: In progress → Done");

  await press("More");
  await screen.findByText("Duplicate");
  expect(button("Delete")).toBeNull();
});

test("a signed event shows what the customer saw, read-only", async () => {
  const { company, user, addJob } = await companyWith("lead");
  const seen = await addJob({ type: "mission_report", notes: "As signed" });
  await company.update("event", seen.id, { notes: "Edited meanwhile" });
  await company.update(
    "event",
    seen.id,
    signingOf(seen, { signerName: "A. Client", signedAt: seen.end, attachmentId: "signature" }),
  );
  await renderApp(user, { path: `events/${seen.id}` });
  await screen.findByText("As signed");
  expect(screen.queryByText("Edited meanwhile")).toBeNull();

  await press("Edit");
  expect(await screen.findByLabelText("Notes")).toHaveProp("readOnly", true);
  expect(screen.getByLabelText("Internal notes")).not.toHaveProp("readOnly", true);
});
