import { tidyTyped } from "@futsal/core";
import Sanscript from "@indic-transliteration/sanscript";
import { rewriter } from "./rewriter";

/** Signs that borrowed words need and Sanskrit's schemes lack. */
const withoutLoanSigns = rewriter([
  [/([डढ])\u093c/g, "र"],
  [/\u093c/g, ""],
  [/ऑ/g, "ओ"],
  [/\u0949/g, "\u094b"],
  [/\u0945/g, "\u0947"],
]);

/** From the scholars' IAST to the spelling on a signboard: bāneśvara is baneshwar. */
const asOnSignboards = rewriter([
  [/(?<=[aeiouāīūṛ].+)a$/, ""],
  [/jñ/g, "gy"],
  [/c/g, "ch"],
  [/[śṣ]/g, "sh"],
  [/ṛ/g, "ri"],
  [/ṅ(?![kg])a?/g, "ng"],
  [/ṃ(?=[pb])/g, "m"],
  [/[ṃ~]/g, "n"],
  [/v(?=[aā])/g, "w"],
]);

const romanize = (devanagari: string) =>
  asOnSignboards(Sanscript.t(withoutLoanSigns(devanagari.normalize("NFD")), "devanagari", "iast"));

/** The words and numbers of a text in lower-case Latin letters, with no accents or punctuation. */
export const latinWords = (text: string): string[] =>
  tidyTyped(text)
    .replace(/['’]|\p{Cf}/gu, "")
    .replace(/[\u0900-\u0963]+/g, romanize)
    .toLowerCase()
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .match(/\p{L}+|\p{N}+/gu) ?? [];
