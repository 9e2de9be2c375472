import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Runs the release entry in a process of its own, on a free loopback port. */
export function spawnReleaseServer(
  settings: Record<string, string>,
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
}

/** Waits until the server listens, and gives its address. */
export function addressOf(
  server: ChildProcessWithoutNullStreams,
): Promise<string> {
  return new Promise((resolve, reject) => {
    server.once('exit', () =>
      reject(new Error('The server stopped before it listened.')),
    );
    createInterface(server.stdout).once('line', (line) =>
      resolve(`http://127.0.0.1:${JSON.parse(line).port}`),
    );
  });
}
