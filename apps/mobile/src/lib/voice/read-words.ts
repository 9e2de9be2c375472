import { parseTypedNumber } from '../locale/typed-number';
import { lexiconOf, lookUp, type Lexicon } from './lexicon';
import type { PhraseTable } from './phrase-table';
import { standardize } from './standardize';
import { amountRoles, unknownWord, type Role, type Word } from './word';

const mostWordsInPhrase = 5;
const mostLettersInPart = 26;
const unknownLetterCost = 10;
const compoundRoles: Role[] = [...amountRoles, 'water'];

// Signs that change a number's meaning are kept, as words that no table knows.
const tokenPattern = new RegExp(
  [
    String.raw`(?:\d+ )?[1-3]/[2-4]`, // 1 1/2
    String.raw`\d+(?:[.,:]\d+)*`, // 1,5 or 8:30
    String.raw`(?<!\S)[.,]\d+`, // .5
    String.raw`(?<!\S)[-−](?=\d)`, // a minus sign
    String.raw`h2o|[\p{L}\p{M}]+`, // a word
    String.raw`[\p{N}\p{Sc}%]`, // another numeral, a currency or percent
  ].join('|'),
  'gu',
);

/** Gives each word or phrase of a sentence its role, in the order spoken. */
export function readWords(text: string, table: PhraseTable): Word[] {
  const lexicon = lexiconOf(table);
  const tokens = tokenize(text);
  const words: Word[] = [];
  let position = 0;
  while (position < tokens.length) {
    const phrase = longestPhrase(
      tokens.slice(position, position + mostWordsInPhrase),
      lexicon,
    );
    words.push(
      ...(phrase?.words ?? readUnlisted(tokens[position] ?? '', table)),
    );
    position += phrase?.length ?? 1;
  }
  return words;
}

function tokenize(text: string): string[] {
  const spelled = standardize(text.replace(/\s*([¼½¾])/g, ' $1'))
    .replace(/⁄/g, '/')
    // Only its place after digits tells the liter's "l" from that of "l'eau".
    .replace(/(\d) ?l(?![\p{L}'’])/gu, '$1 ltr');
  return spelled.match(tokenPattern) ?? [];
}

function longestPhrase(
  tokens: string[],
  lexicon: Lexicon,
): { words: Word[]; length: number } | null {
  for (let length = tokens.length; length > 0; length--) {
    const words = lookUp(tokens.slice(0, length).join(' '), lexicon);
    if (words) return { words, length };
  }
  return null;
}

function readUnlisted(token: string, table: PhraseTable): Word[] {
  if (/\d/.test(token)) return [readDigits(token)];
  const parts = splitIntoParts(token, lexiconOf(table));
  const isCompound = parts.every((part) => compoundRoles.includes(part.role));
  return table.writtenWithoutSpaces || isCompound ? parts : [unknownWord];
}

function readDigits(token: string): Word {
  // Recognizers group thousands with either mark, whatever the language.
  const hasThousands = /^[1-9]\d{0,2}([.,]\d{3})+$/.test(token);
  const value = parseTypedNumber(
    hasThousands ? token.replace(/\D/g, '') : token,
    'en',
  );
  if (value === null) return unknownWord;
  return {
    role: token.includes('/') && value < 1 ? 'fraction' : 'digits',
    value,
  };
}

interface Split {
  words: Word[];
  cost: number;
}

/** Splits joined words so that the fewest letters stay unknown, in the fewest parts. */
function splitIntoParts(text: string, lexicon: Lexicon): Word[] {
  let best: Split = { words: [], cost: 0 };
  const bestUpTo = [best];
  for (let end = 1; end <= text.length; end++) {
    best = withUnknownLetter(best);
    const earliestStart = Math.max(0, end - mostLettersInPart);
    for (let start = earliestStart; start < end; start++) {
      const part = lexicon.get(text.slice(start, end));
      const before = bestUpTo[start];
      if (part && before && before.cost + 1 < best.cost) {
        best = { words: before.words.concat(part), cost: before.cost + 1 };
      }
    }
    bestUpTo.push(best);
  }
  return best.words;
}

function withUnknownLetter({ words, cost }: Split): Split {
  return {
    words: words.at(-1) === unknownWord ? words : words.concat(unknownWord),
    cost: cost + unknownLetterCost,
  };
}
