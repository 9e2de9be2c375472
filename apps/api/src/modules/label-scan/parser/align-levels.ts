import { mean, sum } from '../../../statistics';

export interface Target {
  level: number;
  /** What meeting this target is worth. An ordinary row is 1. */
  worth: number;
}

/** The moves tried for each end of a column, in line heights. */
const shifts = Array.from({ length: 41 }, (_, index) => (index - 20) / 8);
/** How near two levels must be to count as one row, in line heights. */
const snugDrift = 0.3;
const maxStretch = 0.2;

/**
 * Slides and stretches a column's levels until the most of them meet a target. Moving by `leeway`
 * costs as much as one row that misses, so a column on a flat label stays where it is.
 */
export function alignLevels(
  column: { level: number; targets: Target[] }[],
  { lineHeight, leeway }: { lineHeight: number; leeway: number },
): number[] {
  const measured = column.map(({ level }) => level);
  const [top, bottom] = [Math.min(...measured), Math.max(...measured)];

  function fitOf(level: number, index: number): number {
    const fits = (column[index]?.targets ?? []).map((target) => {
      const drift = (target.level - level) / lineHeight;
      return target.worth * Math.exp(-((drift / snugDrift) ** 2));
    });
    return Math.max(0, ...fits);
  }

  let best = { levels: measured, score: sum(measured.map(fitOf)) };
  for (const topShift of shifts) {
    for (const bottomShift of shifts) {
      const stretch =
        ((bottomShift - topShift) * lineHeight) / (bottom - top || 1);
      if (Math.abs(stretch) > maxStretch) continue;

      const levels = measured.map(
        (level) => level + topShift * lineHeight + stretch * (level - top),
      );
      const cost =
        mean([topShift ** 2, bottomShift ** 2]) * (lineHeight / leeway) ** 2;
      const score = sum(levels.map(fitOf)) - cost;
      if (score > best.score) best = { levels, score };
    }
  }
  return best.levels;
}
