import type { InferenceSession } from 'onnxruntime-node';
import { median, sum } from '../../../statistics';
import type { Strip } from '../text-line';
import { detectMarks, scaleForDetector, type Mark } from './detect';
import { boundsOf, tiltOf, toStrip } from './marks';
import { crop, rotate, straighten, type Picture } from './picture';
import { recognize } from './recognize';

/** A line of print, cut out and straightened. */
export interface Cutout {
  strip: Strip;
  picture: Picture;
}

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
 * Turns a photo upright, enlarges its print, and cuts out every line. With a `direction` of 90 it
 * takes the print that runs across the rest instead.
 */
export async function findLines(
  detector: InferenceSession,
  photo: Picture,
  direction: 0 | 90,
): Promise<Cutout[] | 'too-much-text'> {
  const level = await levelPrint(detector, photo, direction);
  if (level.marks.length === 0) return [];

  const closeUp = await zoomToPrint(level);
  const upright = (await isUpsideDown(level))
    ? await rotate(closeUp, 180)
    : closeUp;
  const strips = (await detectMarks(detector, upright))
    .filter(runsAcross)
    .map(toStrip);
  if (strips.length > maxLines || sum(strips.map(lengthOf)) > maxPrintLength)
    return 'too-much-text';

  return strips.map((strip) => ({
    strip,
    picture: straighten(upright, strip),
  }));
}

async function glanceAt(
  detector: InferenceSession,
  photo: Picture,
): Promise<Glance> {
  const small = await scaleForDetector(
    photo,
    Math.min(2, scaleToFill(photo, glancePixels)),
  );
  return { photo, small, marks: await detectMarks(detector, small) };
}

async function levelPrint(
  detector: InferenceSession,
  photo: Picture,
  direction: number,
): Promise<Glance> {
  const glance = await glanceAt(detector, photo);
  const tilt = tiltOf(glance.marks) + direction;
  // A quarter turn loses no detail, so it is preferred where it comes close enough.
  const quarterTurn = Math.round(tilt / 90) * 90;
  const turn =
    Math.abs(tilt - quarterTurn) < toleratedTilt ? quarterTurn : tilt;
  const level =
    turn === 0 ? glance : await glanceAt(detector, await rotate(photo, -turn));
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
async function isUpsideDown({ small, marks }: Glance): Promise<boolean> {
  let lead = 0;
  for (const strip of marks
    .toSorted((a, b) => b.length - a.length)
    .slice(0, 6)
    .map(toStrip)) {
    const line = straighten(small, {
      ...strip,
      right: Math.min(strip.right, strip.left + 7 * strip.height),
    });
    lead +=
      (await certaintyOf(await rotate(line, 180))) - (await certaintyOf(line));
    if (Math.abs(lead) > decisiveLead) break;
  }
  return lead > 0;
}

async function certaintyOf(line: Picture): Promise<number> {
  const glyphs = await recognize(line);
  return sum(glyphs.map(({ confidence }) => confidence ** 4));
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
