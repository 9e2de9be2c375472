import type { RequestListener } from 'node:http';
import type { Logger } from 'pino';
import type { AppParts } from './app';
import { listen, untilStopSignal } from './http/listen';
import { startLabelReader } from './modules/label-scan/label-reader';
import type { Settings } from './settings';
import type { Storage } from './storage';

/** Serves until SIGINT or SIGTERM, then answers the open requests and closes every part. */
export async function serve(
  createApp: (parts: AppParts) => RequestListener,
  {
    settings,
    storage,
    logger,
  }: { settings: Settings; storage: Storage; logger: Logger },
): Promise<void> {
  const labelReader = await startLabelReader(settings, logger);
  const app = createApp({
    storage,
    labelReader,
    logger,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const listener = await listen(app, settings);
  logger.info({ port: listener.port }, 'Listening');

  await untilStopSignal();
  await listener.close();
  await Promise.all([labelReader.close(), storage.close()]);
  logger.info('Stopped');
}
