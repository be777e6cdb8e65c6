import i18n from "../locales";

/** A refusal in the user's language. A reason that this version does not know keeps the server's words. */
export const problemText = ({ code, reason = code, values, message }) =>
  i18n.exists(reason, { ns: "problems" })
    ? i18n.t(reason, { ns: "problems", replace: values ?? {} })
    : message;

/** The text to show under each field, with one line per problem. Those about no field are under `form`. */
export function errorsByField(problems) {
  const texts = new Map();
  for (const problem of problems ?? []) {
    const field = problem.field ?? "form";
    texts.set(field, (texts.get(field) ?? new Set()).add(problemText(problem)));
  }
  return Object.fromEntries([...texts].map(([field, lines]) => [field, [...lines].join("\n")]));
}
