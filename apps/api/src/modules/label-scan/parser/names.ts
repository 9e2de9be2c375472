import { withoutBrackets } from './brackets';
import { kindOf } from './kinds';
import {
  ingredientsHeading,
  isBoilerplate,
  leadIn,
  nameEnding,
  partOfRowAbove,
} from './phrases';
import { mendSpelling } from './spelling';

const maxWords = 9;
/** A rule, a tick or the edge of the next column, read as a letter before the name. */
const strayLetter = /^[^\WA-Z\dld] (?=\p{Lu})/u;
const equivalentTo = /\s(?:equiv(?:alent|\.)?(?: ?to\b)?|providing)/i;
const formOrSource =
  /[\s,](?:as|(?:derived |extracted )?from|als|aus|como|sous forme|standardi[sz]ed)\s.*/;

/** The nutrient that some words name, without its "(as …)" form, or undefined if they name none. */
export function toName(words: string): string | undefined {
  const phrase = measuredPart(withoutBrackets(mendSpelling(words)))
    .replace(partOfRowAbove, '')
    .replace(leadIn, '')
    .replace(formOrSource, '');
  if (isBoilerplate(phrase)) return undefined;

  // What follows a name at length is a description of it.
  const name = trim(
    countWords(phrase) > maxWords ? phrase.replace(/[,:®™].*/, '') : phrase,
  );
  return isName(name) ? name + vitaminNote(name, words) : undefined;
}

/** In "Zinc oxide equiv. zinc 10 mg", the amount is that of the zinc. */
function measuredPart(phrase: string): string {
  const [, part = ''] = phrase.split(equivalentTo);
  return kindOf(trim(part)) === 'ingredient' ? phrase : part;
}

function trim(phrase: string): string {
  return phrase
    .replace(/[®™†‡*?@"]|(?<=\p{L}{2} ?)TM\b/gu, ' ')
    .replace(/(?:less than.*|(?:approx\.?|\bmin\.|\bca\.)\s*)$/i, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d%+]+$/gu, '')
    .replace(strayLetter, '')
    .replace(/\s+/g, ' ')
    .replaceAll(' ,', ',');
}

function countWords(text: string): number {
  return text.match(/\p{L}\S*/gu)?.length ?? 0;
}

function isName(name: string): boolean {
  return (
    /\p{L}{3}|^[BDKQ]\d+$/u.test(name) &&
    countWords(name) <= maxWords &&
    !nameEnding.test(name) &&
    !ingredientsHeading.test(`${name}:`)
  );
}

/** The one note worth keeping, as in "Ascorbic acid (vitamin C)". */
function vitaminNote(name: string, words: string): string {
  const note = /\(vitamin[ae]? [A-K]\d{0,2}\)/i.exec(mendSpelling(words));
  return note && !/vitamin/i.test(name) ? ` ${note[0]}` : '';
}
