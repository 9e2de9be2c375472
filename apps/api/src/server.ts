import { pino } from 'pino';
import { createApp } from './app';
import { runCommand } from './run-command';
import { serve } from './serve';
import { readDatabaseUrl, readSettings } from './settings';
import { openStorage } from './storage';

await runCommand(async () => {
  const logger = pino();
  const settings = readSettings(process.env);
  const storage = await openStorage(
    readDatabaseUrl(process.env),
    settings,
    logger,
  );
  await serve(createApp, { settings, storage, logger });
});
