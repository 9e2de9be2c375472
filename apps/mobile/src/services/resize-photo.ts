import { photoLimits } from '@lovage/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Saves a JPEG that fits the server's limits. Encoding it anew also drops the camera's location tags. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const longest = photoLimits.maxSidePixels;
  if (Math.max(width, height) > longest)
    context.resize(width > height ? { width: longest } : { height: longest });

  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
  });

  // A decoded photo takes tens of megabytes, too many to leave to the garbage collector.
  for (const held of [context, original, image]) held.release();
  return saved.uri;
}
