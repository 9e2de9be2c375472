import { pino } from 'pino';
import { createSampleStorage } from '../dev/sample-storage';
import { createApp } from '../src/app';
import { listen } from '../src/http/listen';
import { startLabelReader } from '../src/modules/label-scan/label-reader';
import { readSettings } from '../src/settings';

export interface TestServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the real server on a free loopback port, with real text reading and the sample products. */
export async function startTestServer(): Promise<TestServer> {
  const settings = readSettings({ HOST: '127.0.0.1', PORT: '0' });
  const logger = pino({ level: 'error' });
  const labelReader = await startLabelReader(settings, logger);
  const app = createApp({
    storage: createSampleStorage(settings),
    labelReader,
    logger,
    trustedProxies: 0,
  });
  const listener = await listen(app, settings);

  return {
    url: `http://127.0.0.1:${listener.port}`,
    async close() {
      await listener.close();
      await labelReader.close();
    },
  };
}
