import type { Ingredient, Quantity, Unit } from '@lovage/content';
import type { UnitSystem } from '../settings/settings';
import {
  inUnit,
  isLess,
  kindOf,
  roundToNearest,
  sizeOf,
  type Round,
} from './quantity';

/** Too little to measure. Nothing ever shows as 0. */
export type Trace = 'pinch' | 'drops' | 'underOneGram';

/** What a cook can measure: one quantity, pounds with ounces, or a trace. */
export type Amount = Quantity[] | Trace;

export interface Measuring {
  system: UnitSystem;
  ingredient?: Pick<Ingredient, 'canonicalKey' | 'isLiquid'> | undefined;
  round?: Round;
}

const quarter = 0.25;

const metricSteps: Partial<Record<Unit, number>> = {
  g: 1,
  ml: 1,
  kg: 0.001,
  l: 0.001,
};

/** The smallest difference that an amount in this unit can show. */
export function finestStep(unit: Unit, canonicalKey?: string | null): number {
  // Half a beaten egg can be measured out, but a quarter can't.
  if (unit === 'piece' && canonicalKey === 'egg') return 0.5;
  return unit === 'lb' ? quarter / 16 : (metricSteps[unit] ?? quarter);
}

/** The one place where an exact quantity is rounded, for display. */
export function roundAmount(
  quantity: Quantity,
  { system, ingredient, round = roundToNearest }: Measuring,
): Amount {
  const size = sizeOf(quantity);

  switch (kindOf(quantity)) {
    case 'count': {
      const step = finestStep('piece', ingredient?.canonicalKey);
      return [{ qty: Math.max(step, round(size, step)), unit: 'piece' }];
    }
    case 'mass':
      return system === 'metric'
        ? inGrams(size, round)
        : inPoundsAndOunces(size, round);
    case 'volume':
      if (isLess(inUnit(size, 'tsp'), 1 / 8))
        return ingredient?.isLiquid ? 'drops' : 'pinch';
      return [
        system === 'metric'
          ? metricVolume(quantity, round)
          : imperialVolume(quantity, round),
      ];
  }
}

function inGrams(grams: number, round: Round): Amount {
  const qty = round(grams, 1);
  return qty > 0 ? [{ qty, unit: 'g' }] : 'underOneGram';
}

function inPoundsAndOunces(grams: number, round: Round): Amount {
  if (isLess(inUnit(grams, 'oz'), quarter)) return inGrams(grams, round);

  const ounces = round(inUnit(grams, 'oz'), quarter);
  const parts: Quantity[] = [
    { qty: Math.floor(ounces / 16), unit: 'lb' },
    { qty: ounces % 16, unit: 'oz' },
  ];
  return parts.filter((part) => part.qty > 0);
}

function metricVolume(quantity: Quantity, round: Round): Quantity {
  const ml = sizeOf(quantity);
  const cups = inUnit(ml, 'cup');
  const isSpooned =
    quantity.unit === 'tsp' || quantity.unit === 'tbsp'
      ? // Nobody counts out sixteen spoons.
        isLess(cups, 1)
      : quantity.unit === 'cup' && isLess(cups, quarter);

  return isSpooned
    ? inSpoons(quantity, round)
    : { qty: round(ml, 1), unit: 'ml' };
}

function imperialVolume(quantity: Quantity, round: Round): Quantity {
  const cups = inUnit(sizeOf(quantity), 'cup');
  const qty = round(cups, quarter);
  const fitsCups = cups >= 1 || Math.abs(cups - qty) <= 0.1 * qty;

  return fitsCups ? { qty, unit: 'cup' } : inSpoons(quantity, round);
}

/** Keeps to the spoon that the recipe names for as long as that is handy. */
function inSpoons(quantity: Quantity, round: Round): Quantity {
  const teaspoons = round(inUnit(sizeOf(quantity), 'tsp'), quarter);
  const tablespoons = inUnit(sizeOf(quantity), 'tbsp');
  const fitsTablespoons =
    quantity.unit === 'tsp'
      ? teaspoons === 3 || teaspoons >= 6
      : !isLess(tablespoons, quantity.unit === 'tbsp' ? quarter : 1);

  return fitsTablespoons
    ? { qty: round(tablespoons, quarter), unit: 'tbsp' }
    : { qty: teaspoons, unit: 'tsp' };
}
