import { buildApp } from "../../server/src/http/app.js";
import { openStore } from "../../server/src/storage/store.js";
import { FakeSockets } from "./fakeSockets.js";
import { Line } from "./line.js";

/** The real server on an in-memory database, reached without a network. */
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
    this.store = await openStore(settings);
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
  }
}
