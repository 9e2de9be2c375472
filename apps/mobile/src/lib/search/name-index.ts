import { tidy, withoutAccents } from './spelling';

export interface Name<Item> {
  text: string;
  /** Everything that goes by this name. */
  items: Item[];
  /** From 0 to 9: ranks matches that are equally close. */
  weight: number;
  /** A part of it counts only where no other name matches, so that "Huhn" doesn't find "Hühnerei". */
  isLastResort?: boolean;
}

export interface IndexedName<Item> extends Omit<Name<Item>, 'text'> {
  /** Both spellings have a space at each end, which makes a whole word a plain substring. */
  accented: string;
  plain: string;
  words: string[];
}

export interface NameIndex<Item> {
  /** In the order that settles ties. */
  items: Item[];
  names: IndexedName<Item>[];
}

export function indexNames<Item>(
  items: Item[],
  names: Name<Item>[],
): NameIndex<Item> {
  return {
    items,
    names: names.map((name) => {
      const accented = ` ${tidy(name.text)} `;
      const plain = withoutAccents(accented);
      return {
        items: name.items,
        weight: name.weight,
        isLastResort: name.isLastResort ?? false,
        accented,
        plain,
        words: plain.trim().split(' '),
      };
    }),
  };
}

/** The names that are this whole text. Accents may be left out, but other accents make another word. */
export function namesEqualTo<Item>(
  { names }: NameIndex<Item>,
  text: string,
): IndexedName<Item>[] {
  const typed = ` ${tidy(text)} `;
  return names.filter(
    (name) => name.accented === typed || name.plain === typed,
  );
}

/** What a longer text names, such as the spinach in "Organic baby spinach 200 g". The longest name comes first. */
export function itemsMentionedIn<Item>(
  { names }: NameIndex<Item>,
  text: string,
): Item[] {
  const plain = withoutAccents(` ${tidy(text)} `);
  // Japanese and Thai put no spaces around a word.
  const hasSpaces = !/[\u0e00-\u0e7f\u3040-\u9fff]/.test(plain);
  const mentioned = names
    .filter((name) =>
      plain.includes(hasSpaces ? name.plain : name.plain.trim()),
    )
    .sort((a, b) => b.plain.length - a.plain.length);

  return [...new Set(mentioned.flatMap((name) => name.items))];
}
