import { isAdmin, isPlanner, teamIdOf } from "./roles.js";

export const DIRECTORY_ENTITIES = ["company", "user", "team", "customFieldDef"];

/** The few records that nearly every rule reads: the company, its people, teams and custom fields. */
export class Directory {
  company = null;
  users = new Map();
  teams = new Map();
  fieldDefs = new Map();
  userIdsByEmail = new Map();

  /** @param {Iterable<[string, object]>} entries pairs of entity name and record */
  constructor(entries = []) {
    for (const [entity, record] of entries) this.set(entity, record.id, record);
  }

  /** Sets a record, or removes it when `record` is null. */
  set(entity, id, record) {
    if (entity === "company") {
      this.company = record;
      return;
    }
    if (entity === "user") {
      this.userIdsByEmail.delete(this.users.get(id)?.email);
      if (record?.email) this.userIdsByEmail.set(record.email, id);
    }
    const records = { user: this.users, team: this.teams, customFieldDef: this.fieldDefs }[entity];
    if (record) records.set(id, record);
    else records.delete(id);
  }

  clone() {
    const copy = new Directory();
    copy.company = this.company;
    for (const key of ["users", "teams", "fieldDefs", "userIdsByEmail"]) copy[key] = new Map(this[key]);
    return copy;
  }

  get zone() {
    return this.company?.timezone ?? "UTC";
  }

  teamIdOf(userId) {
    return teamIdOf(this.users.get(userId));
  }

  teamsLedBy(user) {
    return isPlanner(user) ? [...this.teams.values()].filter((team) => team.leadId === user.id) : [];
  }

  /** Whether `user` is an admin or leads the person's team. */
  manages(user, personId) {
    return isAdmin(user) || (isPlanner(user) && this.teams.get(this.teamIdOf(personId))?.leadId === user.id);
  }

  areTeammates(user, personId) {
    return teamIdOf(user) !== null && teamIdOf(user) === this.teamIdOf(personId);
  }

  /** The custom fields of an event type, of `resource` or of `project`, archived ones included. */
  fieldDefsOf(owner) {
    return [...this.fieldDefs.values()].filter((def) => def.eventType === owner);
  }
}
