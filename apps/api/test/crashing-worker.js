import process from 'node:process';

/** A scan worker that dies when its photo is the word "crash", and finds nothing in any other. */
export default function scanPhoto(jpeg) {
  if (String.fromCharCode(...jpeg) === 'crash') process.exit(1);
  return [];
}
