import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus } from './support/builders.js';
import { scratchFolder, sharedDatabase } from './support/database.js';
import { runCommand } from './support/processes.js';

const nightBus = () => bus('Ranchi 22:00', 'Kuru ?', 'Latehar 00:30+1', 'Garhwa ?');

const NIGHT_TIMES = [
  { time: '22:00', dayOffset: 0 },
  { time: '22:00', dayOffset: 0, isUntimed: true },
  { time: '00:30', dayOffset: 1 },
  { time: '00:30', dayOffset: 1, isUntimed: true },
];

const timesOf = ({ stops }) => stops.map(({ placeId, ...timing }) => timing);

test('every reply gives an untimed stop its mark, and a time that an older app can read', async (t) => {
  const { rider, install } = await startApi(t);
  const { route } = await rider.add(nightBus());
  const copies = [
    route,
    (await install().vote(route, 1)).route,
    ...(await rider.search('Kuru', 'Garhwa')).routes,
    ...(await rider.board('Kuru')).routes,
    ...(await rider.get('/me/contributions')).routes,
  ];
  assert.deepEqual(copies.map(timesOf), Array(5).fill(NIGHT_TIMES));
});

test('a reply sent back changes nothing, and giving a stop its time is an edit', async (t) => {
  const { rider } = await startApi(t);
  const { route } = await rider.add(nightBus());
  assert.equal((await rider.edit(route)).route.revision, 1);

  const stops = route.stops.with(1, { ...route.stops[1], isUntimed: false });
  const edited = (await rider.edit({ ...route, stops })).route;
  assert.deepEqual([edited.revision, timesOf(edited)[1]], [2, { time: '22:00', dayOffset: 0 }]);
});

test('a route needs a time at its first stop', async (t) => {
  const { rider } = await startApi(t);
  const { status, error } = await rider.add(bus('Ranchi ?', 'Kuru 08:00'));
  assert.deepEqual(
    [status, error.field, error.problem],
    [400, 'stops.0.time', 'stop.firstUntimed']
  );
});

test('load takes untimed stops, and tells them from timed ones with the same time', async (t) => {
  const url = await sharedDatabase(t);
  const { rider } = await startApi(t, { url });
  const file = join(scratchFolder(t), 'buses.jsonl');
  const buses = [nightBus(), bus('Ara 07:00', 'Gaya ?'), bus('Ara 07:00', 'Gaya 07:00')];
  writeFileSync(file, buses.map(({ id, ...body }) => JSON.stringify(body)).join('\n'));
  const { stdout } = await runCommand(['load', file], { DATABASE_URL: url });
  assert.equal(stdout, '3 added, 0 already there, 0 refused.\n');
  assert.deepEqual((await rider.search('Ranchi', 'Garhwa')).routes.map(timesOf), [NIGHT_TIMES]);
});
