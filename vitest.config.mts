import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [
    {
      // The app imports its migrations as text, which Babel does for the phone.
      name: 'sql-as-text',
      transform: (source, id) =>
        id.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    // Screen tests end in .tsx and run under Jest, which has the phone presets.
    include: ['{apps,packages}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
  },
});
