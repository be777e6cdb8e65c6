import assert from "node:assert/strict";
import { test } from "node:test";
import { companyFor } from "../../testing/src/index.js";
import { importText } from "../src/imports/importFile.js";

async function scene(t) {
  const company = await companyFor(t);
  return {
    company,
    run: (kind, text) => importText(company.standIn.store, company.key, kind, text),
    list: async (entity) => (await company.device(company.admin)).list(entity),
  };
}

const countsOf = ({ added, updated, unchanged }) => [added, updated, unchanged];
const CUSTOMERS = `customerID,companyName,address,city,region,postalCode,fax
C1,Café Lumière,"4, rue Haute",Lyon,NULL,06900,1
C2,Mill Bakery,2 Mill Lane,Leeds,Yorkshire,LS1 4AB,2
`;

test("customers import with a joined address, and a second run updates them", async (t) => {
  const { run, list } = await scene(t);
  const first = await run("customers", CUSTOMERS);
  assert.deepEqual([countsOf(first), first.ignored], [[2, 0, 0], ["fax"]]);
  assert.deepEqual(
    countsOf(await run("customers", CUSTOMERS.replace("Mill Bakery", "Mill & Co"))),
    [0, 1, 1],
  );
  assert.deepEqual((await list("customer")).map(({ name, address }) => `${name} @ ${address}`).sort(), [
    "Café Lumière @ 4, rue Haute, 06900 Lyon",
    "Mill & Co @ 2 Mill Lane, LS1 4AB Leeds, Yorkshire",
  ]);
});

test("a spreadsheet's byte order mark, title, semicolons and blank rows change nothing", async (t) => {
  const { run } = await scene(t);
  await run("customers", "name,address,lat\nMill Bakery,2 Mill Lane,53.8\n");
  const saved =
    "\uFEFFCustomers, June\r\n\r\n NAME ;Address;Latitude\r\n;;\r\nMill\u00A0Bakery;2 Mill Lane;5,38E+01\r\n";
  assert.deepEqual(countsOf(await run("customers", saved)), [0, 0, 1]);
});

test("namesakes stay apart, and an empty cell erases nothing", async (t) => {
  const { run } = await scene(t);
  const text = "name,address,phone\nJo Smith,1 High St,111\nJo Smith,9 Low Rd,222\n";
  assert.deepEqual(countsOf(await run("customers", text)), [2, 0, 0]);
  assert.deepEqual(countsOf(await run("customers", text.replace("222", ""))), [0, 0, 2]);
  await assert.rejects(run("customers", "name,phone\nJo Smith,333"), /Row 2: Several records match/);
});

test("a bad file is refused whole, with the row and the cause", async (t) => {
  const { run, list } = await scene(t);
  for (const [kind, text, message] of [
    ["customers", "", /no “name” column/],
    ["customers", "name,city\n", /no rows/],
    ["customers", "name,city\nA,Lyon\n\n,Paris", /Row 4, name: This is required/],
    ["customers", "name,city\nA,Lyon\nB, Ltd,Paris", /Row 3: The header has 2 cells/],
    ["customers", 'name,city\nA,Lyon\n"B,Paris', /Row 3: A quotation mark/],
    ["customers", "id,name\n1,A\n1,B", /Row 3: This is the same record as row 2/],
    ["customers", Buffer.from("name\nCafé", "latin1").toString(), /CSV UTF-8/],
    ["users", "email,name,active\nadmin@example.com,A,no", /Row 2, active: Deactivating wipes/],
    ["resources", "name,type\nVan 1,boat", /Row 2, type: “boat” is not one of/],
    ["resources", "name,type,next service\nVan 1,van,01/02/2031", /Row 2, next service: .* year first/],
    [
      "users",
      "email,name,role\na@example.com,A,lead\nadmin@example.com,B,lead",
      /Row 3, role: .* one active admin/,
    ],
  ])
    await assert.rejects(run(kind, text), message);
  assert.deepEqual([(await list("customer")).length, (await list("user")).length], [0, 1]);
});

test("users join their teams, and resources their customers", async (t) => {
  const { company, run, list } = await scene(t);
  await run(
    "users",
    'E-mail,First name,Last name,Role,Team,Skills\nLena@Example.com,Lena,Ortiz,Team lead,North,"gas, solar"',
  );
  const lena = (await list("user")).find(({ email }) => email === "lena@example.com");
  assert.deepEqual([lena.displayName, lena.skills], ["Lena Ortiz", ["gas", "solar"]]);
  assert.equal((await company.record("team", lena.teamId)).leadId, lena.id);

  await run("customers", CUSTOMERS);
  await run("resources", "Name,Type,Customer,Next service\nBoiler,Equipment,C2,2031-06-02");
  const [{ customerId, nextServiceOn }] = await list("resource");
  assert.deepEqual(
    [(await company.record("customer", customerId)).name, nextServiceOn],
    ["Mill Bakery", "2031-06-02"],
  );
});
