import { buildApp } from "../../server/src/http/app.js";
import { openStore } from "../../server/src/storage/store.js";
import { FakeSockets } from "./fakeSockets.js";
import { Line } from "./line.js";
import { scratchDatabase } from "./scratchDatabase.js";

/**
 * The real server, reached without a network. Its database is SQLite, or a new one on the PostgreSQL server
 * that `TEST_DATABASE_URL` names. A test that needs SQLite passes `databaseUrl: null`.
 */
export class StandIn {
  sockets = new FakeSockets();
  replicas = [];

  /** @param settings go to the store and to the HTTP side, such as `now` or `dataDir` */
  static async start(settings) {
    const standIn = new StandIn();
    await standIn.open(settings);
    return standIn;
  }

  async open(settings = {}) {
    this.scratch = "databaseUrl" in settings ? null : await scratchDatabase();
    this.store = await openStore({ databaseUrl: this.scratch?.url, ...settings });
    this.app = await buildApp(this.store, settings);
    this.sockets.attach(this.store);
  }

  line() {
    return new Line(this);
  }

  async close() {
    await Promise.all(this.replicas.map((replica) => replica.stop()));
    await this.app.close();
    await this.store.close();
    await this.scratch?.drop();
  }
}
