import { PostgresDialect, sql } from "kysely";
import pg from "pg";

// Change numbers and row ids stay far below 2^53.
const types = {
  getTypeParser: (oid, format) =>
    oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
};

const CONNECT_TIMEOUT_MS = 30_000;

export function postgresEngine(connectionString, onConnectionError) {
  const settings = { connectionString, types, keepAlive: true, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  // A lost connection must not end the process: a pool drops it and opens another when asked.
  const tolerant = (emitter) => emitter.on("error", onConnectionError);
  const openPool = (options) => tolerant(new pg.Pool({ ...settings, ...options })).on("connect", tolerant);
  const pool = openPool();
  return {
    name: "postgres",
    pool,
    openPool,
    newClient: () => tolerant(new pg.Client(settings)),
    dialect: new PostgresDialect({ pool }),
    types: { bigint: "bigint", serial: "serial" },
    clustered: sql``,
    beginSnapshot: (builder) => builder.setIsolationLevel("repeatable read"),
    rows(columns, rows) {
      const arrays = Object.values(columns).map(
        (type, index) => sql`${rows.map((row) => row[index])}::${sql.raw(type)}[]`,
      );
      return sql`(select * from unnest(${sql.join(arrays)}) as given (${sql.join(Object.keys(columns).map((name) => sql.id(name)))}))`;
    },
  };
}
