import { ENTITIES, problem, sameValue, toInstant } from "@fieldplan/domain";
import { followDiscard, followSave } from "./media/following.js";
import { Media } from "./media/media.js";
import { listQueued } from "./outbox/outbox.js";
import { dropRefusal, listRefusals } from "./outbox/refusals.js";
import { saveChange } from "./outbox/save.js";
import {
  busyDuring,
  eventsDuring,
  getRecord,
  getRecords,
  listRecords,
  recordsNaming,
} from "./queries/records.js";
import { Session } from "./session.js";
import { isDiskFull } from "./storage/connection.js";
import { readDrafts, writeDraft } from "./storage/drafts.js";
import { LocalStore } from "./storage/localStore.js";
import { dropNotices, listNotices } from "./sync/notices.js";
import { createTransport as overTheNetwork } from "./sync/transport.js";

/** Thrown to roll a transaction back and answer with `outcome`. */
class Rollback {
  constructor(outcome) {
    this.outcome = outcome;
  }
}

function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A device's copy of the company: every read is local, and every write is local first. */
class Replica {
  #store;
  #session;
  #statusListeners = new Set();
  #changeListeners = new Set();

  /** `online` is null until the first attempt to reach the server has ended. */
  status = { online: null, syncing: false, progress: 0, endedBecause: null, storageFull: false };

  constructor({
    database,
    files,
    newId,
    now = Date.now,
    createTransport = overTheNetwork,
    onError = () => {},
    ...options
  }) {
    Object.assign(this, { newId, now });
    this.#store = new LocalStore(database, (touched) => this.#announce(touched));
    this.media = new Media(this, this.#store, {
      files,
      onError,
      announce: (touched) => this.#announce(touched),
    });
    this.#session = new Session(this.#store, {
      ...options,
      newId,
      now,
      createTransport,
      onError,
      report: (status) => this.#report(status),
      onSynced: () => this.media.transfer(),
      onWipe: async () => {
        await this.media.wipe();
        this.#announce(new Set([...ENTITIES.keys(), "outbox", "refusal", "notice", "draft", "media"]));
      },
    });
  }

  static async open(options) {
    const replica = new Replica(options);
    await replica.#store.open();
    replica.#report();
    return replica;
  }

  #report(changes) {
    const {
      meta: { session, lastSyncedAt = null },
      directory,
      queue,
      user,
    } = this.#store;
    const status = {
      ...this.status,
      ...changes,
      ...queue,
      user,
      lastSyncedAt,
      refused: queue.refusedIds.length,
      company: directory.company,
      phase: session?.phase ?? "signedOut",
      serverUrl: session?.serverUrl ?? null,
      companyCode: session?.companyCode ?? null,
    };
    // Parts that are equal keep their identity, so that screens which use them do not draw again.
    const changed = Object.keys(status).filter(
      (key) => !(key in this.status) || !sameValue(status[key], this.status[key]),
    );
    if (changed.length === 0) return;
    this.status = { ...this.status, ...Object.fromEntries(changed.map((key) => [key, status[key]])) };
    for (const listener of this.#statusListeners) listener(this.status);
  }

  #announce(touched) {
    this.#report();
    if (touched.size > 0) for (const listener of this.#changeListeners) listener(touched);
  }

  onStatus = (listener) => subscribe(this.#statusListeners, listener);
  onChange = (listener) => subscribe(this.#changeListeners, listener);

  signIn = (credentials) => this.#session.signIn(credentials);
  signOut = () => this.#session.signOut();
  request = (options) => this.#session.request(options);
  start = () => this.#session.start();
  stop = () => this.#session.stop().then(() => this.media.stop());
  sync = () => this.#session.sync();
  setConnected = (isConnected) => this.#session.setConnected(isConnected);

  /** The company, its people, teams and custom fields. A new object whenever one of them changes. */
  get directory() {
    return this.#store.directory;
  }

  /** Runs `query(db, ...args)`, such as those in queries/, in its turn. */
  read = (query, ...args) => this.#store.read((db) => query(db, ...args));

  get = (entity, id) => this.read(getRecord, entity, id);
  getMany = (entity, ids) => this.read(getRecords, entity, ids);
  list = (entity) => this.read(listRecords, entity);
  naming = (entity, target, options) => this.read(recordsNaming, entity, target, options);
  eventsDuring = (targets, span) => this.read(eventsDuring, targets, span);
  busyDuring = (targets, span) => this.read(busyDuring, targets, span);
  queued = () => this.read(listQueued);
  refusals = () => this.read(listRefusals);
  notices = () => this.read(listNotices);
  drafts = (prefix) => this.read(readDrafts, prefix);
  draft = async (key) => (await this.drafts(key)).get(key) ?? null;

  setDraft = (key, value) => this.#store.write((tx) => writeDraft(tx, key, value));
  dismissNotices = (ids) => this.#store.write((tx) => dropNotices(tx, ids));
  discardRefusal = (id) =>
    this.#store.write(async (tx) => {
      await followDiscard(tx, id);
      await dropRefusal(tx, id);
    });

  async #saveIn(tx, changes, { dryRun, refusalId, draftKey, alongside }) {
    if (!tx.user) throw new Rollback({ problems: [problem("signed_out")] });
    const [records, problems] = [[], []];
    for (const [index, change] of changes.entries()) {
      const outcome = await saveChange(tx, change, { newId: this.newId, now: toInstant(this.now()) });
      records.push(outcome.record);
      problems.push(...(outcome.problems ?? []).map((found) => ({ ...found, index })));
    }
    if (problems.length > 0) throw new Rollback({ problems });
    if (dryRun) throw new Rollback({ records });
    await alongside?.(tx);
    await followSave(tx, changes, records, { refusalId, newId: this.newId });
    if (refusalId) await dropRefusal(tx, refusalId);
    if (draftKey) await writeDraft(tx, draftKey, null);
    return { records };
  }

  /**
   * Saves `{ entity, id, fields, op?, baseVersion? }` changes, all or none. `baseVersion` is the version that
   * the user was looking at, and by default the one now stored.
   *
   * @param options `dryRun` only judges; `refusalId` and `draftKey` name what the save replaces;
   *   `alongside(tx)` writes in the same transaction
   * @returns `{ records }`, or `{ problems }` in which `index` says which change
   */
  async saveAll(changes, options = {}) {
    try {
      const outcome = await this.#store.write((tx) => this.#saveIn(tx, changes, options));
      this.#report({ storageFull: false });
      this.#session.nudge();
      return outcome;
    } catch (error) {
      if (error instanceof Rollback) return error.outcome;
      if (!isDiskFull(error)) throw error;
      this.#report({ storageFull: true });
      return { problems: [problem("storage_full")] };
    }
  }

  /** @returns `{ record }` or `{ problems }` */
  async save(entity, id, fields, { op, baseVersion, ...options } = {}) {
    const { records, problems } = await this.saveAll([{ entity, id, op, fields, baseVersion }], options);
    return problems ? { problems } : { record: records[0] };
  }

  remove = (entity, id, options) => this.save(entity, id, {}, { ...options, op: "delete" });
}

/**
 * @param options `database`: `{ exec, run, all }`; `vault`: `{ read, write, clear }`; `newId`; and optionally
 *   `files` (see media/media.js), `now`, `createTransport(serverUrl)`, `pageSize` and `onError`
 */
export const openReplica = (options) => Replica.open(options);
