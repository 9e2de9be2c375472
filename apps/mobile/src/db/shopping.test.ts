import { ingredients, meals, recipes, units } from '@lovage/content';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { daysFrom } from '@/lib/time/days';
import { frittata, grocery, planned } from '../../test/support/kitchen';
import { createTestDatabase } from '../../test/support/test-database';
import { listPantry, stockPantry } from './pantry';
import { fillSlot } from './plan';
import {
  addManualItem,
  buildShoppingList,
  checkShoppingItem,
  addMissing,
  editManualItem,
  listShopping,
  moveCheckedToPantry,
} from './shopping';

const monday = '2027-01-04';
let db;

beforeEach(async () => {
  db = await createTestDatabase();
});

function buildFor(servings) {
  fillSlot(db, planned(frittata, { servings }));
  buildShoppingList(db, monday);
}

function tickEverything() {
  for (const { id } of listShopping(db)) checkShoppingItem(db, id, true);
}

function buy(item) {
  addManualItem(db, item);
  tickEverything();
  moveCheckedToPantry(db);
}

const eggs = () =>
  listShopping(db).filter((item) => item.canonicalKey === 'egg');

describe('building', () => {
  it('takes the meals from Monday to Sunday', () => {
    for (const date of ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'])
      fillSlot(db, planned(frittata, { date }));
    buildShoppingList(db, monday);

    expect(eggs()).toMatchObject([{ qty: 16 }]);
  });

  it('changes nothing when nothing changed', () => {
    buildFor(4);
    tickEverything();
    const before = listShopping(db);
    buildFor(4);

    expect(listShopping(db)).toEqual(before);
  });

  it('keeps a tick when the amount shrank', () => {
    buildFor(4);
    tickEverything();
    buildFor(2);

    expect(eggs()).toMatchObject([{ qty: 4, checked: true }]);
  });

  it('drops a tick when the amount grew', () => {
    buildFor(4);
    tickEverything();
    buildFor(6);

    expect(eggs()).toMatchObject([{ qty: 12, checked: false }]);
  });

  it('replaces the plan’s items and keeps manual ones', () => {
    addManualItem(db, grocery('lemon', 2));
    buildFor(4);
    buildShoppingList(db, '2027-01-11');

    expect(listShopping(db)).toMatchObject([{ canonicalKey: 'lemon' }]);
  });
});

describe('adding what is missing', () => {
  it('never doubles an item', () => {
    addMissing(db, 'menemen', new Map([['egg', 4]]));
    addMissing(db, 'menemen', new Map([['egg', 4]]));

    expect(eggs()).toMatchObject([{ qty: 4, source: 'manual' }]);
  });

  it('is not bought again when the recipe is then planned', () => {
    addMissing(db, frittata.id, new Map([['egg', 8]]));
    buildFor(5);

    expect(eggs()).toMatchObject([
      { qty: 8, source: 'manual' },
      { qty: 2, source: 'plan' },
    ]);
  });

  it('does not count the eggs of an item that was changed to lemons', () => {
    addMissing(db, 'menemen', new Map([['egg', 8]]));
    editManualItem(db, eggs()[0], grocery('lemon', 1));
    addMissing(db, 'oyakodon', new Map([['lemon', 2]]));

    expect(listShopping(db)).toMatchObject([{ canonicalKey: 'lemon', qty: 2 }]);
  });

  it('adds up what two recipes lack', () => {
    addMissing(db, 'menemen', new Map([['egg', 4]]));
    addMissing(db, 'oyakodon', new Map([['egg', 3]]));

    expect(eggs()).toMatchObject([{ qty: 7 }]);
  });

  it('raises an item when the recipe is scaled up', () => {
    addMissing(db, 'menemen', new Map([['egg', 4]]));
    addMissing(db, 'menemen', new Map([['egg', 6]]));

    expect(eggs()).toMatchObject([{ qty: 6 }]);
  });
});

describe('moving to the pantry', () => {
  it('adds to the item with the same kind of unit', () => {
    stockPantry(db, grocery('spinach', 1, 'kg'));
    buy(grocery('spinach', 500, 'g'));

    expect(listPantry(db)).toMatchObject([{ qty: 1.5, unit: 'kg' }]);
  });

  it('makes a second item for another kind of unit', () => {
    stockPantry(db, grocery('chicken-breast', 2));
    buy(grocery('chicken-breast', 500, 'g'));

    expect(listPantry(db)).toMatchObject([{ qty: 2 }, { qty: 500 }]);
  });

  it('keeps two unknown names apart', () => {
    buy({ name: 'Foil', canonicalKey: null, qty: 1, unit: 'piece' });
    buy({ name: 'Soap', canonicalKey: null, qty: 1, unit: 'piece' });

    expect(listPantry(db)).toMatchObject([{ name: 'Foil' }, { name: 'Soap' }]);
  });

  it('moves once on a double tap', () => {
    buy(grocery('egg', 6));
    moveCheckedToPantry(db);

    expect(listPantry(db)).toMatchObject([{ qty: 6 }]);
  });
});

it('leaves nothing to buy once everything was bought, for any plan and pantry', async () => {
  const anyMeal = fc.record({
    date: fc.constantFrom(...daysFrom(monday, 7)),
    meal: fc.constantFrom(...meals),
    recipeId: fc.constantFrom(...recipes.map(({ id }) => id)),
    servings: fc.integer({ min: 1, max: 24 }).map((halves) => halves / 2),
    proteinBoost_g: fc.constantFrom(0, 10, 20, 30),
  });
  const anyGrocery = fc
    .tuple(
      fc.constantFrom(...ingredients),
      fc.nat(5000),
      fc.constantFrom(...units),
    )
    .map(([{ canonicalKey }, hundredths, unit]) =>
      grocery(canonicalKey, hundredths / 100, unit),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyMeal, { maxLength: 28, size: 'max' }),
      fc.array(anyGrocery, { maxLength: 60, size: 'max' }),
      async (plan, pantry) => {
        db = await createTestDatabase();
        for (const meal of plan) fillSlot(db, { ...meal });
        stockPantry(db, ...pantry);
        buildShoppingList(db, monday);
        tickEverything();
        moveCheckedToPantry(db);
        buildShoppingList(db, monday);

        expect(listShopping(db)).toEqual([]);
      },
    ),
    { seed: 28, numRuns: 40 },
  );
});
