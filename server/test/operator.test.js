import assert from "node:assert/strict";
import { test } from "node:test";
import { companyFor } from "../../testing/src/index.js";
import { freeSeat, listCompanies, setSeats, userIdWithEmail } from "../src/accounts/operator.js";

test("the operator lets a locked-out admin in by freeing a seat or adding one", async (t) => {
  const company = await companyFor(t, { seats: 1 });
  const { store } = company.standIn;
  const employee = await company.user("employee");
  await company.device(employee);
  await assert.rejects(company.device(company.admin), { code: "no_seat" });

  const userId = await userIdWithEmail(store, company.key, employee.email.toUpperCase());
  assert.equal(await freeSeat(store, company.key, userId), 1);
  assert.equal(await freeSeat(store, company.key, userId), 0);
  await company.device(company.admin);

  await setSeats(store, company.key, { seats: 2 });
  await company.device(employee);
  const [{ seatsUsed, licenceSeats }] = await listCompanies(store);
  assert.deepEqual([seatsUsed, licenceSeats], [2, 2]);
  await assert.rejects(userIdWithEmail(store, company.key, "nobody@example.com"), /Nobody in this company/);
});
