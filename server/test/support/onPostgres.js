// Runs test files on PostgreSQL: at TEST_DATABASE_URL, or else in a cluster that is thrown away.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startCluster } from './postgresCluster.js';

const url =
  process.env.TEST_DATABASE_URL ??
  (await startCluster({ fsync: false }).catch(({ message }) => {
    console.error(`Can't start PostgreSQL. Install it, or set TEST_DATABASE_URL. (${message})`);
    process.exit(1);
  }));

const tests = spawn(
  process.execPath,
  ['--test', '--test-reporter=spec', ...process.argv.slice(2)],
  {
    env: { ...process.env, TEST_DATABASE_URL: url },
    stdio: 'inherit',
  }
);
process.exitCode = (await once(tests, 'close'))[0] ?? 1;
