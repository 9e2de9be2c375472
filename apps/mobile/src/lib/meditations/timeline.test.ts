import { expect, it } from 'vitest';
import { captionAt, secondWithin } from './timeline';

const meditation = {
  id: 'breath',
  title: { en: 'Breath' },
  summary: { en: 'A short pause.' },
  audioAsset: 'breath.m4a',
  durationSec: 180,
  captions: [
    { atSec: 7, text: { en: 'Welcome.' } },
    { atSec: 20, text: { en: 'Breathe in.' } },
  ],
};

it.each([
  [6, undefined],
  [7, 'Welcome.'],
  [19, 'Welcome.'],
  [20, 'Breathe in.'],
  [180, 'Breathe in.'],
])('at %i s the caption is %s', (second, text) => {
  expect(captionAt(meditation, second)?.text.en).toBe(text);
});

it.each([
  [-15, 0],
  [12.9, 12],
  [195, 180],
])('places %d s at second %i of the recording', (position, second) => {
  expect(secondWithin(meditation, position)).toBe(second);
});
