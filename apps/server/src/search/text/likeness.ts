// An edit distance between sounds, in hundredths of a wrong letter, in which the slips that
// people make with Nepali names cost little.
const WRONG_LETTER = 100;
const SWAPPED_NEIGHBOURS = 60;

const MISSING: [letters: string, cost: number][] = [
  ["a", 25],
  ["eiouhn", 50],
];

const CONFUSED: [letters: string, cost: number][] = [
  ["aeiou", 55],
  ["bou", 55],
  ["ae", 40],
  ["aou", 40],
  ["ei", 30],
  ["ou", 30],
  ["dr", 40],
  ["mn", 50],
  ["bp", 60],
  ["dt", 60],
  ["gk", 60],
  ["cjs", 70],
  ["gj", 60],
];

/** How much of a word may be wrong, as a share of its length. */
const WHOLE_WORD_TOLERANCE = 0.27;
const PREFIX_TOLERANCE = 0.13;
const MAX_WRONG_LETTERS = 2.5;
const SHORTEST_INEXACT_PREFIX = 4;

const ASCII = 128;
const codesOf = (letters: string) => [...letters].map((letter) => letter.charCodeAt(0));

const missingCosts = new Uint8Array(ASCII).fill(WRONG_LETTER);
for (const [letters, cost] of MISSING) {
  for (const code of codesOf(letters)) missingCosts[code] = cost;
}

const confusedCosts = new Uint8Array(ASCII * ASCII).fill(WRONG_LETTER);
for (const [letters, cost] of CONFUSED) {
  for (const a of codesOf(letters)) {
    for (const b of codesOf(letters)) confusedCosts[a * ASCII + b] = cost;
  }
}

const missing = (code: number) => (code < ASCII ? missingCosts[code]! : WRONG_LETTER);

function confused(a: number, b: number) {
  if (a === b) return 0;
  return a < ASCII && b < ASCII ? confusedCosts[a * ASCII + b]! : WRONG_LETTER;
}

/** Longer words must be typed right. */
const MAX_LETTERS = 40;
const WIDTH = MAX_LETTERS + 1;
/** Row `i`, column `j`: the cost of turning `i` typed letters into `j` known ones. */
const table = new Int32Array(WIDTH * WIDTH);

/** The cost of turning `typed` into `known`, and into its closest prefix, unless over `limit`. */
function costsOf(typed: string, known: string, limit: number) {
  for (let j = 0; j < known.length; j++) table[j + 1] = table[j]! + missing(known.charCodeAt(j));
  let prefix = 0;
  for (let i = 0; i < typed.length; i++) {
    const a = typed.charCodeAt(i);
    const row = (i + 1) * WIDTH;
    prefix = table[row] = table[row - WIDTH]! + missing(a);
    for (let j = 0; j < known.length; j++) {
      const b = known.charCodeAt(j);
      const cell = row + j + 1;
      let cost = Math.min(
        table[cell - WIDTH - 1]! + confused(a, b),
        table[cell - WIDTH]! + missing(a),
        table[cell - 1]! + missing(b),
      );
      if (i > 0 && j > 0 && a === known.charCodeAt(j - 1) && b === typed.charCodeAt(i - 1)) {
        cost = Math.min(cost, table[cell - 2 * WIDTH - 2]! + SWAPPED_NEIGHBOURS);
      }
      table[cell] = cost;
      prefix = Math.min(prefix, cost);
    }
    if (prefix > limit + WRONG_LETTER - SWAPPED_NEIGHBOURS) return undefined;
  }
  return { whole: table[typed.length * WIDTH + known.length]!, prefix };
}

/** A word that has only been begun counts for less than a whole one, and for more as it grows. */
const prefixWorth = (typed: string, known: string) =>
  0.8 + 0.1 * Math.min(1, typed.length / known.length);

/** From 0, unlike, to 1, the same. A number must be right as far as it goes. */
export function likeness(typed: string, known: string, maxWrongLetters = MAX_WRONG_LETTERS) {
  if (typed === known) return 1;
  if (known.startsWith(typed)) return prefixWorth(typed, known);
  if (/\d/.test(typed) || Math.max(typed.length, known.length) > MAX_LETTERS) return 0;

  const limit = (tolerance: number) =>
    WRONG_LETTER * Math.min(maxWrongLetters, tolerance * typed.length);
  const shareRight = (cost: number, tolerance: number) =>
    cost <= limit(tolerance) ? 1 - cost / WRONG_LETTER / typed.length : 0;
  const costs = costsOf(typed, known, limit(WHOLE_WORD_TOLERANCE));
  if (!costs) return 0;
  const asWhole = shareRight(costs.whole, WHOLE_WORD_TOLERANCE);
  if (typed.length < SHORTEST_INEXACT_PREFIX) return asWhole;
  return Math.max(asWhole, shareRight(costs.prefix, PREFIX_TOLERANCE) * prefixWorth(typed, known));
}
