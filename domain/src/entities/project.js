import { AUDIENCE } from "../audiences.js";
import { checkCustomValues, onlySharedValues } from "../customValues.js";
import { checkAssignable } from "../events/rules.js";
import * as kind from "../fieldKinds.js";
import { forbidden } from "../problems.js";
import { isCustomer, isPartner, isPlanner } from "../roles.js";
import { pick } from "../values.js";
import { STAMP_FIELDS, defineEntity, onlyIf, refuseWhileNamed } from "./define.js";

export const PROJECT_STATUSES = ["planned", "active", "closed"];

const PARTNER_FIELDS = ["description", "status", "customValues"];

/** The fields of a project that `user` may change; `record` is null for a new one. */
export function editableProjectFields(user, record) {
  if (isPlanner(user)) return project.fieldNames;
  return isPartner(user) && record?.memberIds.includes(user.id) ? PARTNER_FIELDS : [];
}

export const project = defineEntity({
  name: "project",
  fields: {
    name: [kind.line()],
    reference: [kind.line(), ""],
    description: [kind.prose(), ""],
    customerId: [kind.optionalId, null],
    status: [kind.oneOf(PROJECT_STATUSES), "planned"],
    memberIds: [kind.ids, []],
    plannedHours: [kind.number(0, 10_000_000).nullable(), null],
    customValues: [kind.customValues, {}],
  },
  references: { customerId: "customer", memberIds: "user" },
  authorize({ before, actor, changedFields }) {
    const editable = editableProjectFields(actor, before);
    const barred = changedFields.find((field) => !editable.includes(field));
    return barred || editable.length === 0 ? forbidden(barred) : null;
  },
  authorizeDelete: onlyIf(isPlanner),
  check: (attempt) => [...checkAssignable("memberIds", attempt), ...checkCustomValues("project", attempt)],
  checkDelete: refuseWhileNamed,

  audiences: ({ id, customerId }) => [
    AUDIENCE.staff,
    AUDIENCE.project(id),
    ...(customerId ? [AUDIENCE.customer(customerId)] : []),
  ],
  shares: ({ id, customerId }) => (customerId ? [["customer", customerId, AUDIENCE.project(id)]] : []),
  view: (record, user, directory) =>
    isCustomer(user)
      ? {
          ...pick(record, [...STAMP_FIELDS, "name", "reference", "status", "customerId"]),
          customValues: onlySharedValues(record.customValues, "project", directory),
        }
      : record,
});
