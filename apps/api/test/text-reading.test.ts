import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { drawLabel, startTestServer, type TestServer } from '.';

const panel = [
  ['Supplement Facts'],
  ['Serving Size 1 Scoop (5 g)'],
  ['Vitamin D3 (as cholecalciferol)', '5,000 IU', '625%'],
  ['Zinc (as zinc citrate)', '7.5 mg', '68%'],
  ['Other ingredients: rice flour, gelatin.'],
];
const nutrients = [
  { name: 'Vitamin D3', amount: 5000, unit: 'IU', kind: 'vitamin' },
  { name: 'Zinc', amount: 7.5, unit: 'mg', kind: 'mineral' },
  { name: 'rice flour', amount: null, unit: null, kind: 'ingredient' },
  { name: 'gelatin', amount: null, unit: null, kind: 'ingredient' },
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function scan(photo: Buffer) {
  return request(server.url)
    .post('/label-scan')
    .auth(randomUUID(), { type: 'bearer' })
    .type('image/jpeg')
    .send(photo);
}

it.each([
  ['level', 0],
  ['tilted', 14],
  ['on its right side', 90],
  ['upside down', 180],
  ['on its left side', 270],
])('reads a label that is %s', async (_, degrees) => {
  const response = await scan(await drawLabel(panel, { degrees }));

  expect(response.body).toEqual({ nutrients });
});

it('reads a panel that is printed across the other text', async () => {
  const directions = await drawLabel(
    Array(12).fill(['Keep out of reach of children.']),
  );
  const row = await sharp(await drawLabel([['Zinc 15 mg']]))
    .trim()
    .rotate(90)
    .toBuffer();
  const photo = await sharp(directions)
    .composite([{ input: row, left: 700, top: 200 }])
    .toBuffer();

  expect((await scan(photo)).body.nutrients).toMatchObject([
    { name: 'Zinc', amount: 15 },
  ]);
});

it('refuses a page of text that would take too long to read', async () => {
  const column = await drawLabel(
    Array(70).fill([
      'Keep out of reach of children and store in a cool, dry place.',
    ]),
  );
  const tile = await sharp(column)
    .resize(400, 1600, { fit: 'fill' })
    .toBuffer();
  const page = await sharp(tile)
    .extend({ right: 1200, extendWith: 'repeat' })
    .toBuffer();

  expect(await scan(page)).toMatchObject({
    status: 422,
    body: { error: 'too-much-text' },
  });
});

it('finds no nutrients in a photo without print', async () => {
  const response = await scan(await drawLabel([]));

  expect(response.body).toEqual({ nutrients: [] });
});

it('reads a grayscale photo', async () => {
  const photo = await sharp(await drawLabel(panel))
    .toColourspace('b-w')
    .toBuffer();

  expect((await scan(photo)).body).toEqual({ nutrients });
});

it('refuses a JPEG that is cut short', async () => {
  const photo = await drawLabel(panel);
  const response = await scan(photo.subarray(0, photo.length / 2));

  expect(response).toMatchObject({
    status: 422,
    body: { error: 'damaged-photo' },
  });
});
