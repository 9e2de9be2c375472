import bodyScan from '@lovage/content/audio/body-scan.m4a';
import breath from '@lovage/content/audio/breath.m4a';
import craving from '@lovage/content/audio/craving.m4a';
import mindfulEating from '@lovage/content/audio/mindful-eating.m4a';
import selfKindness from '@lovage/content/audio/self-kindness.m4a';
import sleep from '@lovage/content/audio/sleep.m4a';

/** The bundler takes in only the files that are imported by name. */
const files: Record<string, number> = {
  'body-scan.m4a': bodyScan,
  'breath.m4a': breath,
  'craving.m4a': craving,
  'mindful-eating.m4a': mindfulEating,
  'self-kindness.m4a': selfKindness,
  'sleep.m4a': sleep,
};

export function audioFile(asset: string): number {
  const file = files[asset];
  if (file === undefined) throw new Error(`${asset} is not bundled.`);
  return file;
}
