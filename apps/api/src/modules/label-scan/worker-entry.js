// A worker thread does not inherit the loader that runs TypeScript.
import { register } from 'tsx/esm/api';

register();
export const { cutOutLines, readLine, parseLabel } =
  await import('./worker.ts');
