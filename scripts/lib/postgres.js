import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { installDebianPackages } from "./debian.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const NOBODY = 65534;

function installedPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, "bin")),
    ...process.env.PATH.split(path.delimiter),
  ];
  return folders.find((folder) => existsSync(path.join(folder, "initdb")));
}

/** The folder of PostgreSQL's programs, installing them if need be. Undefined where that cannot be done. */
export async function ensurePostgres() {
  if (!installedPrograms()) await installDebianPackages(["postgresql"]);
  return installedPrograms();
}

/** Gives `work` the address of a throwaway cluster, which listens only on a socket in a private folder. */
export async function usingCluster(programs, work) {
  const folder = await mkdtemp(path.join(tmpdir(), "fieldplan-pg-"));
  const data = path.join(folder, "data");
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 && { uid: NOBODY, gid: NOBODY };
  const run = (program, ...args) =>
    promisify(execFile)(path.join(programs, program), ["-D", data, ...args], { cwd: folder, ...owner });
  try {
    if (owner) await chown(folder, owner.uid, owner.gid);
    await run("initdb", "-U", "fieldplan", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync");
    const settings = `-k '${folder}' -h '' -c fsync=off -c max_connections=300`;
    await run("pg_ctl", "start", "--wait", "-l", path.join(folder, "log"), "-o", settings);
    try {
      return await work(`postgresql://fieldplan@localhost/postgres?host=${encodeURIComponent(folder)}`);
    } finally {
      await run("pg_ctl", "stop", "--mode=immediate");
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
