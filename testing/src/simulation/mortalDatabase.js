import { openNodeDatabase } from "@fieldplan/replica/node";

export class Killed extends Error {}

/** A device's database whose app can be killed before any statement. A dead app runs nothing, not even a rollback. */
export function mortalDatabase() {
  const database = openNodeDatabase();
  let statementsLeft = Infinity;
  const guarded =
    (method) =>
    async (...args) => {
      if (statementsLeft-- <= 0) throw new Killed();
      return database[method](...args);
    };
  return {
    exec: guarded("exec"),
    run: guarded("run"),
    all: guarded("all"),
    close: database.close,
    killAfter: (statements) => void (statementsLeft = statements),
    /** Leaves what SQLite would find at the next launch. */
    async recover() {
      statementsLeft = Infinity;
      // Fails, harmlessly, if the app died outside a transaction.
      await database.exec("ROLLBACK").catch(() => {});
    },
  };
}
