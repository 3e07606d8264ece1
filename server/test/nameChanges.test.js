import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, idsOf } from './support/builders.js';

const city = (name, state = 'Jharkhand') => ({ kind: 'city', name, city: name, state });
const stop = (name, inCity) => ({ ...city(inCity), kind: 'stop', name });

const namesIn = ({ places }) => places.map(({ name, city }) => `${name}, ${city}`);
const sortedIds = (routes) => idsOf(routes).sort();

const start = async (t, ...routes) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  return {
    api,
    rider: api.rider,
    routes: await api.seed(...routes),
    preview: (from, to) => moderator.post('/moderation/names/preview', { from, to }),
    change: (from, to, isMerge) => moderator.post('/moderation/names', { from, to, isMerge }),
    suggested: async (q) =>
      (await api.rider.get('/places', { q })).suggestions
        .filter(({ buses }) => buses > 0)
        .map(({ name, buses }) => `${name} ${buses}`),
  };
};

test('only a moderator changes names, and only those that exist', async (t) => {
  const { rider, change } = await start(t, bus('Doomka 07:00', 'Godda 09:00'));
  for (const path of ['/moderation/names', '/moderation/names/preview']) {
    assert.equal((await rider.post(path, { from: city('Doomka'), to: city('Dumka') })).status, 403);
  }
  assert.equal((await change(city('Dumka'), city('Doomka'))).status, 404);
  assert.equal((await change(stop('Tower', 'Doomka'), stop('Chowk', 'Doomka'))).status, 404);
  assert.equal((await change(city('Doomka'), city('D'))).status, 400);
});

test("a renamed city takes its stops along, and its old name and its stops' ids still lead there", async (t) => {
  const { rider, routes, change, suggested } = await start(t, {
    body: bus('Doomka 07:00', 'Tower, Doomka 07:10', 'Godda 09:00'),
    upVotes: 3,
  });
  const before = await rider.open(routes[0]);
  await suggested('Doomka');
  const done = await change(city('Doomka'), city('Santhal Nagar'));
  assert.deepEqual([done.isMerge, done.buses], [false, 1]);

  const after = await rider.open(routes[0]);
  assert.deepEqual(namesIn(after).slice(0, 2), [
    'Santhal Nagar, Santhal Nagar',
    'Tower, Santhal Nagar',
  ]);
  assert.deepEqual({ ...after.route, stops: null }, { ...before.route, stops: null });
  assert.equal((await suggested('Doomka'))[0], 'Santhal Nagar 1');
  assert.deepEqual(after.places[1].movedFrom, [{ id: before.places[1].id }]);
  assert.deepEqual(after.places[1].cityMovedFrom, [{ city: 'Doomka', state: 'Jharkhand' }]);
  assert.equal((await suggested('Santhal'))[0], 'Santhal Nagar 1');

  const picked = { fromState: 'Jharkhand', fromKind: 'city' };
  for (const [from, query] of [['doomka'], ['Doomka', picked], [before.places[1].id], ['Tower']]) {
    const list = await rider.search(from, 'Godda', query);
    assert.deepEqual([list.from.city, idsOf(list.routes)], ['Santhal Nagar', idsOf(routes)], from);
  }
  assert.equal((await rider.board('Doomka')).from.name, 'Santhal Nagar');
});

test('a write that names the old places lands on the new ones', async (t) => {
  const { rider, change } = await start(t);
  const route = bus('Doomka 07:00', 'Godda 09:00');
  const { places } = await rider.add(route);
  await change(city('Doomka'), city('Dumka'));

  assert.equal((await rider.edit(route)).route.revision, 1);
  const byName = await rider.add(bus('Doomka 08:00', 'Tower, Doomka 08:10'));
  assert.deepEqual(namesIn(byName), ['Dumka, Dumka', 'Tower, Dumka']);
  const stops = places.map(({ id }) => ({ placeId: id, time: '10:00' }));
  assert.equal(namesIn(await rider.add({ daysOfService: 1, stops }))[0], 'Dumka, Dumka');
  const twice = await rider.add(bus('Doomka 08:00', 'Dumka 08:10'));
  assert.equal(twice.error.problem, 'stop.repeated');
});

test('a merge says how many buses it moves, and happens only when it is asked for', async (t) => {
  const { rider, routes, preview, change, suggested } = await start(
    t,
    bus('Dumka 07:00', 'Godda 09:00'),
    bus('Doomka 08:00', 'Tower, Doomka 08:10', 'Godda 10:00'),
    bus('Tower, Doomka 09:00', 'Tower, Deoghar 11:00'),
    { body: bus('Doomka 10:00', 'Godda 12:00'), status: 'hidden' }
  );
  const plan = await preview(city('doomka'), city('DUMKA'));
  assert.deepEqual([plan.isMerge, plan.buses, plan.to.name], [true, 2, 'Dumka']);
  assert.equal((await change(plan.from, plan.to)).error.code, 'is_merge');
  assert.equal((await rider.board('Dumka')).routes.length, 1);

  for (const attempt of ['first', 'repeat']) {
    assert.equal((await change(plan.from, plan.to, true)).status, 200, attempt);
    assert.deepEqual(
      sortedIds((await rider.board('Doomka')).routes),
      sortedIds(routes.slice(0, 3))
    );
    assert.deepEqual(await suggested('Dumka'), ['Dumka 3', 'Dumka 2', 'Tower 2']);
  }
});

test('saved lists are sent the merged places and the buses that they gain', async (t) => {
  const { rider, routes, change } = await start(
    t,
    bus('Godda 07:00', 'Dumka 09:00'),
    bus('Godda 08:00', 'Doomka 10:00')
  );
  const board = await rider.board('Godda');
  await change(city('Doomka'), city('Dumka'), true);
  const changes = await rider.board('Godda', { since: board.version });
  assert.deepEqual([changes.since, idsOf(changes.routes)], [board.version, idsOf(routes)]);
  assert.deepEqual(namesIn(changes), ['Godda, Godda', 'Dumka, Dumka']);
  const search = await rider.search('Godda', 'Dumka');
  assert.deepEqual([idsOf(search.routes), search.twins], [idsOf(routes), undefined]);
});

test('a merge that would put a stop twice on a route is refused, and names the route', async (t) => {
  const { rider, routes, preview, change } = await start(
    t,
    bus('Doomka 07:00', 'Dumka 07:10'),
    bus('Doomka 08:00', 'Godda 10:00')
  );
  assert.deepEqual((await preview(city('Doomka'), city('Dumka'))).repeatedOn, [routes[0].id]);
  const refused = await change(city('Doomka'), city('Dumka'), true);
  assert.deepEqual([refused.status, refused.error.code], [409, 'repeated_stop']);
  assert.equal((await rider.board('Doomka')).from.name, 'Doomka');
});

test('a town can become a stop in a city, and its name then means that stop', async (t) => {
  const { rider, routes, change } = await start(
    t,
    bus('Tower Chowk 07:00', 'Dumka 07:10'),
    bus('Dumka 08:00', 'Godda 10:00')
  );
  assert.equal((await change(city('Tower Chowk'), stop('Tower', 'dumka'))).isMerge, false);
  for (const query of [{}, { fromState: 'Jharkhand', fromKind: 'city' }]) {
    const { from, routes: found } = await rider.search('Tower Chowk', 'Dumka', query);
    assert.deepEqual([from.name, from.city, idsOf(found)], ['Tower', 'Dumka', [routes[0].id]]);
  }
});

test('every name in a chain of changes leads to the last, and an old one can be taken back', async (t) => {
  const { rider, routes, change } = await start(
    t,
    bus('Alpha 07:00', 'Tower, Alpha 07:10', 'Godda 09:00')
  );
  await change(city('Alpha'), city('Beta'));
  await change(stop('Tower', 'Beta'), stop('Clock Tower', 'Beta'));
  await change(city('Beta'), city('Gamma', 'Bihar'));
  await change(city('Gamma', 'Bihar'), city('AlPha'));
  assert.deepEqual(namesIn(await rider.open(routes[0])), [
    'AlPha, AlPha',
    'Clock Tower, AlPha',
    'Godda, Godda',
  ]);
  for (const name of ['Alpha', 'Beta', 'Gamma', 'Tower', 'Clock Tower']) {
    const { from, routes: found } = await rider.search(name, 'Godda');
    assert.deepEqual([from.city, idsOf(found)], ['AlPha', idsOf(routes)], name);
  }
});

test("a moderator's spelling outlasts the author's edits, and her old name outlasts its routes", async (t) => {
  const { rider, change } = await start(t);
  const route = bus('noni hat 07:00', 'Doomka 09:00');
  await rider.add(route);
  await change(city('noni hat'), city('Nonihat'));
  await change(city('Doomka'), city('Dumka'));
  const names = ['Nonihat, Nonihat', 'Dumka, Dumka'];
  assert.deepEqual(namesIn(await rider.edit({ ...route, daysOfService: 1 })), names);

  await rider.remove(route);
  assert.equal(namesIn(await rider.add(bus('Godda 07:00', 'Doomka 09:00')))[1], names[1]);
});

test('a hidden route blocks no merge, and loses the stop that it would have twice', async (t) => {
  const hidden = (...stops) => ({ body: bus(...stops), status: 'hidden' });
  const { api, rider, routes, change } = await start(
    t,
    hidden('Lohardaga 07:00', 'Lohardagga 07:10'),
    hidden('Lohardaga 07:00', 'Lohardagga 07:10', 'Kuru ?', 'Ranchi 09:00'),
    bus('Lohardaga 08:00', 'Ranchi 10:00'),
    bus('Lohardagga 09:00', 'Ranchi 11:00')
  );
  assert.equal((await change(city('Lohardagga'), city('Lohardaga'), true)).status, 200);
  const moderator = await api.moderator();
  const restore = async ({ id }) =>
    (await moderator.post(`/moderation/routes/${id}/restore`)).status;
  assert.deepEqual([await restore(routes[0]), await restore(routes[1])], [404, 200]);
  const { routes: listed } = await rider.search('Lohardaga', 'Ranchi');
  assert.deepEqual(
    listed.map(({ stops }) => stops.map(({ time }) => time).join()),
    ['07:00,07:00,09:00', '08:00,10:00', '09:00,11:00']
  );
});

test('a town that was made a stop is not brought back by a new stop in it, but can be made a town again', async (t) => {
  const { rider, change, suggested } = await start(
    t,
    bus('Bus Stand, Kadma 07:00', 'Ranchi 10:00')
  );
  await change(city('Kadma'), stop('Kadma', 'Jamshedpur'));
  assert.equal(
    namesIn(await rider.add(bus('Market, Kadma 08:00', 'Chandil 09:00')))[0],
    'Kadma, Jamshedpur'
  );
  const fromKadma = async () => {
    const { from, routes } = await rider.search('Kadma', 'Ranchi', { fromKind: 'city' });
    return [from.kind, routes.length];
  };
  assert.deepEqual(await fromKadma(), ['stop', 1]);

  await change(stop('Kadma', 'Jamshedpur'), city('Kadma'));
  assert.deepEqual(await fromKadma(), ['city', 1]);
  assert.deepEqual(await suggested('Kadma'), ['Kadma 2']);
});

test("a stop's old name is still offered, and its own name is no new one", async (t) => {
  const { change, preview, suggested } = await start(t, bus('Tower, Dumka 07:00', 'Godda 09:00'));
  await change(stop('Tower', 'Dumka'), stop('Kashmere Gate', 'Dumka'));
  assert.deepEqual(await suggested('tower'), ['Kashmere Gate 1']);
  assert.equal((await preview(city('Godda'), city('Godda'))).error.problem, 'names.unchanged');
});
