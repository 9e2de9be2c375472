import { tidy, withoutAccents } from './spelling';

export interface Name<Item> {
  text: string;
  /** Everything that goes by this name. */
  items: Item[];
  /** From 0 to 9: ranks matches that are equally close. */
  weight: number;
  /** Its words count only where no other name has them, so that "chicken" doesn't find "chicken eggs". */
  isLastResort?: boolean;
}

export interface IndexedName<Item> extends Name<Item> {
  /** Both spellings have a space at each end, which makes a whole word a plain substring. */
  accented: string;
  plain: string;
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
      return { ...name, accented, plain: withoutAccents(accented) };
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
