import { join } from 'node:path';
import { faultsIn, type Fault } from './fault';
import { readData } from './read-data';
import { checkAudioFiles, checkMeditations } from './wellness-meditations';
import {
  englishSchema,
  meditationSchema,
  workoutSchema,
  type EnglishStrings,
} from './wellness-schemas';
import { checkWorkouts } from './wellness-workouts';

const workoutsFile = 'wellness/workouts.json';
const meditationsFile = 'wellness/meditations.json';
const englishFile = 'locales/en/wellness.json';
const audioFolder = '../audio';

/** No prompt comes twice in a month. */
const fewestPrompts = 31;

export function checkWellness(dataDir: string): Fault[] {
  const workouts = readData(dataDir, workoutsFile, workoutSchema.array());
  const meditations = readData(
    dataDir,
    meditationsFile,
    meditationSchema.array(),
  );
  const english = readData(dataDir, englishFile, englishSchema);
  if (!workouts.value || !meditations.value || !english.value) {
    return [...workouts.faults, ...meditations.faults, ...english.faults];
  }

  const audioDir = join(dataDir, audioFolder);
  return [
    ...faultsIn(workoutsFile, checkWorkouts(workouts.value, english.value)),
    ...faultsIn(
      meditationsFile,
      checkMeditations(meditations.value, english.value),
    ),
    ...faultsIn(audioFolder, checkAudioFiles(meditations.value, audioDir)),
    ...faultsIn(englishFile, checkPrompts(english.value)),
  ];
}

function checkPrompts(english: EnglishStrings): string[] {
  const kinds = ['gratitudePrompts', 'reflectionPrompts'] as const;
  return kinds.flatMap((kind) => {
    const { size } = new Set(Object.values(english[kind]));
    return size < fewestPrompts
      ? [`${kind}: ${size} different prompts, and ${fewestPrompts} are needed`]
      : [];
  });
}
