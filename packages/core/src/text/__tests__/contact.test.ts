import fc from "fast-check";
import { expect, test } from "vitest";
import { readContact, readPhone } from "../contact";

test.each([
  "9841234567",
  "+977 984-1234567",
  "977 9841234567",
  "009779841234567",
  "९८४१२३४५६७",
  "(+977) 98412 34567",
  "09841234567",
  "\u202a+977 984\u20111234567\u202c",
])("%j is the same number", (typed) => {
  expect(readContact(typed)).toBe("+9779841234567");
});

test("no mix of scripts and separators changes a number", () => {
  const anyKey = fc.tuple(fc.nat(9), fc.boolean(), fc.constantFrom("", "", " ", "-"));
  const anyPrefix = fc.constantFrom("", "977", "+977 ", "00977-", "+९७७");
  fc.assert(
    fc.property(anyPrefix, fc.array(anyKey, { minLength: 7, maxLength: 7 }), (prefix, keys) => {
      const typed = keys.map(
        ([digit, nepali, gap]) => gap + (nepali ? "०१२३४५६७८९"[digit] : digit),
      );
      const digits = keys.map(([digit]) => digit).join("");
      expect(readContact(`${prefix}984${typed.join("")}`)).toBe(`+977984${digits}`);
    }),
  );
});

test("an e-mail address ignores letter case and outer spaces", () => {
  expect(readContact("  Sita.Rai@Example.COM\n")).toBe("sita.rai@example.com");
});

test.each([
  ["a landline", "01-4412345"],
  ["a foreign mobile", "+919841234567"],
  ["a digit short", "984123456"],
  ["a digit over", "98412345678"],
  ["two numbers", "9841234567 9851234567"],
  ["a number in a sentence", "call 9841234567"],
  ["half an address", "sita@"],
  ["two addresses", "sita@example.com,ram@example.com"],
  ["an address with a mail header", "sita@example.com\nBcc: ram"],
])("%s is no way to sign in", (_, typed) => {
  expect(readContact(typed)).toBeUndefined();
});

test("a walk-in's phone may be a landline or foreign, but not a fragment", () => {
  expect(readPhone("01-4412345")).toBe("+97714412345");
  expect(readPhone("+974 5512 3456")).toBe("+97455123456");
  expect(readPhone("12345")).toBeUndefined();
});

test.each(["984123456", "98412345678", "984123456789012"])(
  "a walk-in's mobile of the wrong length, %s, is refused",
  (typed) => {
    expect(readPhone(typed)).toBeUndefined();
  },
);
