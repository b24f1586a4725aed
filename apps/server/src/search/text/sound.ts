import { rewriter } from "./rewriter";

/** English spelling as Devanagari writes it by ear, so that "city" meets सिटी and "new" न्यू. */
const englishByEar = rewriter([
  [/i?ew(?![aeiou])/g, "yu"],
  [/ow(?![aeiou])/g, "o"],
  [/e?igh(?=t|$)/g, "ai"],
  [/[st]ion/g, "san"],
  [/tch/g, "ch"],
  [/(?<=..[aeiou])ge$/g, "j"],
  [/c(?=[eiy])/g, "s"],
  [/c(?!c?h)|q/g, "k"],
]);

/** What Nepali spelling treats alike. */
const foldNepali = rewriter([
  [/^x(?=[aeiou])/, "chh"],
  [/x/g, "ks"],
  [/(?<=[bcdgjkprst])h+/g, ""],
  [/(?<=[^aeiou])wo/g, "wa"],
  [/[vw]/g, "b"],
  [/f/g, "p"],
  [/z/g, "j"],
  [/ee|y/g, "i"],
  [/oo/g, "u"],
  [/ao|ou/g, "au"],
  // A letter typed three times or more is no spelling of anything, and stays as it is.
  [/([a-z])(?<!\1\1)\1(?!\1)/g, "$1"],
]);

/** One key for the usual spellings of a Latin word: Baneshwor and Baneswar are both `banesbar`. */
export const soundOf = (word: string) => foldNepali(englishByEar(word));
