import {
  unitFacts,
  type Quantity,
  type Unit,
  type UnitKind,
} from '@lovage/content';

/** A difference this small is floating-point noise, not food. */
const noise = 1e-6;

export function kindOf({ unit }: Quantity): UnitKind {
  return unitFacts[unit].kind;
}

/** In grams, milliliters or pieces. */
export function sizeOf({ qty, unit }: Quantity): number {
  return qty * unitFacts[unit].size;
}

export function inUnit(size: number, unit: Unit): number {
  return size / unitFacts[unit].size;
}

export function convert({ qty, unit }: Quantity, to: Unit): number {
  return qty * inUnit(unitFacts[unit].size, to);
}

export function isLess(a: number, b: number): boolean {
  return a < b - noise;
}

export type Round = (value: number, step: number) => number;

export const roundToNearest: Round = (value, step) =>
  Math.round(value / step + noise) * step;

export const roundUp: Round = (value, step) =>
  Math.ceil(value / step - noise) * step;
