import { AUDIENCE } from "../audiences.js";
import * as kind from "../fieldKinds.js";
import { forbidden, invalid } from "../problems.js";
import { isAdmin } from "../roles.js";
import { omit } from "../values.js";
import { defineEntity } from "./define.js";

export const company = defineEntity({
  name: "company",
  fields: {
    name: [kind.line()],
    timezone: [kind.timeZone],
    weekStart: [kind.wholeNumber(0, 6), 1],
    workdayStart: [kind.time, "08:00"],
    workdayEnd: [kind.time, "18:00"],
    workdays: [kind.listOf(kind.wholeNumber(0, 6)), [1, 2, 3, 4, 5]],
    shareServiceHistory: [kind.flag, false],
  },
  groups: [["workdayStart", "workdayEnd"]],
  authorize: ({ before, actor }) => (before && isAdmin(actor) ? null : forbidden()),
  check: ({ record }) => [
    ...(record.workdayEnd > record.workdayStart ? [] : [invalid("workdayEnd", "end_before_start")]),
    ...(record.workdays.length > 0 ? [] : [invalid("workdays", "required")]),
  ],
  audiences: () => [AUDIENCE.everyone, AUDIENCE.role("admin")],
  variesForStaff: () => true,
  view: (record, user) => (isAdmin(user) ? record : omit(record, ["licenceSeats", "seatsUsed"])),
});
