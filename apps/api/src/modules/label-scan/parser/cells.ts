import { median } from '../../../statistics';
import { textOf, type Glyph, type TextLine } from '../text-line';
import { alignLevels, type Target } from './align-levels';
import { findAmounts, hasNutrientAmount } from './amounts';
import { bracketDepthAt } from './brackets';
import { kindOf } from './kinds';
import { measureLevels } from './levels';
import { toName } from './names';
import { energyRow, leadIn } from './phrases';

/** A line of print, with its height down the flattened label. */
export interface Cell {
  glyphs: Glyph[];
  left: number;
  right: number;
  level: number;
}

/** In line heights. */
const maxStackGap = 5;

/**
 * Gives each line its level. No print shows how rows run across the gap between names and numbers,
 * so each column of numbers then slides to where it lines up best with the names.
 */
export function placeCells(lines: TextLine[], lineHeight: number): Cell[] {
  const { levelOf, doubt } = measureLevels(lines, lineHeight);
  const cells = lines
    .map((line) => ({ ...line, level: levelOf(line) }))
    .sort((a, b) => a.level - b.level);

  for (const stack of stackNumbers(cells, lineHeight))
    alignStack(stack, cells, lineHeight, doubt);
  return cells;
}

function alignStack(
  stack: Cell[],
  cells: Cell[],
  lineHeight: number,
  doubt: number,
): void {
  const pairings = stack.map((cell) => ({
    cell,
    partners: cells.filter(
      (other) =>
        isBeside(other, cell, lineHeight) &&
        canPrecede(textOf(other.glyphs), textOf(cell.glyphs)),
    ),
  }));
  const gaps = pairings.flatMap(({ cell, partners }) =>
    partners.map(({ right }) => cell.left - right),
  );
  if (gaps.length === 0) return;

  const column = pairings.map(({ cell, partners }) => ({
    level: cell.level,
    targets: partners.map(toTarget),
  }));
  const levels = alignLevels(column, {
    lineHeight,
    leeway: doubt * median(gaps),
  });
  for (const [index, cell] of stack.entries())
    cell.level = levels[index] ?? cell.level;
}

/** An amount follows a name, a percentage an amount, and a bare number "Calories" or a unit. */
function canPrecede(text: string, number: string): boolean {
  if (hasNutrientAmount(number)) {
    return (
      !hasNutrientAmount(text) &&
      !leadIn.test(text) &&
      toName(text) !== undefined
    );
  }
  if (number.includes('%')) return hasNutrientAmount(text);
  return (
    energyRow.test(text) ||
    findAmounts(`${text}\t${number}`).some(({ isBare }) => isBare)
  );
}

/** A vitamin or mineral surely has an amount, while other words may be a heading or half a name. */
function toTarget({ glyphs, level }: Cell): Target {
  const text = textOf(glyphs);
  const isSure =
    kindOf(toName(text) ?? '') !== 'ingredient' && bracketDepthAt(text) === 0;
  return { level, worth: isSure ? 1.5 : 1 };
}

function isBeside(other: Cell, cell: Cell, lineHeight: number): boolean {
  return (
    other.right < cell.left + lineHeight &&
    Math.abs(other.level - cell.level) < 3 * lineHeight
  );
}

function stackNumbers(cells: Cell[], lineHeight: number): Cell[][] {
  const stacks: Cell[][] = [];
  for (const cell of cells.filter(isNumber)) {
    const stack = stacks.find((others) =>
      others.some(
        (above) =>
          above.left < cell.right &&
          cell.left < above.right &&
          cell.level - above.level < maxStackGap * lineHeight,
      ),
    );
    if (stack) stack.push(cell);
    else stacks.push([cell]);
  }
  return stacks.sort(([a], [b]) => (a?.left ?? 0) - (b?.left ?? 0));
}

function isNumber({ glyphs }: Cell): boolean {
  const text = textOf(glyphs);
  return (
    /^[\d.,]+$/.test(text) ||
    findAmounts(text).some(({ start }) => !/\w/.test(text.slice(0, start)))
  );
}
