// A worker thread does not inherit the loader that runs TypeScript.
import { register } from 'tsx/esm/api';

register();
const { recognize } = await import('./recognize.ts');

export default recognize;
