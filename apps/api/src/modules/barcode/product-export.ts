import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import type { ProductRow } from './catalog';
import { toGtin } from './gtin';
import { parsePackSize } from './pack-size';

const neededColumns = ['code', 'product_name', 'quantity'];

/** Streams an Open Food Facts export: a product for each row, or null for a row that gives none. */
export async function* readProductExport(
  path: string,
): AsyncGenerator<ProductRow | null> {
  let header: string[] | undefined;
  for await (const fields of readRecords(path)) {
    if (header) yield toProduct(fields, header);
    else header = readHeader(fields);
  }
  if (!header) throw new Error(`${path} is empty.`);
}

function readRecords(path: string): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    delimiter: '\t',
    // The export quotes nothing, and has names such as 12" pizza.
    quote: false,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_records_with_empty_values: true,
    max_record_size: 10_000_000,
  });
  const unzip = path.endsWith('.gz') ? [createGunzip()] : [];
  pipeline([createReadStream(path), ...unzip, parser], () => {
    // A failure at any stage reaches whoever iterates over the parser.
  });
  return parser;
}

function readHeader(fields: string[]): string[] {
  const header = fields.map((field) => tidy(field).toLowerCase());
  const missing = neededColumns.filter((column) => !header.includes(column));
  if (missing.length > 0) {
    throw new Error(
      `The first line must name the columns, separated by tabs, but it has no ${missing.join(', ')}.`,
    );
  }
  return header;
}

function toProduct(fields: string[], header: string[]): ProductRow | null {
  // A stray tab or line break shifts the columns, and the wrong text would become the name.
  if (fields.length !== header.length) return null;

  const [code = '', name = '', quantity = ''] = neededColumns.map((column) =>
    tidy(fields[header.indexOf(column)] ?? ''),
  );
  const gtin = toGtin(code);
  return gtin && name ? { gtin, name, ...parsePackSize(quantity) } : null;
}

function tidy(field: string): string {
  return unquote(field)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** A spreadsheet that saves the export again wraps some fields in quotes. */
function unquote(field: string): string {
  return /^"(?:[^"]|"")*"$/.test(field)
    ? field.slice(1, -1).replaceAll('""', '"')
    : field;
}
