import { expect, it } from 'vitest';
import { grocery, styleOf } from '../../../test/support/kitchen';
import { heldText, toBuyText } from './grocery-text';

it.each([
  [1.5, 'kg', 'metric', '1.5 kg'],
  [0.6, 'kg', 'metric', '600 g'],
  [2, 'lb', 'metric', '907 g'],
  [1, 'kg', 'imperial', '2 lb 3¼ oz'],
  [17, 'floz', 'imperial', '17 fl oz'],
])('shows %d %s in %s as %s', (qty, unit, system, amount) => {
  expect(
    heldText(grocery('spinach', qty, unit), styleOf('en', system)).amount,
  ).toBe(amount);
});

it('rounds what to buy up', () => {
  expect(
    toBuyText(grocery('spinach', 200, 'g'), styleOf('en', 'imperial')).amount,
  ).toBe('7¼ oz');
});

it('keeps the stored name of an ingredient that the catalog no longer has', () => {
  expect(
    heldText({ ...grocery('retired', 2), name: 'Quinces' }, styleOf()).name,
  ).toBe('Quinces');
});
