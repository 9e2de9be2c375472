import * as text from '@/components/ui/text';
import { fillSlot } from '@/db/plan';
import { buildShoppingList } from '@/db/shopping';
import { frittata, planned } from '../support/kitchen';
import { launch } from '../support/launch';
import { tap } from '../support/user';

const drawText = jest.spyOn(text, 'Text');

async function redrawnBy(button, among) {
  drawText.mockClear();
  await tap(button);
  return among.filter((line) =>
    drawText.mock.calls.some(([{ children }]) => children === line),
  );
}

it('redraws only the protein rows on a boost', async () => {
  await launch(`/recipe/${frittata.id}`);

  expect(
    await redrawnBy('More protein', [
      frittata.title.en,
      'chicken breast',
      'spinach',
    ]),
  ).toEqual(['chicken breast']);
});

it('redraws only the ticked row of the shopping list', async () => {
  await launch('/shopping', {
    given({ db }) {
      fillSlot(db, planned(frittata));
      buildShoppingList(db, '2027-01-04');
    },
  });

  expect(await redrawnBy('8 eggs', ['8 eggs', '150 g spinach'])).toEqual([
    '8 eggs',
  ]);
});
