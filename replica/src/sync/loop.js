const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
// A safety net for when a proxy lets requests through but not the socket.
const IDLE_MS = 60_000;

/** Runs one job at a time: a burst of triggers makes one more run, and a failed run is retried on a backoff. */
export class Loop {
  #job;
  #running = null;
  #again = false;
  #failures = 0;
  #timer = null;
  #keepsTime = false;

  /** @param job resolves to whether it succeeded, and never rejects */
  constructor(job) {
    this.#job = job;
  }

  /** Resolves once a run that began after this call has ended. */
  trigger() {
    this.#again = true;
    this.#running ??= this.#drain();
    return this.#running;
  }

  async #drain() {
    clearTimeout(this.#timer);
    do {
      this.#again = false;
      this.#failures = (await this.#job()) ? 0 : this.#failures + 1;
    } while (this.#again);
    this.#running = null;
    if (!this.#keepsTime) return;
    const wait =
      this.#failures > 0 ? Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.#failures - 1)) : IDLE_MS;
    // The jitter keeps a company's devices from all returning in the same instant.
    this.#timer = setTimeout(() => this.trigger(), wait * (0.75 + Math.random() / 4));
  }

  start() {
    this.#keepsTime = true;
    return this.trigger();
  }

  async stop() {
    this.#keepsTime = false;
    clearTimeout(this.#timer);
    await this.#running;
  }
}
