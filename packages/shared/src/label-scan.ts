import * as z from 'zod/mini';

/** What `POST /label-scan` accepts. The app resizes a photo to fit. */
export const photoLimits = {
  maxBytes: 5 * 1024 * 1024,
  maxSidePixels: 1600,
} as const;

export const nutrientKinds = ['vitamin', 'mineral', 'ingredient'] as const;

/** A row of a label. Amount and unit are null where the label prints none. */
export const nutrientSchema = z.object({
  name: z.string().check(z.minLength(1)),
  amount: z.nullable(z.number().check(z.nonnegative())),
  unit: z.nullable(z.string().check(z.minLength(1))),
  kind: z.enum(nutrientKinds),
});

export const labelScanResponseSchema = z.object({
  nutrients: z.array(nutrientSchema),
});

export type Nutrient = z.infer<typeof nutrientSchema>;
export type NutrientKind = Nutrient['kind'];
export type LabelScanResponse = z.infer<typeof labelScanResponseSchema>;
