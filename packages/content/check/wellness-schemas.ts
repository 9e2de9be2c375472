import * as z from 'zod';

const text = z.string().trim().min(1);
const count = z.int().positive();

function byId<T extends z.ZodType>(value: T): z.ZodRecord<z.ZodString, T> {
  return z.record(z.string(), value);
}

const block = z.strictObject({ exercises: z.array(text), seconds: count });

export const workoutSchema = z.strictObject({
  id: text,
  week: count,
  day: count,
  warmUp: block,
  circuit: block.extend({ rounds: count, restSeconds: count }),
  coolDown: block,
});

export const meditationSchema = z.strictObject({
  id: text,
  durationSec: count,
  captions: z.array(z.strictObject({ id: text, atSec: z.number() })).min(1),
});

export const englishSchema = z.strictObject({
  workouts: byId(z.strictObject({ title: text })),
  exercises: byId(z.strictObject({ name: text, howTo: text })),
  meditations: byId(
    z.strictObject({ title: text, summary: text, captions: byId(text) }),
  ),
  gratitudePrompts: byId(text),
  reflectionPrompts: byId(text),
});

export type WorkoutPlan = z.infer<typeof workoutSchema>;
export type MeditationScript = z.infer<typeof meditationSchema>;
export type EnglishStrings = z.infer<typeof englishSchema>;
