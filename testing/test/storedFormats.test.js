import assert from "node:assert/strict";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { openNodeDatabase } from "@fieldplan/replica/node";
import { findCompany } from "../../server/src/accounts/companies.js";
import { StandIn, TestCompany, companyFor } from "../src/index.js";
import { scratchFolder } from "../src/scratchFolder.js";

const FIXTURES = fileURLToPath(new URL("../fixtures", import.meta.url));

for (const format of readdirSync(FIXTURES).filter((name) => name.startsWith("format-")))
  test(`a server and a device stored in ${format} open whole, and the queue syncs`, async (t) => {
    const dataDir = scratchFolder(t);
    for (const file of ["fieldplan.sqlite", "device.sqlite"])
      writeFileSync(join(dataDir, file), gunzipSync(readFileSync(join(FIXTURES, format, `${file}.gz`))));
    const standIn = await StandIn.start({ dataDir, databaseUrl: null });
    t.after(() => standIn.close());
    const company = Object.assign(new TestCompany(), { standIn });
    const phone = await company.blankDevice({ database: openNodeDatabase(join(dataDir, "device.sqlite")) });
    Object.assign(company, await findCompany(standIn.store, phone.status.companyCode));

    assert.equal(phone.status.pending, 2);
    assert.equal(await phone.draft("note"), "Half a sentence");
    await phone.signIn(company.credentialsOf(phone.status.user));
    await phone.sync();
    assert.equal((await company.record("event", "synced")).notes, "Unsent edit");
    assert.equal((await company.record("event", "unsent")).title, "Unsent job");
    assert.deepEqual(
      (await phone.refusals()).map(({ record }) => record.notes),
      ["Kept aside"],
    );
  });

test("a device's database from a newer version is refused", async (t) => {
  const database = openNodeDatabase();
  await database.exec("PRAGMA user_version = 999");
  await assert.rejects((await companyFor(t)).blankDevice({ database }), { code: "newer_database" });
});
