import { randomUUID } from "node:crypto";
import pg from "pg";

/** Runs one statement on the PostgreSQL server that `TEST_DATABASE_URL` names. */
export async function administer(statement, values) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database on that server, as `{ name, url, drop }`, or null when tests run on SQLite. */
export async function scratchDatabase() {
  if (!process.env.TEST_DATABASE_URL) return null;
  const name = `fieldplan_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { name, url, drop: () => administer(`drop database ${name} with (force)`) };
}
