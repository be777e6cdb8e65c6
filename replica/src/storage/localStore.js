import { DIRECTORY_ENTITIES, Directory } from "@fieldplan/domain";
import { readDirectory } from "../queries/records.js";
import { Connection, inTransaction } from "./connection.js";
import { eraseAllRows, migrate, scrubFreePages } from "./schema.js";

async function readQueueState(db) {
  const [{ pending, refused }] = await db.all(
    `SELECT (SELECT count(*) FROM outbox WHERE quiet = 0) + (SELECT count(*) FROM media WHERE state = 'pending') AS pending,
      (SELECT json_group_array(entity_id) FROM refusals) AS refused`,
    [],
  );
  return { pending, refusedIds: JSON.parse(refused) };
}

async function readMeta(db) {
  const rows = await db.all("SELECT key, value FROM meta", []);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** One write. What it changes in memory becomes the store's only if it commits. */
class Transaction {
  touched = new Set();

  constructor(database, { meta, directory }) {
    Object.assign(this, { database, meta, directory });
  }

  run(sql, params = []) {
    return this.database.run(sql, params);
  }

  all(sql, params = []) {
    return this.database.all(sql, params);
  }

  async setMeta(values) {
    const rows = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
    await this.run("INSERT OR REPLACE INTO meta SELECT value ->> 0, value ->> 1 FROM json_each(?)", [
      JSON.stringify(rows),
    ]);
    this.meta = { ...this.meta, ...values };
  }

  get download() {
    return this.meta.download?.number ?? 0;
  }

  /** The signed-in user: their record once it has arrived, until then the copy from sign-in. */
  get user() {
    return userOf(this);
  }
}

const userOf = ({ meta: { session }, directory }) =>
  session ? (directory.users.get(session.user.id) ?? session.user) : null;

/** The database, with the little of it that is kept in memory: `meta`, the directory and the queue's size. */
export class LocalStore {
  #connection;
  #onCommit;
  meta = {};
  directory = new Directory();
  queue = { pending: 0, refusedIds: [] };

  /** @param onCommit is given the names of what a write touched: entities, "outbox", "refusal", "notice", "draft" */
  constructor(database, onCommit) {
    this.#connection = new Connection(database);
    this.#onCommit = onCommit;
  }

  get user() {
    return userOf(this);
  }

  open() {
    return this.#connection.exclusive(async (db) => {
      await migrate(db);
      await this.#load(db);
    });
  }

  async #load(db) {
    Object.assign(this, {
      meta: await readMeta(db),
      directory: await readDirectory(db),
      queue: await readQueueState(db),
    });
  }

  read(work) {
    return this.#connection.exclusive(work);
  }

  write(work) {
    return this.#connection.exclusive(async (db) => {
      const tx = new Transaction(db, this);
      const touches = (names) => names.some((name) => tx.touched.has(name));
      const { result, ...state } = await inTransaction(db, async () => ({
        result: await work(tx),
        meta: tx.meta,
        directory: touches(DIRECTORY_ENTITIES) ? await readDirectory(db) : this.directory,
        queue: touches(["outbox", "refusal", "media"]) ? await readQueueState(db) : this.queue,
      }));
      Object.assign(this, state);
      this.#onCommit(tx.touched);
      return result;
    });
  }

  erase() {
    return this.#connection.exclusive(async (db) => {
      await eraseAllRows(db);
      await this.#load(db);
      await scrubFreePages(db);
    });
  }
}
