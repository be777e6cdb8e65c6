import { Keyring } from "./keyring.js";
import { ReplicaError } from "./replicaError.js";
import { isDiskFull } from "./storage/connection.js";
import { Exchange } from "./sync/exchange.js";
import { LiveLink } from "./sync/liveLink.js";
import { Loop } from "./sync/loop.js";

const isWipeOrder = ({ status, code }) => status === 401 && (code === "deactivated" || code === "revoked");
const isSignIn = (body) => typeof body?.token === "string" && typeof body.user?.id === "string";

/** Who is signed in, and the loop that keeps their copy in step with the server. */
export class Session {
  #loop = new Loop(() => this.#runOnce());
  #link = new LiveLink(() => this.sync());
  #transports = new Map();
  #exchange = null;
  #abort = new AbortController();
  #isLive = false;
  #isSigningIn = false;

  /**
   * @param options `report(status)` takes what the session knows of the status, `onWipe()` clears what is kept
   *   outside the database, `onSynced()` follows each exchange that succeeds, and
   *   `onError(error)` is told of failures that are neither the network's nor the disk's
   */
  constructor(store, { vault, ...options }) {
    Object.assign(this, { store, options, keyring: new Keyring(vault) });
  }

  #transportTo(serverUrl) {
    if (!this.#transports.has(serverUrl))
      this.#transports.set(serverUrl, this.options.createTransport(serverUrl));
    return this.#transports.get(serverUrl);
  }

  get #isActive() {
    return ["downloading", "ready"].includes(this.store.meta.session?.phase);
  }

  async request(options) {
    const { current } = await this.keyring.read();
    if (!current) throw new ReplicaError("sign_in_again");
    return this.#transportTo(current.serverUrl).request({ ...options, token: current.token });
  }

  async signIn(credentials) {
    this.#isSigningIn = true;
    await this.#signIn(credentials).finally(() => (this.#isSigningIn = false));
  }

  async #signIn({ serverUrl, companyCode, ...credentials }) {
    const earlier = this.store.meta.session;
    const deviceId = earlier?.deviceId ?? this.options.newId();
    const data = { companyCode, ...credentials, deviceId };
    const { token, user } = await this.#transportTo(serverUrl).request({
      method: "post",
      url: "/auth/sign-in",
      data,
      isValid: isSignIn,
    });

    const resumes = earlier?.user.id === user.id && earlier.user.companyId === user.companyId;
    if (earlier && !resumes) {
      if (this.store.queue.pending + this.store.queue.refusedIds.length > 0) {
        await this.keyring.retire({ serverUrl, token });
        await this.sync();
        throw new ReplicaError("unsent_work");
      }
      await this.#wipe();
    }
    this.#interrupt();
    await this.keyring.replace({ serverUrl, token });
    const hasDownloaded = resumes && Boolean(earlier.hasDownloaded);
    const session = {
      serverUrl,
      companyCode,
      deviceId,
      user,
      hasDownloaded,
      phase: hasDownloaded ? "ready" : "downloading",
    };
    this.options.report({ endedBecause: null, progress: 0, online: true });
    await this.store.write((tx) => tx.setMeta({ session }));
    this.nudge();
  }

  /** Wipes at once. The seat is freed as soon as the server can be reached. */
  async signOut() {
    await this.#wipe();
    await this.keyring.replace(null);
    this.nudge();
  }

  #interrupt() {
    this.#abort.abort();
    this.#abort = new AbortController();
  }

  async #wipe(endedBecause = null) {
    this.#link.close();
    this.#exchange = null;
    const erased = this.store.erase();
    this.#interrupt();
    await erased;
    await this.options.onWipe();
    this.options.report({ endedBecause, progress: 0, storageFull: false });
  }

  async #askForPassword() {
    this.#link.close();
    await this.store.write(
      (tx) => tx.meta.session && tx.setMeta({ session: { ...tx.meta.session, phase: "signInAgain" } }),
    );
  }

  async #signOutRetiredTokens() {
    for (const { serverUrl, token } of (await this.keyring.read()).retired) {
      const request = this.#transportTo(serverUrl).request({
        method: "post",
        url: "/auth/sign-out",
        data: {},
        token,
        timeout: 10_000,
      });
      const isOver = await request.then(
        () => true,
        (error) => isWipeOrder(error) || error.code === "sign_in_again",
      );
      if (isOver) await this.keyring.forget(token);
    }
    return (await this.keyring.read()).retired.length === 0;
  }

  async #exchangeWithServer(signal) {
    const { current } = await this.keyring.read();
    if (signal.aborted) return;
    // A token with no session is left by a sign-out that was cut short, or by an earlier install.
    if (current && !this.store.meta.session && !this.#isSigningIn) return this.keyring.replace(null);
    if (!this.#isActive) return;
    // A database that was copied from another phone arrives without its token.
    if (!current) return this.#askForPassword();
    const { now, pageSize, report } = this.options;
    const transport = this.#transportTo(current.serverUrl);
    const request = (options) => transport.request({ ...options, token: current.token, signal });
    this.#exchange ??= new Exchange(this.store, {
      now,
      pageSize,
      onProgress: (progress) => report({ progress }),
    });
    try {
      report({ syncing: true });
      await this.#exchange.pushThenPull({ request, socket: this.#link.socket, signal });
      report({ online: true, storageFull: false });
      this.options.onSynced();
      if (this.#isLive && !signal.aborted) this.#link.open(transport, current.token);
    } catch (error) {
      if (signal.aborted) throw error;
      if (isWipeOrder(error)) await this.#wipe(error.code);
      else if (error.code === "sign_in_again") await this.#askForPassword();
      else throw error;
      await this.keyring.forget(current.token);
    } finally {
      report({ syncing: false });
    }
  }

  async #runOnce() {
    const { signal } = this.#abort;
    try {
      await this.#exchangeWithServer(signal);
      return await this.#signOutRetiredTokens();
    } catch (error) {
      if (!signal.aborted)
        this.options.report({ online: false, ...(isDiskFull(error) && { storageFull: true }) });
      if (!(error instanceof ReplicaError) && !isDiskFull(error)) this.options.onError(error);
      return false;
    }
  }

  sync() {
    return this.#loop.trigger();
  }

  /** Syncs soon if the session is live. One that was never started syncs only when asked. */
  nudge() {
    if (this.#isLive) this.sync();
  }

  start() {
    this.#isLive = true;
    return this.#loop.start();
  }

  stop() {
    this.#isLive = false;
    this.#link.close();
    this.#interrupt();
    return this.#loop.stop();
  }

  /** A hint from the operating system. Requests are still tried, because it can be wrong. */
  setConnected(isConnected) {
    if (isConnected) {
      this.#link.hurry();
      this.nudge();
    } else {
      this.#interrupt();
      this.options.report({ online: false });
    }
  }
}
