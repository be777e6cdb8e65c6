import { DAY_MS, HOUR_MS } from "@fieldplan/domain";
import { StandIn } from "../standIn.js";
import { TestCompany } from "../testCompany.js";
import { Device } from "./device.js";
import { Dice } from "./dice.js";
import { Truth } from "./truth.js";

/** A small, crowded company: few days, few vans and a dozen devices, so that changes collide. */
export class World {
  nowMs = Date.parse("2031-06-01T06:00:00Z");
  /** While calm, lines lose nothing. */
  isCalm = true;
  devices = [];
  /** Pushes that the network is holding on to, and may deliver at any time. */
  strayRequests = [];
  typed = [];
  findings = [];
  counts = {};

  static async create(seed) {
    const world = Object.assign(new World(), { dice: new Dice(seed) });
    world.standIn = await StandIn.start({ now: () => world.nowMs });
    world.truth = new Truth(world.standIn.store);
    world.company = await TestCompany.create(world.standIn, { newId: (entity) => world.dice.name(entity) });
    await world.#addCatalogue();
    await world.#addPeople();
    return world;
  }

  async #addCatalogue() {
    const add = async (entity, list) => {
      const ids = [];
      for (const fields of list) ids.push((await this.company.add(entity, fields)).id);
      return ids;
    };
    this.teamIds = await add("team", [{ name: "North" }, { name: "South" }]);
    this.customerIds = await add("customer", [{ name: "Bakery" }, { name: "School" }]);
    this.projectIds = await add(
      "project",
      this.customerIds.map((customerId) => ({ name: "Refit", customerId })),
    );
    this.resourceIds = await add(
      "resource",
      ["Van", "Truck", "Lift"].map((name) => ({ kind: "vehicle", name })),
    );
    await add("customFieldDef", [
      { eventType: "appointment", key: "cost", label: "Cost", kind: "text" },
      { eventType: "appointment", key: "reading", label: "Reading", kind: "text", shared: true },
    ]);
  }

  async #addPeople() {
    const { company, dice } = this;
    const people = [];
    for (const [index, teamId] of this.teamIds.entries()) {
      for (const role of ["lead", "employee", "employee"]) people.push(await company.user(role, { teamId }));
      people.push(await company.user("partner"));
      people.push(await company.user("customer", { customerId: this.customerIds[index] }));
    }
    const idsOf = (...roles) => people.filter(({ role }) => roles.includes(role)).map(({ id }) => id);
    this.staffIds = idsOf("lead", "employee");
    this.workerIds = idsOf("lead", "employee", "partner");
    this.partnerIds = idsOf("partner");
    this.userIds = people.map(({ id }) => id);

    const ownerOfTwoPhones = people[1];
    for (const user of [company.admin, ...people, ownerOfTwoPhones]) {
      const pageSize = dice.one([3, 10, 40, 5000]);
      const clockErrorMs = dice.one([0, 0, HOUR_MS, -3 * HOUR_MS, 400 * DAY_MS, -400 * DAY_MS]);
      this.devices.push(await Device.signedIn(this, user, { pageSize, clockErrorMs }));
    }
  }

  count(what) {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  report(kind, detail) {
    this.findings.push({ kind, detail });
  }

  async close() {
    for (const device of this.devices) await device.close();
    await this.standIn.close();
  }
}
