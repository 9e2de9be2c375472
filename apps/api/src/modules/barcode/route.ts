import type { RequestHandler } from 'express';
import { Refusal } from '../../http/errors';
import type { Catalog } from './catalog';
import { spellingsOf, toGtin } from './gtin';

export function lookUpBarcode(catalog: Catalog): RequestHandler {
  return async (request, response) => {
    const gtin = toGtin(String(request.params.code).replace(/[\s-]/g, ''));
    if (!gtin)
      throw new Refusal(400, 'bad-barcode', 'A barcode has 8 to 14 digits.');

    const matches = await Promise.all(
      spellingsOf(gtin).map((spelling) => catalog.find(spelling)),
    );
    const product = matches.find((match) => match !== undefined);
    if (!product)
      throw new Refusal(404, 'not-found', 'No product has this barcode.');

    response.json(product);
  };
}
