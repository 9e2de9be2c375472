import { median, sum } from '../../../statistics';
import { moveRight, type Strip, type TextLine } from '../text-line';
import { scaleForDetector, type Mark } from './detect';
import { boundsOf, tiltOf, toStrip } from './marks';
import type { Models } from './models';
import { crop, rotate, straighten, type Picture } from './picture';

/** A quick look at a small copy of a photo, to learn where its print is and how it lies. */
interface Glance {
  photo: Picture;
  small: Picture;
  marks: Mark[];
}

const glancePixels = 700_000;
const closeUpPixels = 2_000_000;
const idealLineHeight = 40;
const toleratedTilt = 3;
/** In letters that were read with confidence. */
const decisiveLead = 12;
/** Bounds the time of a scan. The unit is line heights, each of which holds two or three letters. */
const maxPrintLength = 2600;
const maxLines = 400;

/**
 * Turns a photo upright, enlarges its print, and reads every line. With a `direction` of 90 it
 * reads the print that runs across the rest instead.
 */
export async function readText(
  models: Models,
  photo: Picture,
  direction: 0 | 90,
): Promise<TextLine[] | 'too-much-text'> {
  const level = await levelPrint(models, photo, direction);
  if (level.marks.length === 0) return [];

  const closeUp = await zoomToPrint(level);
  const upright = (await isUpsideDown(models, level))
    ? await rotate(closeUp, 180)
    : closeUp;
  const strips = (await models.detect(upright)).filter(runsAcross).map(toStrip);
  if (strips.length > maxLines || sum(strips.map(lengthOf)) > maxPrintLength)
    return 'too-much-text';

  const lines = await Promise.all(
    strips.map((strip) => readStrip(models, upright, strip)),
  );
  return lines.filter((line) => line.glyphs.length > 0);
}

async function readStrip(
  models: Models,
  picture: Picture,
  strip: Strip,
): Promise<TextLine> {
  const glyphs = await models.recognize(straighten(picture, strip));
  return { ...strip, glyphs: moveRight(glyphs, strip.left) };
}

async function glanceAt(models: Models, photo: Picture): Promise<Glance> {
  const small = await scaleForDetector(
    photo,
    Math.min(2, scaleToFill(photo, glancePixels)),
  );
  return { photo, small, marks: await models.detect(small) };
}

async function levelPrint(
  models: Models,
  photo: Picture,
  direction: number,
): Promise<Glance> {
  const glance = await glanceAt(models, photo);
  const tilt = tiltOf(glance.marks) + direction;
  // A quarter turn loses no detail, so it is preferred where it comes close enough.
  const quarterTurn = Math.round(tilt / 90) * 90;
  const turn =
    Math.abs(tilt - quarterTurn) < toleratedTilt ? quarterTurn : tilt;
  const level =
    turn === 0 ? glance : await glanceAt(models, await rotate(photo, -turn));
  return { ...level, marks: level.marks.filter(runsAcross) };
}

async function zoomToPrint({ photo, small, marks }: Glance): Promise<Picture> {
  const [across, down] = [
    photo.width / small.width,
    photo.height / small.height,
  ];
  const lineHeight = median(marks.map((mark) => toStrip(mark).height)) * down;
  const margin = 3 * lineHeight;
  const bounds = boundsOf(marks.flat());

  const left = Math.max(0, Math.floor(bounds.left * across - margin));
  const top = Math.max(0, Math.floor(bounds.top * down - margin));
  const width =
    Math.min(photo.width, Math.ceil(bounds.right * across + margin)) - left;
  const height =
    Math.min(photo.height, Math.ceil(bounds.bottom * down + margin)) - top;
  const print = await crop(photo, { left, top, width, height });
  return scaleForDetector(
    print,
    Math.min(idealLineHeight / lineHeight, scaleToFill(print, closeUpPixels)),
  );
}

/** Reads the start of the largest lines both ways up, and trusts the more confident reading. */
async function isUpsideDown(
  models: Models,
  { small, marks }: Glance,
): Promise<boolean> {
  const certaintyOf = async (line: Picture): Promise<number> =>
    sum(
      (await models.recognize(line)).map(({ confidence }) => confidence ** 4),
    );

  let lead = 0;
  for (const strip of marks
    .toSorted((a, b) => b.length - a.length)
    .slice(0, 6)
    .map(toStrip)) {
    const line = straighten(small, {
      ...strip,
      right: Math.min(strip.right, strip.left + 7 * strip.height),
    });
    const [asItIs, turned] = await Promise.all([
      certaintyOf(line),
      rotate(line, 180).then(certaintyOf),
    ]);
    lead += turned - asItIs;
    if (Math.abs(lead) > decisiveLead) break;
  }
  return lead > 0;
}

function scaleToFill({ width, height }: Picture, pixels: number): number {
  return Math.sqrt(pixels / (width * height));
}

/** A line that is narrower than one digit is print that runs up the side of the label. */
function runsAcross(mark: Mark): boolean {
  return lengthOf(toStrip(mark)) > 0.85;
}

function lengthOf({ left, right, height }: Strip): number {
  return (right - left) / height;
}
