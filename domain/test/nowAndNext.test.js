import assert from "node:assert/strict";
import { test } from "node:test";
import { instantAt, nowAndNext } from "../src/index.js";

const ZONE = "Pacific/Auckland";
const at = (time, day = "2025-06-04") => instantAt(day, time, ZONE);
const job = (id, from, to, { day, ...fields } = {}) => ({
  id,
  type: "appointment",
  status: "planned",
  start: at(from, day),
  end: at(to, day),
  ...fields,
});

function idsAt(time, events) {
  const { current, next } = nowAndNext(events, at(time), ZONE);
  return [current?.id, next?.id];
}

test("next is the first open work that starts later on the company's today", () => {
  const events = [
    job("tomorrow", "08:00", "09:00", { day: "2025-06-05" }),
    job("afternoon", "14:00", "15:00"),
    job("done", "10:00", "11:00", { status: "done" }),
    job("cancelled", "10:00", "11:00", { status: "cancelled" }),
    job("leave", "10:00", "11:00", { type: "leave" }),
  ];
  assert.deepEqual(idsAt("09:00", events), [undefined, "afternoon"]);
  assert.deepEqual(idsAt("14:00", events), ["afternoon", undefined]);
});

test("now prefers the started job, then the one whose time it is, then today's undone one", () => {
  const started = job("started", "15:00", "16:00", { day: "2025-06-03", status: "in_progress" });
  const forgotten = job("forgotten", "15:00", "16:00", { day: "2025-06-03" });
  const [due, late] = [job("due", "07:00", "12:00"), job("late", "08:00", "09:00")];
  assert.equal(idsAt("10:00", [started, due, late])[0], "started");
  assert.equal(idsAt("10:00", [due, late])[0], "due");
  assert.equal(idsAt("10:00", [forgotten, late])[0], "late");
  assert.equal(idsAt("10:00", [forgotten])[0], undefined);
});

test("a job started early is not also the next one", () => {
  const events = [job("early", "10:00", "11:00", { status: "in_progress" }), job("after", "12:00", "13:00")];
  assert.deepEqual(idsAt("09:30", events), ["early", "after"]);
});
