import { LIMITS, foldText, groupBy, unique } from "@fieldplan/domain";
import { selectRecords } from "./records.js";

export const MOST_HITS = 50;

// Latin, Greek and Cyrillic letters.
const LETTER_RANGES = [
  [0x41, 0x52f],
  [0x1e00, 0x1fff],
];

let lettersByFold;

function spellingsOf(character) {
  lettersByFold ??= groupBy(
    LETTER_RANGES.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
    ).filter((letter) => letter.toLowerCase() !== letter.toUpperCase()),
    foldText,
  );
  const cases = [character.toLowerCase(), character.toUpperCase()].filter((one) => [...one].length === 1);
  return unique([character, ...cases, ...(lettersByFold.get(foldText(character)) ?? [])]);
}

/** SQLite ignores case only in ASCII, so each letter becomes the set of its cases and accented forms. */
function patternOf(word) {
  const parts = [...word].map((character) => {
    const spellings = spellingsOf(character);
    return spellings.length > 1 || "*?[".includes(character) ? `[${spellings.join("")}]` : character;
  });
  return `*${parts.join("")}*`;
}

/** The newest messages that contain every word of `text`, whatever their letter case and accents. */
export async function searchMessages(db, text) {
  const words = text.normalize("NFC").slice(0, LIMITS.name).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const sql = `SELECT data FROM records WHERE entity = 'message'
    ${words.map(() => "AND data ->> 'body' GLOB ?").join(" ")}
    ORDER BY data ->> 'createdAt' DESC, starts DESC LIMIT ${MOST_HITS}`;
  return selectRecords(db, "message", sql, words.map(patternOf));
}
