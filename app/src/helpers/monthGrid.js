import { addDays, daysFrom, startOfWeek } from "@fieldplan/domain";
import dayjs from "dayjs";

const WEEKS_SHOWN = 6;

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, by) => dayjs(`${month}-15`).add(by, "month").format("YYYY-MM");

/** Always six weeks of day keys, so that paging never moves the buttons. */
export function weeksOf(month, weekStart) {
  const start = startOfWeek(`${month}-01`, weekStart);
  return Array.from({ length: WEEKS_SHOWN }, (_, week) => daysFrom(addDays(start, week * 7), 7));
}
