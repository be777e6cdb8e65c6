import assert from "node:assert/strict";
import { test } from "node:test";
import {
  Directory,
  addMonths,
  awaitsNextService,
  completeRecord,
  matching,
  projectCoverage,
  projectTotals,
  readingSeries,
  resourceUsage,
  searchTextOf,
  serviceStanding,
} from "../src/index.js";

const zone = "Europe/Paris";
const now = "2026-03-30T10:00:00.000Z";
const span = (start, end) => ({ start: `2026-${start}:00.000Z`, end: `2026-${end}:00.000Z` });
const event = (id, type, fields) =>
  completeRecord("event", { id, type, ...span("03-23T08:00", "03-23T10:00"), ...fields });
const totalsOf = (events, plannedHours = 20) =>
  projectTotals({ plannedHours }, events, { now, zone, weekStart: 1 });

test("a project counts each job once, and hours in the company's weeks", () => {
  const totals = totalsOf([
    event("a", "appointment", { status: "done", resourceIds: ["van"], equipmentId: "boiler" }),
    event("b", "mission_report", { status: "done", sourceEventId: "a", slipStatus: "open" }),
    event("c", "mission_report", { status: "done", slipStatus: "signed" }),
    event("d", "appointment", span("04-01T08:00", "04-01T09:00")),
    event("e", "appointment", { status: "cancelled", resourceIds: ["lift"], slipStatus: "open" }),
    event("f", "booking", { resourceIds: ["van", "room"] }),
    event("g", "hours", { hours: 0.1, assigneeIds: ["ana"] }),
    event("h", "hours", { hours: 0.2, assigneeIds: ["ana"] }),
    event("i", "hours", { hours: 7.5, assigneeIds: ["ben"], ...span("03-29T22:30", "03-30T06:00") }),
    event("j", "hours", { hours: 4, assigneeIds: ["ben"], status: "cancelled" }),
  ]);
  assert.deepEqual(
    { ...totals, unsigned: totals.unsigned.map(({ id }) => id) },
    {
      jobCount: 3,
      doneCount: 2,
      lateCount: 0,
      hours: 7.8,
      health: "onTrack",
      byWeek: [
        { key: "2026-03-30", hours: 7.5 },
        { key: "2026-03-23", hours: 0.3 },
      ],
      byPerson: [
        { key: "ben", hours: 7.5 },
        { key: "ana", hours: 0.3 },
      ],
      resourceIds: ["van", "boiler", "room"],
      unsigned: ["b"],
    },
  );
});

test("a project is behind with a late job, and over budget past its planned hours", () => {
  const logged = event("h", "hours", { hours: 8, assigneeIds: ["ana"] });
  assert.equal(totalsOf([]).health, "empty");
  assert.equal(totalsOf([event("a", "appointment")]).health, "behind");
  assert.equal(totalsOf([event("a", "appointment", { status: "done" }), logged], 8).health, "finished");
  assert.equal(totalsOf([logged], 7.5).health, "overBudget");
});

test("only an admin is sure to see every hour of a project", () => {
  const coverage = (role) => projectCoverage({ id: "me", role }, { memberIds: ["me"] });
  assert.deepEqual(coverage("admin"), { jobs: true, hours: true });
  assert.deepEqual(coverage("lead"), { jobs: true, hours: false });
  assert.deepEqual(coverage("partner"), { jobs: true, hours: false });
  assert.deepEqual(coverage("employee"), { jobs: false, hours: false });
});

test("a resource is free after back-to-back bookings, and its use stops at now", () => {
  const reservations = [
    { id: "straddles", ...span("02-28T21:00", "03-01T01:00") },
    { id: "shortDay", ...span("03-28T23:00", "03-29T22:00") },
    { id: "current", ...span("03-30T08:00", "03-30T11:00") },
    { id: "follows", ...span("03-30T11:00", "03-30T13:00") },
    { id: "overnight", ...span("03-31T20:00", "04-01T01:00") },
  ];
  const usage = resourceUsage(reservations, now, zone);
  assert.equal(usage.current.id, "current");
  assert.equal(usage.freeAt, "2026-03-30T13:00:00.000Z");
  assert.equal(usage.next.start, "2026-03-31T20:00:00.000Z");
  assert.equal(usage.hoursUsed, 2 + 23 + 2);
  assert.equal(usage.daysUsed, 3);
  assert.deepEqual(
    usage.outlook.map(({ hours }) => hours),
    [5, 2, 3, ...Array(11).fill(0)],
  );
});

test("a service is due within 30 days, and a finished one asks for the next", () => {
  const standing = (nextServiceOn, status) => serviceStanding({ nextServiceOn, status }, "2026-03-30");
  assert.deepEqual(
    ["2026-03-29", "2026-03-30", "2026-04-29", "2026-04-30", null].map((day) => standing(day)),
    ["overdue", "due", "due", null, null],
  );
  assert.equal(standing("2026-03-29", "retired"), null);
  const done = event("a", "appointment", { status: "done" });
  assert.equal(awaitsNextService({ nextServiceOn: "2026-04-01" }, done, zone), true);
  assert.equal(awaitsNextService({ nextServiceOn: "2026-09-23" }, done, zone), false);
  assert.equal(addMonths("2026-08-31", 6), "2027-02-28");
});

test("readings run oldest first, and zero is a reading", () => {
  const def = (key) => ["customFieldDef", { id: key, key, label: key, eventType: "appointment" }];
  const services = [
    event("b", "appointment", { customValues: { bar: 0, once: 5 }, start: now }),
    event("a", "appointment", { customValues: { bar: 1.4 } }),
  ];
  const series = readingSeries(services, new Directory([def("bar"), def("once")]));
  assert.deepEqual(
    series.map(({ key, points }) => [key, points.map(({ value }) => value)]),
    [["bar", [1.4, 0]]],
  );
});

test("search ignores case and accents, and takes wildcards and quotes as text", () => {
  const entries = [
    { name: "Chaudière", serial: "VX_100", customValues: { make: "O'Neil", leased: true } },
    { name: "Pump 100%", serial: "VXA100" },
  ].map((record) => ({ name: record.name, text: searchTextOf(record) }));
  const found = (query) => matching(entries, query).map(({ name }) => name);
  for (const query of ["CHAUDIERE", "vx_", "o'neil chaud"]) assert.deepEqual(found(query), ["Chaudière"]);
  assert.deepEqual(found("%"), ["Pump 100%"]);
  assert.deepEqual(found("true"), []);
});
