import { foldText } from "../values.js";

/** Everything that a resource, a project or a customer is found by, as searches compare it. */
export function searchTextOf({ name, reference, serial, location, address, customValues = {} }) {
  const custom = Object.values(customValues).filter((value) => typeof value !== "boolean");
  return foldText([name, reference, serial, location, address, ...custom].join(" "));
}

/** The `{ text }` entries that hold every typed word. No character has a special meaning. */
export function matching(entries, query) {
  const words = foldText(query).split(" ");
  return entries.filter(({ text }) => words.every((word) => text.includes(word)));
}
