import { randomUUID } from "node:crypto";
import { expect, tab, test } from "./support/index.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const composer = (page) => page.getByRole("textbox", { name: "Message", exact: true });
const message = (page, text) =>
  page.getByTestId("message").filter({ has: page.getByText(text, { exact: true }) });
const card = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) });

async function send(page, text) {
  await composer(page).fill(text);
  await button(page, "Send").click();
}

async function swipeRight(page, target) {
  await expect(target).toBeInViewport();
  const { y, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, x) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: x ? [{ x, y: y + height / 2 }] : [] });
  await touch("touchStart", 140);
  for (let x = 160; x <= 280; x += 20) await touch("touchMove", x);
  await touch("touchEnd");
}

test("acceptance 11: a message sent offline is queued, survives a reload and is delivered", async ({
  company,
  device,
}) => {
  const { lead, members } = await company.addTeam();
  const [phone, office] = await Promise.all([device(members[0]), device(lead, { size: "tablet" })]);
  await phone.goOffline();
  await tab(phone, "Messages").click();
  await button(phone, "New conversation").click();
  await phone.getByRole("checkbox", { name: "Lena Ortiz" }).click();
  await button(phone, "Start conversation").click();
  await expect(button(phone, "Send")).toBeDisabled();
  const text = "No signal here 🔧";
  await send(phone, text);
  await expect(message(phone, text).getByRole("img", { name: "Queued" })).toBeVisible();
  await composer(phone).fill("x".repeat(4001));
  await expect(phone.getByText("Too long by 1 character.")).toBeVisible();
  await expect(button(phone, "Send")).toBeDisabled();

  await phone.reload();
  await expect(message(phone, text).getByRole("img", { name: "Queued" })).toBeVisible();
  await phone.goOnline();
  await expect(message(phone, text).getByRole("img", { name: "Sent" })).toBeVisible();

  await expect(tab(office, "Messages")).toHaveAccessibleName("Messages, 1");
  await office.getByText(text).click();
  await expect(message(office, text)).toHaveCount(1);
  await expect(tab(office, "Messages")).toHaveAccessibleName("Messages");
  await expect(message(phone, text).getByRole("img", { name: "Seen" })).toBeVisible();

  await button(message(office, text), "Message actions").click();
  await button(office, "Reply").click();
  await composer(office).fill("Call +33 6 12 34 56 78 or see example.com/manual, not javascript:alert(1)");
  await composer(office).press("Enter");
  await expect(phone.getByRole("link")).toHaveText(["+33 6 12 34 56 78", "example.com/manual"]);
  await expect(phone.getByRole("button", { name: `Go to the message from You: ${text}` })).toBeVisible();
});

test("a long group thread opens at what is unread or found, and can be managed", async ({
  company,
  device,
}) => {
  const { lead, members } = await company.addTeam();
  const partner = await company.addUser("partner", { displayName: "Paula Reyes" });
  const memberIds = [lead.id, members[0].id, partner.id];
  const { id: conversationId } = await company.add(
    "conversation",
    { memberIds, title: "Roof job" },
    { as: lead },
  );
  const now = new Date().toISOString();
  const changes = Array.from({ length: 200 }, (_, index) => ({
    changeId: randomUUID(),
    entity: "message",
    id: randomUUID(),
    op: "upsert",
    baseVersion: 0,
    createdAt: now,
    fields: { conversationId, body: `Note ${index + 1}.` },
  }));
  await company.request("POST", "/sync/push", { body: { sentAt: now, changes }, as: lead });
  const page = await device(members[0], { colorScheme: "dark", hasTouch: true, isMobile: true });
  await tab(page, "Messages").click();
  await expect(card(page, "Roof job, Partner")).toBeVisible();
  await card(page, "Roof job").click();
  await expect(page.getByText("New messages")).toBeInViewport();
  await expect(page.getByText("Outside the company: Paula Reyes")).toBeVisible();
  await button(page, "Go to the newest message").click();
  await expect(message(page, "Note 200.")).toBeInViewport();
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(message(page, "Note 130.")).toBeAttached({ timeout: 500 });
  }).toPass();
  await button(page, "Go to the newest message").click();
  await swipeRight(page, message(page, "Note 200."));
  await button(page, "Cancel reply").click();
  await message(page, "Note 200.").getByText("Note 200.").click({ delay: 900 });
  await button(page, "Reply").click();
  await composer(page).fill("Half a thought");
  await button(page, "Back").click();
  await expect(page.getByText("Draft: Half a thought")).toBeVisible();

  await page.getByRole("searchbox").fill("NOTE 107");
  await page.getByRole("button", { name: /Note 107/ }).click();
  await expect(message(page, "Note 107.")).toBeInViewport();
  await expect(composer(page)).toHaveValue("Half a thought");

  await button(page, "Group details").click();
  await page.getByLabel("Group name").fill("Roof and gutters");
  await button(page, "Rename").click();
  await button(page, "Add people").click();
  await page.getByRole("checkbox").click();
  await button(page, "Add").click();
  await button(page, "Leave group").click();
  await button(page.getByRole("dialog").last(), "Leave group").click();
  await expect(tab(page, "Messages")).toBeVisible();
  await expect
    .poll(() => company.get("conversation", conversationId, { as: lead }))
    .toMatchObject({ title: "Roof and gutters", memberIds: [lead.id, partner.id, company.admin.id] });
});

test("a job's crew can be messaged, and a shared card shows only to those who may see the job", async ({
  company,
  device,
}) => {
  const { lead, members } = await company.addTeam();
  const partner = await company.addUser("partner", { displayName: "Paula Reyes" });
  const job = await company.add("event", {
    type: "appointment",
    title: "Boiler service",
    start: "2031-06-02T07:00:00.000Z",
    end: "2031-06-02T08:00:00.000Z",
    assigneeIds: [members[0].id],
  });
  const [office, outside] = await Promise.all([device(lead), device(partner)]);
  await office.goto(`/events/${job.id}`);
  for (const name of ["Paula Reyes", "Emil Novak"]) {
    await office.getByRole("button", { name: "Share in a message" }).click();
    await office.getByRole("radio", { name }).click();
  }
  await tab(outside, "Messages").click();
  await card(outside, "Lena Ortiz").click();
  await expect(outside.getByText("Not available to you")).toBeVisible();
  await expect(outside.getByText("Boiler service")).toHaveCount(0);

  await office.getByRole("button", { name: "Message the crew" }).click();
  await expect(office.getByText("2 members")).toBeVisible();
  await send(office, "Bring the ladder");
  await expect(message(office, "Bring the ladder").getByRole("img", { name: "Sent" })).toBeVisible();
  await button(office, "Back").click();
  await office.getByRole("button", { name: "Message the crew" }).click();
  await expect(message(office, "Bring the ladder")).toBeVisible();

  await office.goto("/messages");
  await card(office, "Emil Novak").click();
  await expect(office.getByTestId("message").getByRole("button", { name: "Boiler service" })).toBeVisible();
});

test("a refused message says why, and can be retried or deleted", async ({ company, device }) => {
  const page = await device(company.admin);
  await company.addUser("employee", { displayName: "Emil Novak" });
  await tab(page, "Messages").click();
  await button(page, "New conversation").click();
  await page.getByRole("checkbox", { name: "Emil Novak" }).click();
  await page.goOffline();
  await button(page, "Start conversation").click();
  await send(page, "First");
  await send(page, "Second");
  await expect(message(page, "Second")).toBeVisible();
  // An empty message is one that the server refuses.
  await page.route("**/sync/push", (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        .replace(/"body":"\w+"/g, '"body":""'),
    }),
  );
  await page.goOnline();
  await expect(page.getByTestId("message").getByRole("alert")).toHaveCount(2);
  await page.unroute("**/sync/push");

  await button(message(page, "First"), "Retry").click();
  await expect(message(page, "First").getByRole("img", { name: "Sent", exact: true })).toBeVisible();
  await button(message(page, "Second"), "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByTestId("message")).toHaveCount(1);
});
