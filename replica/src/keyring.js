/**
 * The tokens in the device's secure store: the current one, and those whose sign-out has not reached their
 * server yet. A read that throws, as on a locked phone, means "later", and is never taken for "no token".
 */
export class Keyring {
  #vault;
  #keys = null;

  constructor(vault) {
    this.#vault = vault;
  }

  async read() {
    if (!this.#keys) {
      const stored = JSON.parse((await this.#vault.read()) ?? "{}");
      this.#keys ??= { current: null, retired: [], ...stored };
    }
    return this.#keys;
  }

  async #update(changesTo) {
    await this.read();
    this.#keys = { ...this.#keys, ...changesTo(this.#keys) };
    const { current, retired } = this.#keys;
    await (current || retired.length > 0
      ? this.#vault.write(JSON.stringify(this.#keys))
      : this.#vault.clear());
  }

  /** Makes `{ serverUrl, token }` current, or none if null. The one that it replaces awaits its sign-out. */
  replace(key) {
    return this.#update(({ current, retired }) => ({
      current: key,
      retired: current ? [...retired, current] : retired,
    }));
  }

  retire(key) {
    return this.#update(({ retired }) => ({ retired: [...retired, key] }));
  }

  /** Forgets a token that its server has ended. */
  forget(token) {
    return this.#update(({ current, retired }) => ({
      current: current?.token === token ? null : current,
      retired: retired.filter((key) => key.token !== token),
    }));
  }
}
