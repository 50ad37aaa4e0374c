// Starts the dev server, the phone bundler and the browser preview. One Ctrl-C stops all three.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';
import qrcode from 'qrcode-terminal';

const DEFAULT_SERVER_PORT = 8080;
const POLL_INTERVAL_MS = 500;

const serverPort = Number(process.env.PORT ?? DEFAULT_SERVER_PORT);
const bundlerPort = serverPort + 1;
const previewPort = serverPort + 2;

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

const waitForResponse = async (url) => {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
};

const isPortInUse = async (port) => {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return true;
  }
};

if (spawnSync('go', ['version']).error) {
  console.error('Go is not on PATH. README.md names the version to install.');
  process.exit(1);
}
for (const port of [serverPort, bundlerPort, previewPort]) {
  if (await isPortInUse(port)) {
    console.error(`Port ${port} is in use. Set PORT to the first of three free ports.`);
    process.exit(1);
  }
}
console.log(
  'Starting. The first start compiles the server and imports the places, and then prints a QR code.',
);

const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  SEFER_API_URL: `http://${lanAddress}:${serverPort}`,
  SEFER_CONTACT_EMAIL: 'contact@sefer.test',
};

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', prefixColor: 'green' },
    {
      name: 'phone',
      command: `npx expo start --go --port ${bundlerPort}`,
      cwd: 'mobile',
      env: expoEnvironment,
      prefixColor: 'yellow',
    },
    {
      name: 'preview',
      command: `npx expo start --port ${previewPort}`,
      cwd: 'mobile/dev',
      env: expoEnvironment,
      prefixColor: 'blue',
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitForResponse(`http://127.0.0.1:${serverPort}/healthz`);
await waitForResponse(`http://127.0.0.1:${previewPort}/status`);
const phoneUrl = `exp://${lanAddress}:${bundlerPort}`;
const previewQuery = serverPort === DEFAULT_SERVER_PORT ? '' : `/?apiPort=${serverPort}`;
qrcode.generate(phoneUrl, { small: true });
console.log(`Phone:    scan the code with Expo Go, on the same network (${phoneUrl})`);
console.log(`Preview:  http://localhost:${previewPort}${previewQuery}`);
console.log(`Server:   http://localhost:${serverPort}`);
