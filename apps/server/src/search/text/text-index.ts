import { Vocabulary } from "./vocabulary";
import { mayBeFiller, joined, rewordings, withoutFillers, type Word, wordsOf } from "./words";

/** What a match counts for, against all of a text as it was written. */
const WORTH = { fillersLeftOut: 0.99, part: 0.98, synonym: 0.93, lastWordLeftOut: 0.85 };
/** Words run together must be close, or one long word would carry a wrong short one with it. */
const JOINED_MAX_WRONG_LETTERS = 0.75;
/** Matches that score under this share of the best one are noise beside it. */
const CONTENDER_SHARE = 0.78;
const MAX_TYPED_WORDS = 8;

type WeightedText = { text: string; weight: number };

const neighbours = (words: Word[]) => words.slice(1).map((_, at) => words.slice(at, at + 2));

/** Words are also filed run together, since people put the spaces in different places. */
function entriesOf({ text, weight }: WeightedText): [Word, number][] {
  const written = wordsOf(text);
  if (written.length === 0) return [];
  const telling = withoutFillers(written);
  const filed = (words: Word[], worth: number): [Word, number][] => [
    [joined(words), worth * WORTH.fillersLeftOut],
    ...[...words, ...neighbours(words).map(joined)].map((part): [Word, number] => [
      part,
      worth * WORTH.part,
    ]),
  ];
  return [
    ...written.map((word): [Word, number] => [word, weight * WORTH.part]),
    ...filed(telling, weight),
    ...rewordings(telling).flatMap((words) => filed(words, weight * WORTH.synonym)),
  ];
}

/** Finds items by their texts, whatever the script, spelling, spacing or order of the words. */
export class TextIndex<Item extends { name: string }> {
  readonly #vocabulary = new Vocabulary<Item>();

  constructor(private readonly textsOf: (item: Item) => WeightedText[]) {}

  add(item: Item) {
    for (const [word, weight] of this.textsOf(item).flatMap(entriesOf)) {
      this.#vocabulary.add(word, item, weight);
    }
  }

  remove(item: Item) {
    for (const [word] of this.textsOf(item).flatMap(entriesOf)) this.#vocabulary.remove(word, item);
  }

  /** The items that match every typed word, each with a score of at most 1. */
  search(typed: string): Map<Item, number> {
    const words = withoutFillers(wordsOf(typed)).slice(0, MAX_TYPED_WORDS);
    const scores = this.#matchAll(words);
    const last = words.at(-1);
    if (last && mayBeFiller(last))
      keepBest(scores, this.#matchAll(words.slice(0, -1)), WORTH.lastWordLeftOut);

    const name = typed.toLowerCase();
    let best = 0;
    for (const score of scores.values()) best = Math.max(best, score);
    scores.forEach((score, item) => {
      if (score < best * CONTENDER_SHARE) scores.delete(item);
      else if (item.name.length === name.length && item.name.toLowerCase() === name)
        scores.set(item, 1);
    });
    return scores;
  }

  #matchAll(words: Word[]): Map<Item, number> {
    const byWord = new Map(words.map((word) => [word, this.#vocabulary.lookUp(word)]));
    for (const run of words.length > 2 ? [...neighbours(words), words] : neighbours(words)) {
      const found = this.#vocabulary.lookUp(joined(run), JOINED_MAX_WRONG_LETTERS);
      for (const word of run) keepBest(byWord.get(word)!, found);
    }
    return averagesOfCommon([...byWord.values()]);
  }
}

function keepBest<Item>(scores: Map<Item, number>, others: Map<Item, number>, worth = 1) {
  others.forEach((score, item) => {
    if (score * worth > (scores.get(item) ?? 0)) scores.set(item, score * worth);
  });
}

function averagesOfCommon<Item>(lists: Map<Item, number>[]) {
  if (lists.length === 1) return lists[0]!;
  const averages = new Map<Item, number>();
  const [shortest] = lists.sort((a, b) => a.size - b.size);
  for (const item of shortest?.keys() ?? []) {
    const total = lists.reduce((sum, scores) => sum + (scores.get(item) ?? -Infinity), 0);
    if (total > 0) averages.set(item, total / lists.length);
  }
  return averages;
}
