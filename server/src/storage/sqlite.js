import Database from "better-sqlite3";
import { SqliteDialect, sql } from "kysely";

const BUSY_TIMEOUT_MS = 30_000;
const CACHE_KIB = 64 * 1024;

/** Kysely prepares a statement for every query. Ours have fixed texts, so each is prepared once. */
function withStatementCache(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
  };
}

export function sqliteEngine(path) {
  const database = new Database(path, { timeout: BUSY_TIMEOUT_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma(`cache_size = -${CACHE_KIB}`);
  return {
    name: "sqlite",
    database,
    dialect: new SqliteDialect({ database: withStatementCache(database) }),
    types: { bigint: "integer", serial: "integer" },
    clustered: sql`without rowid`,
    beginSnapshot: (builder) => builder,
    rows(columns, rows) {
      const picks = Object.keys(columns).map((name, index) => `value ->> ${index} as "${name}"`);
      return sql`(select ${sql.raw(picks.join(", "))} from jsonb_each(${JSON.stringify(rows)}))`;
    },
  };
}
