import fc from "fast-check";

const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);

export const BAD_VALUES = [
  ...[null, true, [], {}, [null], JSON.parse(nested(500)), { toString: 1, length: 1e9 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324, "1e999", "9".repeat(40)],
  ...["", " ", "a\0b", "\ud800", "\u0301".repeat(300), "x".repeat(3000), "constructor"],
  ...["'; select 1; --", "%_\\", "(*[", "।"],
  ...["0000-01-01", "0000-01-01T00:15:00Z", "2099-12-31T23:15:00Z", "2027-02-30T12:15:00Z"],
  ...["00000000-0000-0000-0000-000000000000", `/api/v1/images/${crypto.randomUUID()}`],
];

/** Texts that are no JSON, or JSON that `JSON.stringify` could not have written. */
export const BAD_TEXTS = [
  "{",
  "\0",
  '{"hours": 1e999}',
  '{"__proto__": {"role": "owner"}}',
  nested(100_000),
  `{"unknown": ${nested(100_000)}}`,
];

/** `value` with one part spoiled, for every part and every bad value. */
export function spoiled(value) {
  if (typeof value !== "object" || value === null) return BAD_VALUES;
  const inner = Object.keys(value)
    .slice(0, Array.isArray(value) ? undefined : 3)
    .flatMap((key) =>
      spoiled(value[key]).map((bad) => Object.assign(structuredClone(value), { [key]: bad })),
    );
  return [...BAD_VALUES, ...inner];
}

/** `good` with each named field spoiled in turn, and then with several generated at once. */
export function withBadFields(good, names) {
  if (names.length === 0) return [];
  const anyValue = fc.oneof(fc.jsonValue({ stringUnit: "binary" }), fc.constantFrom(...BAD_VALUES));
  const changes = [
    ...names.flatMap((name) => spoiled(good[name]).map((bad) => ({ [name]: bad }))),
    ...fc.sample(fc.dictionary(fc.constantFrom(...names), anyValue, { maxKeys: 3 }), 20),
  ];
  return changes.map((change) => ({ ...good, ...change }));
}
