const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** A number typed with a comma or a point, or null if the text is anything else. */
export default function parseDecimal(text) {
  const trimmed = text.trim();
  const number = DECIMAL.test(trimmed) ? Number(trimmed.replace(",", ".")) : NaN;
  return Number.isFinite(number) ? number : null;
}
