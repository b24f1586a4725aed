import { likeness } from "./likeness";
import { latinWords } from "./romanize";
import { soundOf } from "./sound";

export type Word = { spelling: string; sound: string };

/** They say what kind of place it is, not which. */
const FILLERS = `futsal footsal फुटसल फुटसाल court courts ground in at near me the and
  district जिल्ला municipality नगरपालिका गाउँपालिका vdc गाविस`;

const SYNONYMS = ["new naya नयाँ", "old purano", "patan lalitpur", "kathmandu ktm काठमाडौं"];

export const wordsOf = (text: string): Word[] =>
  latinWords(text.replace(/futsal|फुटसल/gi, " $& ")).map((spelling) => ({
    spelling,
    sound: soundOf(spelling),
  }));

export function joined(words: Word[]): Word {
  return {
    spelling: words.map((word) => word.spelling).join(""),
    sound: words.map((word) => word.sound).join(""),
  };
}

/** Devanagari does not show which of its inherent vowels are spoken: ललितपुर reads lalitapur. */
const withoutInherentVowels = (word: Word) => word.sound.replace(/(?<=.)a/g, "");

const fillers = wordsOf(FILLERS).map((word) => word.sound);

/** Such as "fut", half typed, or "futsl". */
export const mayBeFiller = (word: Word) =>
  fillers.some((sound) => likeness(word.sound, sound, 0.6) > 0);

/** A text of nothing but fillers keeps them. */
export function withoutFillers(words: Word[]) {
  const telling = words.filter((word) => !fillers.includes(word.sound));
  return telling.length > 0 ? telling : words;
}

const synonyms = new Map(
  SYNONYMS.map(wordsOf).flatMap((group) =>
    group.map((word) => [withoutInherentVowels(word), group.filter((other) => other !== word)]),
  ),
);

/** The same words with one of them swapped for a synonym, in every way. */
export const rewordings = (words: Word[]): Word[][] =>
  words.flatMap((word) =>
    (synonyms.get(withoutInherentVowels(word)) ?? []).map((synonym) =>
      words.map((other) => (other === word ? synonym : other)),
    ),
  );

/** The same for the usual spellings of one name, in either script. */
export const nameKey = (name: string) => wordsOf(name).map(withoutInherentVowels).join("") || name;
