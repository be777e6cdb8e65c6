import { DAY_MS } from "@fieldplan/domain";
import { ReplicaError } from "../replicaError.js";
import { inTransaction } from "./connection.js";

/** A span up to this long is found by its start alone. Longer ones are few, and indexed apart. */
export const SHORT_SPAN_MS = DAY_MS;

const link = `INSERT INTO links SELECT value, new.entity, new.ends - new.starts > ${SHORT_SPAN_MS}, new.starts, new.rid, new.ends
  FROM json_each(new.targets);`;
const unlink = `DELETE FROM links WHERE target IN (SELECT value FROM json_each(old.targets)) AND entity = old.entity
  AND is_long = (old.ends - old.starts > ${SHORT_SPAN_MS}) AND starts = old.starts AND rid = old.rid;`;

/** Step n takes the database to version n + 1. A released step never changes: add another. */
const STEPS = [
  `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  -- "data" is what screens show: the server's copy with unsent changes laid on top, or null once deleted here.
  -- While changes are unsent, "confirmed" keeps the server's copy. "download" numbers the full download that
  -- last brought the record.
  CREATE TABLE records (
    rid INTEGER PRIMARY KEY, entity TEXT NOT NULL, id TEXT NOT NULL, download INTEGER NOT NULL,
    starts INTEGER NOT NULL, ends INTEGER NOT NULL, targets TEXT NOT NULL, data TEXT, confirmed TEXT);
  CREATE UNIQUE INDEX records_by_id ON records (entity, id);

  -- One row per id that a record names, ordered by the record's time.
  CREATE TABLE links (
    target TEXT NOT NULL, entity TEXT NOT NULL, is_long INTEGER NOT NULL, starts INTEGER NOT NULL,
    rid INTEGER NOT NULL, ends INTEGER NOT NULL, PRIMARY KEY (target, entity, is_long, starts, rid)) WITHOUT ROWID;
  CREATE TRIGGER link_new AFTER INSERT ON records BEGIN ${link} END;
  CREATE TRIGGER unlink_old AFTER DELETE ON records BEGIN ${unlink} END;
  CREATE TRIGGER relink AFTER UPDATE ON records
    WHEN (old.targets, old.starts, old.ends) IS NOT (new.targets, new.starts, new.ends) BEGIN ${unlink} ${link} END;

  -- The PendingChanges, oldest first. "seen" is the record as the user left it, in case the change is refused.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT, entity TEXT NOT NULL, entity_id TEXT NOT NULL, quiet INTEGER NOT NULL,
    change TEXT NOT NULL, seen TEXT NOT NULL);
  CREATE INDEX outbox_by_record ON outbox (entity_id, quiet);

  -- Photos and signatures: see media/rows.js.
  CREATE TABLE media (
    id TEXT PRIMARY KEY, event_id TEXT NOT NULL, kind TEXT NOT NULL, taken_at TEXT NOT NULL, file TEXT,
    size INTEGER NOT NULL, state TEXT NOT NULL, tries INTEGER NOT NULL DEFAULT 0,
    next_try INTEGER NOT NULL DEFAULT 0, seen TEXT);
  CREATE INDEX media_by_event ON media (event_id);
  CREATE INDEX media_by_state ON media (state);

  CREATE TABLE refusals (id TEXT PRIMARY KEY, entity_id TEXT NOT NULL, data TEXT NOT NULL);
  CREATE TABLE notices (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export async function migrate(database) {
  await database.exec("PRAGMA synchronous = FULL; PRAGMA cache_size = -16384;");
  const [{ user_version: version }] = await database.all("PRAGMA user_version", []);
  if (version > STEPS.length)
    throw new ReplicaError("newer_database", "This device's data is from a newer version of the app.");
  for (let step = version; step < STEPS.length; step++)
    await inTransaction(database, () => database.exec(`${STEPS[step]} PRAGMA user_version = ${step + 1};`));
}

export async function eraseAllRows(database) {
  const tables = await database.all("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name", []);
  await inTransaction(database, () =>
    database.exec(tables.map(({ name }) => `DELETE FROM "${name}";`).join("")),
  );
}

/** Deleted rows stay readable in the file and its log until these are rewritten. */
export const scrubFreePages = (database) => database.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
