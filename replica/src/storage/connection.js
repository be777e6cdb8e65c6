const DISK_FULL = /disk is full|SQLITE_FULL|quota|ENOSPC|no space left/i;

export const isDiskFull = (error) => DISK_FULL.test(`${error?.code} ${error?.name} ${error?.message}`);

/**
 * The one way into the database. Everything, reads too, waits its turn: expo-sqlite has a single connection,
 * so a statement sent during someone else's transaction would become part of it.
 */
export class Connection {
  #database;
  #tail = Promise.resolve();

  constructor(database) {
    this.#database = database;
  }

  /** Runs `work(database)` with the database to itself. */
  exclusive(work) {
    const turn = this.#tail.then(() => work(this.#database));
    this.#tail = turn.catch(() => {});
    return turn;
  }
}

export async function inTransaction(database, work) {
  await database.run("BEGIN IMMEDIATE", []);
  try {
    const result = await work();
    await database.run("COMMIT", []);
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await database.run("ROLLBACK", []).catch(() => {});
    throw error;
  }
}
