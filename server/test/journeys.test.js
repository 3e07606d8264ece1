import {
  findConnections,
  journeyEnds,
  journeysFor,
  meaningsOf,
  toTime,
} from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, idsOf, times } from './support/builders.js';
import {
  everyJourney,
  journeyText,
  randomMeetingBus,
} from '../../rules/test/support/everyJourney.js';
import { randomMinute } from '../../rules/test/support/timetable.js';

const journeysOf = (rider, from, to, query, headers) =>
  rider.get('/journeys', { from, to, ...query }, headers);

test('the routes that the server lists give every journey that all its routes would', async (t) => {
  const towns = ['Dumka', 'Godda', 'Pakur', 'Jama', 'Deoghar'];
  const names = [...towns, 'Tin Bazar', 'Hat Para'];
  let found = 0;
  for (const seed of [1, 2, 3, 4]) {
    const api = await startApi(t);
    const buses = fc.sample(randomMeetingBus, { seed, numRuns: 15 * seed, unbiased: true });
    await api.seed(...buses.map((each, n) => (n % 9 === 0 ? { ...each, status: 'hidden' } : each)));
    const boards = await Promise.all(towns.map((town) => api.rider.board(town)));
    const byId = (field) => new Map(boards.flatMap((b) => b[field]).map((each) => [each.id, each]));
    const [allRoutes, placesById] = [[...byId('routes').values()], byId('places')];

    for (const pair of names.flatMap((from) => names.map((to) => [from, to]))) {
      const [from, to] = pair.map(
        (name) => meaningsOf(name, undefined, [...placesById.values()])[0]
      );
      if (!from || !to) continue;
      const { routes, places } = await journeysOf(api.rider, ...pair);
      const connections = findConnections(routes, journeyEnds(from, to, places));
      for (const start of fc.sample(randomMinute, { seed: found, numRuns: 3, unbiased: true })) {
        const { journeys } = journeysFor(connections, { now: start }, { needsChange: true });
        assert.deepEqual(
          journeys.map(journeyText).sort(),
          everyJourney(allRoutes, placesById, from, to, start)
        );
        found += journeys.length;
      }
    }
  }
  assert.ok(found > 300, `Only ${found} journeys were compared.`);
});

test('the list has only the buses that matter, and changes only with them', async (t) => {
  const { seed, rider } = await startApi(t);
  const [beaten, first, second] = await seed(
    bus('Deoghar 07:45', 'Dumka 09:45'),
    bus('Deoghar 08:00', 'Dumka 10:00'),
    bus('Dumka 10:30', 'Pakur 12:30'),
    bus('Deoghar 09:00', 'Godda 11:00')
  );
  const { routes, from, version, headers } = await journeysOf(rider, 'Deoghar', 'Pakur');
  assert.deepEqual([idsOf(routes), from.name], [[first.id, second.id], 'Deoghar']);
  const check = () =>
    journeysOf(rider, 'Deoghar', 'Pakur', { since: version }, { 'if-none-match': headers.etag });

  await rider.vote(beaten, 1);
  assert.equal((await check()).status, 304);
  await rider.vote(second, 1);
  const voted = await check();
  assert.deepEqual([voted.since, voted.routes[1].score], [undefined, 1]);
  const [onward] = await seed(bus('Godda 11:20', 'Pakur 12:20'));
  assert.ok(idsOf((await check()).routes).includes(onward.id));
  assert.deepEqual((await journeysOf(rider, 'Deoghar', 'Nowhere')).routes, []);
});

test('journeys are found among more buses than are read at once, and come in pages', async (t) => {
  const { seed, rider } = await startApi(t);
  const villages = times(30, (index) => `Village ${index} 23:59`);
  await seed(
    ...times(600, (n) => bus(`Deoghar ${toTime(n)}`, `Dumka ${toTime(n + 60)}`, ...villages)),
    ...times(60, (n) => bus(`Dumka ${toTime(n * 10 + 70)}`, `Pakur ${toTime(n * 10 + 130)}`))
  );
  const pages = [await journeysOf(rider, 'Deoghar', 'Pakur', { startAt: '00:00' })];
  while (pages.at(-1).next) {
    pages.push(await journeysOf(rider, 'Deoghar', 'Pakur', { cursor: pages.at(-1).next }));
  }
  const leaving = pages.flatMap(({ routes }) => routes).filter(({ stops }) => stops.length > 2);
  assert.deepEqual(
    [pages.length, leaving.map(({ stops }) => stops[0].time)],
    [2, times(60, (n) => toTime(n * 10))]
  );
});
