export const isBlank = (value) =>
  value === null || value === undefined || (typeof value === "string" && value.trim() === "");

/** Deep equality for JSON values, in which a missing value equals null. */
export function sameValue(a, b) {
  if ((a ?? null) === (b ?? null)) return true;
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return false;
  if (Array.isArray(a)) return a.length === b.length && a.every((item, index) => sameValue(item, b[index]));
  return [...Object.keys(a), ...Object.keys(b)].every((key) => sameValue(ownValue(a, key), ownValue(b, key)));
}

/** Reads a key that users chose, which may be called `constructor`. */
export const ownValue = (object, key) => (object && Object.hasOwn(object, key) ? object[key] : undefined);

export const pick = (object, keys) =>
  Object.fromEntries(keys.filter((key) => Object.hasOwn(object, key)).map((key) => [key, object[key]]));

export const omit = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));

export const unique = (items) => [...new Set(items)];

export const addedTo = (before, after) => after.filter((item) => !before?.includes(item));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const UNDECOMPOSED = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i" };

/** Text as searches compare it: without letter case, accents or extra spaces. */
export const foldText = (text) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđłı]/g, (letter) => UNDECOMPOSED[letter])
    .replace(/\s+/g, " ")
    .trim();
