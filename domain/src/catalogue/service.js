import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { isWork } from "../events/kinds.js";
import { dayOf, daysBetween } from "../time/days.js";
import { groupBy, ownValue } from "../values.js";

dayjs.extend(utc);

const DUE_WITHIN_DAYS = 30;

/** "overdue", "due" within a month of `today`, or null. */
export function serviceStanding({ nextServiceOn, status }, today) {
  if (!nextServiceOn || status === "retired") return null;
  if (nextServiceOn < today) return "overdue";
  return daysBetween(today, nextServiceOn) <= DUE_WITHIN_DAYS ? "due" : null;
}

/** Whether a finished job on a unit leaves it with no later service date. */
export function awaitsNextService(resource, event, zone) {
  if (!isWork(event) || event.status !== "done" || resource.status === "retired") return false;
  return !resource.nextServiceOn || serviceStanding(resource, dayOf(event.start, zone)) !== null;
}

export const addMonths = (day, count) => dayjs.utc(day).add(count, "month").format("YYYY-MM-DD");

/**
 * The numeric custom fields that were read at least twice, each with its `points`, oldest first.
 * Event types that share a key share a series.
 */
export function readingSeries(services, directory) {
  const readings = services.flatMap(({ type, start, customValues }) =>
    directory
      .fieldDefsOf(type)
      .map(({ key, label }) => ({ key, label, at: start, value: ownValue(customValues, key) }))
      .filter(({ value }) => typeof value === "number"),
  );
  return [...groupBy(readings, ({ key }) => key)]
    .filter(([, points]) => points.length > 1)
    .map(([key, points]) => ({
      key,
      label: points[0].label,
      points: points.map(({ at, value }) => ({ at, value })).sort((a, b) => a.at.localeCompare(b.at)),
    }));
}
