import { EventEmitter } from "node:events";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely, sql } from "kysely";
import { migrate } from "./migrations.js";

export const sqlitePathIn = (dataDir) => join(dataDir, "fieldplan.sqlite");

/** A connection or a transaction, with the few helpers in which SQLite and PostgreSQL differ. */
class Queries {
  constructor(db, engine) {
    Object.assign(this, { db, engine });
  }

  async all(query) {
    return (await query.execute(this.db)).rows;
  }

  async first(query) {
    return (await this.all(query))[0];
  }

  /** Many rows as one table expression, so a batch costs one statement. `columns` is `{ name: type }`. */
  rows(columns, rows) {
    return this.engine.rows(columns, rows);
  }

  /** A list of values, for `in`. */
  list(values, type = "text") {
    return this.rows(
      { item: type },
      values.map((value) => [value]),
    );
  }

  async insert(table, columns, rows, onConflict = sql``) {
    if (rows.length === 0) return;
    const names = sql.raw(Object.keys(columns).join(", "));
    // SQLite needs the `where` to tell an upsert from a join.
    await this.all(sql`insert into ${sql.table(table)} (${names})
      select ${names} from ${this.rows(columns, rows)} as fresh where true ${onConflict}`);
  }
}

class Store extends Queries {
  /** Emits "commit" with what a company's write changed, once it is on disk. */
  events = new EventEmitter().setMaxListeners(0);
  directories = new Map();

  constructor(engine, { dataDir, now }) {
    super(new Kysely({ dialect: engine.dialect }), engine);
    Object.assign(this, { dataDir, now });
  }

  transaction(work) {
    return this.db.transaction().execute((db) => work(new Queries(db, this.engine)));
  }

  /** Reads that all see the same moment. */
  snapshot(work) {
    return this.engine
      .beginSnapshot(this.db.transaction())
      .execute((db) => work(new Queries(db, this.engine)));
  }

  close() {
    return this.db.destroy();
  }
}

async function engineFor({ dataDir, databaseUrl, onConnectionError = () => {} }) {
  if (databaseUrl) return (await import("./postgres.js")).postgresEngine(databaseUrl, onConnectionError);
  return (await import("./sqlite.js")).sqliteEngine(dataDir ? sqlitePathIn(dataDir) : ":memory:");
}

/** Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory. */
export async function openStore({ now = Date.now, ...settings } = {}) {
  if (settings.dataDir) mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const store = new Store(await engineFor(settings), { dataDir: settings.dataDir, now });
  try {
    await migrate(store.db, store.engine);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
