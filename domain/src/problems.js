import { PROBLEM_TEXTS } from "./problemTexts.js";

/**
 * A refusal. `code` is the protocol's, `reason` picks the text, `values` fill it in and may carry ids that
 * let a screen offer a way out.
 */
export function problem(code, { reason = code, field, values } = {}) {
  const message = PROBLEM_TEXTS[reason].replace(/{{(\w+)}}/g, (_, name) => values[name]);
  return { code, message, reason, ...(field && { field }), ...(values && { values }) };
}

export const invalid = (field, reason, values) => problem("invalid", { field, reason, values });

export const forbidden = (field, reason) => problem("forbidden", { field, reason });
