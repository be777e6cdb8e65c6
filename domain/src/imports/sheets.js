// What each kind of file holds. `headings` lists a column's usual names, best first. `fieldsOf` turns a row's
// cells into fields with the help of a CellReader. A row is matched by its `key`, or else by its `name`, and
// namesakes are told apart by their `detail`.
import { RESOURCE_KINDS, RESOURCE_STATUSES } from "../entities/resource.js";
import { invalid } from "../problems.js";
import { ROLES } from "../roles.js";

const words = (text) => text.split(" ");
const joined = (separator, ...parts) => parts.filter(Boolean).join(separator) || undefined;
const spelledAs = (values, synonyms) => ({
  ...Object.fromEntries(values.map((value) => [value, value])),
  ...synonyms,
});

const PHONE = words("phone phonenumber telephone tel mobile mobilephone");
const CUSTOMER = words("customer customerreference customerid customername client");
const KINDS = spelledAs(RESOURCE_KINDS, {
  van: "vehicle",
  car: "vehicle",
  truck: "vehicle",
  tool: "equipment",
});
const STATUSES = spelledAs(RESOURCE_STATUSES, { inmaintenance: "maintenance" });
const ROLE_WORDS = spelledAs(ROLES, {
  technician: "employee",
  teamlead: "lead",
  planner: "lead",
  administrator: "admin",
});
const FLAGS = { yes: true, no: false, true: true, false: false, y: true, n: false, 1: true, 0: false };

const customers = {
  entity: "customer",
  headings: {
    name: words(
      "name companyname customername clientname accountname company customer client organisation organization",
    ),
    reference: words(
      "reference ref customerid customernumber customerno customercode accountnumber clientid code id",
    ),
    address: words("address street streetaddress address1 addressline1"),
    address2: words("address2 addressline2"),
    postcode: words("postcode postalcode zip zipcode"),
    city: words("city town"),
    region: words("region state province county"),
    country: words("country"),
    phone: PHONE,
    lat: words("latitude lat"),
    lng: words("longitude lng lon long"),
  },
  required: [["name"]],
  key: "reference",
  name: "name",
  detail: "address",
  fieldsOf: ({ name, reference, phone, address, address2, postcode, city, region, country }, read) => ({
    name,
    reference,
    phone,
    address: joined(", ", address, address2, joined(" ", postcode, city), region, country),
    lat: read.number("lat"),
    lng: read.number("lng"),
  }),
};

const resources = {
  entity: "resource",
  headings: {
    name: words("name resourcename resource assetname asset"),
    kind: words("kind type category resourcetype"),
    reference: words("reference ref assettag assetid resourceid registration plate code id"),
    status: words("status"),
    serial: words("serial serialnumber serialno"),
    location: words("location site"),
    nextServiceOn: words("nextservice nextserviceon nextservicedate"),
    customerId: CUSTOMER,
  },
  required: [["name"], ["kind"]],
  key: "reference",
  name: "name",
  detail: "serial",
  fieldsOf: ({ name, reference, serial, location }, read) => ({
    name,
    reference,
    serial,
    location,
    kind: read.choice("kind", KINDS),
    status: read.choice("status", STATUSES),
    nextServiceOn: read.day("nextServiceOn"),
    customerId: read.customer("customerId"),
  }),
};

const users = {
  entity: "user",
  headings: {
    email: words("email emailaddress mail workemail"),
    displayName: words("name displayname fullname"),
    firstName: words("firstname givenname"),
    lastName: words("lastname surname familyname"),
    role: words("role"),
    teamId: words("team teamname"),
    customerId: CUSTOMER,
    phone: PHONE,
    skills: words("skills skill"),
    active: words("active enabled"),
  },
  required: [["email"], ["displayName", "firstName", "lastName"]],
  key: "email",
  name: "displayName",
  whenNew: { role: "employee" },
  // Deactivating wipes devices, so it is done where their last sync is shown.
  checkUpdate: (record, { active }) =>
    record.active && active === false ? invalid("active", "import_deactivates") : null,
  fieldsOf: ({ email, displayName, firstName, lastName, phone, skills }, read) => ({
    email,
    phone,
    displayName: displayName ?? joined(" ", firstName, lastName),
    role: read.choice("role", ROLE_WORDS),
    teamId: read.team("teamId"),
    customerId: read.customer("customerId"),
    skills: skills?.split(/[,;|]/),
    active: read.choice("active", FLAGS),
  }),
};

export const IMPORT_SHEETS = { customers, resources, users };
