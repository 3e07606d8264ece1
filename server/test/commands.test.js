import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync, watch, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { dumkaToDeoghar, idsOf, times } from './support/builders.js';
import { scratchFolder, sharedDatabase, sqliteFile } from './support/database.js';
import { runCommand, startCommand, startServer, until } from './support/processes.js';
import { TABLES } from '../database/copy.js';

test('moderators and versions change while the server runs', async (t) => {
  const url = await sharedDatabase(t);
  const { rider } = await startApi(t, { url });
  const admin = (...args) => runCommand(args, { DATABASE_URL: url });
  const config = async () => {
    const { minVersion, latestVersion, isModerator, isDemo } = await rider.get('/config');
    return [minVersion, latestVersion, isModerator, isDemo];
  };
  assert.deepEqual(await config(), ['1.0.0', '1.0.0', false, false]);

  await admin('moderator', 'add', ` ${rider.id.toUpperCase()} `);
  await admin('versions', '--min', '1.9.0', '--latest', '1.10.0');
  assert.deepEqual(await config(), ['1.9.0', '1.10.0', true, false]);
  assert.equal((await admin('moderator', 'list')).stdout, `${rider.id}\n`);

  await admin('moderator', 'remove', rider.id);
  assert.match((await admin('versions', '--min', '2.0.0')).stderr, /above the latest/);
  assert.deepEqual(await config(), ['1.9.0', '1.10.0', false, false]);
});

test('servers that start together on a new database make its tables once', async (t) => {
  const DATABASE_URL = await sharedDatabase(t);
  const servers = await Promise.all(times(3, () => startServer(t, { DATABASE_URL })));
  const results = await Promise.all(servers.map(({ stop }) => stop()));
  results.forEach(({ code, stderr }) => assert.deepEqual([code, stderr], [0, '']));
});

test('a command that finds no database says where it looked, and makes none', async (t) => {
  const folder = scratchFolder(t);
  const empty = join(folder, 'empty.sqlite');
  writeFileSync(empty, '');
  const commands = [['moderator', 'add', randomUUID()], ['versions'], ['backup', `${folder}/b`]];
  for (const DATABASE_URL of [empty, join(folder, 'typo/a.sqlite'), await sharedDatabase(t)]) {
    const results = await Promise.all(commands.map((args) => runCommand(args, { DATABASE_URL })));
    for (const { code, stderr } of results) {
      assert.equal(code, 1);
      assert.match(stderr, /^There is no database (at \/\S+\.sqlite|of buses in PostgreSQL)\. /);
    }
  }
  assert.deepEqual([readdirSync(folder), statSync(empty).size], [['empty.sqlite'], 0]);
});

test('the demo has sample buses, and leaves the real database alone', async (t) => {
  const DATABASE_URL = sqliteFile(t);
  const { rider, stop } = await startServer(t, { DATABASE_URL }, { command: 'demo' });
  assert.equal((await rider.get('/config')).isDemo, true);
  assert.ok((await rider.search('Dumka', 'Deoghar')).routes.length > 0);
  assert.deepEqual([(await stop('SIGINT')).code, existsSync(DATABASE_URL)], [0, false]);
});

test('a mistake gets one clear line and a failing exit code', async (t) => {
  const folder = scratchFolder(t);
  const DATABASE_URL = join(folder, 'timetable.sqlite');
  const { app } = await startApi(t);
  await app.listen({ host: '127.0.0.1', port: 0 });
  const notADatabase = join(folder, 'notes.txt');
  writeFileSync(notADatabase, 'Remember the milk. '.repeat(20));

  const mistakes = [
    [['serve'], { PORT: 'eighty' }, /^PORT must be a number/],
    [['serve'], { PORT: app.server.address().port }, /^Port \d+ is in use/],
    [['serve'], { TRUST_PROXY: 'yes please' }, /^TRUST_PROXY must be/],
    [['versions'], { DATABASE_URL: 'mysql://localhost/buses' }, /^DATABASE_URL must be/],
    [['versions'], { DATABASE_URL: notADatabase }, /^Can't open the database .*notes.txt/],
    [['versions', '--min', '2'], {}, /^--min must be three numbers/],
    [['load', join(folder, 'missing.jsonl')], {}, /missing.jsonl: no such file/],
    [['moderator', 'add', 'me'], {}, /not an install ID/],
  ];
  await Promise.all(
    mistakes.map(async ([args, settings, words]) => {
      const { code, stderr } = await runCommand(args, { DATABASE_URL, ...settings });
      assert.match(stderr, words);
      assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1]);
    })
  );
});

test('SIGTERM lets a write that is under way finish, and nothing is logged about it', async (t) => {
  const { address, rider, stop } = await startServer(t, { DATABASE_URL: await sharedDatabase(t) });
  await rider.search('Dumka', 'Deoghar');
  const headers = { 'x-install-id': rider.id, expect: '100-continue' };
  const upload = request(`${address}/routes`, { method: 'POST', headers, agent: false });
  await once(upload, 'continue');

  const stopped = stop('SIGTERM');
  const isClosed = () => rider.get('/health').then(() => false, Boolean);
  await until(isClosed);
  const [reply] = await once(upload.end(JSON.stringify(dumkaToDeoghar())), 'response');
  assert.equal(reply.resume().statusCode, 201);
  const { code, stdout, stderr } = await stopped;
  assert.deepEqual([code, stderr], [0, '']);
  assert.doesNotMatch(stdout, new RegExp(`Dumka|${rider.id}`));
});

test('a backup taken during writes can be served, and is never overwritten', async (t) => {
  const url = await sharedDatabase(t);
  const api = await startApi(t, { url });
  const { route } = await api.rider.add(dumkaToDeoghar());
  const folder = scratchFolder(t);
  const file = join(folder, "Monday's backup.sqlite");

  let result;
  runCommand(['backup', file], { DATABASE_URL: url }).then((ended) => (result = ended));
  await until(async () => (await api.install().vote(route, 1)) && result);
  assert.match(result.stdout, /^Backed up 1 route/);
  assert.deepEqual([readdirSync(folder).length, statSync(file).mode & 0o077], [1, 0]);
  assert.match((await runCommand(['backup', file], { DATABASE_URL: url })).stderr, /exists/);

  const restored = await startApi(t, { url: file });
  const { routes } = await restored.install(api.rider.id).get('/me/contributions');
  assert.deepEqual(idsOf(routes), [route.id]);
  const votes = await restored.db.selectFrom('votes').selectAll().execute();
  assert.ok(votes.length > 0 && votes.length === routes[0].score);
  assert.equal((await restored.rider.add(dumkaToDeoghar())).status, 201);
});

test('a backup that is stopped leaves no part of itself, or the next one removes it', async (t) => {
  const DATABASE_URL = await sharedDatabase(t);
  await (await startApi(t, { url: DATABASE_URL })).seed(dumkaToDeoghar());
  const folder = scratchFolder(t);
  const stopMidway = async (signal) => {
    const watcher = watch(folder);
    const { child, ended } = startCommand(['backup', join(folder, signal)], { DATABASE_URL });
    await once(watcher, 'change');
    child.kill(signal);
    watcher.close();
    await ended;
  };
  // A backup that was quicker than its signal is whole, and has its name.
  const leftovers = () => readdirSync(folder).filter((name) => !name.startsWith('SIG'));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    await stopMidway(signal);
    assert.deepEqual(leftovers(), []);
  }
  await stopMidway('SIGKILL');
  await runCommand(['backup', join(folder, 'next')], { DATABASE_URL });
  assert.deepEqual(leftovers(), ['next']);
});

test('a copy of the database leaves out no table', async (t) => {
  const tables = await (await startApi(t)).db.introspection.getTables();
  assert.deepEqual(tables.map(({ name }) => name).sort(), Object.keys(TABLES).sort());
});
