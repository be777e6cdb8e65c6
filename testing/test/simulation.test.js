import assert from "node:assert/strict";
import { afterEach, describe, test } from "node:test";
import { AUDIENCE, ENTITIES } from "@fieldplan/domain";
import { sql } from "kysely";
import { simulate } from "../src/simulation/simulate.js";

const isOnPostgres = Boolean(process.env.TEST_DATABASE_URL);
const event = ENTITIES.get("event");

for (const seed of isOnPostgres ? [1] : [1, 2, 3])
  test(`sync keeps its promises through a rough day, seed ${seed}`, async () => {
    const { findings, counts } = await simulate({ seed, operations: 1000 });
    assert.deepEqual(findings, []);
    for (const what of ["applied", "saved message", "saved conversation", "saved user", "refused: not_found"])
      assert.ok(counts[what] > 0, `nothing was counted as "${what}"`);
  });

const originals = new Map();
afterEach(() => Object.assign(event, Object.fromEntries(originals)));

function replace(key, value) {
  if (!originals.has(key)) originals.set(key, event[key]);
  event[key] = value;
}

function ignoreRule(code) {
  const { check } = event;
  replace("check", async (...args) => (await check(...args)).filter((found) => found.code !== code));
}

/** Passes each request of the server through `handle(serve)`. */
function tamper({ standIn: { app } }, handle) {
  const inject = app.inject.bind(app);
  app.inject = (request) => handle(() => inject(request));
}

const FAULTS = [
  ["leak", "outsiders get internal notes", () => replace("view", (record) => record)],
  ["leak", "everyone gets every event", () => replace("audiences", () => [AUDIENCE.everyone])],
  ["double booking", "reservations are not checked", () => ignoreRule("resource_conflict")],
  ["long day", "hours are not added up", () => ignoreRule("hours_exceeded")],
  ["lost text", "no history is kept", () => replace("keepsHistory", false)],
  [
    "divergence",
    "pages leave out what was removed",
    (world) =>
      tamper(world, async (serve) => {
        const reply = await serve();
        return { ...reply, rawPayload: JSON.stringify({ ...reply.json(), removed: {} }) };
      }),
  ],
  [
    "applied twice",
    "the server forgets which changes it has had",
    (world) => tamper(world, (serve) => world.standIn.store.all(sql`delete from receipts`).then(serve)),
  ],
];

const skip = isOnPostgres && "these faults do not depend on the database";

describe("the simulation notices", { skip }, () => {
  for (const [kind, fault, sabotage] of FAULTS)
    test(`when ${fault}`, async () => {
      // Not every short run meets every fault.
      for (let seed = 1; seed <= 5; seed++) {
        const { findings } = await simulate({ seed, operations: 400, sabotage });
        if (findings.some((finding) => finding.kind === kind)) return;
      }
      assert.fail(`No ${kind} was found.`);
    });
});
