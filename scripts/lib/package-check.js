import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { ROOT } from "./process.js";
import { ensureWebBuild } from "./web-build.js";

const npm = (args, cwd) =>
  promisify(execFile)("npm", args, { cwd, shell: process.platform === "win32", maxBuffer: 2 ** 26 });

async function addressPrintedBy(demo) {
  for await (const line of createInterface(demo.stdout))
    if (line.includes("http://")) return /http:\S+/.exec(line)[0];
  throw new Error("The installed demo did not start.");
}

/** Installs the packed tarball outside the checkout, and asks its demo for the API and the web app. */
export async function checkPackage() {
  await ensureWebBuild();
  const folder = await mkdtemp(path.join(tmpdir(), "fieldplan-package-"));
  try {
    await npm(["pack", "--pack-destination", folder], ROOT);
    const [tarball] = await readdir(folder);
    await writeFile(
      path.join(folder, "package.json"),
      JSON.stringify({ allowScripts: { "better-sqlite3": true } }),
    );
    await npm(["install", "--no-audit", "--no-fund", `./${tarball}`], folder);
    assert.ok(
      !existsSync(path.join(folder, "node_modules", "expo")),
      "The app's build tools were installed.",
    );

    const { DATABASE_URL, FIELDPLAN_DATA, HOST, ...env } = process.env;
    const bin = path.join(folder, "node_modules", "fieldplan", "server", "bin", "fieldplan.js");
    const demo = spawn(process.execPath, [bin, "demo", "--port", "0"], {
      cwd: folder,
      env,
      stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(demo, "exit");
    try {
      const address = await addressPrintedBy(demo);
      assert.equal((await fetch(`${address}/health`)).status, 200);
      assert.match(await (await fetch(address)).text(), /<script/);
    } finally {
      demo.kill();
      await exited;
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
