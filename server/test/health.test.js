import Database from 'better-sqlite3';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { closeSync, openSync, writeSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, times } from './support/builders.js';
import { atEnd, POSTGRES_URL, sharedDatabase, sqliteFile } from './support/database.js';
import { startServer, until } from './support/processes.js';
import { openDatabase } from '../database/open.js';
import { lastChangeNumber } from '../database/write.js';
import { seedRoutes } from '../timetable/seed.js';

const onWriter = (db, query) => db.transaction().execute((writer) => query.execute(writer));

const statusOf = async (reply) => (await reply).status;

test("while another process holds SQLite's write lock, reads go on and writes wait", async (t) => {
  const url = sqliteFile(t);
  const api = await startApi(t, { url });
  await api.seed(dumkaToDeoghar());
  const other = new Database(url).exec('begin immediate');
  atEnd(t, () => other.close());

  const writes = [
    ...times(3, (n) => api.install().add(bus(`Dumka 1${n}:00`, 'Deoghar 15:00'))),
    api.rider.post('/push-token', { token: 'ExponentPushToken[a]' }),
  ].map(statusOf);
  await sleep(100);
  assert.equal((await api.rider.search('Dumka', 'Deoghar')).routes.length, 1);
  other.exec('commit');
  assert.deepEqual(await Promise.all(writes), [201, 201, 201, 200]);
});

test('a check of health changes nothing that an app could notice', async (t) => {
  const { db, rider } = await startApi(t);
  const before = await lastChangeNumber(db);
  assert.deepEqual(
    [await statusOf(rider.get('/health')), await lastChangeNumber(db)],
    [200, before]
  );
});

test('a read-only database fails its check and its writes, and still answers searches', async (t) => {
  const url = await sharedDatabase(t);
  await (await startApi(t, { url })).seed(dumkaToDeoghar());
  const options = POSTGRES_URL ? '?options=-c%20default_transaction_read_only%3Don' : '';
  const { db, rider, logged } = await startApi(t, { url: url + options });
  if (!POSTGRES_URL) await onWriter(db, sql`pragma query_only = on`);

  const calls = [
    rider.get('/health'),
    rider.add(bus('Dumka 10:00', 'Godda 12:00')),
    rider.search('Dumka', 'Deoghar'),
  ];
  assert.deepEqual(await Promise.all(calls.map(statusOf)), [503, 503, 200]);
  assert.match(logged.join('\n'), /The database is not working: .*read-?only/);
});

test('a database too full for a route fails its check, though a small write fits', async (t) => {
  const { db, rider } = await startApi(t, { url: sqliteFile(t) });
  await onWriter(db, sql`pragma max_page_count = 1`);
  const longBus = bus(...times(100, (n) => `Village ${n} 08:00`));
  assert.equal(await statusOf(rider.add(longBus)), 503);
  assert.equal(await statusOf(rider.get('/health')), 503);
});

test('damage anywhere in the file is logged at start-up, and fails the check', async (t) => {
  const DATABASE_URL = sqliteFile(t);
  const db = await openDatabase(DATABASE_URL);
  await seedRoutes({ db, clock: Date.now }, [{ body: dumkaToDeoghar() }]);
  const { rows } = await sql`select pgoffset from dbstat where name = 'routes'`.execute(db);
  await db.destroy();
  const file = openSync(DATABASE_URL, 'r+');
  writeSync(file, 'x'.repeat(100), rows[0].pgoffset);
  closeSync(file);

  const { rider, output } = await startServer(t, { DATABASE_URL });
  await until(() => output.stderr.includes('\n'));
  assert.match(output.stderr, /^\S+ The database is not working: .*malformed\.\n$/);
  assert.equal(await statusOf(rider.get('/health')), 503);
  assert.equal(await statusOf(rider.search('Dumka', 'Deoghar')), 503);
});

test("an address's minute ends on time when the clock is put back", async (t) => {
  const { rider } = await startApi(t, { requestsPerMinute: 1 });
  await rider.get('/config');
  const lastYear = Date.now() - 365 * 86_400_000;
  t.mock.method(Date, 'now', () => lastYear);
  const { status, headers } = await rider.get('/config');
  assert.deepEqual([status, headers['retry-after'] <= 60], [429, true]);

  const inAMinute = performance.now() + 60_000;
  t.mock.method(performance, 'now', () => inAMinute);
  assert.equal(await statusOf(rider.get('/config')), 200);
});
