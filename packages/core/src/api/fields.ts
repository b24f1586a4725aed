// The rules of each kind of input, with messages for people. Forms and the server share them.
import { z } from "zod";
import { startOfNepalHour, toInstant } from "../rules/time";
import { readContact, readPhone } from "../text/contact";
import {
  countCharacters,
  readClockTime,
  readPercent,
  readRupees,
  readWholeNumber,
  tidyDate,
} from "../text/typed";

const MAX_RUPEES = 1_000_000;
const MAX_TYPED_LENGTH = 254;
// The longest emoji takes 15 UTF-16 units, but combining marks could pile up without end.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

/** Marks a check as a rule of the marketplace, which the server answers with 422 and not 400. */
export const AS_RULE = { params: { rule: true } };

type Reader<Value> = (typed: string) => Value | undefined;

const typedAs = <Value>(read: Reader<Value>, message: string) =>
  z
    .string(message)
    .max(MAX_TYPED_LENGTH, message)
    .transform((typed, context) => {
      const value = read(typed);
      if (value !== undefined) return value;
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    });

const typedNumber = (read: Reader<number>, message: string, min: number, max: number) =>
  z
    .union([z.number(), z.string().max(MAX_TYPED_LENGTH, message)], message)
    .transform((value) => (typeof value === "string" ? read(value) : value))
    .pipe(z.int(message).min(min, `Enter ${min} or more`).max(max, `Enter ${max} or less`));

export const wholeNumber = (min: number, max: number) =>
  typedNumber(readWholeNumber, "Enter a whole number", min, max);

export const rupees = (min = 1) =>
  typedNumber(readRupees, "Enter whole rupees, such as 1500", min, MAX_RUPEES);

export const percent = typedNumber(readPercent, "Enter a whole percentage, such as 30", 0, 100);

export const id = z.guid("This is not an id").toLowerCase();

export const contact = typedAs(readContact, "Enter a Nepali mobile number or an e-mail address");

export const phone = typedAs(readPhone, "Enter a phone number, such as 9841234567");

export const clockTime = typedAs(readClockTime, "Enter a time, such as 18:00 or 6 pm");

const THIS_CENTURY = [/^20/, "Enter a year from 2000 to 2099"] as const;

export const date = z
  .string("Enter a date")
  .max(MAX_TYPED_LENGTH)
  .transform(tidyDate)
  .pipe(z.iso.date("Enter a date with the year first, such as 2027-02-06").regex(...THIS_CENTURY));

const INSTANT_HINT = "Enter a time with its offset, such as 2027-02-06T18:00:00+05:45";

/** ISO 8601 also writes +05:45 as +0545, and +03:00 as +03. */
const withFullOffset = (time: string) =>
  time.replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = "00") => `${hours}:${minutes}`);

export const instant = z
  .string(INSTANT_HINT)
  .overwrite(withFullOffset)
  .meta({ format: "date-time" })
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      INSTANT_HINT,
    ),
  )
  .pipe(z.string().regex(...THIS_CENTURY))
  .transform(toInstant);

export const hourStart = instant.pipe(
  z.string().refine((time) => time === startOfNepalHour(time), {
    ...AS_RULE,
    error: "Choose a whole hour in Nepal time; 18:00 is 12:15Z",
  }),
);

export const latitude = z.number("Place the pin on the map").min(-90).max(90);
export const longitude = z.number("Place the pin on the map").min(-180).max(180);

/** Text of 1 to `max` characters, counted as people see them. */
export const text = (max: number, whenEmpty = "This cannot be empty") =>
  z
    .string(whenEmpty)
    .trim()
    .max(max * MAX_UNITS_PER_CHARACTER, { error: `Use at most ${max} characters`, abort: true })
    .refine((value) => VISIBLE.test(value), whenEmpty)
    .refine((value) => !UNSTORABLE.test(value), "This holds a character that cannot be stored")
    .refine((value) => countCharacters(value) <= max, `Use at most ${max} characters`);

/** Text on one line, such as a name. */
export const line = (max: number, whenEmpty?: string) =>
  text(max, whenEmpty).overwrite((value) => value.normalize("NFC").replace(/\s+/g, " "));

/** May be left out. A form's blank box, like null, means "none". */
export const blankable = <Output, Input>(field: z.ZodType<Output, Input>) =>
  z
    .preprocess(
      (value: Input | null) => (typeof value === "string" && value.trim() === "" ? null : value),
      field.nullable(),
    )
    .optional();
