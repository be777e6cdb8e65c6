import { forbidden, problem } from "../problems.js";

const nothing = () => [];

/**
 * Describes one kind of synced record. The sync loop, the routes and both databases work from this alone.
 *
 * What it holds
 * - `fields`: what a change may send, as `{ name: [kind, default] }`. A field with no default is required.
 * - `inputs`: `{ name: kind }` that a change may send and `settle` consumes, but the record does not keep.
 * - `derived`: `{ name: default }` that only `settle` or the server sets.
 * - `fixed`: fields that keep their first value.
 * - `references`: `{ field: entity }` for fields that hold ids. Both sides index them, and they must
 *   exist unless listed in `mayDangle`.
 * - `parent`: `{ entity, field }` for a record that arrives and leaves with another.
 * - `spanOf(record)`: the time that it takes up, or `orderOf(record)`: its place, for the same index.
 * - `lookupsOf(record)`: further keys that a device finds it by.
 *
 * How it changes
 * - `groups`: fields that merge as one. `unmerged`: fields that are never settled by edit time.
 * - `queuedApart`: fields whose edit travels alone, so that its refusal takes nothing else with it.
 * - `quiet`: it is not the user's work, so it is not counted as pending and a refusal is not reported.
 * - `screen(fields, { before, rivalOf })`: drops what a late change must not do.
 * - `settle(record, { before, fields, actor, editedAt })`: normalises the new record in place.
 * - `authorize(attempt)`, `authorizeDelete(attempt)`: a problem, or null.
 * - `check(attempt, facts)`, `checkDelete(attempt, facts)`: a list of problems.
 * - `createsOnce(id)`: a second create is accepted and changes nothing.
 * - `keepsHistory`, `projections: { entity: (record) => fields | null }` and
 *   `consequences(attempt, facts)`: what else the server writes.
 *
 * Who sees it
 * - `audiences(record, directory, parentAudiences)`: see audiences.js.
 * - `shares(record, directory)`: `[entity, id, audience]` for records that it reveals to outsiders. Their
 *   entities are marked `shareable`.
 * - `view(record, user, directory)`: the part that a user gets. It is skipped for staff unless
 *   `variesForStaff(record)`.
 * - `expiresAt(record)`: when a fresh download may leave it out.
 */
export function defineEntity({ fields = {}, inputs = {}, derived = {}, ...definition }) {
  const specs = Object.entries(fields);
  return {
    fixed: [],
    references: {},
    groups: [],
    unmerged: [],
    projections: {},
    authorize: () => forbidden(),
    authorizeDelete: () => forbidden(),
    check: nothing,
    checkDelete: nothing,
    consequences: nothing,
    shares: nothing,
    lookupsOf: nothing,
    queuedApart: [],
    view: (record) => record,
    variesForStaff: () => false,
    createsOnce: () => false,
    ...definition,
    fieldNames: Object.keys(fields),
    kinds: new Map([...specs.map(([name, [kind]]) => [name, kind]), ...Object.entries(inputs)]),
    required: specs.filter(([, spec]) => spec.length === 1).map(([name]) => name),
    defaults: { ...Object.fromEntries(specs.map(([name, spec]) => [name, spec[1] ?? null])), ...derived },
  };
}

/** An `authorize` that asks only about the role. */
export const onlyIf =
  (mayWrite) =>
  ({ actor }) =>
    mayWrite(actor) ? null : forbidden();

export async function refuseWhileNamed({ before }, facts) {
  const values = { name: before.name ?? before.displayName };
  return (await facts.isNamed(before.id)) ? [problem("in_use", { values })] : [];
}

/** What every view of a record keeps. */
export const STAMP_FIELDS = ["id", "version", "updatedAt", "updatedBy"];

export const PLACE_FIELDS = ["address", "lat", "lng"];

export function clearStaleCoordinates(record, before) {
  if (before && record.address !== before.address && record.lat === before.lat && record.lng === before.lng)
    Object.assign(record, { lat: null, lng: null });
}
