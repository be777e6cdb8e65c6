// Who may see what, stated a second time. It must import nothing from the product, or it would share its mistakes.

/** Text typed into a staff-only field starts with one of these, so that it is recognised wherever it leaks. */
export const INTERNAL_NOTE = "internal";
export const UNSHARED_VALUE = "unshared";

const PRIVATE_LEAVE_FIELDS = ["title", "notes", "rejectReason", "customValues"];

const isStaff = (user) => ["admin", "lead", "employee"].includes(user.role);
const isWork = (event) => !["hours", "leave"].includes(event.type);
const teamOf = (user) => (user && isStaff(user) ? user.teamId : null);

const isTeammate = (truth, user, id) =>
  Boolean(teamOf(user)) && teamOf(truth.get("user", id)) === user.teamId;
const isOnProject = (truth, user, id) => Boolean(truth.get("project", id)?.memberIds.includes(user.id));

function seesWork(truth, user, { assigneeIds, createdBy, customerId, projectId }) {
  if (user.role === "customer") return customerId !== null && customerId === user.customerId;
  if (user.role === "lead" || assigneeIds.includes(user.id)) return true;
  if (user.role === "partner") return isOnProject(truth, user, projectId);
  return createdBy === user.id || assigneeIds.some((id) => isTeammate(truth, user, id));
}

/** "all", "away" for a teammate's leave, or null. */
function sightOf(truth, user, event) {
  if (!event) return null;
  if (user.role === "admin") return "all";
  if (isWork(event)) return seesWork(truth, user, event) ? "all" : null;
  const [personId] = event.assigneeIds;
  const leadId = truth.get("team", teamOf(truth.get("user", personId)))?.leadId;
  if (personId === user.id || (user.role === "lead" && leadId === user.id)) return "all";
  if (!isTeammate(truth, user, personId)) return null;
  return event.type === "leave" ? "away" : "all";
}

const seesEventThat = (truth, user, test) =>
  truth.all("event").some((event) => test(event) && sightOf(truth, user, event));
const isMember = (user, conversation) => Boolean(conversation?.memberIds.includes(user.id));
const readsThread = (truth, user, record) => isMember(user, truth.get("conversation", record.conversationId));
const isOwnCustomer = (user, id) => user.role === "customer" && user.customerId === id;

const MAY_SEE = {
  company: () => true,
  customFieldDef: () => true,
  team: (truth, user) => isStaff(user),
  busy: (truth, user) => isStaff(user),
  event: (truth, user, event) => Boolean(sightOf(truth, user, event)),
  history: (truth, user, { eventId }) =>
    user.role !== "customer" && sightOf(truth, user, truth.get("event", eventId)) === "all",
  conversation: (truth, user, conversation) => isMember(user, conversation),
  message: readsThread,
  readMark: readsThread,
  project: (truth, user, { id, customerId }) =>
    isStaff(user) ||
    isOwnCustomer(user, customerId) ||
    (user.role === "partner" && isOnProject(truth, user, id)),
  resource: (truth, user, { id, customerId }) =>
    isStaff(user) ||
    isOwnCustomer(user, customerId) ||
    seesEventThat(truth, user, (event) => event.resourceIds.includes(id) || event.equipmentId === id),
  customer: (truth, user, { id }) =>
    isStaff(user) ||
    isOwnCustomer(user, id) ||
    (user.role === "partner" &&
      (truth.all("project").some((one) => one.customerId === id && one.memberIds.includes(user.id)) ||
        seesEventThat(truth, user, (event) => event.customerId === id))),
  user: (truth, user, other) =>
    isStaff(user) ||
    isStaff(other) ||
    other.id === user.id ||
    truth.all("conversation").some((one) => isMember(user, one) && isMember(other, one)) ||
    seesEventThat(
      truth,
      user,
      (event) => event.assigneeIds.includes(other.id) || event.createdBy === other.id,
    ),
};

export function maySee(truth, user, entity, id) {
  const record = truth.get(entity, id);
  return Boolean(record) && Boolean(MAY_SEE[entity]?.(truth, user, record));
}

function barredFields(truth, user, entity, id) {
  if (entity === "company") return user.role === "admin" ? [] : ["licenceSeats", "seatsUsed"];
  if (entity === "busy") return PRIVATE_LEAVE_FIELDS;
  if (entity === "user") return isStaff(user) || id === user.id ? [] : ["email", "phone", "teamId", "skills"];
  if (entity === "project") return user.role === "customer" ? ["description", "memberIds"] : [];
  const isAway = entity === "event" && sightOf(truth, user, truth.get("event", id)) === "away";
  return isAway ? PRIVATE_LEAVE_FIELDS : [];
}

/** What is wrong with sending `text`, which holds the `[entity, record]` pairs, to a user at this moment. */
export function leaksIn(truth, userId, text, pairs) {
  const user = truth.get("user", userId);
  const words = [!isStaff(user) && INTERNAL_NOTE, user.role === "customer" && UNSHARED_VALUE];
  const leaks = words.filter((word) => word && text.includes(`"${word}-`)).map((word) => `${word} text`);
  for (const [entity, record] of pairs) {
    if (!maySee(truth, user, entity, record.id)) leaks.push(`${entity} ${record.id}`);
    for (const field of barredFields(truth, user, entity, record.id))
      if (field in record) leaks.push(`${field} of ${entity} ${record.id}`);
  }
  return leaks.map((leak) => `${user.role} ${user.id} was sent ${leak}`);
}
