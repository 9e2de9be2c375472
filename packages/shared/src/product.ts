import * as z from 'zod/mini';

export const productUnits = ['g', 'ml', 'piece'] as const;

/** The answer of `GET /barcode/:code`. Quantity and unit are null where the pack size is unknown. */
export const productSchema = z.object({
  name: z.string().check(z.minLength(1)),
  quantity: z.nullable(z.number().check(z.positive())),
  unit: z.nullable(z.enum(productUnits)),
});

export type Product = z.infer<typeof productSchema>;
export type ProductUnit = (typeof productUnits)[number];
