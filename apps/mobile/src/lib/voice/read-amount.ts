import { glassMl } from '../logs/water';
import { readNumber } from './read-number';
import { numberRoles, type Role, type Word } from './word';

const one: Word = { role: 'number', value: 1 };
const sizeTies: Role[] = ['container', 'link', 'preposition', 'with'];

/** A run of number words, and the unit or container that follows it, if any. */
interface Measure {
  run: Word[];
  of: Word | null;
  /** The role of the word before the run. */
  after: Role | undefined;
}

/** One drink, such as "half of a 750 ml bottle". Its parts multiply. */
interface Portion {
  share: number;
  units: { count: number; ml: number }[];
  containers: { count: number; ml: number }[];
}

/** The milliliters that a sentence names, or null if any number in it is unexplained. */
export function readAmount(words: Word[]): number | null {
  const measures = findMeasures(words);
  if (measures.length === 0) return glassMl;
  const saysEach = words.some(({ role }) => role === 'each');
  let total = 0;
  for (const group of splitAtAnd(measures)) {
    if (mayBeClockTime(group) || hasLooseFraction(group)) return null;
    if (!saysEach && mayStateTotal(group)) return null;
    const portion = readPortion(group);
    const ml = portion && millilitersOf(portion);
    if (ml === null) return null;
    total += ml;
  }
  return Math.round(total);
}

function findMeasures(words: Word[]): Measure[] {
  const measures: Measure[] = [];
  for (const measure of splitIntoRuns(words)) {
    const previous = measures.at(-1);
    if (previous && !measure.of && isAndFraction(measure.run)) {
      // "Liter and a half" is read as "one and a half liters".
      const whole = previous.run.length > 0 ? previous.run : [one];
      previous.run = [...whole, ...measure.run];
    } else if (measure.of || namesNumber(measure.run)) {
      measures.push(measure);
    }
  }
  return measures;
}

/** Every word that is no part of a number ends a run, so many runs are empty. */
function splitIntoRuns(words: Word[]): Measure[] {
  const ended: Measure[] = [];
  let current: Measure = { run: [], of: null, after: undefined };
  for (const word of words) {
    if (numberRoles.includes(word.role)) {
      current.run.push(word);
    } else if (!standsInside(current.run, word)) {
      const isCounted = word.role === 'unit' || word.role === 'container';
      ended.push({ ...current, of: isCounted ? word : null });
      current = { run: [], of: null, after: word.role };
    }
  }
  return [...ended, current];
}

function namesNumber(run: Word[]): boolean {
  return run.some(({ role }) => role !== 'article' && role !== 'and');
}

/** The "large" of "two large glasses" and the "then" of "and then a bottle". */
function standsInside(run: Word[], { role }: Word): boolean {
  if (role === 'waterDetail') return run.length > 0;
  return (
    (role === 'filler' || role === 'link') &&
    run.length === 1 &&
    run[0]?.role === 'and'
  );
}

function isAndFraction(run: Word[]): boolean {
  return run[0]?.role === 'and' && run.at(-1)?.role === 'fraction';
}

/** "A glass and a bottle" is two portions. */
function splitAtAnd(measures: Measure[]): Measure[][] {
  const groups: Measure[][] = [];
  for (const measure of measures) {
    const group = groups.at(-1);
    if (measure.run[0]?.role === 'and') {
      groups.push([{ ...measure, run: measure.run.slice(1) }]);
    } else if (group) {
      group.push(measure);
    } else {
      groups.push([measure]);
    }
  }
  return groups;
}

/** "One liter half" may be half a liter, or one and a half. */
function hasLooseFraction([first, second]: Measure[]): boolean {
  if (!first?.of || first.run.length === 0) return false;
  return second?.of === null && second.after === first.of.role;
}

/** Polish "o 8 szklankę" is a glass at eight, not eight glasses. */
function mayBeClockTime([first]: Measure[]): boolean {
  return first?.after === 'preposition' && first.run.length > 0;
}

/** "Two glasses of 500 ml" is a liter, but "two glasses, about 500 ml" may not be. */
function mayStateTotal([first, second]: Measure[]): boolean {
  if (first?.of?.role !== 'container' || second?.of?.role !== 'unit')
    return false;
  const isTied = sizeTies.some((role) => role === second.after);
  return !isTied && (readNumber(first.run) ?? 1) !== 1;
}

function readPortion(measures: Measure[]): Portion | null {
  const portion: Portion = { share: 1, units: [], containers: [] };
  for (const { run, of } of moveCountToContainer(measures)) {
    const count = run.length === 0 ? 1 : readNumber(run);
    if (count === null) return null;
    if (of?.role === 'unit') portion.units.push({ count, ml: of.value });
    else if (of) portion.containers.push({ count, ml: of.value });
    else if (count < 1 && run.some(({ role }) => role === 'fraction'))
      portion.share *= count;
    else return null;
  }
  return portion;
}

/** In "two 500 ml bottles", the first number counts the bottles. */
function moveCountToContainer(measures: Measure[]): Measure[] {
  const [size, container, ...others] = measures;
  if (size?.of?.role !== 'unit' || container?.of?.role !== 'container')
    return measures;
  const hasTwoNumbers =
    size.run[1]?.role === 'digits' || readNumber(size.run) === null;
  if (!hasTwoNumbers || container.run.length > 0) return measures;
  return [
    { ...size, run: size.run.slice(1) },
    { ...container, run: size.run.slice(0, 1) },
    ...others,
  ];
}

function millilitersOf({ share, units, containers }: Portion): number | null {
  // Japanese names a container and then counts it with another word: コップ2杯.
  const counted = containers.filter(({ count }) => count !== 1);
  const usualSize = containers[0]?.ml ?? null;
  if (counted.length > 1 || containers.some(({ ml }) => ml !== usualSize))
    return null;
  const size = units.length > 0 ? statedSize(units) : usualSize;
  return size === null ? null : share * (counted[0]?.count ?? 1) * size;
}

/** "1 liter 200 ml" adds up, but "200 ml, 300 ml" may be a correction. */
function statedSize(units: Portion['units']): number | null {
  const descends = units.every(
    ({ ml }, index) => ml < (units[index - 1]?.ml ?? Infinity),
  );
  return descends
    ? units.reduce((sum, { count, ml }) => sum + count * ml, 0)
    : null;
}
