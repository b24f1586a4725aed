import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as core from "../..";
import { at } from "../../rules/__tests__/examples";

const { codeAnswer, field, newBlock, newCourt, newVenue, refundPolicyInput } = core;

const accepts = (schema, input) => schema.safeParse(input).success;
const refusedFields = (schema, input) =>
  schema.safeParse(input).error?.issues.map((issue) => issue.path.join(".")) ?? [];

describe("text", () => {
  test.each(["a", "😀", "👨‍👩‍👧‍👦", "कि", "क्षि"])("1000 of %s fit and 1001 do not", (character) => {
    expect(accepts(field.text(1000), character.repeat(1000))).toBe(true);
    expect(accepts(field.text(1000), character.repeat(1001))).toBe(false);
  });

  test.each([
    ["spaces", " \n "],
    ["invisible marks", "\u200b\u200d"],
    ["a NUL", "a\0b"],
    ["half an emoji", "a\ud83d"],
    ["an endless pile of marks", `a${"\u0301".repeat(200)}`],
  ])("of %s is refused", (_, typed) => {
    expect(accepts(field.text(10), typed)).toBe(false);
  });

  test("a name is put on one line", () => {
    expect(field.line(60).parse("  Sita \n\t Rai ")).toBe("Sita Rai");
  });
});

describe("times and dates", () => {
  test.each(["2027-02-06T12:15:00Z", "2027-02-06T18:00+05:45", "2027-02-06T04:15:00.000-08:00"])(
    "%s starts the 18:00 slot",
    (typed) => {
      expect(field.hourStart.parse(typed)).toBe(at(18));
    },
  );

  test.each(["2027-02-06T12:00:00Z", "2027-02-06T18:00:00", "2027-02-30T12:15:00Z", "soon"])(
    "%s starts no slot",
    (typed) => {
      expect(accepts(field.hourStart, typed)).toBe(false);
    },
  );

  test.each(["2027-02-06", " 2027/2/6", "२०२७-०२-०६"])("%j is 6 February", (typed) => {
    expect(field.date.parse(typed)).toBe("2027-02-06");
  });

  test.each(["06/02/2027", "2027-02-30", "0001-01-01"])("%s is no date", (typed) => {
    expect(accepts(field.date, typed)).toBe(false);
  });
});

test.each([0, -5, 1.5, 1e21, "0", "abc", null])("%j is no price", (typed) => {
  expect(accepts(field.rupees(), typed)).toBe(false);
});

test.each(["123456", "123 456", "123-456", "१२३४५६"])("%j is the same code", (code) => {
  expect(codeAnswer.parse({ contact: "9841234567", code }).code).toBe("123456");
});

describe("a court's peak", () => {
  const court = { name: "A", format: 5, price_npr: 1500 };

  test("has its three fields together or not at all", () => {
    expect(refusedFields(newCourt, { ...court, peak_price_npr: "", peak_end: " " })).toEqual([]);
    expect(refusedFields(newCourt, { ...court, peak_price_npr: 2000 })).toEqual([
      "peak_start",
      "peak_end",
    ]);
  });

  test.each([
    ["18:00", "6 pm"],
    ["24:00", "00:00"],
  ])("cannot run from %s to %s", (peak_start, peak_end) => {
    const peak = { peak_price_npr: 2000, peak_start, peak_end };
    expect(refusedFields(newCourt, { ...court, ...peak })).toEqual(["peak_end"]);
  });
});

test.each([
  [1, []],
  [366 * 24, []],
  [0, ["ends_at"]],
  [1.5, ["ends_at"]],
  [366 * 24 + 1, ["ends_at"]],
])("a block of %d hours is refused at %j", (hours, fields) => {
  expect(refusedFields(newBlock, { starts_at: at(0), ends_at: at(hours) })).toEqual(fields);
});

describe("a venue's terms", () => {
  const refund_policy = { full_refund_hours: 6, partial_refund_hours: 6, partial_pct: 50 };

  test("a deposit of 0% needs counter payment", () => {
    const place = { name: "A", address: "B", area: "C", lat: 27.7, lng: 85.3, open_hours: {} };
    const refusedWith = (allow_counter_payment) =>
      refusedFields(newVenue, { ...place, refund_policy, deposit_pct: 0, allow_counter_payment });
    expect(refusedWith(true)).toEqual([]);
    expect(refusedWith(false)).toEqual(["deposit_pct"]);
  });

  test("a full refund needs at least the notice of a partial one", () => {
    expect(refusedFields(refundPolicyInput, { ...refund_policy, full_refund_hours: 5 })).toEqual([
      "full_refund_hours",
    ]);
  });
});

test("no value in any field of any request makes its rules throw", () => {
  const schemas = Object.entries(core)
    .filter(([name]) => name.endsWith("Api"))
    .flatMap(([, api]) => Object.values(api))
    .flatMap((endpoint) => [endpoint.body, endpoint.query])
    .filter((schema) => schema?.shape);
  expect(schemas).toContain(newVenue);
  for (const schema of schemas) {
    const anyInput = fc.dictionary(
      fc.constantFrom("", ...Object.keys(schema.shape)),
      fc.jsonValue(),
    );
    fc.assert(
      fc.property(anyInput, (input) => {
        expect(() => schema.safeParse(input)).not.toThrow();
      }),
    );
  }
});

test.for(["18:00:00+05:45", "18:00:00+0545", "15:15+03", "04:15:00.000-0800", "12:15Z"])(
  "an instant may end in %s",
  (time) => expect(field.hourStart.parse(`2027-02-06T${time}`)).toBe("2027-02-06T12:15:00.000Z"),
);

test("a page's limit is read like any other number", () => {
  const limitOf = (query) => core.pageQuery.safeParse(query).data?.limit;
  expect([{}, { limit: "५" }, { limit: "51" }].map(limitOf)).toEqual([20, 5, undefined]);
});
