import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { writeScratchFile } from '../../../test/scratch-file';
import { readProductExport } from './product-export';

const header = 'code\tproduct_name\tquantity\n';
const oats = { gtin: '00000012345670', name: 'Oats', quantity: 500, unit: 'g' };

async function read(content: string | Buffer, name = 'products.csv') {
  const rows = [];
  for await (const row of readProductExport(
    await writeScratchFile(name, content),
  ))
    rows.push(row);
  return rows;
}

it.each([
  ['as published', `${header}12345670\tOats\t500 g\n`],
  [
    'with its columns in another order',
    'quantity\turl\tcode\tproduct_name\n500 g\t\t12345670\tOats',
  ],
  [
    'saved on Windows',
    '\ufeffcode\tproduct_name\tquantity\r\n12345670\tOats\t500 g\r\n',
  ],
  [
    'with mixed line ends',
    'code\tproduct_name\tquantity\r\n12345670\tOats\t500 g\n\t\t\n',
  ],
  ['quoted by a spreadsheet', `${header}"12345670"\t"Oats"\t"500 g"\n`],
])('reads an export %s', async (_, content) => {
  expect(await read(content)).toEqual([oats]);
});

it('reads a gzipped export', async () => {
  expect(
    await read(gzipSync(`${header}12345670\tOats\t500 g\n`), 'products.csv.gz'),
  ).toEqual([oats]);
});

it.each(['"Big oats', '12" pizza', '"A" and "B"'])(
  'keeps the quotes in %s',
  async (name) => {
    expect(await read(`${header}12345670\t${name}\t500 g\n`)).toEqual([
      { ...oats, name },
    ]);
  },
);

it.each([
  ['no name', '12345670\t\t500 g'],
  ['no barcode', 'abc\tOats\t500 g'],
  ['a stray tab', '12345670\t\tOats\t500 g'],
])('skips a row with %s', async (_, row) => {
  expect(await read(header + row)).toEqual([null]);
});

it('names the columns that a file lacks', async () => {
  await expect(read('code\tname\n')).rejects.toThrow(
    'it has no product_name, quantity',
  );
});

it('fails on a gzipped export that is cut short', async () => {
  const cut = gzipSync(`${header}12345670\tOats\t500 g\n`).subarray(0, -10);

  await expect(read(cut, 'products.csv.gz')).rejects.toThrow(
    'unexpected end of file',
  );
});
