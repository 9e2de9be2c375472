import { z } from 'zod';

function wholeNumber(fallback: number, least: number): z.ZodType<number> {
  const error = `must be a whole number, ${least} or more`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(least, { error })
    .default(fallback);
}

const settingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: wholeNumber(3000, 0),
  TRUSTED_PROXIES: wholeNumber(0, 0),
  SCAN_THREADS: wholeNumber(2, 1),
  SCAN_QUEUE: wholeNumber(3, 1),
  RATE_WINDOW_SECONDS: wholeNumber(3600, 1),
  SCANS_PER_TOKEN: wholeNumber(30, 1),
  SCANS_PER_ADDRESS: wholeNumber(120, 1),
  LOOKUPS_PER_TOKEN: wholeNumber(600, 1),
  LOOKUPS_PER_ADDRESS: wholeNumber(3000, 1),
});

const databaseSchema = z.object({
  DATABASE_URL: z
    .string({
      error:
        'must be set to the address of PostgreSQL, such as postgres://user:password@localhost/lovage',
    })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: NodeJS.Dict<string>): Settings {
  return read(settingsSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return read(databaseSchema, environment).DATABASE_URL;
}

function read<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.Dict<string>,
): Values {
  const filled = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;

  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${path.join()} ${message}.`)
      .join(' '),
  );
}
