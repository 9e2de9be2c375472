import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const mostBytes = 9_000_000;
const notForRelease = /(^|\/)(dev|test)\/|\.test\.tsx?$/;

/** Fails when an exported bundle is too large, or holds any of our own code from dev/ or test/. */
function checkBundle(exportDir: string, platform: string): void {
  const folder = join(exportDir, '_expo/static/js', platform);
  const bytecode = readdirSync(folder).find((name) => name.endsWith('.hbc'));
  if (!bytecode) throw new Error(`${folder} holds no bytecode.`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(folder, `${bytecode}.map`), 'utf8'),
  );
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  const strays = ours.filter((source) => notForRelease.test(source));
  const { size } = statSync(join(folder, bytecode));

  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, with ${ours.length} of our files`,
  );
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  if (size > mostBytes)
    throw new Error(`The ${platform} bundle is over ${mostBytes / 1e6} MB.`);
}

for (const platform of ['ios', 'android'])
  checkBundle('dist/release', platform);
