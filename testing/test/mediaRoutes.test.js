import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { LIMITS } from "@fieldplan/domain";
import { companyFor, jobFor } from "../src/testCompany.js";

const JPEG = Buffer.from("ffd8ffe0010203", "hex");

const geocode = (device, q) => device.request({ url: "/geocode", params: { q } });

test("geocoding uses what the caller may see, then the operator's Nominatim", async (t) => {
  const answers = { "Quai & Fils #3": '[{"lat":"45.5","lon":"-4.25"}]', Broken: "<h1>Busy</h1>" };
  const nominatim = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1");
    response.end((pathname === "/geo/search" && answers[searchParams.get("q")]) || "[]");
  });
  await once(nominatim.listen(0, "127.0.0.1"), "listening");
  t.after(() => nominatim.close());
  const company = await companyFor(t, { geocoderUrl: `http://127.0.0.1:${nominatim.address().port}/geo` });
  const [owner, stranger] = [await company.user("employee"), await company.user("employee")];
  await company.add("event", jobFor(owner, { address: "1 Rue de l'Église", lat: 0, lng: 2 }));
  const [mine, theirs] = [await company.device(owner), await company.device(stranger)];

  assert.deepEqual(await geocode(mine, " 1  RUE de l'église"), { lat: 0, lng: 2 });
  assert.deepEqual(await geocode(theirs, "Quai & Fils #3"), { lat: 45.5, lng: -4.25 });
  for (const q of ["1 Rue de l'Église", "Broken"])
    await assert.rejects(geocode(theirs, q), { code: "not_found" });
  await assert.rejects(geocode(theirs, " "), { code: "invalid" });
});

test("a refused upload leaves nothing on disk, and the same picture is stored once", async (t) => {
  const dataDir = await mkdtemp(join(tmpdir(), "fieldplan-media-"));
  const company = await companyFor(t, { dataDir });
  t.after(() => rm(dataDir, { recursive: true }));
  const { employee } = await company.team();
  const [own, teammates] = [employee, await company.user("employee", { teamId: employee.teamId })];
  const job = await company.add("event", jobFor(own));
  const device = await company.device(own);

  function upload(by, bytes, kind = "photo") {
    const data = new FormData();
    for (const entry of Object.entries({ id: randomUUID(), eventId: job.id, kind, takenAt: job.start }))
      data.append(...entry);
    data.append("file", new Blob([bytes]), "photo.jpg");
    return by.request({ method: "post", url: "/attachments", data });
  }

  await assert.rejects(upload(device, Buffer.concat([JPEG], LIMITS.uploadBytes + 1)), { code: "too_large" });
  await assert.rejects(upload(device, Buffer.from("<svg/>")), { code: "invalid", field: "file" });
  await assert.rejects(upload(device, JPEG, "signature"), { code: "invalid", field: "id" });
  await assert.rejects(upload(await company.device(teammates), JPEG), { code: "forbidden" });
  await Promise.all([upload(device, JPEG), upload(device, JPEG)]);
  assert.deepEqual(await readdir(join(dataDir, "incoming")), []);
  assert.equal((await readdir(join(dataDir, "media", String(company.key)))).length, 1);
});
