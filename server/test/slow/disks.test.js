// Each command runs in a mount namespace of its own, where a disk can be read-only or tiny.

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { bus, times } from '../support/builders.js';
import { statusCounts } from '../support/client.js';
import { scratchFolder, sqliteFile } from '../support/database.js';
import { runCommand, startServer, until } from '../support/processes.js';

const UNSHARE = ['unshare', '--map-root-user', '--mount'];

const skip =
  spawnSync(UNSHARE[0], [...UNSHARE.slice(1), 'true']).status !== 0 &&
  'This system allows no mount namespace.';

const after = (...steps) => [...UNSHARE, 'sh', '-ec', `${steps.join('\n')}\nexec "$@"`, 'sh'];

const bind = (folder) => `mount --rbind ${folder} ${folder}`;

const readOnly = (folder) => `${bind(folder)}; mount -o remount,bind,ro ${folder}`;

const longBus = (n) => bus(...times(100, (stop) => `Village ${n} number ${stop} 08:00`));

test('long routes are added with every temporary folder read-only', { skip }, async (t) => {
  const DATABASE_URL = sqliteFile(t);
  const wrapper = after(
    bind(dirname(DATABASE_URL)),
    readOnly('/tmp'),
    readOnly('/var/tmp'),
    'cd /tmp'
  );
  const { install } = await startServer(t, { DATABASE_URL }, { wrapper });
  const replies = await Promise.all(times(40, (n) => install().add(longBus(n))));
  assert.deepEqual(statusCounts(replies), { 201: 40 });
});

test('a read-only file is logged at start-up, and fails the check', { skip }, async (t) => {
  const DATABASE_URL = sqliteFile(t);
  await (await startServer(t, { DATABASE_URL })).stop();
  const wrapper = after(readOnly(DATABASE_URL));
  const { rider, output } = await startServer(t, { DATABASE_URL }, { wrapper });
  await until(() => output.stderr.includes('\n'));
  assert.match(output.stderr, /The database is not working: .*readonly/);
  assert.equal((await rider.get('/health')).status, 503);
});

test('a load that fills the disk gives its totals and the cause', { skip }, async (t) => {
  const file = join(scratchFolder(t), 'buses.jsonl');
  writeFileSync(file, times(1000, (n) => JSON.stringify(longBus(n))).join('\n'));
  const DATABASE_URL = sqliteFile(t);
  const wrapper = after(`mount -t tmpfs -o size=6m tmpfs ${dirname(DATABASE_URL)}`);
  const { code, stdout, stderr } = await runCommand(['load', file], { DATABASE_URL }, { wrapper });
  assert.equal(code, 1);
  assert.match(stdout, /^[1-9]\d* added, 0 already there, 0 refused\.$/m);
  assert.match(stderr, /\nStopped early: database or disk is full\. [^\n]+\n$/);
});
