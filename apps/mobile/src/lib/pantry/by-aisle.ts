import { aisles, type Aisle, type Language } from '@lovage/content';
import { formatsFor } from '../locale/formats';
import { groceryName, ingredientOf, type Grocery } from './grocery';

export function aisleOf(grocery: Grocery): Aisle {
  return ingredientOf(grocery)?.aisle ?? 'other';
}

/** The lines of a list: each aisle that has anything, followed by its groceries by name. */
export function groupByAisle<Item extends Grocery>(
  groceries: Item[],
  language: Language,
): (Aisle | Item)[] {
  const { compare } = formatsFor(language);
  const entries = groceries.map((grocery) => ({
    grocery,
    aisle: aisleOf(grocery),
    name: groceryName(grocery, language),
  }));

  return aisles.flatMap((aisle) => {
    const inAisle = entries
      .filter((entry) => entry.aisle === aisle)
      .sort((a, b) => compare(a.name, b.name));
    return inAisle.length > 0
      ? [aisle, ...inAisle.map((entry) => entry.grocery)]
      : [];
  });
}
