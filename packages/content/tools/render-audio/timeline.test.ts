import { expect, it } from 'vitest';
import { placeLines } from './timeline';

const clip = (seconds) => ({ path: `${seconds}.wav`, seconds });

it('starts a line at its time and leaves a second between its sentences', () => {
  const cues = placeLines([{ atSec: 10, clips: [clip(3), clip(2)] }], 60);

  expect(cues).toEqual([
    { path: '3.wav', atSec: 10 },
    { path: '2.wav', atSec: 14 },
  ]);
});

it('refuses a line that runs into the next', () => {
  const lines = [
    { atSec: 10, clips: [clip(6)] },
    { atSec: 15, clips: [clip(2)] },
  ];

  expect(() => placeLines(lines, 60)).toThrow(
    'The line at 10 s runs until 17.0 s but must end by 15 s.',
  );
});

it('refuses a last line that runs into the closing bell', () => {
  const lines = [{ atSec: 55, clips: [clip(6)] }];

  expect(() => placeLines(lines, 60)).toThrow('must end by 60 s');
});
