import { Tensor, type InferenceSession } from 'onnxruntime-node';
import type { Picture } from './picture';

/** PaddleOCR's models take blue, green and red planes from -1 to 1, and give probabilities. */
export async function runModel(
  model: InferenceSession,
  { pixels, width, height }: Picture,
): Promise<Float32Array> {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let index = 0; index < area; index++) {
      planes[plane * area + index] =
        (pixels[index * 3 + 2 - plane] ?? 0) / 127.5 - 1;
    }
  }

  const [output] = Object.values(
    await model.run({ x: new Tensor(planes, [1, 3, height, width]) }),
  );
  if (!(output?.data instanceof Float32Array))
    throw new Error('The model gave no probabilities.');
  return output.data;
}
