import { getIngredient, meals, type Meal } from '@lovage/content';
import type { Database } from '@/db/database';
import { addFavorite } from '@/db/favorites';
import { stockPantry } from '@/db/pantry';
import { fillSlot } from '@/db/plan';
import {
  addManualItem,
  buildShoppingList,
  checkShoppingItem,
  listShopping,
} from '@/db/shopping';
import { basics, packOf } from '@/lib/pantry/grocery';
import { daysFrom, mondayOf, type Day } from '@/lib/time/days';

const atHome = [
  ...basics,
  'egg',
  'chicken-breast',
  'spinach',
  'onion',
  'garlic',
  'nutmeg',
  'lemon',
  'avocado',
  'tomato',
  'salmon',
  'cucumber',
  'chili-flakes',
  'parsley',
  'smoked-paprika',
  'pumpkin-seeds',
];

const week: Partial<Record<Meal, string>>[] = [
  {
    breakfast: 'menemen',
    lunch: 'chicken-larb',
    dinner: 'rosemary-chicken-tray-bake',
  },
  { breakfast: 'coconut-chia-pudding', dinner: 'ginger-beef-broccoli' },
  {
    lunch: 'salade-nicoise',
    dinner: 'lamb-kofte',
    snack: 'guacamole-radishes',
  },
  { breakfast: 'chicken-spinach-frittata', dinner: 'moqueca' },
  { breakfast: 'eggs-baked-in-avocado', dinner: 'lemon-dill-salmon' },
  { dinner: 'steak-tagliata' },
  { lunch: 'tom-kha-gai' },
];

export function fillKitchen(db: Database, today: Day): void {
  const monday = mondayOf(today);

  addFavorite(db, 'lemon-dill-salmon');
  for (const key of atHome)
    stockPantry(db, packOf(getIngredient(key), 'metric', 'en'));

  daysFrom(monday, 7).forEach((date, index) => {
    for (const meal of meals) {
      const recipeId = week[index]?.[meal];
      if (recipeId)
        fillSlot(db, {
          date,
          meal,
          recipeId,
          servings: 2,
          proteinBoost_g: meal === 'dinner' ? 10 : 0,
        });
    }
  });

  buildShoppingList(db, monday);
  addManualItem(db, packOf(getIngredient('asparagus'), 'metric', 'en'));
  for (const { id } of listShopping(db))
    checkShoppingItem(db, id, id % 3 === 0);
}
