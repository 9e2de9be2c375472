import type { Language } from '../src/languages';
import { healthClaims } from './health-claims';
import { without } from './lists';
import { isPluralForm, sourcesFor } from './plural-forms';
import type { Strings } from './string-tree';
import { wholeWords } from './whole-words';

const placeholder = /\{\{.*?\}\}/g;
const thousandsSeparator = /(?<=\d)[.,\s](?=\d00(?!\d))/g;
const number = /\d+(?:[.,]\d+)?|[⅛¼⅓½⅔¾]/g;
const englishOnlyWords = wholeWords([
  'the|and|with|your?|this|from|not|to|for',
]);

/** Holds one language's strings to the English. English is held to its own plurals. */
export function checkTranslation(
  english: Strings,
  translated: Strings,
  language: Language,
): string[] {
  const sources = sourcesFor(english, language);
  const surplus = without([...translated.keys()], [...sources.keys()]);
  return [
    ...[...sources].flatMap(([path, source]) =>
      checkString(path, source, translated.get(path), language).map(
        (message) => `${path}: ${message}`,
      ),
    ),
    ...surplus.map((path) => `${path}: surplus ${kindOf(path)}`),
  ];
}

export function checkWording(strings: Strings, language: Language): string[] {
  return [...strings].flatMap(([path, text]) =>
    healthClaims(text, language).map((message) => `${path}: ${message}`),
  );
}

function checkString(
  path: string,
  source: string,
  text: string | undefined,
  language: Language,
): string[] {
  if (!text?.trim()) return [`missing ${kindOf(path)}`];
  if (language === 'en') return [];
  if (text === source && isSentence(text)) return ['English left in place'];
  return [
    ...changedNumbers(source, text),
    ...changedPlaceholders(path, source, text),
  ];
}

function kindOf(path: string): string {
  if (isPluralForm(path)) return 'plural form';
  return /\.steps\.\d+$/.test(path) ? 'step' : 'string';
}

/** A word or a short name ("tahini", "Arroz con pollo") may be the same in two languages. */
function isSentence(text: string): boolean {
  const prose = text.replace(placeholder, '');
  const wordCount = prose
    .split(/\s+/)
    .filter((word) => /\p{L}{2}/u.test(word)).length;
  if (wordCount < 2) return false;
  return wordCount > 3 || /[.?!]$/.test(prose) || englishOnlyWords.test(prose);
}

/** A translation may add a number, since Japanese writes "once" as 1回. */
function changedNumbers(source: string, text: string): string[] {
  const unmatched = numbersIn(text);
  const messages = [];
  for (const wanted of numbersIn(source)) {
    const index = unmatched.indexOf(wanted);
    if (index >= 0) unmatched.splice(index, 1);
    else messages.push(`the number ${wanted} is changed or missing`);
  }
  return messages;
}

function numbersIn(text: string): string[] {
  const numbers =
    text
      .replace(placeholder, '')
      .replace(thousandsSeparator, '')
      .match(number) ?? [];
  return numbers.map((each) => each.replace(',', '.'));
}

function changedPlaceholders(
  path: string,
  source: string,
  text: string,
): string[] {
  const optional = /_(zero|one)$/.test(path)
    ? ['{{count}}', '{{count, number}}']
    : [];
  const wanted = without(source.match(placeholder) ?? [], optional);
  const found = without(text.match(placeholder) ?? [], optional);
  return [
    ...without(wanted, found).map((each) => `missing placeholder ${each}`),
    ...without(found, wanted).map((each) => `surplus placeholder ${each}`),
  ];
}
