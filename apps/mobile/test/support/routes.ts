import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const routesFolder = join(__dirname, '../../src/app');

/** An address for every route file behind the notice, so that a new route is covered unasked. */
export const mainAddresses = readdirSync(join(routesFolder, '(main)'), {
  recursive: true,
})
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map(
    (file) =>
      `/${file.replace(/\(tabs\)\/|\/?index|\.tsx$/g, '').replace(/\[\w+]/g, '1')}`,
  );
