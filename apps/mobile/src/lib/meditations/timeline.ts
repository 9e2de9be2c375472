import type { Caption, Meditation } from '@lovage/content/wellness';

/** How far the back and forward buttons go. Their labels name it. */
export const jumpSec = 15;

/** The line spoken last, or undefined during the opening bell. */
export function captionAt(
  { captions }: Meditation,
  positionSec: number,
): Caption | undefined {
  return captions.findLast(({ atSec }) => atSec <= positionSec);
}

/** A position as a whole second between the start and the end. */
export function secondWithin(
  { durationSec }: Meditation,
  positionSec: number,
): number {
  return Math.min(durationSec, Math.max(0, Math.floor(positionSec)));
}

export function secondsLeft(
  { durationSec }: Meditation,
  positionSec: number,
): number {
  return durationSec - positionSec;
}

export function minutesOf({ durationSec }: Meditation): number {
  return Math.round(durationSec / 60);
}
