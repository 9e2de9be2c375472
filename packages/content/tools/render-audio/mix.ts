import { execFileSync } from 'node:child_process';
import type { Cue } from './timeline';

export const bellSec = 9;

const sampleRate = 24_000;
const bitRate = '36k';

/** A D major chord whose notes swell at different rates, so it never audibly loops. */
const bedNotes = [
  { hertz: 146.83, level: 0.008, swellSec: 19 },
  { hertz: 220, level: 0.006, swellSec: 23 },
  { hertz: 293.66, level: 0.005, swellSec: 29 },
  { hertz: 369.99, level: 0.003, swellSec: 37 },
];

/** The two lowest are slightly apart, which makes a struck bowl's slow waver. */
const bellPartials = [
  { hertz: 440, level: 0.14, decaySec: 2 },
  { hertz: 441.6, level: 0.06, decaySec: 2 },
  { hertz: 1192, level: 0.06, decaySec: 1.1 },
  { hertz: 2266, level: 0.02, decaySec: 0.5 },
];

function sine(hertz: number): string {
  return `sin(2*PI*${hertz}*t)`;
}

function synthesize(waves: string[], seconds: number): string {
  return `aevalsrc=${waves.join('+')}:sample_rate=${sampleRate}:duration=${seconds}`;
}

function startAt(seconds: number): string {
  return `adelay=${Math.round(seconds * 1000)}`;
}

function fadeOut(endSec: number): string {
  return `afade=type=out:start_time=${endSec - 5}:duration=5`;
}

function bed(seconds: number): string[] {
  const notes = bedNotes.map(
    ({ hertz, level, swellSec }) =>
      `${level}*${sine(hertz)}*(0.7+0.3*${sine(1 / swellSec)})`,
  );
  const air = `anoisesrc=color=pink:amplitude=0.015:seed=1:sample_rate=${sampleRate}:duration=${seconds},lowpass=700`;
  return [synthesize(notes, seconds), air].map(
    (layer) => `${layer},afade=type=in:duration=5,${fadeOut(seconds)}`,
  );
}

function bell(atSec: number, volume: number): string {
  const partials = bellPartials.map(
    ({ hertz, level, decaySec }) =>
      `${level}*${sine(hertz)}*exp(-t/${decaySec})`,
  );
  return [
    synthesize(partials, bellSec),
    'afade=type=in:duration=0.02',
    fadeOut(bellSec),
    `volume=${volume}`,
    startAt(atSec),
  ].join(',');
}

function voice(cue: Cue, inputIndex: number): string {
  const filters = [
    `aformat=sample_fmts=flt:sample_rates=${sampleRate}`,
    'highpass=80',
    'volume=3dB',
    // The voice has brief spikes, which would come close to clipping.
    'alimiter=limit=0.5:level=false',
    startAt(cue.atSec),
  ];
  return `[${inputIndex}]${filters.join(',')}`;
}

function filterGraph(cues: Cue[], durationSec: number): string {
  const tracks = [
    ...bed(durationSec),
    bell(0, 1),
    // Softer, as the listener may have fallen asleep.
    bell(durationSec - bellSec, 0.5),
    ...cues.map(voice),
  ];
  const chains = tracks.map((track, index) => `${track}[track${index}]`);
  const labels = tracks.map((_, index) => `[track${index}]`);
  return `${chains.join(';')};${labels.join('')}amix=inputs=${tracks.length}:normalize=0`;
}

/** Writes the voice, the bed and both bells as one mono AAC file. */
export function mix(cues: Cue[], durationSec: number, path: string): void {
  const options = [
    ['-loglevel', 'error'],
    ...cues.map((cue) => ['-i', cue.path]),
    ['-filter_complex', filterGraph(cues, durationSec)],
    ['-ac', '1'],
    ['-codec:a', 'aac'],
    ['-b:a', bitRate],
    ['-movflags', '+faststart'],
  ];
  execFileSync('ffmpeg', [...options.flat(), '-y', path]);
}
