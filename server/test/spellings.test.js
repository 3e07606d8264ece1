import { groupBy, townSound } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, idsOf, times } from './support/builders.js';
import { readGazetteer } from '../suggestions/gazetteer.js';

const ALL = { spellings: true };

const city = (name) => ({ kind: 'city', name, city: name, state: 'Jharkhand' });

const start = async (t, ...towns) => {
  const api = await startApi(t);
  const routes = await api.seed(
    ...towns.map((town, index) => bus(`Dumka 0${index}:00`, `${town} 12:00`))
  );
  const count = async (to, query) =>
    (await api.rider.search('Dumka', to, { ...ALL, ...query })).routes.length;
  return { ...api, routes, count };
};

test("a town's spellings give one list, under the busiest, and a plain call the exact name's", async (t) => {
  const { rider, routes } = await start(t, 'Hansdeeha', 'Hansdiha', 'Hansdiha', 'हंसडीहा');
  for (const name of ['Hansdeeha', 'हंसडीहा', 'Hansadiha']) {
    const { to, routes: found, twins } = await rider.search('Dumka', name, ALL);
    assert.deepEqual(
      [to.spellings, idsOf(found), twins],
      [['Hansdiha', 'Hansdeeha', 'हंसडीहा'], idsOf(routes), undefined]
    );
  }
  const plain = await rider.search('Dumka', 'Hansdeeha');
  assert.deepEqual([plain.to, idsOf(plain.routes)], [city('Hansdeeha'), [routes[0].id]]);
  assert.deepEqual(
    plain.twins.map(({ to }) => to.name),
    ['Hansdiha', 'हंसडीहा']
  );

  const { suggestions } = await rider.get('/places', { q: 'Hansdeeha' });
  assert.deepEqual(
    suggestions.filter(({ buses }) => buses > 0).map(({ name, buses }) => [name, buses]),
    [['Hansdiha', 4]]
  );
});

test('a board, a picked stop and a change of bus take in every spelling, and each bus once', async (t) => {
  const { rider, seed } = await startApi(t);
  const { places } = await rider.add(bus('Bus Stand, Doomka 07:00', 'Godda 09:00'));
  await seed(
    bus('Bus Stand, Dumka 08:00', 'Doomka 08:10', 'Godda 10:00'),
    bus('Dumka 09:00', 'Godda 11:00'),
    bus('Deoghar 05:00', 'Dumka 06:00'),
    bus('Doomka 06:40', 'Pakur 09:00')
  );
  assert.equal((await rider.board('Doomka', ALL)).routes.length, 4);
  assert.equal((await rider.get('/cities')).suggestions[0].buses, 4);
  const fromStand = await rider.search(places[0].id, 'Godda', ALL);
  assert.deepEqual(
    [fromStand.from.city, fromStand.routes.length, fromStand.moreFromOtherStops],
    ['Dumka', 2, 1]
  );
  assert.equal(
    (await rider.get('/journeys', { from: 'Deoghar', to: 'Pakur', ...ALL })).routes.length,
    2
  );
});

test('names stay apart if no third town links them, if they sound different, or if both are known towns', async (t) => {
  const { seed, count } = await start(
    t,
    'Kaloor',
    'Rampur',
    'Rampura',
    'Chandur, Chandur, Maharashtra'
  );
  await seed(bus('Godda 07:00', 'Kalloor 08:00'));
  assert.deepEqual(
    [await count('Kaloor'), await count('Kalloor'), await count('Rampur')],
    [1, 0, 1]
  );

  const alike = [...groupBy(readGazetteer(), (town) => townSound(town) + town.state).values()].find(
    ({ length }) => length === 2
  );
  await seed(
    ...alike.map((town) => bus('Dumka 07:00', `${town.city}, ${town.city}, ${town.state} 23:00`))
  );
  assert.equal(await count(alike[0].city), 1);
});

test('a typed name with no buses means the one town that sounds so, and a picked one does not', async (t) => {
  const { seed, count } = await start(t, 'Kaloor');
  assert.deepEqual([await count('Kalur'), await count('Kalur', { toKind: 'city' })], [1, 0]);
  await seed(bus('Godda 07:00', 'Kalloor 08:00'));
  assert.equal(await count('Kalur'), 0);
});

test('spellings join and part as the buses that link them come and go, and saved lists are told', async (t) => {
  const { rider, seed } = await startApi(t);
  await seed(bus('Dumka 07:00', 'Kaloor 08:00'), bus('Godda 07:00', 'Kalloor 08:00'));
  let { version } = await rider.board('Godda', ALL);
  const spellingsSent = async () => {
    const changes = await rider.board('Godda', { ...ALL, since: version });
    assert.equal(changes.since, version);
    version = changes.version;
    return changes.places[1].spellings;
  };
  const link = bus('Dumka 09:00', 'Kalloor 10:00');
  await rider.add(link);
  assert.deepEqual(await spellingsSent(), ['Kalloor', 'Kaloor']);
  await rider.remove(link);
  assert.equal(await spellingsSent(), undefined);
});

test('a moderator sees the pairs, busiest first, and parts one for good', async (t) => {
  const api = await start(t, 'Nonihat', 'Noneehat', 'Kaloor', 'Kaloor', 'Kalloor');
  const moderator = await api.moderator();
  const pairs = async () => (await moderator.get('/moderation/spellings')).pairs;
  const [busiest, other] = await pairs();
  assert.deepEqual(
    [busiest, other].map(({ town, spelling }) => [town.name, spelling.name]),
    [
      ['Kaloor', 'Kalloor'],
      ['Nonihat', 'Noneehat'],
    ]
  );

  const part = async () => (await moderator.post('/moderation/spellings/part', busiest)).changed;
  assert.deepEqual([await part(), await part()], [true, false]);
  await api.seed(bus('Dumka 09:00', 'Kalur 10:00'));
  assert.deepEqual([await api.count('Kaloor'), await api.count('Kalloor')], [3, 1]);
});

test('only so many names of one sound are compared', async (t) => {
  const { seed, rider } = await startApi(t);
  await seed(...times(30, (n) => bus('Dumka 07:00', `Ka${'l'.repeat(n + 1)}oor 08:00`)));
  assert.equal((await rider.search('Dumka', 'Kaloor', ALL)).to.spellings.length, 12);
});
