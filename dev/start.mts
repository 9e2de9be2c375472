import concurrently from 'concurrently';

console.log(`
Lovage is starting.

  Browser preview   http://localhost:8082
  … with samples    http://localhost:8082/?sample
  Phone             open your development build and choose this computer, port 8081
  Server            http://localhost:3000

The preview takes a minute to bundle the first time. Ctrl+C stops everything.
`);

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const { result } = concurrently(
  [
    { name: 'phone', cwd: 'apps/mobile', command: 'npm run --silent dev', env },
    {
      name: 'preview',
      cwd: 'apps/mobile/dev',
      command: 'npm run --silent dev',
      env,
    },
    { name: 'server', cwd: 'apps/api', command: 'npm run --silent dev' },
  ],
  { killOthersOn: 'failure', prefixColors: 'auto' },
);

await result.catch(() => (process.exitCode = 1));
