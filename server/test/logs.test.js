import assert from "node:assert/strict";
import { test } from "node:test";
import { companyFor, jobFor, saved } from "../../testing/src/index.js";

test("logs name the route, and hold no token, password or user's text even when a request fails", async (t) => {
  let log = "";
  const company = await companyFor(t, {
    logger: { level: "info", stream: { write: (line) => (log += line) } },
  });
  const phone = await company.device(company.admin);
  saved(await phone.save("event", "job", jobFor(company.admin, { notes: "Secret notes" })));
  await phone.sync();
  await phone.request({ url: "/geocode", params: { q: "Secret Street" } }).catch(() => {});
  t.mock.method(company.standIn.store, "snapshot", () => Promise.reject(new Error("Secret detail")));
  await phone.sync();

  assert.match(log, /"route":"\/sync\/push","status":200/);
  assert.match(log, /"route":"\/sync","status":500/);
  assert.doesNotMatch(log, /Secret|fp_|password"|example\.com/);
});

test("answers carry security headers and are never cached", async (t) => {
  const { standIn } = await companyFor(t);
  const { headers } = await standIn.app.inject("/sync");
  assert.match(headers["content-security-policy"], /default-src 'self'/);
  assert.deepEqual([headers["x-content-type-options"], headers["cache-control"]], ["nosniff", "no-store"]);
});
