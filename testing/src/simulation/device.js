import { openReplica } from "@fieldplan/replica";
import { memoryVault } from "@fieldplan/replica/node";
import { Killed, mortalDatabase } from "./mortalDatabase.js";
import { RoughLine } from "./roughLine.js";

/** One person's phone: the real replica, with a clock of its own, on a rough line. */
export class Device {
  database = mortalDatabase();
  vault = memoryVault();

  constructor(world, user, { pageSize, clockErrorMs = 0 } = {}) {
    Object.assign(this, { world, user, pageSize, clockErrorMs, line: new RoughLine(world, user.id) });
  }

  static async signedIn(world, user, options) {
    const device = new Device(world, user, options);
    await device.#launch();
    await device.replica.signIn(world.company.credentialsOf(user));
    await device.sync();
    return device;
  }

  async #launch() {
    const { world, database, vault, pageSize, line } = this;
    this.replica = await openReplica({
      database,
      vault,
      pageSize,
      createTransport: line.createTransport,
      newId: () => world.dice.name("change"),
      now: () => world.nowMs + this.clockErrorMs,
      onError: (error) => error instanceof Killed || world.report("failure", error.stack),
    });
  }

  async #signInAgain() {
    await this.replica.signIn(this.world.company.credentialsOf(this.user)).then(
      () => this.world.count("signed in again"),
      (error) => (error.code === "offline" ? null : Promise.reject(error)),
    );
  }

  async sync() {
    if (this.replica.status.phase === "signInAgain") await this.#signInAgain();
    await this.replica.sync();
    await this.line.drain();
  }

  /** Kills the app a number of statements into `work`, or else at its end, and launches it again. */
  async killDuring(work, statements) {
    this.database.killAfter(statements);
    await work().catch((error) => (error instanceof Killed ? null : Promise.reject(error)));
    await this.replica.stop();
    await this.database.recover();
    await this.#launch();
  }

  /** One of the newest records of an entity here, so that people often work on the same ones. */
  async pick(entity) {
    const rows = await this.database.all(
      "SELECT id FROM records WHERE entity = ? AND data IS NOT NULL ORDER BY rid DESC LIMIT 15",
      [entity],
    );
    return this.replica.get(entity, this.world.dice.one(rows)?.id);
  }

  /** Saves as a screen would. Every word of an accepted save must be found again at the end. */
  async save(entity, id, fields, options) {
    const { problems } = await this.replica.save(entity, id, fields, options);
    this.world.count(problems ? "stopped on the device" : `saved ${entity}`);
    const { title, notes, internalNotes, body, customValues = {} } = fields;
    if (problems || !["event", "message"].includes(entity)) return;
    for (const word of [title, notes, internalNotes, body, ...Object.values(customValues)].filter(Boolean))
      this.world.typed.push({ word, entity, id, device: this });
  }

  /** Every row, as `"entity/id" → record`. */
  async contents() {
    const rows = await this.database.all("SELECT entity, id FROM records", []);
    const entries = rows.map(async ({ entity, id }) => [
      `${entity}/${id}`,
      await this.replica.get(entity, id),
    ]);
    return new Map(await Promise.all(entries));
  }

  async close() {
    await this.replica.stop();
    this.database.close();
  }
}
