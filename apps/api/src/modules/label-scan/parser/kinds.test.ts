import { expect, it } from 'vitest';
import { kindOf } from './kinds';

it.each([
  ['Vitamin B12', 'vitamin'],
  ['Folsaure', 'vitamin'],
  ['Folsäure', 'vitamin'],
  ['Colecalciferol', 'vitamin'],
  ['Magnesium', 'mineral'],
  ['Sélénium', 'mineral'],
  ['Hierro', 'mineral'],
  ['Magnesium Stearate', 'ingredient'],
  ['Gelatin', 'ingredient'],
])('classes %s as %s', (name, kind) => {
  expect(kindOf(name)).toBe(kind);
});
