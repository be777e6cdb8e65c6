import { Migrator, sql } from "kysely";
import { Failure } from "../failure.js";

/** Each step lists its statements. A released step never changes: add another. */
const STEPS = {
  "001-first-release": ({ name, types, clustered }) => {
    const [bigint, serial] = [sql.raw(types.bigint), sql.raw(types.serial)];
    return [
      // `seq` is the company's change counter. Its writers take turns on this row.
      sql`create table companies (
        key ${serial} primary key, id text not null, code text not null unique,
        seq ${bigint} not null, directory_stamp text not null)`,
      // A cursor names a commit by its random stamp, which is how a restore is noticed.
      sql`create table commits (
        company integer not null, seq ${bigint} not null, stamp text not null, at ${bigint} not null,
        primary key (company, seq)) ${clustered}`,
      // `data` stays serialised. `plain` says that all staff who see it get it as it is.
      sql`create table records (
        rid ${bigint} primary key, company integer not null, entity text not null, id text not null,
        deleted integer not null, plain integer not null, expires_at ${bigint},
        data text not null, footprint text not null, provenance text)`,
      sql`create unique index records_by_id on records (company, entity, id)`,
      // One row per record and audience. `holds` counts the reasons to see it; 0 marks that it has left.
      sql`create table feed (
        rid ${bigint} not null, audience text not null, company integer not null,
        seq ${bigint} not null, holds integer not null, primary key (rid, audience)) ${clustered}`,
      sql`create index feed_in_order on feed (company, audience, seq, holds)`,
      // One row per id that a record names, ordered by the record's time.
      sql`create table links (
        company integer not null, target text not null, entity text not null, is_long integer not null,
        starts ${bigint} not null, rid ${bigint} not null, ends ${bigint} not null,
        primary key (company, target, entity, is_long, starts, rid)) ${clustered}`,
      sql`create table receipts (
        company integer not null, user_id text not null, change_id text not null, outcome text not null,
        primary key (company, user_id, change_id)) ${clustered}`,
      // `scope` rises whenever `access` changes, which makes the user's devices download afresh.
      sql`create table accounts (
        company integer not null, user_id text not null, email text, password_hash text,
        access text not null, scope integer not null, primary key (company, user_id))`,
      sql`create index accounts_by_email on accounts (company, email)`,
      // `ended` is null while the token works, and otherwise the code that it is answered with.
      sql`create table devices (
        id text primary key, token_hash text not null unique, company integer not null, user_id text not null,
        install_id text not null, name text not null, ended text, last_seen_at ${bigint} not null)`,
      sql`create index devices_by_user on devices (company, ended, user_id)`,
      sql`create table failed_attempts (subject text primary key, count integer not null, since ${bigint} not null)`,
      // Socket.IO's PostgreSQL adapter passes large packets between nodes through this table.
      ...(name === "postgres"
        ? [
            sql`create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`,
          ]
        : []),
    ];
  },
};

export async function migrate(db, engine) {
  const migrations = Object.entries(STEPS).map(([name, statementsFor]) => {
    const up = async (connection) => {
      for (const statement of statementsFor(engine)) await statement.execute(connection);
    };
    return [name, { up }];
  });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  // Kysely neither locks nor rolls back a migration on SQLite. Its one connection lets us do both.
  engine.database?.exec("begin immediate");
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (engine.database?.inTransaction) engine.database.exec(error ? "rollback" : "commit");
  if (/previously executed migration .* is missing/.test(error?.message))
    throw new Failure("invalid", {
      message: "This database is from a newer version of Fieldplan. Upgrade to open it.",
    });
  if (error) throw error;
}
