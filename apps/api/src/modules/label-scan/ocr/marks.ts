import { mean, sum } from '../../../statistics';
import type { Point, Strip } from '../text-line';
import type { Mark } from './detect';

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The detector marks only the core of a line, which is this many times thinner than the line. */
const heightPerThickness = 2.8;
/** A strip's path has a point for every stretch of this many line heights. */
const pathStep = 2.5;

export function boundsOf(points: Point[]): Bounds {
  const bounds = {
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
  }
  return bounds;
}

/** The line that a roughly level mark stands for. */
export function toStrip(mark: Mark): Strip {
  const { left, right } = boundsOf(mark);
  const width = right - left;
  const thickness = mark.length / width;
  const height = thickness * heightPerThickness;

  const stretches = Array.from(
    { length: Math.ceil(width / height / pathStep + 0.5) },
    (): Point[] => [],
  );
  for (const point of mark)
    stretches[Math.floor(((point.x - left) / width) * stretches.length)]?.push(
      point,
    );

  return {
    left: left - thickness,
    right: right + thickness,
    height,
    path: stretches.map(centerOf),
  };
}

/** The clockwise angle in degrees, from -90 to 90, along which most of the print runs. */
export function tiltOf(marks: Mark[]): number {
  // Doubling an angle makes a line's two directions equal, so that they can be averaged.
  const axes = marks.map(doubledAxisOf);
  const doubled = Math.atan2(
    sum(axes.map(({ y }) => y)),
    sum(axes.map(({ x }) => x)),
  );
  return ((doubled / 2) * 180) / Math.PI;
}

/** A vector at twice the mark's angle, which is longer for a longer mark. */
function doubledAxisOf(mark: Mark): Point {
  const center = centerOf(mark);
  const x = mean(
    mark.map((point) => (point.x - center.x) ** 2 - (point.y - center.y) ** 2),
  );
  const y = mean(
    mark.map((point) => 2 * (point.x - center.x) * (point.y - center.y)),
  );
  const length = Math.sqrt(Math.hypot(x, y)) || 1;
  return { x: x / length, y: y / length };
}

function centerOf(points: Point[]): Point {
  return {
    x: mean(points.map(({ x }) => x)),
    y: mean(points.map(({ y }) => y)),
  };
}
