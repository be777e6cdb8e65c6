import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { subscribe } from "node:diagnostics_channel";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { ENTITIES, LIMITS } from "@fieldplan/domain";
import fc from "fast-check";
import { anyValue, asText, forAll, spoiled } from "../../testing/src/badInput.js";
import { PASSWORD, StandIn, TestCompany, jobFor } from "../../testing/src/index.js";
import { changeOf } from "../../testing/src/wire.js";
import { addDevice } from "../src/accounts/devices.js";
import { writeCompany } from "../src/sync/companyWrite.js";

// Routes are taken from the server itself, so that a new one is tested without being listed here.
const routes = [];
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    for (const one of [method].flat()) if (one !== "HEAD") routes.push({ method: one, url });
  }),
);

const dataDir = await mkdtemp(join(tmpdir(), "fieldplan-input-"));
const standIn = await StandIn.start({ dataDir });
after(async () => {
  await standIn.close();
  await rm(dataDir, { recursive: true });
});

const company = await TestCompany.create(standIn);
const { admin } = company;
const { id: teamId, lead, employee } = await company.team();
const { id: customerId } = await company.add("customer", { name: "Bakery" });
const users = [
  admin,
  lead,
  employee,
  await company.user("partner"),
  await company.user("customer", { customerId }),
];
const memberIds = users.map(({ id }) => id);
const { id: conversationId } = await company.add("conversation", { memberIds }, { by: admin });
const job = await company.add("event", jobFor(employee, { customerId }));

const tokenOf = (user) => writeCompany(standIn.store, company.key, (ledger) => addDevice(ledger, user.id));

async function send(token, { headers, ...request }) {
  const reply = await standIn.app.inject({
    ...request,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  assert.ok(reply.statusCode < 500, `${request.method} ${request.url.slice(0, 99)} gave ${reply.statusCode}`);
  if (reply.statusCode >= 400) assert.match(reply.json().error.code, /^[a-z_]+$/);
  return reply;
}

const json = (value) => ({ headers: { "content-type": "application/json" }, payload: JSON.stringify(value) });
const push = (token, changes) =>
  send(token, { method: "POST", url: "/sync/push", ...json({ sentAt: job.start, changes }) });

function form({ file, ...fields }) {
  const payload = new FormData();
  for (const [name, value] of Object.entries(fields)) payload.append(name, asText(value));
  if (file) payload.append("file", new Blob([file instanceof Buffer ? file : asText(file)]), "photo.png");
  return { payload };
}

const PNG_HEAD = Buffer.from("89504e470d0a1a0a0000000d49484452", "hex");
const UPLOAD = {
  id: "photo",
  eventId: job.id,
  kind: "photo",
  takenAt: job.start,
  signerName: "",
  file: PNG_HEAD,
};
const BODIES = {
  "/auth/sign-in": { ...company.credentialsOf(employee), deviceId: "phone", deviceName: "Phone" },
  "/auth/password": { current: PASSWORD, next: "" },
  "/admin/users/:id/password": { password: "" },
  "/sync/push": { sentAt: job.start, cursor: null, changes: [] },
};

const brokenBody = fc.record({
  headers: fc.record({
    "content-type": fc.constantFrom("application/json", "text/plain", "multipart/form-data; boundary=x", "/"),
  }),
  payload: fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constantFrom(
      "{",
      "--x\r\n",
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
    ),
  ),
});

function requestsTo({ method, url }) {
  const nearlyRight = BODIES[url] ? spoiled(BODIES[url]).map(json) : spoiled(UPLOAD).map(form);
  const body = fc.oneof({ weight: 4, arbitrary: nearlyRight }, anyValue.map(json), brokenBody);
  const query = fc.array(fc.tuple(fc.constantFrom("since", "limit", "wipe", "q"), anyValue.map(asText)), {
    maxLength: 2,
  });
  const part = fc.oneof(
    { weight: 4, arbitrary: anyValue.map((value) => encodeURIComponent(asText(value))) },
    fc.constantFrom("%", "%ff", "%00", "..%2F..", employee.id),
  );
  return fc.tuple(part, query, method === "GET" ? fc.constant({}) : body).map(([text, pairs, rest]) => ({
    method,
    url: `${url.replace(/:\w+|\*/g, () => text)}?${new URLSearchParams(pairs)}`,
    ...rest,
  }));
}

test("the routes were found", () => assert.ok(routes.some(({ url }) => url === "/sync/push")));

for (const route of routes) {
  test(`${route.method} ${route.url} answers malformed input without failing`, async () => {
    let token = await tokenOf(admin);
    await forAll(requestsTo(route), route.url.includes("password") ? 40 : 120, async (request) => {
      await send(token, request);
      if (route.url === "/auth/sign-out") token = await tokenOf(admin);
    });
  });

  if (route.method !== "POST") continue;
  test(`${route.method} ${route.url} refuses an oversized body`, async () => {
    const file = Buffer.concat([PNG_HEAD, Buffer.alloc(16 * 1024 * 1024)]);
    const body =
      route.url === "/attachments" ? form({ ...UPLOAD, id: "big", file }) : json("x".repeat(file.length));
    const reply = await send(await tokenOf(admin), { ...route, ...body });
    assert.deepEqual([reply.statusCode, reply.json().error.code], [413, "too_large"]);
  });
}

test("refused uploads leave no file behind", async () => {
  assert.deepEqual(await readdir(join(dataDir, "incoming")), []);
});

test("a push of too many changes is refused whole", async () => {
  const reply = await push(await tokenOf(admin), Array(LIMITS.pushChanges + 1).fill({}));
  assert.equal(reply.json().error.code, "too_large");
});

test("a value nested 100,000 deep is refused wherever it stands in a change", async () => {
  const token = await tokenOf(admin);
  const deep = `${"[".repeat(100_000)}${"]".repeat(100_000)}`;
  const edit = (fields) => changeOf("event", job.id, fields, 1);
  const changes = [
    ...Object.keys(edit({})).map((key) => ({ ...edit({}), [key]: "DEEP" })),
    ...["notes", "assigneeIds", "customValues", "slip"].map((field) => edit({ [field]: "DEEP" })),
  ];
  const { headers, payload } = json({ sentAt: job.start, changes });
  const request = { method: "POST", url: "/sync/push", headers, payload: payload.replaceAll('"DEEP"', deep) };
  const { results } = (await send(token, request)).json();
  assert.deepEqual(
    results.map(({ error }) => error.code),
    changes.map(() => "invalid"),
  );
});

async function assertNextChangeApplies(token, change) {
  const { results } = (
    await push(token, [change, changeOf("message", randomUUID(), { conversationId, body: "Hi" })])
  ).json();
  assert.equal(results[1].status, "applied");
}

test("a malformed change does not stop the one after it", async () => {
  const token = await tokenOf(admin);
  const changes = fc.oneof(
    { weight: 5, arbitrary: spoiled(changeOf("event", job.id, { notes: "" }, 1)) },
    anyValue,
  );
  await forAll(changes, 300, (change) =>
    assertNextChangeApplies(
      token,
      change?.changeId?.length === 36 ? { ...change, changeId: randomUUID() } : change,
    ),
  );
});

const VALID_FIELDS = {
  event: jobFor(employee, { customerId }),
  user: { email: "new@example.com", displayName: "New", role: "employee" },
  resource: { kind: "vehicle", name: "Van" },
  customFieldDef: { eventType: "booking", key: "purpose", label: "Purpose", kind: "text" },
  conversation: { memberIds },
  message: { conversationId, body: "Hello" },
  readMark: { conversationId, upTo: 0 },
};
const PLAUSIBLE = [
  null,
  [],
  {},
  teamId,
  customerId,
  [customerId],
  "hours",
  "leave",
  "signed",
  "approved",
  "select",
];

for (const [entity, { fieldNames }] of ENTITIES)
  test(`malformed fields of a new or stored ${entity} break neither a push nor a later pull`, async () => {
    const tokens = await Promise.all(users.map(tokenOf));
    const valid = VALID_FIELDS[entity] ?? { name: "Name" };
    const storedId = entity === "company" ? company.id : `stored-${entity}`;
    await push(tokens[0], [changeOf(entity, storedId, valid)]);
    const keys = [...fieldNames, "addMemberIds", "removeMemberIds", "version", "deleted"];
    const attempts = fc.tuple(
      fc.constantFrom(tokens[0], tokens[0], ...tokens),
      fc.boolean(),
      spoiled({}, keys, PLAUSIBLE),
    );
    await forAll(attempts, fieldNames.length * 15 + 10, ([token, isNew, fields]) =>
      assertNextChangeApplies(
        token,
        isNew
          ? changeOf(entity, randomUUID(), { ...valid, ...fields })
          : changeOf(entity, storedId, fields, 1),
      ),
    );
    for (const token of tokens)
      assert.equal((await send(token, { method: "GET", url: "/sync" })).statusCode, 200);
  });
