import type { Cell } from './cells';

interface Link {
  from: Cell;
  to: Cell;
  drift: number;
}

/** In line heights. An amount may be centered beside a name that takes two lines. */
const maxDrift = 0.75;

/** Chains lines into rows, left to right, and sorts the rows from the top. */
export function findRows(cells: Cell[], lineHeight: number): Cell[][] {
  const next = new Map<Cell, Cell>();
  const followers = new Set<Cell>();
  const links = cells.flatMap((cell) => linksTo(cell, cells, lineHeight));
  for (const { from, to } of links.sort((a, b) => a.drift - b.drift)) {
    if (next.has(from) || followers.has(to)) continue;
    next.set(from, to);
    followers.add(to);
  }

  const rowFrom = (cell: Cell | undefined): Cell[] =>
    cell ? [cell, ...rowFrom(next.get(cell))] : [];
  return cells
    .filter((cell) => !followers.has(cell))
    .sort((a, b) => a.level - b.level)
    .map(rowFrom);
}

/** A cell can follow only one in the nearest column to its left, so that no link jumps a column. */
function linksTo(to: Cell, cells: Cell[], lineHeight: number): Link[] {
  const links = cells
    .filter(
      (from) =>
        from.left < to.left &&
        from.right < Math.min(to.right, to.left + lineHeight),
    )
    .map((from) => ({
      from,
      to,
      drift: Math.abs(from.level - to.level) / lineHeight,
    }))
    .filter(({ drift }) => drift < maxDrift)
    .sort((a, b) => b.from.right - a.from.right);
  const columnLeft = links[0]?.from.left ?? 0;
  return links.filter(({ from }) => from.right > columnLeft + lineHeight / 2);
}
