import { cityTarget } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { countRows, TABLES } from '../../database/copy.js';
import { write } from '../../database/write.js';
import { addDeliveries } from '../../push/deliveries.js';
import { startApi } from '../support/api.js';
import { bus, dumkaToDeoghar, times } from '../support/builders.js';
import { statusCounts } from '../support/client.js';
import { atEnd, postgresDatabase, sqliteFile } from '../support/database.js';
import { tokenOf } from '../support/expoMock.js';
import { runCommand, startServer } from '../support/processes.js';
import { loadFile } from '../support/sheets.js';

/** A way to the test's database that can be cut and mended. */
const startCable = async (t, databaseUrl) => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  const cut = () => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  };
  atEnd(t, cut);
  return {
    url: url.href,
    cut,
    mend: () => once(server.listen(url.port, '127.0.0.1'), 'listening'),
  };
};

test('reads go on while more writes than there are connections wait for a long one', async (t) => {
  const url = await postgresDatabase(t);
  const [api, other] = [await startApi(t, { url }), await startApi(t, { url })];
  const [route] = await api.seed(dumkaToDeoghar());
  let votes;
  const found = await write(other, async () => {
    votes = Promise.all(times(25, () => api.install().vote(route, 1)));
    await sleep(300);
    return api.rider.search('Dumka', 'Deoghar');
  });
  assert.deepEqual([found.status, statusCounts(await votes)], [200, { 200: 25 }]);
});

test('a write that outlasts the wait for its lock gets the others a 503, and fails no check', async (t) => {
  const url = await postgresDatabase(t);
  const other = await startApi(t, { url });
  const [route] = await other.seed(dumkaToDeoghar());
  const impatient = new URL(url);
  impatient.searchParams.set('lock_timeout', 20);
  const { rider, install } = await startServer(t, { DATABASE_URL: impatient.href });
  const replies = await write(other, async () => [
    await rider.get('/health'),
    await install().vote(route, 1),
    await rider.get('/health'),
  ]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 503, 200]
  );
});

test('while the database is away calls get a 503, and afterwards they work', async (t) => {
  const cable = await startCable(t, await postgresDatabase(t));
  const { rider, install, output } = await startServer(t, { DATABASE_URL: cable.url });
  const { route } = await rider.add(dumkaToDeoghar());
  const calls = () =>
    Promise.all([
      rider.get('/health'),
      rider.search('Dumka', 'Deoghar'),
      rider.board('Dumka'),
      install().vote(route, 1),
    ]);

  const votes = times(40, () => install().vote(route, 1));
  await Promise.race(votes);
  cable.cut();
  const { 200: acknowledged, 503: refused = 0 } = statusCounts(await Promise.all(votes));
  assert.equal(acknowledged + refused, 40);
  assert.deepEqual(statusCounts(await calls()), { 503: 4 });

  await cable.mend();
  assert.deepEqual(statusCounts(await calls()), { 200: 4 });
  assert.ok((await rider.open(route)).route.score > acknowledged);
  assert.match(output.stderr, /the database is unavailable/);
});

test('one command copies every row from SQLite, and never into a database in use', async (t) => {
  const file = sqliteFile(t);
  const source = await startApi(t, { url: file });
  const moderator = await source.moderator();
  const longBus = (n) => bus('Dumka 07:00', ...times(99, (i) => `गाँव ${n + i} 08:00`));
  const [route] = await source.seed(...times(60, longBus));
  await source.rider.add(dumkaToDeoghar());
  await source.rider.remove((await source.rider.add(bus('Pakur 07:00', 'Godda 09:00'))).route);
  await source.rider.vote(route, -1);
  await source.rider.report(route, { note: 'Late' });
  const { route: hidden } = await source.rider.add(bus('Dumka 06:00', 'Deoghar 08:00'));
  const [{ report }] = await Promise.all(times(4, () => source.install().report(hidden)));
  await moderator.post(`/moderation/reports/${report.id}/block`);
  const [town, spelling] = ['Jama', 'Jamma'].map((city) =>
    cityTarget({ city, state: 'Jharkhand' })
  );
  await moderator.post('/moderation/spellings/part', { town, spelling });
  await source.rider.post('/push-token', { token: tokenOf('a') });
  await moderator.post('/announcements', { title: 'Strike', body: 'No buses.' });
  await addDeliveries(source.db, source.now);
  await loadFile(t, file, 'a.csv', 'From,To,Time\nGodda,Pakur,07:30', {
    state: 'Jharkhand',
    source: 'godda',
  });

  const url = await postgresDatabase(t);
  const copy = () => runCommand(['copy-to-postgres', url], { DATABASE_URL: file });
  assert.match((await copy()).stdout, /6,007 routeStops[^]*every count agrees/);
  assert.match((await copy()).stderr, /already has data/);

  const target = await startApi(t, { url });
  for (const [table, key] of Object.entries(TABLES)) {
    const rowsIn = ({ db }) =>
      key.reduce((query, name) => query.orderBy(name), db.selectFrom(table).selectAll()).execute();
    assert.ok((await countRows(target.db, table)) > 0, table);
    assert.deepEqual(await rowsIn(target), await rowsIn(source), table);
  }
  assert.equal((await target.rider.add(bus('Dumka 09:00', 'Pakur 11:00'))).status, 201);
  assert.equal((await target.rider.board('Dumka')).routes.length, 62);
});
