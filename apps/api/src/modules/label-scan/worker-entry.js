// A worker thread does not inherit the loader that runs TypeScript.
import { register } from 'tsx/esm/api';

register();
const { scanPhoto } = await import('./worker.ts');

export default scanPhoto;
