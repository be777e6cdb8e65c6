import { sameValue } from "../values.js";
import { fieldsOfPaths, pathsOf, unitOf, valueAt } from "./units.js";

/**
 * Settles a change against what other devices wrote since its base version: per unit, the later edit wins.
 *
 * @param rivalOf gives the competing write of a unit, `{ editedAt, userId }`, if there is one
 * @returns the `fields` to apply, the caller's `lostFields`, every losing value in `lost`, and the `rivalIds`
 */
export function mergeFields(definition, before, sent, { editedAt, rivalOf }) {
  const taken = {};
  const outcome = { lostFields: [], lost: {}, rivalIds: [] };
  const paths = pathsOf(sent);
  for (const path of paths) {
    const unit = unitOf(definition, path);
    const rival = !definition.unmerged.includes(path) && rivalOf(unit);
    const wins = !rival || editedAt >= rival.editedAt;
    if (wins) taken[path] = valueAt(sent, path);

    const differs = (other) =>
      unitOf(definition, other) === unit && !sameValue(valueAt(sent, other), valueAt(before, other));
    if (!rival || !paths.some(differs)) continue;
    outcome.lost[path] = valueAt(wins ? before : sent, path);
    if (!wins) outcome.lostFields.push(path);
    if (!outcome.rivalIds.includes(rival.userId)) outcome.rivalIds.push(rival.userId);
  }
  return { fields: fieldsOfPaths(taken), ...outcome };
}
