import { readdirSync, statSync } from "node:fs";
import path from "node:path";

/** Every file at or under a path, in a fixed order. A path that does not exist has none. */
export function filesUnder(target) {
  const found = statSync(target, { throwIfNoEntry: false });
  if (!found) return [];
  if (found.isFile()) return [target];
  return readdirSync(target)
    .filter((name) => name !== "node_modules")
    .sort()
    .flatMap((name) => filesUnder(path.join(target, name)));
}
