import cors from 'cors';
import express, { type Express } from 'express';
import { pino } from 'pino';
import { createApp, type AppParts } from '../src/app';
import { runCommand } from '../src/run-command';
import { serve } from '../src/serve';
import { readDatabaseUrl, readSettings, type Settings } from '../src/settings';
import { openStorage, type Storage } from '../src/storage';
import { createSampleStorage, sampleProducts } from './sample-storage';

const logger = pino({ base: null });

/** The browser preview calls from another origin, which a phone never does. */
function createPreviewApp(parts: AppParts): Express {
  return express().use(cors(), createApp(parts));
}

async function chooseStorage(settings: Settings): Promise<Storage> {
  if (process.env.DATABASE_URL)
    return openStorage(readDatabaseUrl(process.env), settings, logger);

  logger.info(
    { barcodes: Object.keys(sampleProducts) },
    'DATABASE_URL is not set, so lookups use sample products',
  );
  return createSampleStorage(settings);
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  await serve(createPreviewApp, {
    settings,
    storage: await chooseStorage(settings),
    logger,
  });
});
