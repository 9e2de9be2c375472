import * as z from 'zod/mini';
import { glassMl } from '../logs/water';
import type { Intent } from '../voice/intent';

const commandSchema = z.union([
  z.object({
    kind: z.literal('logWater'),
    ml: z._default(z.pipe(z.coerce.number(), z.int()), glassMl),
  }),
  z.object({
    kind: z.enum(['markSupplementsTaken', 'startWorkout', 'daySummary']),
  }),
]);

/** The command that a link or an assistant names, if it names a real one. */
export function readCommand(params: unknown): Intent | undefined {
  return commandSchema.safeParse(params).data;
}
