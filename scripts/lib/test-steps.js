import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ensureBrowser } from "./browser.js";
import { filesUnder } from "./files.js";
import { ensurePostgres, usingCluster } from "./postgres.js";
import { APP, ROOT, runExpo, runNode, runTool, StepFailed } from "./process.js";
import { checkPackage } from "./package-check.js";
import { ensureWebBuild } from "./web-build.js";

const testFilesIn = (...folders) =>
  folders
    .flatMap((folder) => filesUnder(path.join(ROOT, folder)))
    .filter((file) => file.endsWith(".test.js"));

async function lint() {
  await runTool("eslint", ["--max-warnings", "0", "."]);
  await runTool("prettier", ["--check", "--cache", "."]);
}

const runTests = (folders, env) =>
  runNode(["--test", "--test-reporter", "spec", ...testFilesIn(...folders)], { env });

const unit = () => runTests(["domain", "replica", "server", "testing/test"]);

const crash = () => runTests(["testing/crash"]);

async function postgres() {
  const programs = await ensurePostgres();
  const omission = "PostgreSQL is missing and could not be installed, so nothing was tested on it.";
  if (!programs && process.env.CI) throw new StepFailed(omission);
  if (!programs) return { omission };
  const PATH = `${programs}${path.delimiter}${process.env.PATH}`;
  await usingCluster(programs, (url) =>
    runTests(["server", "testing/test", "testing/postgres"], { TEST_DATABASE_URL: url, PATH }),
  );
}

function jest() {
  return runTool("jest", [], { cwd: APP });
}

async function native() {
  const folder = await mkdtemp(path.join(tmpdir(), "fieldplan-export-"));
  try {
    // Hermes's compiler has no build for Linux on Arm, and bundling alone finds a web-only import.
    await runExpo(["export", "-p", "ios", "-p", "android", "--no-bytecode", "--output-dir", folder]);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function e2e() {
  await ensureBrowser();
  await ensureWebBuild();
  await runTool("@playwright/test", ["test"]);
}

/** What `npm test` runs, quickest first. */
export const STEPS = [
  { name: "lint", title: "ESLint and Prettier", run: lint },
  { name: "unit", title: "Rules, replica and server", run: unit },
  { name: "postgres", title: "The server on PostgreSQL, with one node and with two", run: postgres },
  { name: "crash", title: "The server killed 100 times under writes", run: crash },
  { name: "jest", title: "Screens, as iOS and as Android", run: jest },
  { name: "native", title: "iOS and Android bundles", run: native },
  { name: "e2e", title: "The whole product in a browser", run: e2e },
  { name: "package", title: "The packed tarball, installed elsewhere", run: checkPackage },
];
