import { setTimeout as sleep } from "node:timers/promises";
import { createTransport } from "@fieldplan/replica";
import axios, { AxiosError } from "axios";

/** One device's connection to the stand-in, with its switches. The replica's real transport runs over it. */
export class Line {
  offline = false;
  socketBlocked = false;
  delayMs = 0;
  /** Every `{ url }` that was sent, and a listener for all that came back. */
  requests = [];
  overhear = () => {};
  #tricks = [];

  constructor(standIn) {
    this.standIn = standIn;
  }

  setOffline(offline) {
    this.offline = offline;
    for (const socket of this.standIn.sockets.of(this)) offline ? socket.drop() : socket.retry();
  }

  /** Hands the next `times` calls to `url` (any, if omitted) to `handle(deliver)`, which gives the reply. */
  intercept(handle, { url, times = 1 } = {}) {
    const trick = { handle, url, times };
    this.#tricks.push(trick);
    return () => (trick.times = 0);
  }

  /** Answers in the server's place, as a proxy or a hotel's Wi-Fi would. */
  refuse({ status, body = "", type = "text/html" }, options) {
    return this.intercept(async () => ({ status, data: body, headers: { "content-type": type } }), options);
  }

  /** The server does the work, and its reply never arrives. */
  loseReply(options) {
    return this.intercept(async (deliver) => {
      await deliver();
      throw new AxiosError("The reply was lost", "ERR_NETWORK");
    }, options);
  }

  /** Keeps a reply back. Resolves, once the server has done the work, to a function that lets it through. */
  holdReply(options) {
    return new Promise((held) => {
      this.intercept(async (deliver) => {
        const reply = await deliver();
        await new Promise((release) => held(release));
        return reply;
      }, options);
    });
  }

  async carry(request, deliver) {
    this.requests.push(request);
    if (this.delayMs > 0) await sleep(this.delayMs);
    if (this.offline) throw new AxiosError("Offline", "ERR_NETWORK");
    this.#tricks = this.#tricks.filter(({ times }) => times > 0);
    const trick = this.#tricks.find(({ url }) => !url || url === request.url);
    if (trick) trick.times--;
    const reply = await (trick ? trick.handle(deliver) : deliver());
    this.overhear(reply.data ?? reply);
    return reply;
  }

  async #inject(config) {
    const isForm = config.data instanceof FormData;
    const { statusCode, headers, rawPayload } = await this.standIn.app.inject({
      method: config.method,
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: isForm ? { authorization: config.headers.get("Authorization") } : config.headers.toJSON(),
      payload: config.data,
    });
    const isBinary = config.responseType === "arraybuffer" && statusCode < 300;
    return { status: statusCode, headers, data: isBinary ? rawPayload : rawPayload.toString() };
  }

  #adapter = async (config) => {
    const response = { ...(await this.carry({ url: config.url }, () => this.#inject(config))), config };
    if (response.status >= 300) throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
    return response;
  };

  createTransport = (serverUrl) =>
    createTransport(serverUrl, {
      httpOptions: { adapter: this.#adapter },
      openSocket: (url, { auth }) => this.standIn.sockets.open(this, auth.token),
    });
}
