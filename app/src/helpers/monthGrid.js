import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const DAY_KEY = "YYYY-MM-DD";
const WEEKS_SHOWN = 6;

export const formatDayKey = (day, format) => dayjs.utc(day).format(format);

export const deviceToday = () => dayjs().format(DAY_KEY);

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, by) => dayjs.utc(`${month}-01`).add(by, "month").format("YYYY-MM");

/** Always six weeks of day keys, so that paging never moves the buttons. Sunday is 0 or 7. */
export function weeksOf(month, weekStart) {
  const first = dayjs.utc(`${month}-01`);
  const start = first.subtract((first.day() - weekStart + 7) % 7, "day");
  return Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => start.add(week * 7 + weekday, "day").format(DAY_KEY)),
  );
}
