import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { checkWellness } from './wellness';

const workouts = 'data/wellness/workouts.json';
const meditations = 'data/wellness/meditations.json';
const english = 'data/locales/en/wellness.json';

let copy: string;

beforeEach(() => {
  copy = mkdtempSync(join(tmpdir(), 'lovage-wellness-'));
  for (const path of [workouts, meditations, english, 'audio']) {
    cpSync(join(import.meta.dirname, '..', path), join(copy, path), {
      recursive: true,
    });
  }
});

afterEach(() => {
  rmSync(copy, { recursive: true });
});

function edit(file, change) {
  const json = JSON.parse(readFileSync(join(copy, file), 'utf8'));
  change(json);
  writeFileSync(join(copy, file), JSON.stringify(json));
}

const faults = () => checkWellness(join(copy, 'data'));
const messages = () => faults().map((fault) => fault.message);

it('finds no fault in the shipped content', () => {
  expect(faults()).toEqual([]);
});

it('names the file and the field that has the wrong shape', () => {
  edit(workouts, (plans) => (plans[0].circuit.seconds = 'thirty'));

  expect(faults()).toEqual([
    {
      file: 'wellness/workouts.json',
      message: expect.stringContaining('invalid 0.circuit.seconds'),
    },
  ]);
});

describe('workouts', () => {
  it.each(['warmUp', 'circuit', 'coolDown'])('refuses an empty %s', (block) => {
    edit(workouts, (plans) => (plans[0][block].exercises = []));

    expect(messages()).toEqual([`week-1-day-1: ${block} has no exercises`]);
  });

  it('refuses an unknown exercise', () => {
    edit(workouts, (plans) => plans[0].warmUp.exercises.push('burpee'));

    expect(messages()).toEqual(['unknown exercise "burpee"']);
  });

  it('refuses an exercise that no session uses', () => {
    edit(
      english,
      ({ exercises }) => (exercises.hop = { name: 'Hops', howTo: 'Hop.' }),
    );

    expect(messages()).toEqual(['no session uses the exercise "hop"']);
  });

  it('refuses an exercise that does not say how to do it', () => {
    edit(english, ({ exercises }) => delete exercises.squat.howTo);

    expect(messages()).toEqual([
      expect.stringContaining('invalid exercises.squat.howTo'),
    ]);
  });

  it('refuses a week that does not grow', () => {
    edit(workouts, (plans) => (plans[3].circuit.seconds = 2));

    expect(messages()).toEqual(['week 2 has no more work than week 1']);
  });

  it('refuses a program that lacks a session', () => {
    edit(workouts, (plans) => plans.shift());

    expect(messages()).toEqual([
      'the program must be 4 weeks of 3 sessions, in order',
    ]);
  });

  it('refuses a repeated id', () => {
    edit(workouts, (plans) => (plans[1].id = 'week-1-day-1'));

    expect(messages()).toEqual(['week-1-day-1: repeated id']);
  });

  it('refuses a session without a title', () => {
    edit(english, (strings) => delete strings.workouts['week-2-day-3']);

    expect(messages()).toEqual(['week-2-day-3: no English title']);
  });
});

describe('meditations', () => {
  it('wants six', () => {
    edit(meditations, (scripts) => scripts.pop());

    expect(messages()).toEqual(['5 meditations, and 6 are needed']);
  });

  it('refuses a repeated id', () => {
    edit(meditations, (scripts) => scripts.push(scripts[0]));

    expect(messages()).toEqual(['breath: repeated id']);
  });

  it.each([179, 601])('refuses a length of %i s', (seconds) => {
    edit(meditations, ([breath]) => (breath.durationSec = seconds));

    expect(messages()).toEqual([
      `breath: lasts ${seconds} s, outside 180 to 600 s`,
    ]);
  });

  it('refuses captions that are out of order', () => {
    edit(meditations, ([breath]) => (breath.captions[1].atSec = 5));

    expect(messages()).toEqual([
      'breath: caption "sit" does not start after "welcome"',
    ]);
  });

  it.each([-1, 180])('refuses a caption at %i s of 180', (atSec) => {
    edit(meditations, ([breath]) => (breath.captions.at(-1).atSec = atSec));

    expect(messages()).toEqual([
      'breath: caption "close" starts outside the audio',
    ]);
  });

  it('refuses a meditation without text', () => {
    edit(english, (strings) => delete strings.meditations.breath);

    expect(messages()).toEqual(['breath: no English text']);
  });

  it('refuses a caption without text', () => {
    edit(english, (strings) => delete strings.meditations.breath.captions.sit);

    expect(messages()).toEqual(['breath: caption "sit" has no text']);
  });

  it('refuses a caption without a time', () => {
    edit(meditations, ([breath]) => breath.captions.pop());

    expect(messages()).toEqual(['breath: caption "close" has no time']);
  });

  it('refuses missing audio', () => {
    rmSync(join(copy, 'audio/sleep.m4a'));

    expect(messages()).toEqual(['missing sleep.m4a']);
  });

  it('refuses audio that adds up to more than 12 MB', () => {
    truncateSync(join(copy, 'audio/sleep.m4a'), 11_000_000);

    expect(messages()).toEqual([
      expect.stringContaining('over the budget of 12 MB'),
    ]);
  });
});

describe('prompts', () => {
  it.each(['gratitudePrompts', 'reflectionPrompts'])('wants 31 %s', (kind) => {
    edit(english, (strings) => delete strings[kind].comfort);

    expect(messages()).toEqual([
      `${kind}: 30 different prompts, and 31 are needed`,
    ]);
  });

  it('counts a repeated prompt once', () => {
    edit(
      english,
      ({ gratitudePrompts }) =>
        (gratitudePrompts.smell = gratitudePrompts.sound),
    );

    expect(messages()).toEqual([
      'gratitudePrompts: 30 different prompts, and 31 are needed',
    ]);
  });
});
