import { promisify } from 'node:util';
import { photoLimits, type LabelScanResponse } from '@lovage/shared';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import sharp from 'sharp';
import { Refusal, statusOf } from '../../http/errors';
import type { LabelReader } from './label-reader';

const { maxBytes, maxSidePixels } = photoLimits;

const refusals = {
  'not-jpeg': [415, 'The body must be a JPEG photo.'],
  'too-many-bytes': [413, `The photo is over ${maxBytes / 1024 / 1024} MB.`],
  'too-many-pixels': [413, `The photo is over ${maxSidePixels} px on a side.`],
  'damaged-photo': [422, 'The JPEG is damaged or cut short.'],
  'too-much-text': [
    422,
    'The photo holds too much text. Move closer to the label.',
  ],
  busy: [503, 'Too many scans are waiting. Try again shortly.'],
} as const;

function refuse(code: keyof typeof refusals): never {
  const [status, message] = refusals[code];
  throw new Refusal(status, code, message);
}

export function scanLabel(labelReader: LabelReader): RequestHandler {
  return async (request, response) => {
    const photo = await receiveBody(request, response);
    await checkJpegHeader(photo);

    const outcome = await labelReader.read(photo);
    if (typeof outcome === 'string') refuse(outcome);
    response.json({ nutrients: outcome } satisfies LabelScanResponse);
  };
}

const parseBody = promisify(
  express.raw({ type: () => true, limit: maxBytes, inflate: false }),
);

async function receiveBody(
  request: Request,
  response: Response,
): Promise<Buffer> {
  try {
    await parseBody(request, response);
  } catch (error) {
    if (statusOf(error) === 413) refuse('too-many-bytes');
    throw error;
  }
  return Buffer.isBuffer(request.body) ? request.body : refuse('not-jpeg');
}

const jpegSignature = Buffer.from([0xff, 0xd8, 0xff]);

/** Decodes no pixels, and lets no other format reach the image library. */
async function checkJpegHeader(photo: Buffer): Promise<void> {
  if (!jpegSignature.equals(photo.subarray(0, jpegSignature.length)))
    refuse('not-jpeg');

  const { width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => refuse('damaged-photo'));
  if (Math.max(width, height) > maxSidePixels) refuse('too-many-pixels');
}
