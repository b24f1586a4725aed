import { countGraphemes } from "unicode-segmenter/grapheme";
import { type ClockTime, clockTimeAt } from "../rules/time";

const DEVANAGARI_ZERO = 0x966;

/** Characters as people see them: an emoji or a Devanagari syllable is one. */
export const countCharacters = (text: string) => countGraphemes(text);

/** Latin digits, plain spaces and hyphens, and none of the invisible marks that pasting brings. */
export const tidyTyped = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .trim();

const CURRENCY = /^(?:npr|nrs|rs|रु|रू)\.?\s*|\s*(?:npr|nrs|rs\.?|rupees|रुपैयाँ|\/-)$/gi;
// Thousands are grouped as in 125,000 or, in Nepal, as in 1,25,000.
const WHOLE_NUMBER = /^(-?(?:\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3}))(?:\.00?)?$/;

/** Undefined for anything else, `1.500` and `15,00` included, since those could mean two things. */
export function readWholeNumber(typed: string): number | undefined {
  const digits = WHOLE_NUMBER.exec(tidyTyped(typed))?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/[, ]/g, ""));
}

export const readRupees = (typed: string) =>
  readWholeNumber(tidyTyped(typed).replace(CURRENCY, ""));

export const readPercent = (typed: string) => readWholeNumber(tidyTyped(typed).replace(/%$/, ""));

const CLOCK_TIME = /^(\d{1,2})(?:[:.]([0-5]\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/i;

/** Reads `18:00`, `6:00`, `18.00` and `6 pm`. A bare `6` could be morning or evening. */
export function readClockTime(typed: string): ClockTime | undefined {
  const [, hours, minutes, half] = CLOCK_TIME.exec(tidyTyped(typed)) ?? [];
  if (!minutes && !half) return undefined;
  const hour = Number(hours);
  if (half && (hour < 1 || hour > 12)) return undefined;
  const afternoon = half?.toLowerCase() === "p" ? 12 : 0;
  const time = clockTimeAt(half ? (hour % 12) + afternoon : hour, Number(minutes ?? 0));
  return time <= "24:00" ? time : undefined;
}

/** Pads `2027/2/6` to `2027-02-06`. Dates that do not start with the year stay as they are. */
export const tidyDate = (typed: string) =>
  tidyTyped(typed).replace(
    /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/,
    (_, year: string, month: string, day: string) =>
      `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`,
  );
