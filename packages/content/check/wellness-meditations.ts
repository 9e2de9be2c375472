import { statSync } from 'node:fs';
import { join } from 'node:path';
import { repeated, without } from './lists';
import type { EnglishStrings, MeditationScript } from './wellness-schemas';

const fewestMeditations = 6;
const shortestSec = 180;
const longestSec = 600;
const audioBudgetMegabytes = 12;

export function checkMeditations(
  scripts: MeditationScript[],
  english: EnglishStrings,
): string[] {
  return [
    ...(scripts.length < fewestMeditations
      ? [`${scripts.length} meditations, and ${fewestMeditations} are needed`]
      : []),
    ...repeated(scripts.map(({ id }) => id)).map((id) => `${id}: repeated id`),
    ...scripts.flatMap((script) => checkScript(script, english)),
  ];
}

function checkScript(
  script: MeditationScript,
  english: EnglishStrings,
): string[] {
  return [
    ...checkLength(script),
    ...checkCaptionTimes(script),
    ...checkCaptionTexts(script, english),
  ].map((message) => `${script.id}: ${message}`);
}

function checkLength({ durationSec }: MeditationScript): string[] {
  return durationSec < shortestSec || durationSec > longestSec
    ? [`lasts ${durationSec} s, outside ${shortestSec} to ${longestSec} s`]
    : [];
}

function checkCaptionTimes({
  captions,
  durationSec,
}: MeditationScript): string[] {
  return captions.flatMap(({ id, atSec }, index) => {
    if (atSec < 0 || atSec >= durationSec) {
      return [`caption "${id}" starts outside the audio`];
    }
    const previous = captions[index - 1];
    if (previous && atSec <= previous.atSec) {
      return [`caption "${id}" does not start after "${previous.id}"`];
    }
    return [];
  });
}

function checkCaptionTexts(
  script: MeditationScript,
  english: EnglishStrings,
): string[] {
  const strings = english.meditations[script.id];
  if (!strings) return ['no English text'];

  const timed = script.captions.map(({ id }) => id);
  const written = Object.keys(strings.captions);
  return [
    ...without(timed, written).map((id) => `caption "${id}" has no text`),
    ...without(written, timed).map((id) => `caption "${id}" has no time`),
  ];
}

export function checkAudioFiles(
  scripts: MeditationScript[],
  audioDir: string,
): string[] {
  const messages = [];
  let megabytes = 0;
  for (const { id } of scripts) {
    const file = statSync(join(audioDir, `${id}.m4a`), {
      throwIfNoEntry: false,
    });
    if (file) megabytes += file.size / 1_000_000;
    else messages.push(`missing ${id}.m4a`);
  }

  if (megabytes > audioBudgetMegabytes) {
    messages.push(
      `${megabytes.toFixed(1)} MB is over the budget of ${audioBudgetMegabytes} MB`,
    );
  }
  return messages;
}
