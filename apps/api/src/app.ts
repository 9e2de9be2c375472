import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { admit } from './http/admit';
import { answerErrors, Refusal } from './http/errors';
import { logRequests } from './http/request-log';
import { lookUpBarcode } from './modules/barcode/route';
import type { LabelReader } from './modules/label-scan/label-reader';
import { scanLabel } from './modules/label-scan/route';
import type { Storage } from './storage';

export interface AppParts {
  storage: Storage;
  labelReader: LabelReader;
  logger: Logger;
  /** How many proxies in front of the server may report the caller's address. */
  trustedProxies: number;
}

export function createApp({
  storage,
  labelReader,
  logger,
  trustedProxies,
}: AppParts): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.use(helmet(), logRequests(logger), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    if (!(await storage.isReachable())) {
      throw new Refusal(503, 'no-database', 'The database does not answer.');
    }
    response.json({ status: 'ok' });
  });
  app.post('/label-scan', admit(storage.limits.scans), scanLabel(labelReader));
  app.get(
    '/barcode/:code',
    admit(storage.limits.lookups),
    lookUpBarcode(storage.catalog),
  );

  app.use(() => {
    throw new Refusal(404, 'no-route', 'There is no such endpoint.');
  });
  app.use(answerErrors(logger));
  return app;
}
