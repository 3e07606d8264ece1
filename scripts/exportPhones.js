// Compiles the Android and iOS bundles, which catches imports that only the web accepts.

import { runExpo } from './expo.js';

// Hermes's compiler ships for x64 only on Linux.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';

await runExpo(
  [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--output-dir',
    '.expo/phones',
    ...(lacksCompiler ? ['--no-bytecode'] : []),
  ],
  { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://buses.example.org' }
);
