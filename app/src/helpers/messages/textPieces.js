import { find } from "linkifyjs";

// Numbers that start with + or 0, or are grouped the North American way. Others are as likely to be serials.
const PHONE =
  /(?<![\w+./-])(?:(?:\+[1-9]|0\d)(?:[ .-]?\d){7,13}|(?:\(\d{3}\) ?|\d{3}-)\d{3}-\d{4})(?![\w:/]|[.-]\d)/g;
const DATE = /^\d\d[.-]\d\d[.-]\d{4}/;

const webLinks = (text) =>
  find(text, "url", { defaultProtocol: "https" }).filter(({ href }) => /^https?:\/\//i.test(href));

const phoneLinks = (text) =>
  [...text.matchAll(PHONE)]
    .filter(([number]) => !DATE.test(number))
    .map(({ 0: number, index }) => ({
      start: index,
      end: index + number.length,
      href: `tel:${number.replace(/[^+\d]/g, "")}`,
    }));

/** Cuts a message into `{ text, href? }`. Only web addresses and phone numbers get an `href`. */
export function textPieces(text) {
  const pieces = [];
  let done = 0;
  for (const { start, end, href } of [...webLinks(text), ...phoneLinks(text)].sort(
    (a, b) => a.start - b.start,
  )) {
    if (start < done) continue;
    pieces.push({ text: text.slice(done, start) }, { text: text.slice(start, end), href });
    done = end;
  }
  return [...pieces, { text: text.slice(done) }].filter((piece) => piece.text);
}
