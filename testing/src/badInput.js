// Generators of input that is nearly right, which gets further into the server than noise does.
import fc from "fast-check";

const nested = (depth) => JSON.parse(`${"[".repeat(depth)}${"]".repeat(depth)}`);

const AWKWARD = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    "",
    " ",
    "0",
    "a\u0000b",
    "\ud800",
    "%",
    "'",
  ],
  ...["__proto__", "constructor", "toString", "x".repeat(201), "é".repeat(20_001), "dm:", "dm:a:b"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "+275760-09-13T00:00:00Z", "2031-02-30"],
  ...[
    [],
    [null],
    [[]],
    [{}],
    Array(201).fill("a"),
    nested(200),
    {},
    { length: 1e9 },
    { toString: 1, valueOf: 1 },
  ],
];

export const anyValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
);

/** `valid` with one or two of `keys` set to anything at all, or to one of the `plausible` values. */
export function spoiled(valid, keys = Object.keys(valid), plausible = [null]) {
  const value = fc.oneof({ weight: 2, arbitrary: anyValue }, fc.constantFrom(...plausible));
  return fc
    .array(fc.tuple(fc.constantFrom(...keys), value), { minLength: 1, maxLength: 2 })
    .map((entries) => ({ ...valid, ...Object.fromEntries(entries) }));
}

/** A value as it would stand in a path, a query or a form. */
export const asText = (value) =>
  typeof value === "string" ? value.toWellFormed() : (JSON.stringify(value) ?? "");

export const forAll = (arbitrary, numRuns, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1, numRuns, endOnFailure: true });
