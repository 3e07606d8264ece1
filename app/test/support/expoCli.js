import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const APP_FOLDER = join(__dirname, '../..');

// None of the developer's own settings, from the shell or from a .env file.
export const runExpo = (args, settings) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: APP_FOLDER,
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });
