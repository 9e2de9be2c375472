import type { Product } from '@lovage/shared';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { products } from '../../db/schema';

export interface Catalog {
  find(gtin: string): Promise<Product | undefined>;
}

export type ProductRow = typeof products.$inferSelect;

export function createCatalog(database: Database): Catalog {
  const { name, quantity, unit } = products;
  return {
    async find(gtin) {
      const [product] = await database
        .select({ name, quantity, unit })
        .from(products)
        .where(eq(products.gtin, gtin));
      return product;
    },
  };
}

/** Adds the rows, and replaces products that the table already has. */
export async function saveProducts(
  database: Database,
  rows: ProductRow[],
): Promise<void> {
  if (rows.length === 0) return;

  // One statement cannot write a key twice, so the last row for a code wins.
  const distinct = new Map(rows.map((row) => [row.gtin, row]));
  await database
    .insert(products)
    .values([...distinct.values()])
    .onConflictDoUpdate({
      target: products.gtin,
      set: {
        name: sql`excluded.name`,
        quantity: sql`excluded.quantity`,
        unit: sql`excluded.unit`,
      },
    });
}
