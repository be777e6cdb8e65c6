// The kinds of value that a field can hold. An error message here is a reason in problemTexts.js.
import * as z from "zod";
import { LIMITS } from "./limits.js";
import { PROBLEM_TEXTS } from "./problemTexts.js";
import { invalid } from "./problems.js";
import { isTimeZone } from "./time/zone.js";
import { unique } from "./values.js";

export const ID_PATTERN = /^[A-Za-z0-9][\w:.-]{0,159}$/;

const string = (max) => z.string().max(max, "too_long");
const inSupportedYears = (text) => text >= "1970" && text < "3000";

export const prose = (max = LIMITS.notes) =>
  string(max)
    .nullable()
    .transform((value) => value ?? "");
export const line = (max = LIMITS.name) => prose(max).transform((value) => value.trim());
export const lineOrNull = (max) => line(max).transform((value) => value || null);

export const id = z.string().regex(ID_PATTERN);
export const optionalId = id.nullable();
export const listOf = (item) => z.array(z.unknown()).max(LIMITS.list, "too_many").pipe(z.array(item));
export const ids = listOf(id).transform(unique);
export const tags = listOf(line()).transform((items) => unique(items.filter(Boolean)));
export const flag = z.boolean();
export const oneOf = (values) => z.enum(values);
export const number = (min, max, reason = "out_of_range") => z.number().min(min, reason).max(max, reason);
export const wholeNumber = (min, max) => number(min, max).int();

export const day = z.iso.date("bad_day").refine(inSupportedYears, "bad_day");
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "bad_time");
export const instant = z.iso
  .datetime({ offset: true, error: "bad_day" })
  .transform((text) => new Date(text).toISOString())
  .refine(inSupportedYears, "bad_day");
export const timeZone = line().refine(isTimeZone, "bad_zone");

export const email = line()
  .transform((text) => text.toLowerCase())
  .refine((text) => text === "" || /^[^\s@\p{C}]+@[^\s@\p{C}]+$/u.test(text), "bad_email");
export const password = string(LIMITS.passwordMax).min(LIMITS.passwordMin, "too_short");

export const customKey = z.string().regex(/^[A-Za-z]\w{0,63}$/, "bad_key");
export const customValues = z
  .record(customKey, z.union([string(LIMITS.notes), z.number(), flag, z.null()]))
  .refine((values) => Object.keys(values).length <= LIMITS.list);

export const place = {
  lat: number(-90, 90).nullable(),
  lng: number(-180, 180).nullable(),
};

export const shape = (fields) => z.object(fields);

/** Checks one value against its kind, giving `{ value }` or `{ problem }`. */
export function readValue(kind, field, input) {
  const { data, error } = kind.safeParse(input);
  if (!error) return { value: data };
  const [{ message, maximum, minimum, path }] = error.issues;
  const fallback = (input ?? "") === "" ? "required" : "wrong_kind";
  const reason = Object.hasOwn(PROBLEM_TEXTS, message) ? message : fallback;
  const name = field === "customValues" && path.length ? `${field}.${String(path[0]).slice(0, 64)}` : field;
  return { problem: invalid(name, reason, (maximum ?? minimum) && { max: maximum, min: minimum }) };
}
