import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  Occupancy,
  addMinutes,
  attentionItems,
  daysFrom,
  findSlots,
  handedOver,
  hoursShown,
  instantAt,
  loadOf,
  movedByDays,
  movedByMinutes,
  namedNeed,
  overlaps,
  personAvailability,
  planReassignment,
  planSwap,
  resizedByMinutes,
  resourceAvailability,
  spanOfDays,
  stackInLanes,
  timeOf,
  waysOut,
  weekdayOf,
  workingSpansOf,
} from "../src/index.js";

const zone = "Europe/Paris";
const company = { timezone: zone, workdays: [1, 2, 3, 4, 5], workdayStart: "08:00", workdayEnd: "18:00" };
const MONDAY = "2027-03-22";
const SEEDED = { seed: 4, numRuns: 40 };

const at = (time, day = MONDAY) => instantAt(day, time, zone);
const between = (from, to) => ({ start: at(from), end: at(to) });
const job = (id, span, fields) => ({
  id,
  type: "appointment",
  status: "planned",
  assigneeIds: [],
  resourceIds: [],
  ...span,
  ...fields,
});
const leaveOf = (id, leaveStatus = "approved") =>
  job(`leave-${id}`, spanOfDays(MONDAY, 1, zone), { type: "leave", leaveStatus, assigneeIds: [id] });
const person = (id, fields) => ({ id, role: "employee", teamId: "north", skills: [], ...fields });
const van = (id, fields) => ({ id, kind: "vehicle", status: "available", ...fields });
const picksOf = (plan) => plan.map(({ replacementId }) => replacementId);

test("a person is free, busy until their run of jobs ends, on leave or short of a skill", () => {
  const first = job("a", between("09:00", "10:00"), { assigneeIds: ["ana"] });
  const occupancy = new Occupancy(
    [first, job("b", between("10:00", "12:00"), { assigneeIds: ["ana"] }), leaveOf("cy", "pending")],
    [{ id: "hidden", ...spanOfDays(MONDAY, 1, zone), resourceIds: [], userId: "bo" }],
  );
  const stateOf = (who, span) => personAvailability(who, span, occupancy).state;
  const early = between("09:00", "09:30");
  assert.equal(personAvailability(person("ana"), early, occupancy).until, at("12:00"));
  assert.equal(stateOf(person("ana"), between("12:00", "13:00")), "free");
  assert.equal(stateOf(person("ana"), first), "free");
  assert.equal(stateOf(person("bo"), early), "leave");
  assert.equal(stateOf(person("cy"), early), "pendingLeave");
  assert.equal(stateOf(person("di"), { ...early, requiredSkills: ["Gas"] }), "unskilled");
  assert.equal(stateOf(person("di", { skills: ["gas"] }), { ...early, requiredSkills: ["Gas"] }), "free");
});

test("reports and cancelled jobs hold no resource, and maintenance always does", () => {
  const span = between("09:00", "10:00");
  const occupancy = new Occupancy([
    job("a", span, { resourceIds: ["v"], status: "cancelled" }),
    job("b", span, { resourceIds: ["v"], type: "mission_report" }),
  ]);
  assert.equal(resourceAvailability(van("v"), span, occupancy).state, "free");
  assert.equal(
    resourceAvailability(van("v", { status: "maintenance" }), span, occupancy).state,
    "maintenance",
  );
});

const HOLDERS = ["a", "b", "c", "d", "v", "w"];
const anyJobs = (latestStart, longest) =>
  fc
    .array(fc.tuple(fc.constantFrom(...HOLDERS), fc.nat(latestStart), fc.integer({ min: 1, max: longest })), {
      maxLength: 40,
      size: "max",
    })
    .map((all) =>
      all.map(([holder, offset, minutes], index) => {
        const start = addMinutes(at("06:00"), offset);
        return job(`j${index}`, { start, end: addMinutes(start, minutes) }, { assigneeIds: [holder] });
      }),
    );

test("Find a slot agrees with trying every quarter hour, across a clock change", () => {
  const quarters = Array.from({ length: 28 * 96 }, (_, index) => addMinutes(at("00:00"), index * 15));
  const hours = daysFrom(MONDAY, 28)
    .filter((day) => weekdayOf(day) % 6 !== 0)
    .map((day) => ({ start: at("08:00", day), end: at("18:00", day) }));
  const search = (jobs, minutes, count, delay) => {
    const from = addMinutes(at("00:00"), delay);
    const needs = [namedNeed("a"), { ids: ["b", "c", "d"], count }, { ids: ["v", "w"], count: 1 }];
    const isFree = (span) => (id) =>
      !jobs.some((other) => other.assigneeIds[0] === id && overlaps(other, span));
    const expected = [];
    for (const start of quarters) {
      const span = { start, end: addMinutes(start, minutes) };
      if (expected.length === 8) break;
      if (start < from || expected.some((slot) => overlaps(slot, span))) continue;
      if (!hours.some((day) => day.start <= start && span.end <= day.end)) continue;
      const picks = needs.map((need) => need.ids.filter(isFree(span)).slice(0, need.count));
      if (picks.every((ids, index) => ids.length === needs[index].count)) expected.push({ ...span, picks });
    }
    assert.deepEqual(
      findSlots({ minutes, from, needs, company, occupancy: new Occupancy(jobs) }).slots,
      expected,
    );
  };
  fc.assert(
    fc.property(
      anyJobs(14_000, 3000),
      fc.integer({ min: 1, max: 600 }),
      fc.integer({ min: 1, max: 3 }),
      fc.nat(1439),
      search,
    ),
    SEEDED,
  );
});

test("an impossible search says what stands in the way", () => {
  const away = (id, day, days) => job(id, spanOfDays(day, days, zone), { assigneeIds: [id] });
  const occupancy = new Occupancy([
    away("a", MONDAY, 40),
    away("b", MONDAY, 14),
    away("c", "2027-04-05", 20),
  ]);
  const obstacle = (minutes, ...needs) =>
    findSlots({ minutes, needs, from: at("08:00"), company, occupancy }).obstacle;
  assert.equal(obstacle(null).reason, "noLength");
  assert.equal(obstacle(601).reason, "tooLong");
  assert.equal(obstacle(60, { ids: ["b"], count: 2 }).reason, "tooFew");
  assert.deepEqual(obstacle(60, namedNeed("b"), namedNeed("a")), {
    reason: "neverFree",
    need: namedNeed("a"),
  });
  assert.equal(obstacle(60, namedNeed("b"), namedNeed("c")).reason, "neverTogether");
});

test("a reassignment prefers a qualified teammate, and plans around the planner's own picks", () => {
  const jobs = ["x", "y"].map((id) =>
    job(id, between("09:00", "10:00"), { assigneeIds: ["ana"], requiredSkills: ["gas"] }),
  );
  const people = [
    person("ana"),
    person("far", { teamId: "south", skills: ["gas"] }),
    person("new"),
    person("mate", { skills: ["gas"] }),
  ];
  const plan = (choices) =>
    picksOf(planReassignment({ person: people[0], jobs, people, choices, occupancy: new Occupancy(jobs) }));
  assert.deepEqual(plan(), ["mate", "far"]);
  assert.deepEqual(plan({ y: "mate" }), ["far", "mate"]);
  assert.deepEqual(plan({ x: null }), [null, "mate"]);
});

test("a reassignment never books anyone twice, and gives up only when nobody is free", () => {
  const people = HOLDERS.map((id) => person(id));
  const check = (all) => {
    const jobs = all.filter(({ assigneeIds }) => assigneeIds[0] === "a");
    const plan = planReassignment({ person: people[0], jobs, people, occupancy: new Occupancy(all) });
    const after = [...all, ...plan.map((step) => ({ ...step.job, assigneeIds: [step.replacementId] }))];
    const isBusy = (id, span) =>
      after.some((other) => other.id !== span.id && other.assigneeIds[0] === id && overlaps(other, span));
    for (const step of plan)
      assert.ok(
        step.replacementId
          ? !isBusy(step.replacementId, step.job)
          : HOLDERS.slice(1).every((id) => isBusy(id, step.job)),
      );
  };
  fc.assert(fc.property(anyJobs(720, 200), check), SEEDED);
});

test("a swap and a way out offer only a free resource of the same kind", () => {
  const resources = [
    van("v"),
    van("room", { kind: "room" }),
    van("broken", { status: "maintenance" }),
    van("w"),
  ];
  const jobs = [between("09:00", "10:00"), between("14:00", "15:00")].map((span, index) =>
    job(`j${index}`, span, { resourceIds: ["v"] }),
  );
  const occupancy = new Occupancy(jobs, [{ id: "hidden", ...between("14:30", "16:00"), resourceIds: ["w"] }]);
  assert.deepEqual(picksOf(planSwap({ resource: resources[0], jobs, resources, occupancy })), ["w", null]);
  const wanted = job("new", between("09:30", "10:30"), { resourceIds: ["v"] });
  assert.deepEqual(
    waysOut({ resource: resources[0], job: wanted, resources, occupancy, company, now: at("07:00") }),
    {
      substitute: resources[3],
      nextTime: between("10:00", "11:00"),
    },
  );
});

test("Needs attention finds each kind of trouble, and leaves finished work alone", () => {
  const span = between("09:00", "10:00");
  const events = [
    leaveOf("ana"),
    job("missed", span, { assigneeIds: ["ana"], resourceIds: ["v"] }),
    job("done", span, { assigneeIds: ["ana"], status: "done" }),
    job("orphan", span, { assigneeIds: ["gone"] }),
    job("one", span, { assigneeIds: ["bo"] }),
    job("two", between("09:30", "11:00"), { assigneeIds: ["bo"] }),
    job("next", between("11:00", "12:00"), { assigneeIds: ["bo"] }),
  ];
  const items = attentionItems({
    people: [person("ana"), person("gone", { active: false }), person("bo")],
    resources: [van("v", { status: "maintenance" })],
    unassigned: [job("open", span), job("room", span, { type: "booking" })],
    occupancy: new Occupancy(events),
    today: MONDAY,
    zone,
  });
  assert.deepEqual(
    items.map(({ kind, jobs }) => `${kind}: ${jobs.map(({ id }) => id)}`),
    [
      "onLeave: missed",
      "inactive: orphan",
      "doubleBooked: one,two",
      "outOfService: missed",
      "unassigned: open",
    ],
  );
});

test("a drag snaps to a quarter hour, and keeps the clock time across a clock change", () => {
  const odd = between("09:10", "10:10");
  assert.deepEqual(movedByMinutes(odd, 4), odd);
  assert.deepEqual(movedByMinutes(odd, 32), between("09:45", "10:45"));
  assert.deepEqual(resizedByMinutes(odd, -500), between("09:10", "09:25"));
  assert.equal(timeOf(movedByDays(odd, 7, zone).start, zone), "09:10");
  assert.deepEqual(
    movedByDays({ ...spanOfDays(MONDAY, 1, zone), allDay: true }, 6, zone),
    spanOfDays("2027-03-28", 1, zone),
  );
  assert.deepEqual(handedOver(["a", "b"], "a", "c"), ["c", "b"]);
  assert.deepEqual(handedOver(["a"], "a", null), []);
  assert.deepEqual(handedOver([], null, "a"), ["a"]);
});

test("the board widens for early work, stacks overlaps and counts load in working hours", () => {
  const early = job("a", between("06:30", "13:00"), { assigneeIds: ["ana"] });
  assert.deepEqual(hoursShown([early, leaveOf("bo")], MONDAY, company), { from: 360, to: 1080 });
  assert.equal(loadOf(new Occupancy([early]).blocksOf("ana"), workingSpansOf([MONDAY], company)), 0.5);
  const lanes = stackInLanes([0, 5, 10].map((left) => ({ left, width: 10 }))).map(({ lane }) => lane);
  assert.deepEqual(lanes, [0, 1, 0]);
});
