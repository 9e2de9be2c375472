import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Caption } from '../../src/wellness';
import type { Clip, SpokenLine } from './timeline';

export const selectVoice = '(voice_cmu_us_slt_arctic_hts)';
const slowDown = `(set! hts_engine_params (cons '("-r" 0.85) hts_engine_params))`;

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Speaks each sentence by itself, because Festival hurries from one to the next. */
export function speakCaption(
  { atSec, text }: Caption,
  directory: string,
): SpokenLine {
  const clips = Array.from(sentences.segment(text.en), ({ segment }, index) =>
    speak(segment, join(directory, `${atSec}-${index}.wav`)),
  );
  return { atSec, clips };
}

function speak(sentence: string, path: string): Clip {
  execFileSync(
    'text2wave',
    ['-eval', selectVoice, '-eval', slowDown, '-o', path],
    { input: sentence },
  );
  return { path, seconds: measureSeconds(path) };
}

function measureSeconds(path: string): number {
  const options = [
    ['-loglevel', 'error'],
    ['-show_entries', 'format=duration'],
    ['-print_format', 'csv=print_section=0'],
  ];
  return Number(
    execFileSync('ffprobe', [...options.flat(), path], { encoding: 'utf8' }),
  );
}
