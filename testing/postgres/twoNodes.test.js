import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { startServer } from "../../server/src/server.js";
import { openStore } from "../../server/src/storage/store.js";
import { TestCompany, jobFor } from "../src/index.js";
import { administer, scratchDatabase } from "../src/scratchDatabase.js";
import { callServer, changeOf, nextEvent, pushTo, signInAt, socketTo, tokenAt } from "../src/wire.js";

/** Nodes that start at the same moment on an empty database, and a company with a team on them. */
async function clusterFor(t, size = 2) {
  const database = await scratchDatabase();
  const stores = await Promise.all(
    Array.from({ length: size }, () => openStore({ databaseUrl: database.url })),
  );
  const nodes = await Promise.all(stores.map((store) => startServer(store, { host: "127.0.0.1", port: 0 })));
  t.after(async () => {
    await Promise.all(nodes.map((node) => node.close()));
    await Promise.all(stores.map((store) => store.close()));
    await database.drop();
  });
  const company = await TestCompany.create({ store: stores[0] });
  const [east, west] = nodes.map(({ url }) => url);
  const tokenOf = (user) => tokenAt(east, company.credentialsOf(user));
  return { database, stores, company, east, west, tokenOf, ...(await company.team()) };
}

const statusesOf = ({ body }) => body.results.map(({ status, error }) => error?.code ?? status);

describe("two nodes on one PostgreSQL database", { timeout: 300_000 }, () => {
  test("nodes that start together migrate once", async (t) => {
    const { stores } = await clusterFor(t, 5);
    const steps = await stores[4].all(sql`select name from kysely_migration`);
    assert.equal(steps.filter(({ name }) => name === "001-first-release").length, 1);
    assert.equal((await stores[4].all(sql`select code from companies`)).length, 1);
  });

  test("a change on one node wakes a device on the other", async (t) => {
    const { east, west, tokenOf, lead, employee } = await clusterFor(t);
    const [leadToken, token] = [await tokenOf(lead), await tokenOf(employee)];
    const woken = nextEvent(await socketTo(west, { token }), "sync:changed");
    await pushTo(east, leadToken, [changeOf("event", "job", jobFor(employee))]);
    await woken;
    const { body } = await callServer(`${west}/sync`, { token });
    assert.deepEqual(
      body.changes.event.map(({ id }) => id),
      ["job"],
    );
  });

  test("messages cross to the other node in order, the longest too", async (t) => {
    const { company, east, west, tokenOf, lead, employee } = await clusterFor(t);
    const { id: conversationId } = await company.add(
      "conversation",
      { memberIds: [lead.id, employee.id] },
      { by: lead },
    );
    const sender = await socketTo(east, { token: await tokenOf(lead) });
    const reader = await socketTo(west, { token: await tokenOf(employee) });
    const bodies = [...Array.from({ length: 20 }, (_, index) => `Message ${index}`), "€".repeat(4000)];
    const heard = [];
    const heardAll = new Promise((resolve) => {
      reader.on("message:new", ({ body }) => heard.push(body) === bodies.length && resolve());
    });
    for (const [index, body] of bodies.entries())
      sender.emit("message:send", { id: `m${index}`, conversationId, body });
    await heardAll;
    assert.deepEqual(heard, bodies);
  });

  test("a deactivation on one node closes the socket and refuses the token on the other", async (t) => {
    const { company, west, tokenOf, employee } = await clusterFor(t);
    const token = await tokenOf(employee);
    const closed = nextEvent(await socketTo(west, { token }), "disconnect");
    await company.write("user", employee.id, { active: false });
    await closed;
    const { status, body } = await callServer(`${west}/sync`, { token });
    assert.deepEqual([status, body.error.code], [401, "deactivated"]);
    await assert.rejects(socketTo(west, { token }), { message: "deactivated" });
  });

  test("wrong passwords add up across nodes", async (t) => {
    const { company, east, west, employee } = await clusterFor(t);
    const credentials = company.credentialsOf(employee);
    for (let round = 0; round < 5; round++)
      for (const url of [east, west])
        assert.equal((await signInAt(url, { ...credentials, password: "not the password" })).status, 401);
    for (const url of [east, west]) assert.equal((await signInAt(url, credentials)).status, 429);
  });

  test("50 racing bookings of one van leave one", async (t) => {
    const { company, east, west, tokenOf, lead } = await clusterFor(t);
    const [van, token] = [await company.van(), await tokenOf(lead)];
    const book = (_, index) =>
      pushTo(index % 2 ? east : west, token, [
        changeOf("event", `job${index}`, jobFor(lead, { resourceIds: [van.id] })),
      ]);
    const outcomes = (await Promise.all(Array.from({ length: 50 }, book))).flatMap(statusesOf);
    assert.deepEqual(outcomes.sort(), ["applied", ...Array(49).fill("resource_conflict")]);
    assert.equal((await callServer(`${west}/sync`, { token })).body.changes.event.length, 1);
  });

  test("a cursor skips nothing while both nodes write", async (t) => {
    const { east, west, tokenOf, lead } = await clusterFor(t);
    const token = await tokenOf(lead);
    const write = (_, index) =>
      pushTo(index % 2 ? east : west, token, [changeOf("event", `job${index}`, jobFor(lead))]);
    let isWritten = false;
    const writing = Promise.all(Array.from({ length: 40 }, write)).finally(() => (isWritten = true));
    const received = new Set();
    for (let since = "", turn = 0, isDone = false; !isDone; turn++) {
      const wasWritten = isWritten;
      const { body } = await callServer(`${turn % 2 ? east : west}/sync?limit=3&since=${since}`, { token });
      for (const { id } of body.changes.event ?? []) received.add(id);
      [since, isDone] = [body.cursor, wasWritten && !body.more];
    }
    await writing;
    assert.equal(received.size, 40);
  });

  test("after losing the database, nodes drop their sockets and then recover by themselves", async (t) => {
    const { database, east, west, tokenOf, lead, employee } = await clusterFor(t);
    const [leadToken, token] = [await tokenOf(lead), await tokenOf(employee)];
    const dropped = nextEvent(await socketTo(west, { token }), "disconnect");
    const connections = "from pg_stat_activity where datname = $1";

    await administer(`alter database ${database.name} allow_connections false`);
    await administer(`select pg_terminate_backend(pid) ${connections}`, [database.name]);
    while ((await administer(`select 1 ${connections}`, [database.name])).length > 0) await sleep(20);
    await dropped;
    const change = changeOf("event", "job", jobFor(employee));
    assert.equal((await pushTo(east, leadToken, [change])).status, 500);

    await administer(`alter database ${database.name} allow_connections true`);
    const woken = nextEvent(await socketTo(west, { token }), "sync:changed");
    assert.deepEqual(statusesOf(await pushTo(east, leadToken, [change])), ["applied"]);
    await woken;
  });
});
