import assert from "node:assert/strict";
import test from "node:test";
import { followingIn, instantAt, seriesDays, seriesEdits, spanMovedTo } from "../src/index.js";

const ZONE = "Europe/Paris";
const MONDAY = 1;
const span = (day, from, to) => ({ start: instantAt(day, from, ZONE), end: instantAt(day, to, ZONE) });
const expand = (first, rule, weekStart = MONDAY) => seriesDays(first, { interval: 1, ...rule }, weekStart);
const reasonsOf = ({ problems }) => problems.map(({ field, reason }) => `${field} ${reason}`);

test("a daily series includes its last day", () => {
  const { days } = expand("2031-06-02", { frequency: "daily", interval: 3, until: "2031-06-08" });
  assert.deepEqual(days, ["2031-06-02", "2031-06-05", "2031-06-08"]);
});

test("a weekly series takes the chosen days from its first day on, in the company's weeks", () => {
  const rule = { frequency: "weekly", interval: 2, weekdays: [0, 1, 4], count: 4 };
  assert.deepEqual(expand("2031-06-04", rule).days, ["2031-06-05", "2031-06-08", "2031-06-16", "2031-06-19"]);
  assert.deepEqual(expand("2031-06-04", rule, 0).days, [
    "2031-06-05",
    "2031-06-15",
    "2031-06-16",
    "2031-06-19",
  ]);
});

test("a month that is too short gets its last day, and the series then returns to its own", () => {
  assert.deepEqual(expand("2032-01-31", { frequency: "monthly", count: 3 }).days, [
    "2032-01-31",
    "2032-02-29",
    "2032-03-31",
  ]);
  assert.deepEqual(expand("2032-02-29", { frequency: "yearly", interval: 2, count: 3 }).days, [
    "2032-02-29",
    "2034-02-28",
    "2036-02-29",
  ]);
});

test("a series holds 366 events and no more", () => {
  assert.equal(expand("2032-01-01", { frequency: "daily", until: "2032-12-31" }).days.length, 366);
  assert.equal(expand("2032-01-01", { frequency: "daily", count: 366 }).days.length, 366);
  assert.deepEqual(reasonsOf(expand("2032-01-01", { frequency: "daily", until: "2033-01-01" })), [
    "repeat.end repeat_too_many",
  ]);
  assert.deepEqual(reasonsOf(expand("2032-01-01", { frequency: "daily", count: 367 })), [
    "repeat.end whole_number",
  ]);
});

test("an impossible repeat says all that stands in the way", () => {
  assert.deepEqual(
    reasonsOf(
      expand("2031-06-02", { frequency: "weekly", interval: 0.5, weekdays: [], until: "2031-06-01" }),
    ),
    ["repeat.interval whole_number", "repeat.weekdays repeat_no_days", "repeat.end repeat_ends_early"],
  );
  assert.deepEqual(
    reasonsOf(expand("2031-06-02", { frequency: "weekly", weekdays: [5], until: "2031-06-03" })),
    ["repeat.end repeat_ends_early"],
  );
});

test("an occurrence keeps its wall-clock time across a clock change", () => {
  assert.deepEqual(spanMovedTo(span("2031-03-24", "09:00", "10:30"), "2031-03-31", ZONE), {
    start: "2031-03-31T07:00:00.000Z",
    end: "2031-03-31T08:30:00.000Z",
  });
});

test("an occurrence in the hour that the clocks skip keeps its length", () => {
  assert.deepEqual(
    spanMovedTo(span("2031-03-29", "02:30", "03:00"), "2031-03-30", ZONE),
    span("2031-03-30", "03:30", "04:00"),
  );
});

const occurrence = (id, day, fields) => ({
  id,
  status: "planned",
  ...span(day, "09:00", "10:00"),
  ...fields,
});

test("this and following leaves earlier, done and signed events alone", () => {
  const series = [
    occurrence("earlier", "2031-06-02"),
    occurrence("this", "2031-06-03"),
    occurrence("done", "2031-06-04", { status: "done" }),
    occurrence("signed", "2031-06-05", { slipStatus: "signed" }),
    occurrence("later", "2031-06-06"),
  ];
  assert.deepEqual(followingIn(series, series[1]), [series[4]]);
});

test("moving a series later moves each event by as many days, the last one first", () => {
  const [first, second] = [occurrence("first", "2031-03-28"), occurrence("second", "2031-03-29")];
  const fields = { title: "Moved", ...span("2031-03-29", "14:00", "16:00") };
  assert.deepEqual(seriesEdits(first, fields, [second], ZONE), [
    { event: second, fields: { title: "Moved", ...span("2031-03-30", "14:00", "16:00") } },
    { event: first, fields },
  ]);
});

test("an edit that is not about time moves nothing", () => {
  const edits = seriesEdits(
    occurrence("first", "2031-06-02"),
    { notes: "Bring a ladder" },
    [occurrence("second", "2031-06-09")],
    ZONE,
  );
  assert.deepEqual(
    edits.map(({ fields }) => fields),
    [{ notes: "Bring a ladder" }, { notes: "Bring a ladder" }],
  );
});
