import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { dayOf, isMidnight, lastDayOf, timeOf, wallClockMs } from "./days.js";

dayjs.extend(utc);

const SHORT_DAY = "ddd D MMM";

export const formatDay = (day, pattern = SHORT_DAY) => dayjs.utc(day).format(pattern);

export const formatInstant = (instant, zone, pattern = `${SHORT_DAY}, HH:mm`) =>
  dayjs.utc(wallClockMs(instant, zone)).format(pattern);

/** "Mon 2 Jun, 09:00–12:00", with both days when they differ and no times for whole days. */
export function formatSpan(span, zone) {
  const [firstDay, lastDay] = [dayOf(span.start, zone), lastDayOf(span, zone)];
  if (isMidnight(span.start, zone) && isMidnight(span.end, zone))
    return firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
  if (firstDay === lastDay) return `${formatInstant(span.start, zone)}–${timeOf(span.end, zone)}`;
  return `${formatInstant(span.start, zone)} – ${formatInstant(span.end, zone)}`;
}
