import type { Product } from '@lovage/shared';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRateLimits } from '../src/http/rate-limits';
import { toGtin } from '../src/modules/barcode/gtin';
import type { Settings } from '../src/settings';
import type { Storage } from '../src/storage';

/** Made-up products. Codes that start with 2 are for use inside a shop and belong to no brand. */
export const sampleProducts: Record<string, Product> = {
  '2000000000015': { name: 'Almond flour', quantity: 500, unit: 'g' },
  '2000000000022': { name: 'Coconut milk', quantity: 400, unit: 'ml' },
  '2000000000039': { name: 'Free-range eggs', quantity: 12, unit: 'piece' },
  '2000000000046': { name: 'Fresh basil', quantity: null, unit: null },
};

/** Stands in for PostgreSQL: sample products, and rate limits counted in memory. */
export function createSampleStorage(settings: Settings): Storage {
  const byGtin = new Map(
    Object.entries(sampleProducts).map(([code, product]) => [
      toGtin(code),
      product,
    ]),
  );
  return {
    catalog: { find: async (gtin) => byGtin.get(gtin) },
    limits: createRateLimits(
      settings,
      (options) => new RateLimiterMemory(options),
    ),
    isReachable: async () => true,
    close: () => Promise.resolve(),
  };
}
