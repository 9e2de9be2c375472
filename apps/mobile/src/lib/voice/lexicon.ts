import { cached } from '../cached';
import { withoutAccents } from '../search/spelling';
import type { PhraseTable } from './phrase-table';
import { standardize } from './standardize';
import type { Role, Word } from './word';

/** Every spelling of a language, with the words that it stands for. */
export type Lexicon = Map<string, Word[]>;

type List = [entries: string, word: Word];

const longestEnding = 4;

const internationalLists: List[] = [
  ['lovage siri google ok okay hey', { role: 'greeting', value: 0 }],
  ['ml mls cc', { role: 'unit', value: 1 }],
  ['cl', { role: 'unit', value: 10 }],
  ['dl', { role: 'unit', value: 100 }],
  ['l lt ltr', { role: 'unit', value: 1000 }],
  ['oz fl-oz', { role: 'unit', value: 29.57 }],
];

export const lexiconOf = cached(buildLexicon);

/** Finds a word or phrase as listed, or else by its longest listed stem. */
export function lookUp(text: string, lexicon: Lexicon): Word[] | undefined {
  const listed = lexicon.get(text);
  if (listed) return listed;
  for (let ending = 0; ending <= longestEnding; ending++) {
    const stemLength = text.length - ending;
    if (stemLength === 0 || text[stemLength] === ' ') break;
    const words = lexicon.get(`${text.slice(0, stemLength)}*`);
    if (words) return words;
  }
  return undefined;
}

function buildLexicon(table: PhraseTable): Lexicon {
  const listed = indexLists(listsOf(table));
  const lexicon = new Map(listed);
  // Where two entries differ only in accents, the earlier one gets the bare
  // spelling, which is why tables list refusals first.
  for (const [spelling, words] of listed) {
    const bare = withoutAccents(spelling);
    if (!lexicon.has(bare)) lexicon.set(bare, words);
  }
  for (const [spelling, words] of indexLists(internationalLists)) {
    if (!lexicon.has(spelling)) lexicon.set(spelling, words);
  }
  return lexicon;
}

function listsOf(table: PhraseTable): List[] {
  const wordLists = Object.entries(table.words) as [Role, string][];
  return [
    ...wordLists.map(([role, entries]): List => [entries, { role, value: 0 }]),
    ...valueLists(table.numbers, 'number'),
    ...valueLists(table.units, 'unit'),
    ...valueLists(table.containers, 'container'),
  ];
}

function valueLists(byValue: Record<number, string>, role: Role): List[] {
  return Object.entries(byValue).map(([key, entries]) => {
    const value = Number(key);
    return [
      entries,
      { role: value > 0 && value < 1 ? 'fraction' : role, value },
    ];
  });
}

function indexLists(lists: List[]): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const [entries, word] of lists) {
    for (const entry of standardize(entries).match(/\S+/g) ?? []) {
      for (const spelling of expand(entry.replace(/['-]/g, ' '))) {
        lexicon.set(spelling, lexicon.get(spelling)?.concat(word) ?? [word]);
      }
    }
  }
  return lexicon;
}

/** `glass(|es)` is `glass` and `glasses`. */
function expand(entry: string): string[] {
  const open = entry.indexOf('(');
  if (open === -1) return [entry];
  const close = entry.indexOf(')');
  const choices = entry.slice(open + 1, close).split('|');
  return choices.flatMap((choice) =>
    expand(entry.slice(0, open) + choice + entry.slice(close + 1)),
  );
}
