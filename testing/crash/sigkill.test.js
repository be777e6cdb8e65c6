import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { openStore } from "../../server/src/storage/store.js";
import { TestCompany, jobFor } from "../src/index.js";
import { Dice } from "../src/simulation/dice.js";
import { callServer, changeOf, pushTo, tokenAt } from "../src/wire.js";

const KILLS = 100;
const WRITERS = 4;
const EDITS_PER_PUSH = 5;
const PROGRAM = join(import.meta.dirname, "../../server/bin/fieldplan.js");

async function usingServer(dataDir, work) {
  const env = { PATH: process.env.PATH, FIELDPLAN_DATA: dataDir, PORT: "0" };
  const child = spawn(process.execPath, [PROGRAM, "serve"], { env, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(child, "exit");
  const kill = () => child.kill("SIGKILL");
  try {
    const url = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
        if (address) resolve(address[0]);
      });
      exited.then(() => reject(new Error("The server ended before it listened.")));
    });
    return await work(url, kill);
  } finally {
    kill();
    await exited;
  }
}

/** Numbers its job's notes 1, 2, 3 and so on. Like a device, it sends again only what had no answer. */
class Writer {
  acknowledged = 0;
  #unanswered = null;

  constructor(jobId) {
    this.jobId = jobId;
  }

  /** Resolves to whether the server answered. */
  async push(url, token) {
    this.#unanswered ??= Array.from({ length: EDITS_PER_PUSH }, (_, index) =>
      changeOf("event", this.jobId, { notes: String(this.acknowledged + index + 1) }, 1),
    );
    const answer = await pushTo(url, token, this.#unanswered).catch(() => null);
    if (!answer) return false;
    assert.deepEqual(
      answer.body.results.map(({ status }) => status),
      Array(EDITS_PER_PUSH).fill("applied"),
    );
    this.acknowledged += EDITS_PER_PUSH;
    this.#unanswered = null;
    return true;
  }

  async pushUntilCutOff(url, token) {
    while (await this.push(url, token));
  }
}

async function downloadHistory(url, token) {
  const history = [];
  for (let page = { cursor: "", more: true }; page.more;) {
    page = (await callServer(`${url}/sync?since=${page.cursor}`, { token })).body;
    history.push(...(page.changes.history ?? []));
  }
  return history;
}

test(`${KILLS} kills under writes lose no acknowledged change and apply none twice`, async (t) => {
  const dataDir = await mkdtemp(join(tmpdir(), "fieldplan-crash-"));
  t.after(() => rm(dataDir, { recursive: true, force: true }));
  const store = await openStore({ dataDir });
  const company = await TestCompany.create({ store });
  const writers = [];
  while (writers.length < WRITERS)
    writers.push(new Writer((await company.add("event", jobFor(company.admin))).id));
  await store.close();
  const token = await usingServer(dataDir, (url) => tokenAt(url, company.credentialsOf(company.admin)));

  const dice = new Dice(1);
  for (let round = 0; round < KILLS; round++)
    await usingServer(dataDir, async (url, kill) => {
      assert.ok(await dice.one(writers).push(url, token));
      const killing = sleep(dice.below(60)).then(kill);
      await Promise.all([killing, ...writers.map((writer) => writer.pushUntilCutOff(url, token))]);
    });

  await usingServer(dataDir, async (url) => {
    for (const writer of writers) assert.ok(await writer.push(url, token));
    const history = await downloadHistory(url, token);
    for (const { jobId, acknowledged } of writers) {
      const notes = history
        .filter(({ eventId }) => eventId === jobId)
        .map(({ changes }) => Number(changes.notes.to));
      assert.deepEqual(
        notes,
        Array.from({ length: acknowledged }, (_, index) => index + 1),
      );
    }
    t.diagnostic(`${history.length} changes were acknowledged`);
  });
});
