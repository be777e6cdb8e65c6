// What people do on their devices. Many of these break a rule, and are stopped there or refused later.
import { directConversationId, readMarkId, signingOf, toInstant } from "@fieldplan/domain";
import { spanOn } from "../testCompany.js";
import { INTERNAL_NOTE, UNSHARED_VALUE } from "./secrecy.js";

function anySpan({ dice }) {
  const hour = 10 + dice.below(8);
  return spanOn(`2031-07-0${1 + dice.below(2)}`, `${hour}:00`, `${hour + 1 + dice.below(3)}:00`);
}

const roleOf = (device) => device.replica.status.user.role;

const anyPlan = (world) => ({
  assigneeIds: world.dice.some(world.workerIds, 2),
  resourceIds: world.dice.some(world.resourceIds, 2),
  customerId: world.dice.one([null, ...world.customerIds]),
  projectId: world.dice.one([null, null, ...world.projectIds]),
});

function createWork(world, device) {
  const { dice } = world;
  const role = roleOf(device);
  const planned = ["customer", "partner"].includes(role) ? {} : anyPlan(world);
  return device.save("event", dice.name("event"), {
    type: role === "customer" ? "appointment" : dice.one(["appointment", "appointment", "mission_report"]),
    title: dice.name("title"),
    notes: dice.name("notes"),
    ...anySpan(world),
    ...planned,
    ...(["employee", "partner"].includes(role) && { assigneeIds: [device.user.id] }),
    ...(role === "customer" && { customerId: device.user.customerId }),
  });
}

const createOwnTime = (type) => (world, device) =>
  device.save("event", world.dice.name("event"), {
    type,
    ...anySpan(world),
    notes: world.dice.name("notes"),
    assigneeIds: [world.dice.chance(60) ? device.user.id : world.staffIds[1]],
    ...(type === "hours" && { hours: 8 + world.dice.below(12) }),
  });

const onAny = (entity, act) => async (world, device) => {
  const record = await device.pick(entity);
  if (record) await act(record, world, device);
};

const edit = (entity, fieldsOf) =>
  onAny(entity, (record, world, device) => device.save(entity, record.id, fieldsOf(world, record, device)));

const replan = (field) => edit("event", (world) => ({ [field]: anyPlan(world)[field] }));

const typing = ({ dice }) =>
  dice.weighted([
    [4, { notes: dice.name("notes") }],
    [2, { title: dice.name("title") }],
    [2, { internalNotes: dice.name(INTERNAL_NOTE) }],
    [1, { customValues: { cost: dice.name(UNSHARED_VALUE) } }],
    [1, { customValues: { reading: dice.name("reading") } }],
  ]);

function nextStage({ dice, nowMs }, event) {
  if (event.type === "leave") return { leaveStatus: "approved" };
  if (event.type === "hours") return { hours: 1 + dice.below(20) };
  if (event.slipStatus !== "open") return { slipStatus: "open" };
  return signingOf(event, { signerName: "Kim", signedAt: toInstant(nowMs), attachmentId: dice.name("ink") });
}

function startConversation({ dice, userIds, staffIds }, device) {
  const memberIds = [device.user.id, dice.one(userIds)];
  return dice.chance(40)
    ? device.save("conversation", directConversationId(memberIds), { memberIds }, { baseVersion: 0 })
    : device.save("conversation", dice.name("conversation"), {
        memberIds: [...memberIds, ...dice.some(staffIds, 3)],
      });
}

const changeMembers = ({ dice, staffIds }, { memberIds }) =>
  dice.chance(50) ? { addMemberIds: [dice.one(staffIds)] } : { removeMemberIds: [dice.one(memberIds)] };

const sendMessage = ({ id }, { dice }, device) =>
  device.save("message", dice.name("message"), { conversationId: id, body: dice.name("body") });

const markRead = ({ id, lastNumber }, world, device) =>
  device.save("readMark", readMarkId(id, device.user.id), { conversationId: id, upTo: lastNumber });

const changeProject = ({ dice, partnerIds, customerIds }) =>
  dice.chance(70)
    ? { memberIds: dice.some(partnerIds, 2) }
    : { customerId: dice.one([null, ...customerIds]) };

/** `[weight, (world, device) => …]` */
export const EDITS = [
  [12, createWork],
  [6, createOwnTime("hours")],
  [2, createOwnTime("leave")],
  [26, edit("event", typing)],
  [5, edit("event", anySpan)],
  [6, replan("assigneeIds")],
  [4, replan("resourceIds")],
  [2, replan("customerId")],
  [2, replan("projectId")],
  [4, edit("event", ({ dice }) => ({ status: dice.one(["planned", "done", "cancelled"]) }))],
  [5, edit("event", nextStage)],
  [2, onAny("event", ({ id }, world, device) => device.save("event", id, {}, { op: "delete" }))],
  [3, startConversation],
  [4, edit("conversation", changeMembers)],
  [9, onAny("conversation", sendMessage)],
  [3, onAny("conversation", markRead)],
  [4, edit("project", changeProject)],
];

/** An admin moves someone to another team, gives them another role, or gives a team another lead. */
export function reorganise({ dice, staffIds, teamIds }, device) {
  const [entity, id, fields] = dice.weighted([
    [4, ["user", dice.one(staffIds), { teamId: dice.one([null, ...teamIds, ...teamIds]) }]],
    [2, ["user", dice.one(staffIds), { role: dice.one(["lead", "employee", "employee", "partner"]) }]],
    [1, ["team", dice.one(teamIds), { leadId: dice.one(staffIds) }]],
  ]);
  return device.save(entity, id, fields);
}
