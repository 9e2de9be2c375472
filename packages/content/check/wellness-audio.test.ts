import { readFileSync } from 'node:fs';
import decode, { type AudioData } from '@audio/decode-aac';
import { beforeAll, describe, expect, it } from 'vitest';
import { meditations } from '../src/wellness';

/** Root mean square level in decibels, where 0 is full scale. */
function level(
  { channelData, sampleRate }: AudioData,
  fromSec: number,
  toSec: number,
) {
  const samples = channelData[0].subarray(
    fromSec * sampleRate,
    toSec * sampleRate,
  );
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length);
}

describe.each(meditations)(
  '$audioAsset',
  ({ audioAsset, durationSec, captions }) => {
    let audio: AudioData;

    beforeAll(async () => {
      audio = await decode(
        readFileSync(new URL(`../audio/${audioAsset}`, import.meta.url)),
      );
    }, 60_000);

    it('lasts as long as its meditation says', () => {
      const seconds = audio.channelData[0].length / audio.sampleRate;

      expect(Math.abs(seconds - durationSec)).toBeLessThan(0.1);
    });

    it('has no silent second before it fades out', () => {
      const levels = Array.from({ length: durationSec - 5 }, (_, second) =>
        level(audio, second, second + 1),
      );

      expect(Math.min(...levels)).toBeGreaterThan(-50);
    });

    it('stays clear of clipping', () => {
      const peak = audio.channelData[0].reduce(
        (highest, sample) => Math.max(highest, Math.abs(sample)),
        0,
      );

      expect(peak).toBeLessThan(0.9);
    });

    it('has the voice rise above the bed at every caption', () => {
      const rises = captions.map(
        ({ atSec }) =>
          level(audio, atSec, atSec + 1) - level(audio, atSec - 1, atSec),
      );

      expect(Math.min(...rises)).toBeGreaterThan(10);
    });
  },
);
