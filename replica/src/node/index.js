// The replica's ports for Node, where the tests and the benchmarks run it.
import Database from "better-sqlite3";

// better-sqlite3 treats `?1` as a name, where expo-sqlite binds it by position.
export const bindingsOf = (sql, params) =>
  sql.includes("?1") ? [Object.fromEntries(params.map((value, index) => [index + 1, value]))] : params;

export function openNodeDatabase(path = ":memory:") {
  const database = new Database(path);
  database.pragma("journal_mode = WAL");
  const statements = new Map();
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, database.prepare(sql)).get(sql);
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params = []) => void prepared(sql).run(...bindingsOf(sql, params)),
    all: async (sql, params = []) => prepared(sql).all(...bindingsOf(sql, params)),
    close: () => database.close(),
  };
}

export function memoryVault(value = null) {
  return {
    read: async () => value,
    write: async (next) => void (value = next),
    clear: async () => void (value = null),
  };
}

export function memoryFiles(stored = new Map()) {
  return {
    stored,
    write: async (name, bytes) => void stored.set(name, bytes),
    formPart: async (name) => new File([stored.get(name)], name),
    list: async () => [...stored.keys()],
    remove: async (name) => void stored.delete(name),
  };
}
