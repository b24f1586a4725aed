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
const SHORTEST_INEXACT = 4;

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

/** The cost of turning `typed` into each prefix of `known`, from the empty one to all of it. */
function costsByPrefix(typed: string, known: string) {
  let twoAbove: number[] = [];
  let above = [0];
  for (let j = 0; j < known.length; j++) above.push(above[j]! + missing(known.charCodeAt(j)));
  for (let i = 0; i < typed.length; i++) {
    const a = typed.charCodeAt(i);
    const row = [above[0]! + missing(a)];
    for (let j = 0; j < known.length; j++) {
      const b = known.charCodeAt(j);
      const cost = Math.min(
        above[j]! + confused(a, b),
        above[j + 1]! + missing(a),
        row[j]! + missing(b),
      );
      const swapped =
        i > 0 && j > 0 && a === known.charCodeAt(j - 1) && b === typed.charCodeAt(i - 1);
      row.push(swapped ? Math.min(cost, twoAbove[j - 1]! + SWAPPED_NEIGHBOURS) : cost);
    }
    twoAbove = above;
    above = row;
  }
  return above;
}

/** A word that has only been begun counts for less than a whole one, and for more as it grows. */
const prefixWorth = (typed: string, known: string) =>
  0.8 + 0.1 * Math.min(1, typed.length / known.length);

/** From 0, unlike, to 1, the same. A number must be right as far as it goes. */
export function likeness(typed: string, known: string, maxWrongLetters = MAX_WRONG_LETTERS) {
  if (typed === known) return 1;
  if (known.startsWith(typed)) return prefixWorth(typed, known);
  if (/\d/.test(typed)) return 0;
  const costs = costsByPrefix(typed, known);
  const shareRight = (cost: number, tolerance: number) => {
    const wrong = cost / WRONG_LETTER;
    const allowed = Math.min(maxWrongLetters, tolerance * typed.length);
    return wrong <= allowed ? 1 - wrong / typed.length : 0;
  };
  const asWhole = shareRight(costs[known.length]!, WHOLE_WORD_TOLERANCE);
  if (typed.length < SHORTEST_INEXACT) return asWhole;
  const asPrefix = shareRight(Math.min(...costs), PREFIX_TOLERANCE) * prefixWorth(typed, known);
  return Math.max(asWhole, asPrefix);
}
