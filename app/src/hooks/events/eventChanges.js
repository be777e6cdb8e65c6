import {
  ENTITIES,
  canEditEvent,
  dayOf,
  fieldsToCreate,
  followingIn,
  seriesDays,
  seriesEdits,
  spanMovedTo,
  touchedFields,
} from "@fieldplan/domain";

export const touchedIn = (before, values) => touchedFields(ENTITIES.get("event"), before, values);

/** The later events of the series for which `allows(user, event, directory)` holds. */
export async function readFollowing(replica, event, allows) {
  const series = await replica.naming("event", event.seriesId, { from: event.start });
  return followingIn(series, event).filter((other) => allows(replica.status.user, other, replica.directory));
}

async function withDefaultTitle(replica, values) {
  if (values.type !== "booking" || values.title.trim()) return values;
  return { ...values, title: (await replica.get("resource", values.resourceIds[0]))?.name ?? "" };
}

async function edits(replica, { id, before, baseVersion }, values, scope) {
  const { zone } = replica.directory;
  const following = scope === "following" ? await readFollowing(replica, before, canEditEvent) : [];
  return seriesEdits(before, touchedIn(before, values), following, zone).map(({ event, fields }) => ({
    id: event.id,
    fields,
    baseVersion: event.id === id ? baseVersion : event.version,
    day: event.id === id ? null : dayOf(fields.start ?? event.start, zone),
  }));
}

function creations(replica, id, values, repeat) {
  const { zone, company } = replica.directory;
  const fields = fieldsToCreate(values, replica.status.user, replica.directory);
  const single = [{ id, fields, baseVersion: 0, day: null }];
  if (!repeat) return { changes: single };
  const { days, problems } = seriesDays(dayOf(values.start, zone), repeat, company.weekStart);
  if (problems) return { changes: single, problems };
  const seriesId = replica.newId();
  const changes = days.map((day, index) => ({
    id: index === 0 ? id : replica.newId(),
    fields: { ...fields, ...spanMovedTo(values, day, zone), seriesId },
    baseVersion: 0,
    day,
  }));
  return { changes };
}

const CLASHES = ["resource_conflict", "on_leave", "hours_exceeded"];

/**
 * Saves the form, all or nothing, leaving out a series' `skippedDays`.
 *
 * @returns `{ records }`; or `problems` with the form, and `clashes` (each with its `day`) that skipping avoids
 */
export async function saveEvent(replica, start, { values: typed, repeat, scope }, skippedDays) {
  const values = await withDefaultTitle(replica, typed);
  const plan = start.before
    ? { changes: await edits(replica, start, values, scope) }
    : creations(replica, start.id, values, repeat);
  const kept = plan.changes.filter(({ day }) => !skippedDays.includes(day));
  const { records, problems = [] } = await replica.saveAll(
    kept.map(({ id, fields, baseVersion }) => ({ entity: "event", id, fields, baseVersion })),
    { draftKey: start.draftKey, refusalId: start.refusal?.id, dryRun: Boolean(plan.problems) },
  );
  if (records && !plan.problems) return { records };
  const found = problems.map((problem) => ({ ...problem, day: kept[problem.index]?.day }));
  const clashes = found.filter(({ day, code }) => day && CLASHES.includes(code));
  return {
    problems: [...(plan.problems ?? []), ...found.filter((problem) => !clashes.includes(problem))],
    clashes,
    freeCount: kept.length - new Set(clashes.map(({ day }) => day)).size,
    skippedDays,
  };
}
