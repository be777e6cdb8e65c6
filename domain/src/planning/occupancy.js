import { byStart, isCancelled, isLeaveIn, isReserving } from "../events/kinds.js";
import { overlaps } from "../time/days.js";
import { unique } from "../values.js";

function claimOf(event) {
  if (isReserving(event)) return "work";
  if (isLeaveIn("approved", event)) return "leave";
  return isLeaveIn("pending", event) ? "pendingLeave" : null;
}

/**
 * What is on each person's and resource's calendar, as blocks: `{ id, start, end, claim, event }`. `claim` is
 * "work", "leave", "pendingLeave", or null for what only records the past. Hidden busy time has no `event`.
 */
export class Occupancy {
  #blocks = new Map();
  /** For each block, the latest end up to it. That only rises, so it can be searched by halves. */
  #reaches = new Map();

  constructor(events = [], hiddenBusy = []) {
    for (const event of events) {
      if (isCancelled(event) || isLeaveIn("rejected", event)) continue;
      const { id, start, end, assigneeIds, resourceIds = [] } = event;
      this.#add([...assigneeIds, ...resourceIds], { id, start, end, claim: claimOf(event), event });
    }
    for (const { id, start, end, resourceIds, userId } of hiddenBusy)
      this.#add(userId ? [userId] : resourceIds, { id, start, end, claim: userId ? "leave" : "work" });
    for (const [id, blocks] of this.#blocks) {
      let reach = "";
      this.#reaches.set(
        id,
        blocks.sort(byStart).map(({ end }) => (reach = end > reach ? end : reach)),
      );
    }
  }

  #add(holderIds, block) {
    for (const id of holderIds) {
      if (this.#blocks.has(id)) this.#blocks.get(id).push(block);
      else this.#blocks.set(id, [block]);
    }
  }

  blocksOf = (holderId) => this.#blocks.get(holderId) ?? [];

  /** What claims the holder during `span`. An event that is passed as the span is not in its own way. */
  claimsDuring(holderId, span) {
    const [blocks, reaches] = [this.blocksOf(holderId), this.#reaches.get(holderId)];
    let [low, high] = [0, blocks.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (reaches[middle] > span.start) high = middle;
      else low = middle + 1;
    }
    const claims = [];
    for (let index = low; index < blocks.length && blocks[index].start < span.end; index++) {
      const block = blocks[index];
      if (block.claim && block.id !== span.id && overlaps(block, span)) claims.push(block);
    }
    return claims;
  }

  isFree = (holderId, span) => this.claimsDuring(holderId, span).length === 0;

  /** When the holder is next free, past every claim that follows on from those during `span`. */
  freeAgainAt(holderId, span) {
    let until = span.start;
    for (const block of this.blocksOf(holderId)) {
      const holds = block.claim && block.id !== span.id && (block.start < span.end || block.start <= until);
      if (holds && block.end > until) until = block.end;
    }
    return until;
  }
}

/** The pairs of blocks that both claim their holder at once, one of them at least for work. Needs start order. */
export function clashesAmong(blocks) {
  const pairs = [];
  let running = [];
  for (const block of blocks) {
    if (block.claim !== "work" && block.claim !== "leave") continue;
    running = running.filter((earlier) => earlier.end > block.start);
    for (const earlier of running)
      if (earlier.claim === "work" || block.claim === "work") pairs.push([earlier, block]);
    running.push(block);
  }
  return pairs;
}

export const clashingIds = (blocks) => unique(clashesAmong(blocks).flatMap(([a, b]) => [a.id, b.id]));
