import { AxiosError } from "axios";
import { Line } from "../line.js";
import { leaksIn } from "./secrecy.js";

function recordsIn({ changes = {}, results = [] }) {
  const pulled = Object.entries(changes).flatMap(([entity, list]) => list.map((record) => [entity, record]));
  // A push result does not name its entity, but every id that a device makes up does.
  const entityOf = (id) =>
    id.includes(".") ? "readMark" : id.startsWith("dm:") ? "conversation" : id.split("-")[0];
  return [
    ...pulled,
    ...results.filter(({ record }) => record).map(({ record }) => [entityOf(record.id), record]),
  ];
}

/** A line that loses, repeats and delays requests, and has everything that the server says on it judged. */
export class RoughLine extends Line {
  /** Runs before each request, so that others can write between two pages. */
  meanwhile = null;
  #lastRequest = Promise.resolve();

  constructor(world, userId) {
    super(world.standIn);
    Object.assign(this, { world, userId });
  }

  #judge(text, records) {
    for (const leak of leaksIn(this.world.truth, this.userId, text, records)) this.world.report("leak", leak);
  }

  #listen(token) {
    const overhear = (message) => message && this.#judge(JSON.stringify(message), [["message", message]]);
    return this.standIn.sockets.open({ overhear }, token).retry();
  }

  async #ask(deliver) {
    const reply = await deliver();
    const body = JSON.parse(reply.data);
    if (body.error && body.error.code !== "sign_in_again")
      this.world.report("failure", `${this.userId} was answered ${reply.data}`);
    this.#judge(reply.data, recordsIn(body));
    if (body.token) await this.#listen(body.token);
    for (const { status, error } of body.results ?? [])
      this.world.count(error ? `refused: ${error.code}` : status);
    return reply;
  }

  async #carry({ url }, deliver) {
    const { dice, isCalm, strayRequests } = this.world;
    const ask = () => this.#ask(deliver);
    if (isCalm) return ask();
    const lose = () => Promise.reject(new AxiosError("Lost", "ERR_NETWORK"));
    if (this.offline) return lose();
    await this.meanwhile?.();
    if (url === "/sync/push" && dice.chance(15)) strayRequests.push(ask);
    if (dice.chance(3)) return lose();
    if (dice.chance(5)) await ask();
    const reply = await ask();
    await this.meanwhile?.();
    return dice.chance(url === "/sync/push" ? 15 : 2) ? lose() : reply;
  }

  carry(request, deliver) {
    const reply = this.#carry(request, deliver);
    this.#lastRequest = reply.catch(() => {});
    return reply;
  }

  /** Waits for a page that was asked for ahead by an app that has since died. */
  async drain() {
    await new Promise(setImmediate);
    await this.#lastRequest;
  }
}
