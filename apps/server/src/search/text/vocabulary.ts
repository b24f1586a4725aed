import { likeness } from "./likeness";
import { rewriter } from "./rewriter";
import type { Word } from "./words";

/** Another spelling of the same sound counts for a little less than the spelling typed. */
const RESPELLED = 0.94;
/** Words are compared closely if they share this much of what the best one shares. */
const SHORTLIST_SHARE = 0.5;

type Term<Item> = Word & { weights: Map<Item, number>; sharedTrigrams: number };

const consonantsOf = rewriter([
  [/[aeiouh]/g, ""],
  [/b/g, "p"],
  [/[dr]/g, "t"],
  [/g/g, "k"],
]);

const triplesIn = (text: string) =>
  Array.from({ length: text.length - 2 }, (_, start) => text.slice(start, start + 3));

/** Those of the consonants alone find a word whose vowels are all spelled differently. */
const trigramsOf = (sound: string) =>
  new Set([...triplesIn(`  ${sound} `), ...triplesIn(`_${consonantsOf(sound).toUpperCase()}_`)]);

/** Words, each with the items that hold it, found by how they sound. */
export class Vocabulary<Item> {
  readonly #terms = new Map<string, Term<Item>>();
  readonly #termsByTrigram = new Map<string, Term<Item>[]>();

  add(word: Word, item: Item, weight: number) {
    const { weights } = this.#terms.get(idOf(word)) ?? this.#addTerm(word);
    weights.set(item, Math.max(weight, weights.get(item) ?? 0));
  }

  remove(word: Word, item: Item) {
    const term = this.#terms.get(idOf(word));
    term?.weights.delete(item);
    if (!term || term.weights.size > 0) return;
    this.#terms.delete(idOf(word));
    for (const trigram of trigramsOf(word.sound)) {
      const terms = this.#termsWith(trigram);
      terms.splice(terms.indexOf(term), 1);
      if (terms.length === 0) this.#termsByTrigram.delete(trigram);
    }
  }

  /** Scores every item that holds a word like the typed one. */
  lookUp(typed: Word, maxWrongLetters?: number): Map<Item, number> {
    const scores = new Map<Item, number>();
    for (const term of this.#shortlist(typed.sound)) {
      const like = likeness(typed.sound, term.sound, maxWrongLetters);
      if (like === 0) continue;
      const worth = term.spelling.startsWith(typed.spelling) ? like : like * RESPELLED;
      term.weights.forEach((weight, item) => {
        if (worth * weight > (scores.get(item) ?? 0)) scores.set(item, worth * weight);
      });
    }
    return scores;
  }

  #shortlist(sound: string) {
    const sharing: Term<Item>[] = [];
    let most = 0;
    for (const trigram of trigramsOf(sound)) {
      for (const term of this.#termsWith(trigram)) {
        if (term.sharedTrigrams++ === 0) sharing.push(term);
        most = Math.max(most, term.sharedTrigrams);
      }
    }
    const sharedByLongerWords = new Set(triplesIn(`  ${sound}`)).size;
    const enough = Math.min(sharedByLongerWords, Math.max(2, most * SHORTLIST_SHARE));
    const shortlist = sharing.filter((term) => term.sharedTrigrams >= enough);
    for (const term of sharing) term.sharedTrigrams = 0;
    return shortlist;
  }

  #termsWith(trigram: string) {
    return this.#termsByTrigram.get(trigram) ?? [];
  }

  #addTerm({ spelling, sound }: Word) {
    const term: Term<Item> = { spelling, sound, weights: new Map(), sharedTrigrams: 0 };
    this.#terms.set(idOf(term), term);
    for (const trigram of trigramsOf(sound)) {
      const terms = this.#termsWith(trigram);
      terms.push(term);
      this.#termsByTrigram.set(trigram, terms);
    }
    return term;
  }
}

/** Two words run together can spell the same as one word and yet sound different. */
const idOf = (word: Word) => `${word.spelling} ${word.sound}`;
