import { AUDIENCE } from "../audiences.js";
import { checkCustomValues, onlySharedValues } from "../customValues.js";
import * as kind from "../fieldKinds.js";
import { forbidden } from "../problems.js";
import { isCustomer, isPlanner, isStaff } from "../roles.js";
import { defineEntity, onlyIf, refuseWhileNamed } from "./define.js";

export const RESOURCE_KINDS = ["room", "vehicle", "equipment"];
export const RESOURCE_STATUSES = ["available", "maintenance", "retired"];

/** The statuses that `user` may give a resource: any staff can report a breakdown. */
export function settableResourceStatuses(user) {
  if (isPlanner(user)) return RESOURCE_STATUSES;
  return isStaff(user) ? ["maintenance"] : [];
}

export const resource = defineEntity({
  name: "resource",
  fields: {
    kind: [kind.oneOf(RESOURCE_KINDS)],
    name: [kind.line()],
    reference: [kind.line(), ""],
    status: [kind.oneOf(RESOURCE_STATUSES), "available"],
    customerId: [kind.optionalId, null],
    serial: [kind.line(), ""],
    location: [kind.line(), ""],
    nextServiceOn: [kind.day.nullable(), null],
    customValues: [kind.customValues, {}],
  },
  references: { customerId: "customer" },
  authorize({ before, record, actor, changedFields }) {
    if (isPlanner(actor)) return null;
    const onlyStatus = before && changedFields.every((field) => field === "status");
    return onlyStatus && settableResourceStatuses(actor).includes(record.status) ? null : forbidden();
  },
  authorizeDelete: onlyIf(isPlanner),
  check: (attempt) => checkCustomValues("resource", attempt),
  checkDelete: refuseWhileNamed,

  shareable: true,
  audiences: ({ customerId }) => [AUDIENCE.staff, ...(customerId ? [AUDIENCE.customer(customerId)] : [])],
  view: (record, user, directory) =>
    isCustomer(user)
      ? { ...record, customValues: onlySharedValues(record.customValues, "resource", directory) }
      : record,
});
