import { namesEqualTo, type IndexedName, type NameIndex } from './name-index';
import { tidy, withoutAccents } from './spelling';
import { mayHaveTypo, startsOneSlipAway } from './typo';

export const longestQuery = 80;

/** A step of ten outweighs any name's weight, so egg as an ingredient ranks above eggplant in a title. */
const closeness = {
  firstWord: 30.1,
  wholeWord: 30,
  wordStart: 20,
  anywhere: 10,
};

/** "Red onion" as one name outranks a red pepper beside an onion. A one-word name only settles ties. */
const wholeNameBonus = { oneWord: 1, severalWords: 1000 };

/** The items that match every word of the query, best first. An empty query matches all. */
export function search<Item>(index: NameIndex<Item>, query: string): Item[] {
  const { items, names } = index;
  const phrase = tidy(query.slice(0, longestQuery));
  if (phrase === '') return items;

  const wordScores = [...new Set(phrase.split(' '))].map((word) =>
    scoreWord(names, word),
  );
  const named = new Set(
    namesEqualTo(index, phrase).flatMap((name) => name.items),
  );
  const bonus =
    wholeNameBonus[wordScores.length > 1 ? 'severalWords' : 'oneWord'];

  return items
    .filter(
      (item) =>
        named.has(item) || wordScores.every((scores) => scores.has(item)),
    )
    .map((item) => ({
      item,
      score: wordScores.reduce(
        (sum, scores) => sum + (scores.get(item) ?? closeness.wholeWord),
        named.has(item) ? bonus : 0,
      ),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** An item scores its closest match plus its weightiest, so "egg" also earns the title of "Eggs in avocado". */
function scoreWord<Item>(
  names: IndexedName<Item>[],
  word: string,
): Map<Item, number> {
  const plain = withoutAccents(word);
  const best = new Map<Item, { close: number; weight: number }>();

  for (const name of matchingNames(names, word, plain)) {
    const close = closenessOf(name.plain, plain);
    for (const item of name.items) {
      const known = best.get(item);
      if (!known) best.set(item, { close, weight: name.weight });
      else {
        if (close > known.close) known.close = close;
        if (name.weight > known.weight) known.weight = name.weight;
      }
    }
  }

  return new Map(
    [...best].map(([item, { close, weight }]) => [item, close + weight]),
  );
}

function matchingNames<Item>(
  names: IndexedName<Item>[],
  word: string,
  plain: string,
): IndexedName<Item>[] {
  const exact = preferAccents(
    names.filter((name) => name.plain.includes(plain)),
    word,
  );
  if (exact.length > 0)
    return prefer(
      exact,
      (name) => !name.isLastResort || name.plain === ` ${plain} `,
    );
  if (!mayHaveTypo(plain)) return [];

  const near = names.filter((name) =>
    name.words.some((candidate) => startsOneSlipAway(candidate, plain)),
  );
  return prefer(near, (name) => !name.isLastResort);
}

/** Accents may be left out, but typed ones count: bò is beef and bơ is avocado. */
function preferAccents<Item>(
  names: IndexedName<Item>[],
  typed: string,
): IndexedName<Item>[] {
  return typed === withoutAccents(typed)
    ? names
    : prefer(names, (name) => name.accented.includes(typed));
}

function prefer<Value>(
  values: Value[],
  isPreferred: (value: Value) => boolean,
): Value[] {
  const preferred = values.filter(isPreferred);
  return preferred.length > 0 ? preferred : values;
}

function closenessOf(name: string, word: string): number {
  if (name.startsWith(` ${word} `)) return closeness.firstWord;
  if (name.includes(` ${word} `)) return closeness.wholeWord;
  return name.includes(` ${word}`) ? closeness.wordStart : closeness.anywhere;
}
