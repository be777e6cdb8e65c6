#!/usr/bin/env node
import { runProgram } from "../src/cli/program.js";

await runProgram(process.argv);
