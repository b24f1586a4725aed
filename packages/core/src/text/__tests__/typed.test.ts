import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { nprLabel } from "../labels";
import { countCharacters, readClockTime, readPercent, readRupees } from "../typed";

describe("rupees", () => {
  test.each([
    "1500",
    " 1,500 ",
    "1 500",
    "1\u00a0500",
    "१५००",
    "１５００",
    "Rs. 1500",
    "rs1500/-",
    "NPR 1,500.00",
    "रु. १,५००",
    "1500 rupees",
    "\u200e1500",
    "₨ 1500",
  ])("%j is 1500", (typed) => {
    expect(readRupees(typed)).toBe(1500);
  });

  test.each(["", "1.500", "15,00", "1500.50", "1e3", "0x10", "1.5k", "$15", "Infinity"])(
    "%j is not guessed at",
    (typed) => {
      expect(readRupees(typed)).toBeUndefined();
    },
  );

  test("every amount reads back from its label", () => {
    fc.assert(
      fc.property(fc.nat(), (amount) => {
        expect(readRupees(nprLabel(amount))).toBe(amount);
      }),
    );
  });
});

test.each(["30", "30%", " 30 % ", "३०%"])("%j is 30 per cent", (typed) => {
  expect(readPercent(typed)).toBe(30);
});

describe("times of day", () => {
  test.each([
    ["18:00", "18:00"],
    ["18:00:00", "18:00"],
    ["१८:००", "18:00"],
    ["18.30", "18:30"],
    ["6:00", "06:00"],
    ["6 PM", "18:00"],
    ["6:30p.m.", "18:30"],
    ["12 am", "00:00"],
    ["12 pm", "12:00"],
    ["24:00", "24:00"],
  ])("%j is %s", (typed, time) => {
    expect(readClockTime(typed)).toBe(time);
  });

  test.each(["", "6", "13 pm", "0 am", "24:30", "25:00", "18:60", "evening"])(
    "%j is not guessed at",
    (typed) => {
      expect(readClockTime(typed)).toBeUndefined();
    },
  );
});

test.each(["a", "e\u0301", "👍🏽", "👨‍👩‍👧‍👦", "🇳🇵", "कि", "श्व"])("%s is one character", (character) => {
  expect(countCharacters(character.repeat(3))).toBe(3);
});
