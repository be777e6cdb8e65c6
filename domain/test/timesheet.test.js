import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { instantAt, timesheetsCsv, timesheetsOf } from "../src/index.js";

const company = {
  timezone: "Europe/Paris",
  workdays: [1, 2, 3, 4, 5],
  workdayStart: "08:00",
  workdayEnd: "18:00",
};
const person = { id: "emil", displayName: "Emil", email: "emil@example.com" };
const WEEK = { from: "2031-06-02", to: "2031-06-08" };

const at = (text) => instantAt(`2031-${text.slice(0, 5)}`, text.slice(6), company.timezone);
const event = (start, end, fields) => ({ assigneeIds: ["emil"], start: at(start), end: at(end), ...fields });
const worked = (start, end, hours, fields) => event(start, end, { type: "hours", hours, ...fields });
const leave = (start, end, leaveStatus = "approved") => event(start, end, { type: "leave", leaveStatus });

test("hours count on the company's day on which they start, unless cancelled", () => {
  const events = [
    worked("06-01 22:00", "06-02 06:00", 8),
    worked("06-02 00:30", "06-02 01:00", 0.1),
    worked("06-08 23:00", "06-09 01:00", 0.2),
    worked("06-04 08:00", "06-04 12:00", 4, { status: "cancelled" }),
  ];
  assert.equal(timesheetsOf([person], events, WEEK, company)[0].hours, 0.3);
});

test("approved leave counts in working days of the period, and an overlap counts once", () => {
  const events = [
    leave("05-28 00:00", "06-03 00:00"),
    leave("06-03 08:00", "06-03 13:00"),
    leave("06-04 00:00", "06-05 00:00", "pending"),
    leave("06-06 00:00", "06-12 00:00"),
    leave("06-06 08:00", "06-06 13:00"),
  ];
  assert.equal(timesheetsOf([person], events, WEEK, company)[0].leaveDays, 2.5);
});

test("no exported cell can run as a formula", () => {
  const titles = ["=1+1", "+1", "-1", "@A1", " =1", "=1\n+2", "\t=1"];
  const events = titles.map((title, id) => worked("06-02 08:00", "06-02 09:00", 1.5, { id, title }));
  const csv = timesheetsCsv(timesheetsOf([person], events, WEEK, company), company.timezone, () => "");
  assert.deepEqual(
    Papa.parse(csv, { header: true }).data.map((row) => [row.Date, row.Start, row.Hours, row.Title]),
    titles.map((title) => ["2031-06-02", "08:00", "1.5", `'${title}`]),
  );
});
