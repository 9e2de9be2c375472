import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { meditations, type Meditation } from '../../src/wellness';
import { bellSec, mix } from './mix';
import { selectVoice, speakCaption } from './narration';
import { placeLines } from './timeline';

const audioDir = join(import.meta.dirname, '../../audio');

const requirements = [
  { name: 'ffmpeg', command: 'ffmpeg', options: ['-version'] },
  { name: 'festival', command: 'festival', options: ['--version'] },
  {
    name: 'festvox-us-slt-hts',
    command: 'festival',
    options: ['--batch', selectVoice],
  },
];

function requirePrograms(): void {
  const missing = requirements
    .filter(({ command, options }) => spawnSync(command, options).status !== 0)
    .map(({ name }) => name);
  if (missing.length > 0) {
    throw new Error(
      `Install these first (Debian's package names): ${missing.join(', ')}.`,
    );
  }
}

function findMeditation(id: string): Meditation {
  const meditation = meditations.find((candidate) => candidate.id === id);
  if (!meditation) {
    throw new Error(`No meditation has the id "${id}".`);
  }
  return meditation;
}

function render({ captions, durationSec, audioAsset }: Meditation): void {
  const clipsDir = mkdtempSync(join(tmpdir(), 'lovage-narration-'));
  try {
    const lines = captions.map((caption) => speakCaption(caption, clipsDir));
    const cues = placeLines(lines, durationSec - bellSec);
    mix(cues, durationSec, join(audioDir, audioAsset));
  } finally {
    rmSync(clipsDir, { recursive: true });
  }
}

const ids = process.argv.slice(2);
const chosen = ids.length > 0 ? ids.map(findMeditation) : meditations;

requirePrograms();
for (const meditation of chosen) {
  console.log(`Rendering audio/${meditation.audioAsset}`);
  render(meditation);
}
