import { LIMITS, canEditEvent, problem, signingOf, toInstant } from "@fieldplan/domain";
import { ReplicaError } from "../replicaError.js";
import { isDiskFull } from "../storage/connection.js";
import { Loop } from "../sync/loop.js";
import { attachmentsOf, waitingEventTitles, missingAttachmentIds, storageUsed } from "./queries.js";
import { changeMedia, putMedia } from "./rows.js";
import { download, fileNameFor, isInterruption, nextUpload, tidy, upload } from "./transfers.js";

/**
 * Photos and signatures. They travel in a loop of their own, so that a slow upload never delays a sync.
 * Screens hear of them as a change to "media".
 *
 * `files` is `{ write(name, bytes), formPart(name), list(), remove(name) }`. Only names are stored, because
 * the app's folder moves when iOS updates it.
 */
export class Media {
  #loop = new Loop(() => this.#runOnce());
  #abort = new AbortController();
  #uploadingId = null;
  #isStale = true;
  #downloads = [];
  #asked = new Set();

  constructor(replica, store, { files, announce, onError }) {
    Object.assign(this, { replica, store, files, announce, onError });
    replica.onChange((touched) => {
      if (touched.has("attachment") || touched.has("refusal")) this.#isStale = true;
    });
  }

  of = (eventIds) => this.replica.read(attachmentsOf, eventIds, this.#uploadingId);
  waitingEventTitles = () => this.replica.read(waitingEventTitles);
  usage = () => this.replica.read(storageUsed);

  async #keep(tx, event, { id, kind, bytes }) {
    const file = fileNameFor(id, kind === "signature");
    await this.files.write(file, bytes);
    const takenAt = toInstant(this.replica.now());
    const row = { id, eventId: event.id, kind, takenAt, file, size: bytes.length };
    await putMedia(tx, { ...row, state: "pending", seen: event });
  }

  /** Keeps a JPEG and queues it, even if `event` has gone since the camera opened. Gives `{ problems? }`. */
  async addPhoto(event, bytes) {
    const { user, directory } = this.store;
    if (!user) return { problems: [problem("signed_out")] };
    if (!canEditEvent(user, event, directory)) return { problems: [problem("forbidden")] };
    if (bytes.length > LIMITS.uploadBytes) return { problems: [problem("too_large")] };
    const photo = { id: this.replica.newId(), kind: "photo", bytes };
    return this.replica.saveAll([], { alongside: (tx) => this.#keep(tx, event, photo) });
  }

  /** Signs `event` as the customer saw it and keeps their PNG, both or neither. */
  sign(event, signerName, bytes) {
    const id = this.replica.newId();
    const fields = signingOf(event, {
      signerName,
      signedAt: toInstant(this.replica.now()),
      attachmentId: id,
    });
    return this.replica.save("event", event.id, fields, {
      baseVersion: event.version,
      alongside: (tx) => this.#keep(tx, { ...event, ...fields }, { id, kind: "signature", bytes }),
    });
  }

  async retry(id) {
    await this.store.write((tx) => changeMedia(tx, "UPDATE media SET next_try = 0 WHERE id = ?", [id]));
    await this.transfer();
  }

  /** Fetches a picture ahead of the others, also one that was cleared. */
  want(id) {
    this.#asked.add(id);
    return this.transfer();
  }

  /** Removes the photos that the server also has. Each comes back when it is next looked at. */
  async clearDownloads() {
    const clear = "UPDATE media SET state = 'cleared', file = NULL, size = 0, seen = NULL";
    await this.store.write((tx) => changeMedia(tx, `${clear} WHERE state = 'stored' AND kind = 'photo'`));
    await tidy(this.#newRun());
  }

  /** Sends what is due and fetches what is missing. Every sync that succeeds starts this. */
  transfer = async () => this.files && this.#loop.trigger();

  stop() {
    this.#abort.abort();
    this.#abort = new AbortController();
    return this.#loop.stop();
  }

  /** Follows the erasing of the database. */
  async wipe() {
    if (!this.files) return;
    this.stop();
    this.#asked.clear();
    this.#isStale = true;
    await tidy(this.#newRun()).catch(this.onError);
  }

  #newRun() {
    const { replica, store, files } = this;
    const { signal } = this.#abort;
    return {
      files,
      signal,
      now: replica.now,
      newId: replica.newId,
      request: (options) => replica.request({ ...options, signal }),
      read: (work) => store.read(work),
      write: (work) =>
        store.write((tx) => (signal.aborted ? Promise.reject(new ReplicaError("offline")) : work(tx))),
    };
  }

  #showUploading(id) {
    this.#uploadingId = id;
    this.announce(new Set(["media"]));
  }

  async #uploadDue(run) {
    for (let row; (row = await run.read((db) => nextUpload(db, run.now())));) {
      this.#showUploading(row.id);
      await upload(run, row).finally(() => this.#showUploading(null));
      this.#isStale = true;
    }
  }

  async #refresh(run) {
    this.#isStale = false;
    await tidy(run);
    this.#downloads = (await run.read((db) => missingAttachmentIds(db, run.now()))).reverse();
  }

  async #moveEverything(run) {
    const failed = new Set();
    try {
      while (!run.signal.aborted && this.store.meta.session?.phase === "ready") {
        await this.#uploadDue(run);
        if (this.#isStale) await this.#refresh(run);
        const [id = this.#downloads.at(-1)] = this.#asked;
        if (!id) return;
        if (!failed.has(id))
          await download(run, id).catch((error) => {
            if (isInterruption(error) || isDiskFull(error)) throw error;
            failed.add(id);
          });
        if (!this.#asked.delete(id)) this.#downloads.pop();
      }
    } finally {
      this.#downloads = [...failed, ...this.#downloads];
    }
  }

  async #runOnce() {
    await this.#moveEverything(this.#newRun()).catch((error) => {
      if (!(error instanceof ReplicaError) && !isDiskFull(error)) this.onError(error);
    });
    return true;
  }
}
