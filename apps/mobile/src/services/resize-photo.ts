import { photoLimits } from '@lovage/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Saves a JPEG that fits the server's limits. Encoding it anew also drops the camera's location tags. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const longest = photoLimits.maxSidePixels;
  if (Math.max(width, height) > longest)
    context.resize(width > height ? { width: longest } : { height: longest });

  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
  });
  return saved.uri;
}
