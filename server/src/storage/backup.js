// A backup is a gzipped tar of the database, as its engine copies it, and the media folder.
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm, symlink } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import Database from "better-sqlite3";
import { sql } from "kysely";
import * as tar from "tar";
import { Failure } from "../failure.js";
import { sqlitePathIn } from "./store.js";

const MEDIA = "media";

const refuse = (message) => new Failure("invalid", { message });

async function runPostgresTool(tool, databaseUrl, args) {
  // The password goes by the environment, where other users of the machine cannot list it.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  await promisify(execFile)(tool, ["--no-owner", "--dbname", url.href, ...args], { env }).catch((error) => {
    throw refuse(error.code === "ENOENT" ? `${tool} is not installed.` : `${tool} failed: ${error.stderr}`);
  });
}

const ENGINES = {
  sqlite: {
    file: "database.sqlite",
    dump: (store, file) => store.engine.database.backup(file),
    async load(store, file) {
      const source = new Database(file);
      await source.backup(sqlitePathIn(store.dataDir)).finally(() => source.close());
    },
  },
  postgres: {
    file: "database.pgdump",
    dump: (store, file, url) => runPostgresTool("pg_dump", url, ["--format=custom", "--file", file]),
    load: (store, file, url) =>
      runPostgresTool("pg_restore", url, ["--clean", "--if-exists", "--single-transaction", file]),
  },
};

async function inScratchFolder(store, work) {
  const folder = await mkdtemp(join(store.dataDir, "backup-"));
  await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** The database is copied first, so every file that it names is already in the media folder. */
export async function backUp(store, target, { databaseUrl } = {}) {
  if (existsSync(target)) throw refuse(`${target} already exists.`);
  if (!(await hasCompanies(store)))
    throw refuse("There is no company to back up. Check --data or DATABASE_URL.");
  const { file, dump } = ENGINES[store.engine.name];
  await inScratchFolder(store, async (folder) => {
    await dump(store, join(folder, file), databaseUrl);
    await mkdir(join(store.dataDir, MEDIA), { recursive: true });
    await symlink(join(store.dataDir, MEDIA), join(folder, MEDIA), "junction");
    // Written under another name, so that a file cut short is never taken for a backup.
    await tar.create(
      { file: `${target}.partial`, cwd: folder, gzip: { level: 1 }, follow: true, mode: 0o600 },
      [file, MEDIA],
    );
    await rename(`${target}.partial`, target);
  });
}

const hasCompanies = async (store) => Boolean(await store.first(sql`select key from companies limit 1`));

export async function restore(store, source, { databaseUrl, force } = {}) {
  if (!existsSync(source)) throw refuse(`${source} does not exist.`);
  if (!force && (await hasCompanies(store)))
    throw refuse("This server already has data. Add --force to replace it.");
  const { file, load } = ENGINES[store.engine.name];
  await inScratchFolder(store, async (folder) => {
    await tar.extract({ file: source, cwd: folder, strict: true }).catch(() => {
      throw refuse(`${source} is damaged, or is not a Fieldplan backup.`);
    });
    if (!existsSync(join(folder, file)))
      throw refuse(`${source} is not a backup of a Fieldplan ${store.engine.name} database.`);
    await cp(join(folder, MEDIA), join(store.dataDir, MEDIA), { recursive: true });
    await load(store, join(folder, file), databaseUrl);
  });
}
