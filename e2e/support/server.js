import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const BIN = path.resolve(import.meta.dirname, "../../server/bin/fieldplan.js");
const HOST = "127.0.0.1";

async function freePort() {
  const probe = createServer().listen(0, HOST);
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** The real `fieldplan` command on a port and a data folder of its own. */
export class Server {
  #child;
  #env;
  /** All that the server has printed. */
  output = "";

  static async start(command = "serve") {
    const server = new Server(await mkdtemp(path.join(tmpdir(), "fieldplan-e2e-")), await freePort());
    await server.start(command);
    return server;
  }

  constructor(dataFolder, port) {
    // Settings left in the shell could point a test at a real database or geocoder.
    const { DATABASE_URL, GEOCODER_URL, ...inherited } = process.env;
    this.#env = { ...inherited, FIELDPLAN_DATA: dataFolder, HOST, PORT: String(port) };
    this.dataFolder = dataFolder;
    this.url = `http://${HOST}:${port}`;
  }

  get #running() {
    return this.#child.exitCode === null && this.#child.signalCode === null;
  }

  async start(command = "serve") {
    this.#child = spawn(process.execPath, [BIN, command], { env: this.#env });
    for (const stream of [this.#child.stdout, this.#child.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => (this.output += text));
    }
    while (this.#running) {
      if ((await fetch(`${this.url}/health`).catch(() => null))?.ok) return;
      await sleep(50);
    }
    throw new Error(`The server did not start:\n${this.output}`);
  }

  async stop() {
    if (!this.#running) return;
    this.#child.kill();
    await once(this.#child, "exit");
  }

  async dispose() {
    await this.stop();
    await rm(this.dataFolder, { recursive: true, force: true });
  }

  /** Runs another `fieldplan` command on the same data. */
  cli(args, env) {
    return promisify(execFile)(process.execPath, [BIN, ...args], { env: { ...this.#env, ...env } });
  }

  /** Calls the API and returns the answer's body; a refusal throws. */
  async request(method, route, { token, body } = {}) {
    const response = await fetch(this.url + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }
}
