import { median } from '../../../statistics';
import { textOf, type Glyph, type TextLine } from '../text-line';
import { alignLevels } from './align-levels';
import { findAmounts, hasNutrientAmount } from './amounts';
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
const leewayPerBend = 1.4;

/**
 * Gives each line its level. No print shows how rows run across the gap between names and numbers,
 * so each column of numbers then slides to where it lines up best with the names.
 */
export function placeCells(lines: TextLine[], lineHeight: number): Cell[] {
  const { levelOf, bend } = measureLevels(lines, lineHeight);
  const cells = lines
    .map((line) => ({ ...line, level: levelOf(line) }))
    .sort((a, b) => a.level - b.level);
  const names = cells.filter(awaitsAmount);
  const amounts = cells.filter(({ glyphs }) =>
    hasNutrientAmount(textOf(glyphs)),
  );

  for (const stack of stackNumbers(cells, lineHeight)) {
    const partners = stack.every(isPercentage) ? amounts : names;
    const beside = partners.filter((name) =>
      stack.some((cell) => isBeside(name, cell, lineHeight)),
    );
    if (beside.length === 0) continue;

    const gap =
      median(stack.map(({ left }) => left)) -
      median(beside.map(({ right }) => right));
    const levels = alignLevels(
      stack.map(({ level }) => level),
      beside.map(({ level }) => level),
      { lineHeight, leeway: leewayPerBend * bend * gap },
    );
    stack.forEach((cell, index) => (cell.level = levels[index] ?? cell.level));
  }
  return cells;
}

function awaitsAmount({ glyphs }: Cell): boolean {
  const text = textOf(glyphs);
  if (hasNutrientAmount(text) || leadIn.test(text)) return false;
  return toName(text) !== undefined || energyRow.test(text);
}

function isBeside(name: Cell, cell: Cell, lineHeight: number): boolean {
  return (
    name.right < cell.left + lineHeight &&
    Math.abs(name.level - cell.level) < 3 * lineHeight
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

function isPercentage({ glyphs }: Cell): boolean {
  return /^\W*[\d.,]+ ?%/.test(textOf(glyphs));
}

function isNumber({ glyphs }: Cell): boolean {
  const text = textOf(glyphs);
  return (
    /^[\d.,]+$/.test(text) ||
    findAmounts(text).some(({ start }) => !/\w/.test(text.slice(0, start)))
  );
}
