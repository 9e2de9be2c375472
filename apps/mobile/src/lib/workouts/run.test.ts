import { expect, it } from 'vitest';
import {
  logOf,
  pauseRun,
  resumeRun,
  secondOf,
  skipInterval,
  startRun,
} from './run';

const text = { en: 'Squats' };
const session = {
  id: 'short',
  week: 1,
  day: 1,
  title: text,
  intervals: [40, 20, 30].map((seconds) => ({
    kind: 'work' as const,
    label: text,
    howTo: text,
    seconds,
  })),
};

const start = new Date('2027-01-07T23:50').getTime();
const after = (seconds: number) => start + seconds * 1000;
const started = startRun(session, start);

it('moves with the clock', () => {
  expect(secondOf(started, after(45.9))).toBe(45);
});

it('stands still while paused', () => {
  expect(secondOf(pauseRun(started, after(10)), after(500))).toBe(10);
});

it('goes on from where it was paused', () => {
  const run = resumeRun(pauseRun(started, after(10)), after(500));

  expect(secondOf(run, after(505))).toBe(15);
});

it('loses no time when resumed while running', () => {
  expect(secondOf(resumeRun(started, after(10)), after(15))).toBe(15);
});

it('skips to the start of the next interval', () => {
  expect(secondOf(skipInterval(started, after(45.5)), after(45.5))).toBe(60);
});

it('stays paused after a skip', () => {
  const run = skipInterval(pauseRun(started, after(10)), after(20));

  expect(secondOf(run, after(500))).toBe(40);
});

it('has nothing to skip after the end', () => {
  expect(skipInterval(started, after(91))).toEqual(started);
});

it('never goes before the start when the clock is set back', () => {
  expect(secondOf(started, after(-3600))).toBe(0);
});

it('logs the moment the last interval ended, and its local day', () => {
  expect(logOf(started)).toEqual({
    sessionId: 'short',
    completedAt: new Date('2027-01-07T23:51:30').toISOString(),
    date: '2027-01-07',
    durationSec: 90,
  });
});

it('ends later for a pause, but no longer', () => {
  const run = resumeRun(pauseRun(started, after(10)), after(610));

  expect(logOf(run)).toMatchObject({
    completedAt: new Date('2027-01-08T00:01:30').toISOString(),
    durationSec: 90,
  });
});

it('leaves skipped time out of the duration', () => {
  expect(logOf(skipInterval(started, after(10.2))).durationSec).toBe(60);
});

it('logs the same for a pause that came after the end', () => {
  expect(logOf(pauseRun(started, after(300)))).toEqual(logOf(started));
});
