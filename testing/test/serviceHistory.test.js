import assert from "node:assert/strict";
import { test } from "node:test";
import { readServiceHistory } from "@fieldplan/replica";
import { companyFor, jobFor, saved, spanOn } from "../src/index.js";

test("a unit's history lists finished work once, and others' work only when it is shared", async (t) => {
  const company = await companyFor(t);
  const { employee } = await company.team();
  const unit = await company.add("resource", { kind: "equipment", name: "Boiler" });
  const job = (title, day, fields) =>
    company.add("event", {
      ...jobFor(employee),
      ...spanOn(day, "09:00", "10:00"),
      title,
      status: "done",
      equipmentId: unit.id,
      ...fields,
    });
  await job("Mine", "2031-06-02");
  await job("Another team's", "2031-06-03", { assigneeIds: [] });
  await job("Not done", "2031-06-04", { status: "planned" });
  await job("Only used it", "2031-06-05", { equipmentId: null, resourceIds: [unit.id] });
  const phone = await company.device(employee);
  const history = async (limit) =>
    (await phone.read(readServiceHistory, unit.id, limit)).map(({ title, summaryOnly = false }) => [
      title,
      summaryOnly,
    ]);
  assert.deepEqual(await history(10), [["Mine", false]]);

  const office = await company.device(company.admin);
  saved(await office.save("company", phone.status.company.id, { shareServiceHistory: true }));
  await office.sync();
  await phone.sync();
  assert.deepEqual(await history(10), [
    ["Another team's", true],
    ["Mine", false],
  ]);
  assert.deepEqual(await history(1), [["Another team's", true]]);
});
