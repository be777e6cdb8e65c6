import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const APP = path.join(ROOT, "app");

/** A failure whose message says all there is to say, so it is printed without a stack. */
export class StepFailed extends Error {}

export function announce(text) {
  console.log(`\n▸ ${text}`);
}

/** Runs a command with its output on show, and rejects unless it succeeds. */
export function run(command, args, { cwd = ROOT, env, shell = false } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, { cwd, shell, env: { ...process.env, ...env }, stdio: "inherit" });
    child.on("error", (error) => reject(new StepFailed(`Could not start ${command}: ${error.message}`)));
    child.on("exit", (code, signal) => {
      if (code === 0) return resolve();
      const line = [command, ...args.slice(0, 2)].map((word) => path.basename(word)).join(" ");
      reject(new StepFailed(`"${line}" ended with ${signal ?? `status ${code}`}.`));
    });
  });
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs an installed package's command. Going through Node needs no shell, on Windows either. */
export function runTool(packageName, args, options) {
  const folder = path.join(ROOT, "node_modules", packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, "package.json"), "utf8"));
  const entry = typeof bin === "string" ? bin : Object.values(bin)[0];
  return runNode([path.join(folder, entry), ...args], options);
}

export function runExpo(args, env) {
  const quiet = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return runTool("expo", args, { cwd: APP, env: { ...quiet, ...env } });
}

/** Runs a script's body, turning a failed step into one line and an exit status. */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof StepFailed ? `\n✗ ${error.message}` : error);
    process.exitCode = 1;
  }
}
