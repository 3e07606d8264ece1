import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { lastChangeNumber } from '../database/write.js';
import { startApi } from './support/api.js';
import { bus } from './support/builders.js';
import { sharedDatabase, sqliteFile } from './support/database.js';
import { loadFile } from './support/sheets.js';

/** `load` takes trips from Dumka, as "Godda,07:00", and gives what the command printed. */
const start = async (t) => {
  const url = await sharedDatabase(t);
  const api = await startApi(t, { url });
  const load = async (source, trips, dryRun) => {
    const content = ['From,To,Time', ...trips.map((trip) => `Dumka,${trip}`)].join('\n');
    const options = { state: 'Jharkhand', source, dryRun };
    return (await loadFile(t, url, 'a.csv', content, options)).stdout.trim();
  };
  const byTime = async () => {
    const { routes } = await api.rider.board('Dumka');
    return Object.fromEntries(routes.map((route) => [route.stops[0].time, route]));
  };
  return { api, url, load, byTime, times: async () => Object.keys(await byTime()).sort() };
};

test("loading a source again replaces it, and keeps votes, hidings and riders' routes", async (t) => {
  const { api, load, byTime, times } = await start(t);
  const first = ['Godda,07:00', 'Godda,08:00', 'Pakud,09:00'];
  await load('Stand', first);
  const before = await byTime();
  await api.rider.vote(before['07:00'], 1);
  await (await api.moderator()).post(`/moderation/routes/${before['08:00'].id}/hide`, {});
  await api.rider.add(bus('Dumka 10:00', 'Godda ?'));

  const totals = await load(' stand', ['Godda,07:00', 'Pakur,09:30']);
  assert.equal(totals, '1 added, 1 already there, 0 refused, 1 removed.');
  assert.deepEqual(await times(), ['07:00', '09:30', '10:00']);
  assert.equal((await api.rider.open(before['07:00'])).route.score, 1);
  assert.deepEqual(
    await api.db.selectFrom('places').select('id').where('name', '=', 'Pakud').execute(),
    []
  );

  assert.equal(await load('stand', first), '1 added, 2 already there, 0 refused, 1 removed.');
  assert.deepEqual(await times(), ['07:00', '09:00', '10:00']);
  assert.equal((await api.rider.search('Dumka', 'Pakud')).routes[0].id, before['09:00'].id);
});

test('nothing is removed while a row is refused, or while another source lists it', async (t) => {
  const { load, times } = await start(t);
  await load(null, ['Godda,07:00', 'Godda,08:00']);
  assert.match(await load('a', ['Godda,07:00', 'Godda,08:00']), /^0 added/);
  await load('b', ['Godda,08:00']);
  await load('a', ['Godda,06:00', 'Godda,soon']);
  assert.deepEqual(await times(), ['06:00', '07:00', '08:00']);
  await load('a', ['Godda,06:00']);
  assert.deepEqual(await times(), ['06:00', '08:00']);
  await load('b', ['Godda,06:00']);
  assert.deepEqual(await times(), ['06:00']);
});

test("a source's line is corrected under its own id, but never a rider's route", async (t) => {
  const { api, url, times } = await start(t);
  const [loaded, riders] = [bus('Dumka 07:00', 'Godda ?'), bus('Dumka 08:00', 'Godda ?')];
  await api.rider.add(riders);
  const lines = [loaded, riders, loaded].map((body) => JSON.stringify(body)).join('\n');
  const load = (content) => loadFile(t, url, 'a.jsonl', content, { source: 'a' });
  await load(lines);
  await api.rider.vote(loaded, 1);

  assert.match(
    (await load(lines.replaceAll(':00', ':15'))).stdout,
    /^0 added, 1 changed, 2 already/
  );
  const { route } = await api.rider.open(loaded);
  assert.deepEqual([await times(), route.score, route.revision], [['07:15', '08:00'], 0, 2]);
  assert.equal((await load('')).code, 1);
  assert.deepEqual(await times(), ['07:15', '08:00']);
  await load(JSON.stringify(bus('Dumka 09:00', 'Godda ?')));
  assert.deepEqual(await times(), ['08:00', '09:00']);
});

test('a dry run says what a load then does, names new towns, and writes nothing', async (t) => {
  const { api, load } = await start(t);
  await load('a', ['Nonihat,07:00', 'Nonihat,08:00']);
  const writes = await lastChangeNumber(api.db);
  const trips = ['Nonihat,07:00', 'Noneehat,09:00', 'Godda,10:00', 'Godda,10:00'];
  const lines = (await load('a', trips, true)).split('\n');
  assert.deepEqual(lines.slice(0, -2), [
    'New town: Noneehat, Jharkhand, which sounds like Nonihat.',
    'New town: Godda, Jharkhand.',
  ]);
  assert.equal(await lastChangeNumber(api.db), writes);
  assert.equal(lines.at(-1), '2 added, 2 already there, 0 refused, 1 removed.');
  assert.equal(await load('a', trips), lines.at(-1));

  const url = sqliteFile(t);
  const line = JSON.stringify(bus('Dumka 07:00', 'Godda ?'));
  const { code } = await loadFile(t, url, 'a.jsonl', line, { dryRun: true });
  assert.deepEqual([code, existsSync(url)], [0, false]);
});
