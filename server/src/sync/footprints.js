// A footprint is all that a record puts in the indexes: its audiences, what it shares, and the ids that it
// names with its span. It is stored with the record, so a write updates only what differs.
import { childEntitiesOf, referencesOf, sameValue, teamIdOf, toMs, unique } from "@fieldplan/domain";
import { audiencesOfEntry, loadParents } from "./viewers.js";

export const NO_FOOTPRINT = { audiences: [], shares: [], targets: [], span: [0, 0] };

export const storedFootprint = (entry) => (entry.row ? JSON.parse(entry.row.footprint) : NO_FOOTPRINT);

function footprintOf(ledger, entry) {
  const { definition, live } = entry;
  if (!live) return NO_FOOTPRINT;
  const span = definition.spanOf?.(live);
  return {
    audiences: audiencesOfEntry(ledger, entry),
    shares: definition.shares(live, ledger.directory),
    targets: unique(referencesOf(definition, live).map(({ id }) => id)),
    span: span ? [toMs(span.start), toMs(span.end)] : NO_FOOTPRINT.span,
  };
}

const hasMoved = ({ entity, stored, record }) =>
  entity === "user" && stored && (stored.role !== record.role || teamIdOf(stored) !== teamIdOf(record));

/**
 * The new footprint, as `{ footprint, text, changed }`, of every written record and of those that follow
 * from them: what names a person who changed team or role, and the children of a record whose audiences changed.
 */
export async function footprintsToStore(ledger) {
  const footprints = new Map();
  const measure = async (entries) => {
    await loadParents(ledger, entries);
    for (const entry of entries) {
      if (footprints.has(entry)) continue;
      const footprint = footprintOf(ledger, entry);
      const text = JSON.stringify(footprint);
      const changed = text !== entry.row?.footprint;
      if (changed || ledger.written.has(entry)) footprints.set(entry, { footprint, text, changed });
    }
  };

  const written = [...ledger.written];
  await measure(written);
  const moverIds = written.filter(hasMoved).map(({ id }) => id);
  if (moverIds.length > 0)
    await measure(await ledger.naming(moverIds, { entities: ["event", "conversation"] }));

  const parents = [...footprints]
    .filter(([entry, { changed }]) => changed && entry.row && childEntitiesOf(entry.entity).length > 0)
    .filter(([entry, { footprint }]) => !sameValue(footprint.audiences, storedFootprint(entry).audiences))
    .map(([entry]) => entry);
  if (parents.length > 0) {
    const entities = unique(parents.flatMap(({ entity }) => childEntitiesOf(entity).map(({ name }) => name)));
    await measure(
      await ledger.naming(
        parents.map(({ id }) => id),
        { entities },
      ),
    );
  }
  return footprints;
}
