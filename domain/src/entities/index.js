import { event } from "../events/definition.js";
import { company } from "./company.js";
import { conversation } from "./conversation.js";
import { customFieldDef } from "./customFieldDef.js";
import { customer } from "./customer.js";
import { message } from "./message.js";
import { project } from "./project.js";
import { readMark } from "./readMark.js";
import { resource } from "./resource.js";
import { attachment, busy, history, serviceEntry } from "./serverWritten.js";
import { team } from "./team.js";
import { user } from "./user.js";

const DEFINITIONS = [
  ...[company, user, team, customer, project, resource, customFieldDef],
  ...[event, history, attachment, busy, serviceEntry],
  ...[conversation, message, readMark],
];

export const ENTITIES = new Map(DEFINITIONS.map((definition) => [definition.name, definition]));

export const childEntitiesOf = (entity) => DEFINITIONS.filter(({ parent }) => parent?.entity === entity);

/** Every `{ field, entity, id }` that a record, or the fields of a change, name. */
export function referencesOf(definition, record) {
  const named = [];
  for (const field in definition.references) {
    const value = record[field];
    if (!value) continue;
    for (const id of Array.isArray(value) ? value : [value])
      named.push({ field, entity: definition.references[field], id });
  }
  return named;
}

/** Gives defaults, in place, to the fields that a user's view of a record leaves out. */
export function completeRecord(entity, record) {
  const defaults = ENTITIES.get(entity)?.defaults;
  for (const field in defaults) if (record[field] === undefined) record[field] = defaults[field];
  return record;
}

/** What to call a record in a list or a notice. */
export const labelOf = (record) =>
  record.title || record.name || record.displayName || record.label || record.body || "";
