import {
  DAY_MS,
  DIRECTORY_ENTITIES,
  ENTITIES,
  NO_PROVENANCE,
  overlaps,
  referencesOf,
  toMs,
} from "@fieldplan/domain";
import { sql } from "kysely";

/** A span up to this long is found by its start alone. Longer ones are few, and indexed apart. */
export const SHORT_SPAN_MS = DAY_MS;

const COLUMNS = sql.raw("r.rid, r.entity, r.id, r.data, r.footprint, r.provenance");
const keyOf = (entity, id) => `${entity}/${id}`;

/** One record in a transaction: `stored` as it was read, `record` as it is now. Both keep tombstones. */
class Entry {
  constructor(entity, id, row) {
    this.definition = ENTITIES.get(entity);
    this.entity = entity;
    this.id = id;
    this.row = row;
    this.rid = row?.rid;
    this.stored = row ? JSON.parse(row.data) : null;
    this.record = this.stored;
    this.provenance = row?.provenance ? JSON.parse(row.provenance) : NO_PROVENANCE;
  }

  get live() {
    return this.record && !this.record.deleted ? this.record : null;
  }
}

/**
 * The records that one company's transaction has read and written. Changes are judged against it in memory
 * and reach the database together, so a push costs a few statements however long it is.
 */
export class Ledger {
  entries = new Map();
  written = new Set();
  writtenByTarget = new Map();
  directoryChanged = false;
  /** Devices whose token this transaction ended, and users whose access it changed. */
  endedDeviceIds = [];
  rescoped = [];

  constructor(queries, company, directory, nowMs) {
    Object.assign(this, { queries, company, directory, nowMs, now: new Date(nowMs).toISOString() });
  }

  #adopt(entity, id, row) {
    const key = keyOf(entity, id);
    if (!this.entries.has(key)) this.entries.set(key, new Entry(entity, id, row));
    return this.entries.get(key);
  }

  /** Reads many `[entity, id]` in one statement. */
  async load(pairs) {
    const missing = new Map();
    for (const pair of pairs) if (!this.entries.has(keyOf(...pair))) missing.set(keyOf(...pair), pair);
    if (missing.size === 0) return;
    const wanted = this.queries.rows({ entity: "text", id: "text" }, [...missing.values()]);
    const rows = await this.queries.all(sql`select ${COLUMNS} from ${wanted} as wanted cross join records r
      where r.company = ${this.company.key} and r.entity = wanted.entity and r.id = wanted.id`);
    for (const row of rows) this.#adopt(row.entity, row.id, row);
    for (const [entity, id] of missing.values()) this.#adopt(entity, id);
  }

  async entry(entity, id) {
    if (!this.entries.has(keyOf(entity, id))) await this.load([[entity, id]]);
    return this.loaded(entity, id);
  }

  loaded(entity, id) {
    return this.entries.get(keyOf(entity, id));
  }

  /** Adds a record whose id the server has just made up, so there is nothing to look for. */
  add(entity, record) {
    this.put(this.#adopt(entity, record.id), record);
  }

  put(entry, record) {
    entry.record = record;
    entry.onlyFor = null;
    this.written.add(entry);
    for (const { id } of referencesOf(entry.definition, record)) {
      if (!this.writtenByTarget.has(id)) this.writtenByTarget.set(id, new Set());
      this.writtenByTarget.get(id).add(entry);
    }
    if (!DIRECTORY_ENTITIES.includes(entry.entity)) return;
    // The cached directory is shared with readers, and this transaction may yet fail.
    if (!this.directoryChanged) this.directory = this.directory.clone();
    this.directoryChanged = true;
    this.directory.set(entry.entity, entry.id, entry.live);
  }

  /** Changes fields that only one audience gets, without waking the others. */
  putFor(audience, entry, record) {
    const isOnlyWrite = !this.written.has(entry) || entry.onlyFor === audience;
    this.put(entry, record);
    if (isOnlyWrite) entry.onlyFor = audience;
  }

  remove(entry, userId) {
    const { record } = entry;
    this.put(entry, {
      ...record,
      deleted: true,
      version: record.version + 1,
      updatedAt: this.now,
      updatedBy: userId,
    });
  }

  /** The live entries that name any of `targets`, optionally of some `entities`, or during a `span`. */
  async naming(targets, { entities, span, limit }) {
    const { queries } = this;
    const [from, to] = span ? [toMs(span.start), toMs(span.end)] : [];
    const select = (range) => sql`select rid from links where company = ${this.company.key}
      and target in ${queries.list(targets)} ${entities ? sql`and entity in (${sql.join(entities)})` : sql``} ${range}`;
    const linked = span
      ? sql`${select(sql`and is_long = 0 and starts > ${from - SHORT_SPAN_MS} and starts < ${to} and ends > ${from}`)}
          union all ${select(sql`and is_long = 1 and starts < ${to} and ends > ${from}`)}`
      : select(limit ? sql`limit ${limit + this.written.size}` : sql``);
    const rows = await queries.all(sql`select ${COLUMNS} from records r where r.rid in (${linked})`);

    const wanted = new Set(targets);
    const candidates = new Set([
      ...rows.map((row) => this.#adopt(row.entity, row.id, row)),
      ...targets.flatMap((target) => [...(this.writtenByTarget.get(target) ?? [])]),
    ]);
    return [...candidates].filter(
      ({ live, entity, definition }) =>
        live &&
        (!entities || entities.includes(entity)) &&
        (!span || overlaps(definition.spanOf(live), span)) &&
        referencesOf(definition, live).some(({ id }) => wanted.has(id)),
    );
  }
}
