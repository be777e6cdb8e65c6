import Papa from "papaparse";
import { LIMITS } from "../limits.js";
import { invalid } from "../problems.js";
import { foldText } from "../values.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROWS = 20;
const NO_VALUE = /^(NULL|\\N|#?N\/A)$/i;

/** A heading or a keyword, without what varies between spellings of it. */
export const wordOf = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, "");

const cellText = (cell = "") => {
  const text = cell
    .normalize("NFC")
    .trim()
    .split("\n")
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .filter(Boolean)
    .join(", ");
  return NO_VALUE.test(text) ? "" : text;
};

/** `[column, index]` for the columns that a row names. Of several headings, a column takes its first choice. */
function columnsIn(cells, headings) {
  const words = cells.map(wordOf);
  return Object.entries(headings).flatMap(([column, choices]) => {
    const word = choices.find((choice) => words.includes(choice));
    return word ? [[column, words.indexOf(word)]] : [];
  });
}

/** The header is the row near the top that names the most columns, so a title above it does no harm. */
function findHeader(text, headings) {
  let best = { columns: [], cells: [] };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROWS });
    for (const [index, cells] of data.entries()) {
      const columns = columnsIn(cells, headings);
      if (columns.length > best.columns.length) best = { delimiter, index, cells, columns };
    }
  }
  return best;
}

const refusal = (reason, values, row) => ({ problems: [{ ...invalid(undefined, reason, values), row }] });

/**
 * Reads CSV text as `{ rows: [{ row, cells }], headingOf, ignored, problems }`, or only `{ problems }` when it
 * is no such table. `row` counts as a spreadsheet does, and `cells` holds the cells that are not empty.
 */
export function readTable(source, { headings, required }) {
  if (source.length > LIMITS.importBytes) return refusal("import_too_large");
  if (source.includes("\uFFFD") || source.includes("\0")) return refusal("import_encoding");
  const text = source.replace(/\r\n?/g, "\n");
  const header = findHeader(text, headings);
  const indexOf = new Map(header.columns);
  const missing = required.find((choices) => !choices.some((column) => indexOf.has(column)));
  if (missing) return refusal("import_no_column", { column: headings[missing[0]][0] });

  const words = header.cells.map(wordOf);
  const twice = header.columns.find(([, index]) => words.lastIndexOf(words[index]) !== index);
  if (twice) return refusal("import_column_twice", { column: header.cells[twice[1]] });

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter, newline: "\n" });
  if (errors.length > 0) return refusal("import_quotes", undefined, errors[0].row + 1);

  const [rows, problems] = [[], []];
  const width = words.findLastIndex(Boolean) + 1;
  for (const [index, raw] of data.entries()) {
    if (index <= header.index || raw.every((cell) => cellText(cell) === "")) continue;
    if (raw.every((cell, at) => cell === header.cells[at])) continue;
    const row = index + 1;
    if (raw.length < width || raw.slice(header.cells.length).some(cellText)) {
      problems.push(...refusal("import_cell_count", { found: raw.length, expected: width }, row).problems);
      continue;
    }
    const cells = header.columns
      .map(([column, at]) => [column, cellText(raw[at])])
      .filter(([, cell]) => cell);
    rows.push({ row, cells: Object.fromEntries(cells) });
  }
  if (rows.length + problems.length === 0) return refusal("import_no_rows");

  const used = new Set(indexOf.values());
  return {
    rows,
    problems,
    headingOf: (column) => header.cells[indexOf.get(column)]?.trim(),
    ignored: header.cells.filter((_, index) => words[index] && !used.has(index)).map((cell) => cell.trim()),
  };
}
