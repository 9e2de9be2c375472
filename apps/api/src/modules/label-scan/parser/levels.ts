import { sum } from '../../../statistics';
import { middleAt, type Point, type Strip } from '../text-line';

/** How steeply print runs at one place. */
interface Slope extends Point {
  slope: number;
  weight: number;
}

/** Gives how far down the label a strip is at `x`, as if the label were flat and level. */
export type LevelOf = (strip: Strip, x: number) => number;

const maxSlope = 0.6;

/**
 * Rows bend around a bottle and fan out in perspective, so a name and its amount can be rows apart
 * in the picture. The print itself shows how rows run, and following it to one shared column makes
 * heights comparable.
 */
export function measureLevels(strips: Strip[], lineHeight: number): LevelOf {
  const slopes = strips
    .flatMap(slopesAlong)
    .filter(({ slope }) => Math.abs(slope) < maxSlope);
  if (slopes.length === 0) return middleAt;
  const sharedX = average(slopes, ({ x }) => x);

  return (strip, x) => {
    const steps = Math.ceil(Math.abs(sharedX - x) / (2 * lineHeight));
    const stride = (sharedX - x) / steps;
    let y = middleAt(strip, x);
    for (let step = 0.5; step < steps; step++) {
      y += stride * slopeAt(slopes, { x: x + step * stride, y }, lineHeight);
    }
    return y;
  };
}

function slopesAlong({ path }: Strip): Slope[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1];
    if (!to) return [];
    return {
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      slope: (to.y - from.y) / (to.x - from.x),
      weight: 1,
    };
  });
}

/** Slope changes steadily from top to bottom, so this fits a line through the slopes near a place. */
function slopeAt(slopes: Slope[], place: Point, lineHeight: number): number {
  const near = slopes.map((sample) => {
    const across = (sample.x - place.x) / (3 * lineHeight);
    const down = (sample.y - place.y) / (12 * lineHeight);
    return { ...sample, weight: (1 + across ** 2 + down ** 2) ** -3 };
  });
  const middle = average(near, ({ y }) => y);
  const spread = average(near, ({ y }) => (y - middle) ** 2) + lineHeight ** 2;
  const trend = average(near, ({ y, slope }) => (y - middle) * slope) / spread;
  return average(near, ({ slope }) => slope) + trend * (place.y - middle);
}

function average(slopes: Slope[], valueOf: (slope: Slope) => number): number {
  return (
    sum(slopes.map((slope) => slope.weight * valueOf(slope))) /
    sum(slopes.map(({ weight }) => weight))
  );
}
