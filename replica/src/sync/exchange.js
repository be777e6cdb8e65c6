import { LIMITS, toInstant } from "@fieldplan/domain";
import { nextBatch } from "../outbox/outbox.js";
import { ReplicaError } from "../replicaError.js";
import { RecentEdits } from "./notices.js";
import { storePage } from "./storePage.js";
import { storeResults } from "./storeResults.js";

const PAGE_RECORDS = 5000;
const ACKNOWLEDGE_TIMEOUT_MS = 5000;

const isPage = (body) => typeof body?.cursor === "string" && typeof body.more === "boolean";
const isVerdict = (result) => result?.status === "applied" || result?.status === "refused";
const answers = (batch) => (body) =>
  body?.results?.length === batch.length &&
  body.results.every(
    (result, index) => isVerdict(result) && result.changeId === batch[index].change.changeId,
  );

const countOf = (page) =>
  Object.values(page.changes ?? {}).reduce((count, records) => count + records.length, 0);

/** Pushes and pulls for one session. A `run` is `{ request, socket, signal }`. */
export class Exchange {
  #recentEdits = new RecentEdits();

  constructor(store, { now, onProgress, pageSize = PAGE_RECORDS }) {
    Object.assign(this, { store, now, onProgress, pageSize, pushSize: LIMITS.pushChanges });
  }

  /** A reply that lands after a stop or a wipe must write nothing. */
  #write({ signal }, work) {
    return this.store.write((tx) => {
      if (signal.aborted) throw new ReplicaError("offline");
      return work(tx, { recentEdits: this.#recentEdits, nowMs: this.now() });
    });
  }

  async #sendBySocket({ socket }, { change }) {
    const payload = { id: change.id, ...change.fields, cursor: this.store.meta.cursor };
    const result = await socket
      .timeout(ACKNOWLEDGE_TIMEOUT_MS)
      .emitWithAck("message:send", payload)
      .catch(() => null);
    return isVerdict(result) ? { results: [result], cursor: result.cursor } : null;
  }

  async #send(run, batch) {
    const isLoneMessage = batch.length === 1 && batch[0].change.entity === "message";
    const acknowledged = isLoneMessage && run.socket?.connected && (await this.#sendBySocket(run, batch[0]));
    if (acknowledged) return acknowledged;
    const data = {
      sentAt: toInstant(this.now()),
      cursor: this.store.meta.cursor,
      changes: batch.map(({ change }) => change),
    };
    return run.request({ method: "post", url: "/sync/push", data, isValid: answers(batch) });
  }

  async push(run) {
    for (;;) {
      const batch = await this.store.read((db) => nextBatch(db, this.pushSize));
      if (batch.length === 0) return;
      const { results, cursor } = await this.#send(run, batch).catch((error) => {
        // A weak signal, or a proxy with a low limit, may still pass a smaller push.
        if (error.timedOut || error.status === 413) this.pushSize = Math.ceil(batch.length / 2);
        throw error;
      });
      const answered = batch.map((item, index) => ({ ...item, result: results[index] }));
      await this.#write(run, (tx, context) => storeResults(tx, answered, { ...context, cursor }));
      if (batch.length === this.pushSize)
        this.pushSize = Math.min(LIMITS.pushChanges, Math.ceil(this.pushSize * 1.25));
    }
  }

  async pull(run) {
    const ask = (since) => {
      const page = run.request({ url: "/sync", params: { since, limit: this.pageSize }, isValid: isPage });
      // Also keeps a page that was asked for ahead, and is never awaited, from being an unhandled rejection.
      page.catch((error) => {
        if (error.timedOut) this.pageSize = Math.ceil(this.pageSize / 2);
      });
      return page;
    };
    let received = 0;
    for (let next = ask(this.store.meta.cursor); next;) {
      const page = await next;
      next = page.more ? ask(page.cursor) : null;
      await this.#write(run, (tx, context) => storePage(tx, page, context));
      received += countOf(page);
      this.onProgress(page.more ? received / (received + page.remaining) : 1);
    }
  }

  async pushThenPull(run) {
    const failure = await this.push(run).then(
      () => null,
      (error) => error,
    );
    // A push that the server chokes on must not keep other people's changes away.
    const mayPull =
      !failure || failure.code === "history_changed" || failure.status >= 500 || failure.status === 429;
    if (mayPull) await this.pull(run);
    if (failure?.code === "history_changed") return this.push(run);
    if (failure) throw failure;
  }
}
