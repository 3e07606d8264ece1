import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('../app/', import.meta.url));

const EXPO_CLI = createRequire(APP_FOLDER).resolve('expo/bin/cli');

/** Runs Expo's command line in the app's folder, without calling Expo's servers. */
export const runExpo = async (args, env, signal) => {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  signal?.addEventListener('abort', () => expo.kill());
  const [code] = await once(expo, 'exit');
  if (code) process.exit(code);
};
