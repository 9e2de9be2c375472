import process from 'node:process';

/** A scan worker that dies when its photo is the word "crash", and finds nothing in any other. */
export function cutOutLines({ jpeg }) {
  if (String.fromCharCode(...jpeg) === 'crash') process.exit(1);
  return [];
}

export function parseLabel() {
  return [];
}
