import { screen } from "@testing-library/react-native";
import { textPieces } from "../src/helpers/messages/textPieces";
import { createCompany, press, renderApp, type } from "./support/app";

test("a message written offline is queued, then sent", async () => {
  const company = await createCompany();
  const { lead, members } = await company.addTeam();
  await company.add("conversation", { memberIds: [lead.id, members[0].id], title: "Roof job" }, { as: lead });
  const device = await renderApp(members[0], { path: "messages" });
  device.goOffline();
  await press(/^Roof job/);
  await type("Message", "مرحبا 🔧");
  await press("Send");
  await screen.findByLabelText("Queued");

  device.goOnline();
  await device.sync();
  await screen.findByLabelText("Sent");
  expect(await company.list("message", { as: lead })).toMatchObject([{ body: "مرحبا 🔧", number: 1 }]);
});

test.each([
  ["Call 06 12 34 56 78.", ["tel:0612345678"]],
  ["(415) 555-0100 or example.com", ["tel:4155550100", "https://example.com"]],
  ["https://example.com/?n=0612345678", ["https://example.com/?n=0612345678"]],
  ["Serial 123456789, fitted 02.06.2031", []],
  ["javascript:alert(1) file:///notes <b>bold</b>", []],
])("only web addresses and phone numbers become links in %s", (text, hrefs) => {
  const pieces = textPieces(text);
  expect(pieces.flatMap(({ href }) => href ?? [])).toEqual(hrefs);
  expect(pieces.map((piece) => piece.text).join("")).toBe(text);
});
