import { spawn } from "node:child_process";
import { ensureDependencies } from "./lib/dependencies.js";
import { announce, main, ROOT } from "./lib/process.js";
import { ensureWebBuild } from "./lib/web-build.js";

function runDemo() {
  // A DATABASE_URL left in the shell may be a real database, where a demo company has no place.
  const { DATABASE_URL, ...env } = process.env;
  const args = ["server/bin/fieldplan.js", "demo", ...process.argv.slice(2)];
  const server = spawn(process.execPath, args, { cwd: ROOT, env, stdio: "inherit" });
  // The terminal sends Ctrl-C to the server too; this process only waits for it to finish.
  process.on("SIGINT", () => {});
  process.on("SIGTERM", () => server.kill("SIGTERM"));
  server.on("exit", (code) => (process.exitCode = code ?? 1));
}

await main(async () => {
  await ensureDependencies();
  await ensureWebBuild();
  announce("Starting the demo");
  runDemo();
});
