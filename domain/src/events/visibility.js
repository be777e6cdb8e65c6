import { AUDIENCE, isCustomerAudience } from "../audiences.js";
import { onlySharedValues } from "../customValues.js";
import { STAMP_FIELDS } from "../entities/define.js";
import { isCustomer, isOutsider, isPartner, isStaff } from "../roles.js";
import { omit, pick, unique } from "../values.js";
import { TIME_FIELDS, isWork } from "./kinds.js";

const AWAY_FIELDS = [...STAMP_FIELDS, ...TIME_FIELDS, "type", "assigneeIds", "status", "leaveStatus"];

function projectAndCustomerAudiences(event) {
  if (!isWork(event)) return [];
  const { projectId, customerId } = event;
  return [projectId && AUDIENCE.project(projectId), customerId && AUDIENCE.customer(customerId)].filter(
    Boolean,
  );
}

export function eventAudiences(event, directory) {
  const { assigneeIds, createdBy } = event;
  const teamIds = unique(assigneeIds.map((id) => directory.teamIdOf(id)).filter(Boolean));
  const assignees = assigneeIds.map(AUDIENCE.assignee);
  if (isWork(event)) {
    const creator = assigneeIds.includes(createdBy) ? [] : [AUDIENCE.creator(createdBy)];
    return [
      AUDIENCE.planners,
      ...assignees,
      ...creator,
      ...teamIds.map(AUDIENCE.team),
      ...projectAndCustomerAudiences(event),
    ];
  }
  const teammates = teamIds.map(event.type === "leave" ? AUDIENCE.away : AUDIENCE.team);
  return [AUDIENCE.role("admin"), ...assignees, ...teamIds.map(AUDIENCE.lead), ...teammates];
}

/** An outsider who sees an event also gets the customer, the resources and the other outsiders that it names. */
export function eventShares(event, directory) {
  const partnerIds = event.assigneeIds.filter((id) => isPartner(directory.users.get(id)));
  const outsiderIds = unique([...partnerIds, event.createdBy]).filter((id) =>
    isOutsider(directory.users.get(id)),
  );
  const resourceIds = unique([...event.resourceIds, event.equipmentId]).filter(Boolean);
  return [...partnerIds.map(AUDIENCE.assignee), ...projectAndCustomerAudiences(event)].flatMap((audience) => [
    ...resourceIds.map((id) => ["resource", id, audience]),
    ...outsiderIds.map((id) => ["user", id, audience]),
    ...(event.customerId && !isCustomerAudience(audience) ? [["customer", event.customerId, audience]] : []),
  ]);
}

function customerView(event, directory) {
  const shared = (fields) => ({
    ...fields,
    customValues: onlySharedValues(fields.customValues, event.type, directory),
  });
  return { ...shared(event), slip: event.slip && { ...event.slip, fields: shared(event.slip.fields) } };
}

export function eventView(event, user, directory) {
  if (isStaff(user)) {
    const [personId] = event.assigneeIds;
    const isPrivate = event.type === "leave" && personId !== user.id && !directory.manages(user, personId);
    return isPrivate ? { ...pick(event, AWAY_FIELDS), away: true } : event;
  }
  const outside = omit(event, ["internalNotes"]);
  return isCustomer(user) ? customerView(outside, directory) : outside;
}
