import { readFileSync } from "node:fs";
import { Command } from "commander";
import { Failure } from "../failure.js";
import addBackupCommands from "./backup.js";
import addCompanyCommands from "./company.js";
import addDemoCommand from "./demo.js";
import addImportCommand from "./import.js";
import addServeCommand from "./serve.js";
import addUserCommands from "./user.js";

const COMMANDS = [
  addServeCommand,
  addDemoCommand,
  addBackupCommands,
  addCompanyCommands,
  addUserCommands,
  addImportCommand,
];

export async function runProgram(argv) {
  const { version, description } = JSON.parse(
    readFileSync(new URL("../../../package.json", import.meta.url), "utf8"),
  );
  const program = new Command("fieldplan").description(description).version(version);
  for (const addCommand of COMMANDS) addCommand(program);
  try {
    await program.parseAsync(argv);
  } catch (error) {
    // A refusal or a system error, such as a port in use, explains itself. Anything else is a bug.
    if (!(error instanceof Failure) && !error.syscall) throw error;
    console.error(`fieldplan: ${error.message}`);
    process.exitCode = 1;
  }
}
