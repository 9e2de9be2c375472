import process from 'node:process';

/** A scan worker that dies on an empty photo and finds nothing in any other. */
export default function scanPhoto(jpeg) {
  if (jpeg.length === 0) process.exit(1);
  return [];
}
