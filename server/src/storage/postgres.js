import { PostgresDialect, sql } from "kysely";
import pg from "pg";

// Change numbers and row ids stay far below 2^53.
const types = {
  getTypeParser: (oid, format) =>
    oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format),
};

export function postgresEngine(connectionString, onConnectionError) {
  const pool = new pg.Pool({ connectionString, types });
  // A lost connection must not end the process: the pool drops it and opens another when asked.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));
  return {
    name: "postgres",
    pool,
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
