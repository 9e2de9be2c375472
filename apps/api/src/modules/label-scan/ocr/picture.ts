import sharp, { type Region, type Sharp } from 'sharp';
import { middleAt, type Strip } from '../text-line';

/** Rows of pixels, each a red, a green and a blue byte. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function decodeJpeg(jpeg: Uint8Array): Promise<Picture> {
  return render(sharp(jpeg, { autoOrient: true, failOn: 'error' }));
}

export function rotate(picture: Picture, degrees: number): Promise<Picture> {
  return render(open(picture).rotate(degrees, { background: 'gray' }));
}

export function crop(picture: Picture, region: Region): Promise<Picture> {
  return render(open(picture).extract(region));
}

export function resize(
  picture: Picture,
  width: number,
  height: number,
): Promise<Picture> {
  return render(open(picture).resize(width, height, { fit: 'fill' }));
}

/** Cuts a strip out as a straight picture, by sliding each column of pixels up or down. */
export function straighten(picture: Picture, strip: Strip): Picture {
  const left = Math.round(strip.left);
  const width = Math.ceil(strip.right - strip.left);
  const height = Math.ceil(strip.height);
  const pixels = new Uint8Array(width * height * 3);

  for (let column = 0; column < width; column++) {
    const top = middleAt(strip, left + column) - (height - 1) / 2;
    const firstRow = Math.floor(top);
    const blend = top - firstRow;
    for (let row = 0; row < height; row++) {
      const upper = offsetOf(picture, left + column, firstRow + row);
      const lower = offsetOf(picture, left + column, firstRow + row + 1);
      for (let channel = 0; channel < 3; channel++) {
        pixels[(row * width + column) * 3 + channel] =
          (picture.pixels[upper + channel] ?? 0) * (1 - blend) +
          (picture.pixels[lower + channel] ?? 0) * blend;
      }
    }
  }
  return { pixels, width, height };
}

/** A place outside the picture takes the nearest pixel of its edge. */
function offsetOf({ width, height }: Picture, x: number, y: number): number {
  return (
    (Math.min(Math.max(y, 0), height - 1) * width +
      Math.min(Math.max(x, 0), width - 1)) *
    3
  );
}

function open({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function render(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
