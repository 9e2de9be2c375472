import { fireEvent, screen } from 'expo-router/testing-library';
import { listPantry, stockPantry } from '@/db/pantry';
import { listShopping } from '@/db/shopping';
import { frittata, groceriesOf, grocery } from '../support/kitchen';
import { launch } from '../support/launch';
import { control, tap, type } from '../support/user';

const holding = (...groceries) => ({
  given: ({ db }) => stockPantry(db, ...groceries),
});

describe('stocking', () => {
  it('offers the basics in one tap', async () => {
    const { db } = await launch('/pantry');
    await tap('Add salt, pepper and olive oil');

    expect(listPantry(db).map((item) => item.canonicalKey)).toEqual([
      'salt',
      'black-pepper',
      'olive-oil',
    ]);
  });

  it.each([
    ['metric', 'Chicken breast, 500 g'],
    ['imperial', 'Chicken breast, 1 lb'],
  ])('adds a usual %s pack from a suggestion', async (units, row) => {
    await launch('/pantry', { settings: { units } });
    await type('Type an ingredient', 'chicken br');
    await tap(`Add ${row}`);

    expect(control(row)).toBeVisible();
  });

  it('adds a typed amount on Enter', async () => {
    const { db } = await launch('/pantry');
    await type('Type an ingredient', '2 lb ground beef');
    fireEvent(screen.getByLabelText('Type an ingredient'), 'submitEditing');

    expect(listPantry(db)).toMatchObject([
      { canonicalKey: 'ground-beef', qty: 2, unit: 'lb' },
    ]);
  });

  it('names the pieces where a count alone is unclear', async () => {
    await launch('/pantry', holding(grocery('garlic', 10)));

    expect(control('Garlic, 10 garlic cloves')).toBeVisible();
  });

  it('undoes a pack that was added to an item', async () => {
    const { db } = await launch(
      '/pantry',
      holding(grocery('spinach', 100, 'g')),
    );
    await type('Type an ingredient', 'spinach');
    await tap(/^Add Spinach/);
    await tap('Undo');

    expect(listPantry(db)).toMatchObject([{ qty: 100 }]);
  });
});

describe('the form', () => {
  it('links a regional name and reads a decimal comma', async () => {
    const { db } = await launch('/pantry/new');
    await type('Name', ' Courgettes ');
    await type(/^Quantity/, '1,5');
    await tap('Save');

    expect(listPantry(db)).toMatchObject([
      { canonicalKey: 'zucchini', qty: 1.5, unit: 'piece' },
    ]);
  });

  it.each([
    ['courgette', 'In recipes, this is: zucchini'],
    ['oil', 'Which one do you mean?'],
    ['brocoli', 'Is it one of these? As typed, it matches no recipe.'],
    ['dish soap', 'This matches no recipe. It will be kept as you typed it.'],
  ])('says of "%s": %s', async (name, message) => {
    await launch('/pantry/new');
    await type('Name', name);

    expect(screen.getByText(message)).toBeVisible();
  });

  it('fills in a usual amount for a chosen ingredient', async () => {
    const { db } = await launch('/pantry/new?name=oil');
    await tap('Olive oil');
    await tap('Save');

    expect(listPantry(db)).toMatchObject([
      { canonicalKey: 'olive-oil', qty: 500, unit: 'ml' },
    ]);
  });

  it.each([
    ['-2', 'Enter a number from 0 to 1,000.'],
    ['5000', 'Enter a number from 0 to 1,000.'],
    ['', 'Fill this in to save.'],
    ['12abc', 'Enter a number only, without letters or a unit.'],
  ])('refuses "%s" eggs and keeps the text', async (quantity, message) => {
    await launch('/pantry/new?name=eggs');
    await type(/^Quantity/, quantity);
    await tap('Save');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(/^Quantity/)).toHaveDisplayValue(quantity);
  });

  it('keeps the 1 of "1 onoin" when the typo is put right', async () => {
    const { db } = await launch('/pantry');
    await type('Type an ingredient', '1 onoin');
    for (const label of ['Enter the amount yourself', 'Onions', 'Save'])
      await tap(label);

    expect(listPantry(db)).toMatchObject([{ canonicalKey: 'onion', qty: 1 }]);
  });

  it('edits a quantity', async () => {
    await launch('/pantry', holding(grocery('egg', 6)));
    await tap('Eggs, 6');
    await type(/^Quantity/, '0');
    await tap('Save');

    expect(control('Eggs, None left')).toBeVisible();
  });

  it('does not round a quantity that was not touched', async () => {
    const { db } = await launch(
      '/pantry/1',
      holding(grocery('spinach', 1.55907, 'lb')),
    );
    await tap('Save');

    expect(listPantry(db)).toMatchObject([{ qty: 1.55907 }]);
  });

  it('deletes an item', async () => {
    const { db } = await launch('/pantry/1', holding(grocery('egg', 6)));
    await tap('Delete');

    expect(listPantry(db)).toEqual([]);
  });

  it('undoes a delete', async () => {
    const { db } = await launch('/pantry/1', holding(grocery('egg', 6)));
    await tap('Delete');
    await tap('Undo');

    expect(listPantry(db)).toMatchObject([{ canonicalKey: 'egg', qty: 6 }]);
  });
});

describe('searching by pantry', () => {
  async function searchWith(...groceries) {
    const phone = await launch('/recipes', holding(...groceries));
    await tap('Use my pantry');
    return phone;
  }

  it('leads to the pantry while it is empty', async () => {
    await searchWith();

    expect(screen).toHavePathname('/pantry');
  });

  it.each([
    ['100%, You have everything', groceriesOf(frittata)],
    ['86%, Missing spinach', groceriesOf(frittata, 'spinach')],
    ['100%, Low on eggs', [...groceriesOf(frittata, 'egg'), grocery('egg', 1)]],
  ])('shows on a row "%s"', async (match, pantry) => {
    await searchWith(...pantry);

    expect(
      control(`Chicken and spinach frittata, 30 min, 25 g protein, ${match}`),
    ).toBeVisible();
  });

  it('puts the one purchase that completes the most on the shopping list', async () => {
    const { db } = await searchWith(...groceriesOf(frittata, 'spinach'));
    await tap('One purchase completes 1 recipe: spinach. Add to shopping list');

    expect(listShopping(db)).toMatchObject([
      { canonicalKey: 'spinach', qty: 150 },
    ]);
  });

  it('lists the recipes that use a pantry item', async () => {
    await launch('/pantry/1', holding(grocery('canned-sardines', 90, 'g')));
    await tap('Recipes that use it');

    expect(screen.getByLabelText(/ g protein/)).toHaveAccessibleName(
      /^Sardine pâté/,
    );
  });
});

describe('a recipe', () => {
  const openWithEggs = (eggs) =>
    launch(
      `/recipe/${frittata.id}`,
      holding(...groceriesOf(frittata, 'egg'), grocery('egg', eggs)),
    );

  it('marks what the user has', async () => {
    await openWithEggs(8);

    expect(screen.getByLabelText('8 eggs, In your pantry')).toBeVisible();
  });

  it('marks too little for the chosen servings', async () => {
    await openWithEggs(8);
    await tap('More servings');

    expect(screen.getByLabelText('9 eggs, Too little')).toBeVisible();
  });

  it('adds just the shortfall to the shopping list', async () => {
    const { db } = await openWithEggs(5);
    await tap('Add missing to shopping list');

    expect(listShopping(db)).toMatchObject([
      { canonicalKey: 'egg', qty: 3, source: 'manual' },
    ]);
  });
});
