import { bindingsOf } from "@fieldplan/replica/node";
import Database from "better-sqlite3";

const databases = new Map();

/** The part of expo-sqlite that the app uses, on real SQLite in memory. */
export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(":memory:"));
  const database = databases.get(name);
  function execute(sql, params = []) {
    const statement = database.prepare(sql);
    const bindings = bindingsOf(sql, params);
    if (!statement.reader) return { rows: [], changes: statement.run(...bindings).changes };
    // Copied, so that rows are objects of Jest's sandbox and not of the native module's realm.
    return { rows: Array.from(statement.all(...bindings), (row) => ({ ...row })), changes: 0 };
  }
  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, params) => execute(sql, params).rows,
    runAsync: async (sql, params) => ({ changes: execute(sql, params).changes }),
  };
}

export function forgetDatabases() {
  databases.clear();
}
