import { Failure } from "../failure.js";

export const MESSAGE_BURST = 1000;
export const MESSAGES_PER_SECOND = 20;

const allowancesByStore = new WeakMap();

/**
 * Slows one person's flood of messages, on this node. The push fails as a whole and nothing in it is
 * refused, so the device keeps its queue and sends it later.
 */
export function paceMessages(store, { companyKey, userId }, changes) {
  const count = changes.filter((change) => change?.entity === "message").length;
  if (count === 0) return;
  if (!allowancesByStore.has(store)) allowancesByStore.set(store, new Map());
  const allowances = allowancesByStore.get(store);
  const [key, now] = [`${companyKey}/${userId}`, store.now()];
  const { left, at } = allowances.get(key) ?? { left: MESSAGE_BURST, at: now };
  const allowed = Math.min(MESSAGE_BURST, left + (Math.max(0, now - at) / 1000) * MESSAGES_PER_SECOND);
  if (allowed < 1) throw new Failure("slow_down");
  // A large batch overdraws, and is paid for by the wait that follows it.
  allowances.set(key, { left: allowed - count, at: now });
}
