import { createHash } from "node:crypto";

/** Every choice of a simulation, drawn from its seed alone so that a failure can be replayed. */
export class Dice {
  #throws = 0;
  #names = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit) {
    return createHash("md5").update(`${this.seed}/${this.#throws++}`).digest().readUInt32BE() % limit;
  }

  chance(percent) {
    return this.below(100) < percent;
  }

  one(items) {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }

  some(items, most) {
    return [...new Set(Array.from({ length: this.below(most + 1) }, () => this.one(items)))].filter(Boolean);
  }

  /** One of `[weight, item]` pairs. */
  weighted(pairs) {
    let left = this.below(pairs.reduce((sum, [weight]) => sum + weight, 0));
    return pairs.find(([weight]) => (left -= weight) < 0)[1];
  }

  /** A word that is used once, and is no part of any other. */
  name(prefix) {
    return `${prefix}-${this.#names++}x`;
  }
}
