import { screen } from 'expo-router/testing-library';
import { listPantry, stockPantry } from '@/db/pantry';
import { fillSlot, findSlot } from '@/db/plan';
import { addManualItem } from '@/db/shopping';
import { bundled, frittata, grocery, planned } from '../support/kitchen';
import { launch } from '../support/launch';
import { answer, control, tap, type } from '../support/user';

const lunch = planned(frittata, { servings: 2, proteinBoost_g: 10 });
const lunchCell = /^Thursday, January 7: Lunch/;
const having = (...slots) => ({
  given: ({ db }) => slots.forEach((slot) => fillSlot(db, slot)),
});

describe('planning', () => {
  it('shows the week from Monday, also on a Sunday', async () => {
    await launch('/planner', { now: '2027-01-03T09:00' });

    expect(screen.getByText('Dec 28 – Jan 3')).toBeVisible();
  });

  it('plans a recipe for any week, with its servings and boost', async () => {
    const { db } = await launch(`/recipe/${frittata.id}`);
    await tap('More servings');
    await tap('More protein');
    await tap('Add to plan');
    await tap('Next week');
    await tap('Plan Monday, January 11: Dinner');

    expect(findSlot(db, { date: '2027-01-11', meal: 'dinner' })).toMatchObject({
      recipeId: frittata.id,
      servings: 4.5,
      proteinBoost_g: 10,
    });
  });

  it('fills an empty slot and returns to the grid', async () => {
    await launch('/planner');
    await tap('Plan Friday, January 8: Dinner');
    await tap(/^Lemon and dill salmon/);
    await tap('Add to plan');

    expect(
      control('Friday, January 8: Dinner, Lemon and dill salmon'),
    ).toBeVisible();
  });

  it.each([
    ['Cancel', frittata.id],
    ['Replace', 'menemen'],
  ])(
    'asks before replacing a meal, and on "%s" plans %s',
    async (button, recipeId) => {
      const phone = await launch('/recipe/menemen', having(lunch));
      await tap('Add to plan');
      await tap(lunchCell);
      await answer(phone, button);

      expect(findSlot(phone.db, lunch).recipeId).toBe(recipeId);
    },
  );
});

describe('a planned meal', () => {
  async function choose(action, slot = lunch) {
    const { db } = await launch('/planner', having(slot));
    await tap(lunchCell);
    await tap(action);
    return db;
  }

  it('opens with its servings and boost', async () => {
    await choose('Cook or change servings');

    expect(screen.getByLabelText(/^140 g chicken breast/)).toBeVisible();
  });

  it('opens from Today', async () => {
    await launch('/', having(lunch));
    await tap(/^Chicken and spinach frittata/);

    expect(screen.getByLabelText(/^140 g chicken breast/)).toBeVisible();
  });

  it.each([
    ['Lunch · Cooked', { takenFromPantry: true }],
    ['Lunch · From phase 4', { recipeId: 'oyakodon' }],
  ])('shows on Today as "%s"', async (detail, changes) => {
    await launch('/', having({ ...lunch, ...changes }));

    expect(screen.getByText(detail)).toBeVisible();
  });

  it('keeps a change of servings', async () => {
    const db = await choose('Cook or change servings');
    await tap('More servings');

    expect(findSlot(db, lunch).servings).toBe(2.5);
  });

  it('does not offer to add what is missing', async () => {
    await choose('Cook or change servings');

    expect(screen.queryByText('Add missing to shopping list')).toBeNull();
  });

  it('does not offer it when opened from Recipes either', async () => {
    await launch(`/recipe/${frittata.id}`, having(lunch));

    expect(screen.queryByText('Add missing to shopping list')).toBeNull();
  });

  it('can be cleared', async () => {
    expect(findSlot(await choose('Remove from plan'), lunch)).toBeUndefined();
  });

  it('comes back on Undo', async () => {
    const db = await choose('Remove from plan');
    await tap('Undo');

    expect(findSlot(db, lunch)).toMatchObject(lunch);
  });
});

describe('a planned recipe that this release no longer has', () => {
  const retired = having({ ...lunch, recipeId: 'retired' });

  it.each(['/', '/planner'])('is named as such on %s', async (url) => {
    await launch(url, retired);

    expect(screen.getByText('Recipe no longer available')).toBeVisible();
  });

  it('adds nothing to the shopping list', async () => {
    await launch('/planner', retired);
    await tap('Build shopping list');

    expect(screen.getByText('Nothing to buy')).toBeVisible();
  });
});

describe('the shopping list', () => {
  async function buildWith(held, ...slots) {
    const { db } = await launch('/planner', {
      given(phone) {
        stockPantry(phone.db, held);
        having(...slots).given(phone);
      },
    });
    await tap('Build shopping list');
    return db;
  }

  it('acceptance 4: shows 3 eggs for two recipes of 2 with 1 in the pantry', async () => {
    await buildWith(
      grocery('egg', 1),
      planned(bundled('almond-flour-pancakes'), { meal: 'breakfast' }),
      planned(bundled('pad-kra-pao')),
    );

    expect(control('3 eggs')).toBeVisible();
  });

  it('acceptance 5: moves a checked item to the pantry with its quantity', async () => {
    await buildWith(grocery('egg', 1), lunch);
    await tap('75 g spinach');
    await tap('Move checked to pantry');
    await tap('Pantry');

    expect(control('Spinach, 75 g')).toBeVisible();
  });

  it('undoes a move to the pantry', async () => {
    const db = await buildWith(grocery('egg', 1), lunch);
    for (const label of ['5 eggs', 'Move checked to pantry', 'Undo'])
      await tap(label);

    expect(listPantry(db)).toMatchObject([{ qty: 1 }]);
    expect(control('5 eggs')).toBeChecked();
  });

  it('undoes building another week, ticks included', async () => {
    await buildWith(grocery('egg', 1), lunch);
    for (const label of [
      '5 eggs',
      'Back',
      'Next week',
      'Build shopping list',
      'Undo',
    ])
      await tap(label);

    expect(control('5 eggs')).toBeChecked();
  });

  it('groups by aisle', async () => {
    await buildWith(grocery('egg', 12), lunch);

    expect(
      screen.getAllByRole('heading').map((heading) => heading.props.children),
    ).toEqual([
      'Shopping list',
      'Fruit and vegetables',
      'Meat and poultry',
      'Oils and sauces',
      'Spices',
    ]);
  });

  it('says what the pantry holds in another kind of unit', async () => {
    await buildWith(grocery('chicken-breast', 2), lunch);

    expect(control('140 g chicken breast, In your pantry: 2')).toBeVisible();
  });

  it('opens without being rebuilt', async () => {
    await launch('/planner', having(lunch));
    await tap('Shopping list');

    expect(screen.getByText('Nothing to buy')).toBeVisible();
  });

  it('takes a manual item', async () => {
    await launch('/shopping');
    await tap('Add item');
    await type('Name', 'Baking paper');
    await type(/^Quantity/, '1');
    await tap('Save');

    expect(control('1 Baking paper')).not.toBeChecked();
  });

  it('edits a manual item', async () => {
    await launch('/shopping', {
      given: ({ db }) => addManualItem(db, grocery('lemon', 2)),
    });
    await tap('Edit lemons');
    await type(/^Quantity/, '5');
    await tap('Save');

    expect(control('5 lemons')).toBeVisible();
  });
});
