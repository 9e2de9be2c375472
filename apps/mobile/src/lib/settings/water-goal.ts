import * as z from 'zod/mini';
import type { FieldRules, Range } from '../forms/field-rules';

export const waterGoalRange: Range = { min: 500, max: 6000 };

export function waterGoalSchema(
  rules: FieldRules,
): z.ZodMiniType<{ waterGoal_ml: number }, { waterGoal_ml: string }> {
  return z.object({
    waterGoal_ml: z.pipe(rules.number(waterGoalRange), z.transform(Math.round)),
  });
}
