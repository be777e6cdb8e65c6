import assert from "node:assert/strict";
import { test } from "node:test";
import { StandIn } from "../../testing/src/index.js";
import { scratchFolder } from "../../testing/src/scratchFolder.js";
import { signIn } from "../src/accounts/sessions.js";
import { DEMO_CODE, DEMO_SIGN_INS, ensureDemo } from "../src/demo/demo.js";
import { openStore } from "../src/storage/store.js";

test("the demo obeys the rules on any weekday and across a clock change, with its own password", async (t) => {
  const passwords = new Set();
  for (const day of ["2027-03-26", "2027-03-27", "2027-03-28", "2027-03-29"]) {
    const store = await openStore({ dataDir: scratchFolder(t), now: () => Date.parse(`${day}T10:00:00Z`) });
    const password = await ensureDemo(store, "Europe/Paris");
    assert.equal(await ensureDemo(store), password);
    passwords.add(password);
    await store.close();
  }
  assert.equal(passwords.size, 4);
});

test("each printed sign-in has its role", async (t) => {
  const standIn = await StandIn.start({ dataDir: scratchFolder(t) });
  const password = await ensureDemo(standIn.store);
  for (const [role, email] of Object.entries(DEMO_SIGN_INS))
    assert.equal((await signIn(standIn.store, { companyCode: DEMO_CODE, email, password })).user.role, role);
  await standIn.close();
});
