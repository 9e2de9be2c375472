import { sum } from '../../../statistics';
import { middleAt, type Point, type Strip } from '../text-line';

/** How steeply print runs at one place. */
interface Slope extends Point {
  slope: number;
  weight: number;
}

export interface Levels {
  /** How far down the label a strip would be if the label were flat and level. */
  levelOf(strip: Strip): number;
  /** How far off the slope may be where there is no print. It is near zero on a flat label. */
  doubt: number;
}

const maxSlope = 0.6;
/** How far a measured slope holds, in line heights. A bottle curves across and not down. */
const reach = { across: 5, down: 12 };

/**
 * Rows bend around a bottle and fan out in perspective, so a name and its amount can be rows apart
 * in the picture. The print itself shows how rows run, and following it to one shared column makes
 * heights comparable.
 */
export function measureLevels(strips: Strip[], lineHeight: number): Levels {
  const slopes = strips
    .flatMap(slopesAlong)
    .filter(({ slope }) => Math.abs(slope) < maxSlope);
  const sharedX = average(slopes, ({ x }) => x);

  function levelOf(strip: Strip): number {
    const x = (strip.left + strip.right) / 2;
    const steps = Math.ceil(Math.abs(sharedX - x) / (2 * lineHeight));
    const stride = (sharedX - x) / steps;
    let y = middleAt(strip, x);
    for (let step = 0.5; step < steps; step++) {
      y += stride * slopeAt(slopes, { x: x + step * stride, y }, lineHeight);
    }
    return y;
  }

  const bend = Math.sqrt(covariance(slopes, 'slope', 'slope'));
  const evidence =
    Math.sqrt(sum(slopes.map(({ weight }) => weight))) / lineHeight;
  return { levelOf, doubt: 1.4 * bend + 0.1 / Math.max(evidence, 1) };
}

function slopesAlong({ path }: Strip): Slope[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1];
    if (!to) return [];

    const run = to.x - from.x;
    return {
      x: from.x + run / 2,
      y: (from.y + to.y) / 2,
      slope: (to.y - from.y) / run,
      weight: run ** 2,
    };
  });
}

/** Fits a plane through the slopes near a place, by least squares. */
function slopeAt(slopes: Slope[], place: Point, lineHeight: number): number {
  const near = slopes.map(({ x, y, slope, weight }) => {
    const distance =
      Math.hypot((x - place.x) / reach.across, (y - place.y) / reach.down) /
      lineHeight;
    return { x, y, slope, weight: weight / (1 + distance ** 2) ** 3 };
  });

  // Keeps slopes that lie close together from tipping the plane steeply.
  const damping = (2 * lineHeight) ** 2;
  const xx = covariance(near, 'x', 'x') + damping;
  const yy = covariance(near, 'y', 'y') + damping;
  const xy = covariance(near, 'x', 'y');
  const xSlope = covariance(near, 'x', 'slope');
  const ySlope = covariance(near, 'y', 'slope');
  const perX = (xSlope * yy - ySlope * xy) / (xx * yy - xy ** 2);
  const perY = (ySlope * xx - xSlope * xy) / (xx * yy - xy ** 2);
  return average(
    near,
    ({ x, y, slope }) => slope + perX * (place.x - x) + perY * (place.y - y),
  );
}

function covariance(
  slopes: Slope[],
  first: keyof Slope,
  second: keyof Slope,
): number {
  const firstMean = average(slopes, (slope) => slope[first]);
  const secondMean = average(slopes, (slope) => slope[second]);
  return average(
    slopes,
    (slope) => (slope[first] - firstMean) * (slope[second] - secondMean),
  );
}

function average(slopes: Slope[], valueOf: (slope: Slope) => number): number {
  let [total, totalWeight] = [0, 0];
  for (const slope of slopes) {
    total += slope.weight * valueOf(slope);
    totalWeight += slope.weight;
  }
  return totalWeight === 0 ? 0 : total / totalWeight;
}
