// The API and Expo's development server, for a phone on the same network.
// `npm run phone -- demo` serves the sample buses.

import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import { runExpo } from './expo.js';
import { setting } from '../server/commands/settings.js';

const CLI = fileURLToPath(new URL('../server/cli.js', import.meta.url));

const onNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = process.env.HOST || onNetwork?.address;
if (!host) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

const api = spawn(process.execPath, [CLI, process.argv[2] ?? 'serve'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: host },
});
const stopped = new AbortController();
api.on('exit', (code) => {
  process.exitCode = code;
  stopped.abort();
});
process.on('exit', () => api.kill());

await runExpo(
  ['start'],
  { EXPO_PUBLIC_SERVER_URL: `http://${host}:${setting('PORT')}` },
  stopped.signal
);
api.kill();
