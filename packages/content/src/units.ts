export const units = [
  'g',
  'kg',
  'oz',
  'lb',
  'ml',
  'l',
  'tsp',
  'tbsp',
  'cup',
  'floz',
  'piece',
] as const;
export type Unit = (typeof units)[number];

export type UnitKind = 'mass' | 'volume' | 'count';

export interface Quantity {
  qty: number;
  unit: Unit;
}

/** Sizes are in grams, milliliters or pieces. Spoons and cups are the US customary ones. */
export const unitFacts: Record<Unit, { kind: UnitKind; size: number }> = {
  g: { kind: 'mass', size: 1 },
  kg: { kind: 'mass', size: 1000 },
  oz: { kind: 'mass', size: 28.349523125 },
  lb: { kind: 'mass', size: 453.59237 },
  ml: { kind: 'volume', size: 1 },
  l: { kind: 'volume', size: 1000 },
  tsp: { kind: 'volume', size: 4.92892159375 },
  tbsp: { kind: 'volume', size: 14.78676478125 },
  cup: { kind: 'volume', size: 236.5882365 },
  floz: { kind: 'volume', size: 29.5735295625 },
  piece: { kind: 'count', size: 1 },
};
