import { join } from 'node:path';
import { concurrently } from 'concurrently';
import { API_URL, HOST, PORTS, PREVIEW_URL } from './addresses.ts';

const root = join(import.meta.dirname, '..');
const reach = HOST === 'localhost' ? '--localhost' : '--lan';

const env = {
  EXPO_PUBLIC_API_URL: API_URL,
  REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
  // Without these three, Expo's CLI calls home and probes the local network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`
  Preview   ${PREVIEW_URL}   sign in as Ayşe Deneme and start a report
  Driver B  the same address in a private window: sign in as Burak Örnek and type the code
  API       ${API_URL}/health
  Metro     http://${HOST}:${PORTS.metro}   for a development build (a real phone needs DEV_HOST)

  Ctrl-C stops all of it. Data stays in .data/.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/server.ts', cwd: root },
    {
      name: 'phone',
      command: `expo start --dev-client --scheme tutanak ${reach} --port ${PORTS.metro}`,
      cwd: join(root, 'apps/mobile'),
      env,
    },
    {
      name: 'preview',
      command: `expo start ${reach} --port ${PORTS.preview}`,
      cwd: join(root, 'dev/preview'),
      env,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// Whichever part failed has already said why.
await result.catch(() => {
  process.exitCode = 1;
});
