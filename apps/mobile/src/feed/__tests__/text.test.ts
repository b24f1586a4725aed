import { plusMinutes } from "@futsal/core";
import { expect, test } from "@jest/globals";
import fc from "fast-check";
import { ageLabel, splitAtLinks } from "../text";

const linksIn = (text) => splitAtLinks(text).flatMap((part) => (part.isLink ? part.text : []));

test.each([
  ["See https://example.com/cup.", ["https://example.com/cup"]],
  [
    "(HTTP://example.com/a_(b)), https://example.org",
    ["HTTP://example.com/a_(b)", "https://example.org"],
  ],
  ["यहाँ हेर्नुहोस् https://example.com/खेल। धन्यवाद", ["https://example.com/खेल"]],
  ["javascript:alert(1) file:///etc/hosts ftp://example.com intent://scan", []],
  ["Good game.in the rain", []],
])("finds the web links in %s", (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test("cutting at links loses no text, and links nothing but http and https", () => {
  const piece = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("https://", "javascript:", "example.com", "/", " ", "।", "İ", ")"),
  );
  const property = fc.property(fc.array(piece), (pieces) => {
    const text = pieces.join("");
    expect(
      splitAtLinks(text)
        .map((part) => part.text)
        .join(""),
    ).toBe(text);
    for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\//i);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test.each([
  [-3, "Just now"],
  [59, "59 min ago"],
  [23 * 60, "23 h ago"],
  [25 * 60, "Yesterday"],
  [72 * 60, "Fri 29 Jan"],
])("a post %i minutes old reads %s", (minutes, label) => {
  const now = "2027-02-01T06:15:00.000Z";
  expect(ageLabel(plusMinutes(now, -minutes), now)).toBe(label);
});
