import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Settings } from '../settings';

export interface Listener {
  port: number;
  /** Takes no new requests, and resolves once the open ones are answered. */
  close(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  { HOST, PORT }: Settings,
): Promise<Listener> {
  const server = createServer({ requestTimeout: 30_000 }, app);
  server.listen(PORT, HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await once(server.close(), 'close');
    },
  };
}

export async function untilStopSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
