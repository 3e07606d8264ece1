import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, idsOf, times } from './support/builders.js';
import { countRows } from '../database/copy.js';
import { createReplyTexts } from '../timetable/replyTexts.js';
import { findRoute } from '../timetable/routeStore.js';

const namesIn = ({ places }) => places.map(({ name }) => name);
const withStops = (route, ...stops) => ({ ...bus(...stops), id: route.id });
const twinsIn = ({ twins = [] }) => twins.map(({ from, to }) => [from.name, to?.name].join('>'));

const suggested = async (api, q) =>
  (await api.rider.get('/places', { q })).suggestions.filter(({ buses }) => buses > 0);

test("a gazetteer's town is shown in its own spelling, and any other place in the first, tidied", async (t) => {
  const api = await startApi(t);
  await api.rider.add(bus('r.A.n.C.h.I ❤️ 07:00', '\u202eNONI hat,\u200b 08:00'));
  const added = await api.install().add(bus('RANCHI 09:00', 'Noni Hat 10:00'));
  assert.deepEqual(namesIn(added), ['Ranchi', 'NONI hat']);
  assert.equal(added.places[0].city, 'Ranchi');
});

test('a name that shows as nothing is refused', async (t) => {
  const api = await startApi(t);
  const { status, error } = await api.rider.add(bus('\u3164\u3164 07:00', 'Dumka 08:00'));
  assert.deepEqual([status, error.field], [400, 'stops.0.place.name']);
});

test('an author respells a place that only her routes use, and keeps her votes', async (t) => {
  const api = await startApi(t);
  const route = bus('Dumka 07:00', 'noni hat 08:00');
  await api.rider.add(route);
  await api.rider.add(bus('Dumka 09:00', 'noni hat 10:00'));
  await api.install().vote(route, 1);
  const { version } = await api.rider.board('Dumka');
  await suggested(api, 'noni');

  const edited = await api.rider.edit(withStops(route, 'DUMKA 07:00', 'Nonihat 08:00'));
  assert.deepEqual(namesIn(edited), ['Dumka', 'Nonihat']);
  assert.deepEqual([edited.places[1].city, edited.route.upVotes], ['Nonihat', 1]);
  assert.deepEqual(namesIn(await api.rider.board('Dumka', { since: version })), namesIn(edited));
  assert.equal((await suggested(api, 'noni'))[0].name, 'Nonihat');
});

test("an author can't respell a place on another's route, even a hidden one", async (t) => {
  const api = await startApi(t);
  const route = bus('Dumka 07:00', 'noni hat 08:00');
  await api.rider.add(route);
  await api.seed({ body: bus('Dumka 09:00', 'noni hat 10:00'), status: 'hidden' });
  const edited = await api.rider.edit(withStops(route, 'Dumka 07:00', 'Nonihat 08:00'));
  assert.deepEqual(namesIn(edited), ['Dumka', 'noni hat']);
});

test('places that no route uses leave no trace', async (t) => {
  const api = await startApi(t);
  await api.seed({ body: bus('Dumka 05:00', 'Village 0x0 06:00'), status: 'hidden' });
  const villages = (round) => times(20, (index) => `Village ${round}x${index} 07:00`);
  const route = bus(...villages(0));
  await api.rider.add(route);
  assert.equal((await suggested(api, 'Village 0x5'))[0].name, 'Village 0x5');
  for (const round of [1, 2, 3]) await api.rider.edit(withStops(route, ...villages(round)));
  assert.equal(await countRows(api.db, 'places'), 22);

  await api.rider.remove(route);
  assert.deepEqual([await countRows(api.db, 'places'), await countRows(api.db, 'cities')], [2, 2]);
  assert.deepEqual(await suggested(api, 'Village'), []);
  assert.deepEqual(namesIn(await api.rider.add(bus('VILLAGE 3x1 07:00', 'Dumka 08:00'))), [
    'VILLAGE 3x1',
    'Dumka',
  ]);
});

test('an install can make 50 edits a day, and repeats are free', async (t) => {
  const api = await startApi(t);
  const route = bus('Dumka 07:00', 'Godda 09:00');
  await api.rider.add(route);
  const edit = async (daysOfService) => (await api.rider.edit({ ...route, daysOfService })).status;
  for (let days = 1; days <= 50; days += 1) assert.equal(await edit(days), 200);
  assert.deepEqual([await edit(50), await edit(51)], [200, 429]);
});

test('a new spelling counts as an edit', async (t) => {
  const api = await startApi(t);
  const route = bus('Dumka 07:00', 'noni hat 09:00');
  await api.rider.add(route);
  const spell = async (name) =>
    (await api.rider.edit(withStops(route, 'Dumka 07:00', `${name} 09:00`))).status;
  for (let edit = 1; edit <= 50; edit += 1) {
    assert.equal(await spell(edit % 2 ? 'Nonihat' : 'Noni Hat'), 200);
  }
  assert.deepEqual([await spell('Noni Hat'), await spell('Nonihat')], [200, 429]);
  assert.deepEqual(namesIn(await api.rider.open(route)), ['Dumka', 'Noni Hat']);
});

test('no list is sent without a place that was removed while it was being read', async (t) => {
  const api = await startApi(t);
  const route = bus('Dumka 07:00', 'Nonihat 08:00');
  await api.rider.add(route);
  const { document } = await findRoute(api.db, route.id);
  await api.rider.remove(route);
  await assert.rejects(createReplyTexts(api.db).list({ documents: document, version: '1' }), {
    status: 503,
  });
});

test('a list loses a deleted route, though its town went and came back meanwhile', async (t) => {
  const api = await startApi(t);
  const [first, second] = times(2, () => bus('Nonihat 07:00', 'Kurwa 08:00'));
  await api.rider.add(first);
  const { version } = await api.rider.board('Nonihat');
  await api.rider.remove(first);
  await api.rider.add(second);
  const list = await api.rider.board('Nonihat', { since: version });
  assert.deepEqual([list.since, idsOf(list.routes)], [undefined, [second.id]]);
});

test('a picked town with no buses is not taken for a stop of its name, as typed text is', async (t) => {
  const api = await startApi(t);
  const [route] = await api.seed(bus('Kadma, Jamshedpur 07:00', 'Ranchi 10:00'));
  const typed = { fromState: 'Jharkhand' };
  assert.deepEqual(idsOf((await api.rider.search('Kadma', 'Ranchi', typed)).routes), [route.id]);
  assert.equal((await api.rider.board('Kadma', { state: 'Jharkhand' })).routes.length, 1);

  const picked = await api.rider.search('Kadma', 'Ranchi', { ...typed, fromKind: 'city' });
  assert.deepEqual([picked.from, picked.routes], [null, []]);
  assert.equal((await api.rider.search('Ranchi', 'Kadma', { toKind: 'city' })).to, null);
  assert.equal((await api.rider.board('Kadma', { state: 'Jharkhand', kind: 'city' })).from, null);
});

test('a list names the other spellings that have buses for it, in either script and direction', async (t) => {
  const api = await startApi(t);
  await api.seed(
    bus('Dumka 07:00', 'Deoghar 09:00'),
    bus('Dumka 12:20', 'देवघर 14:00'),
    bus('Doomka 13:00', 'Devghar 15:00'),
    bus('Godda 13:00', 'Devaghar 15:00'),
    bus('Dumka 13:00', 'Deogarh, Deogarh, Odisha 23:00')
  );
  const twins = async (...search) => twinsIn(await api.rider.search(...search));
  assert.deepEqual(await twins('Dumka', 'Deoghar'), ['Doomka>Devghar', 'Dumka>देवघर']);
  assert.deepEqual(await twins('Dumka', 'देवघर'), ['Doomka>Devghar', 'Dumka>Deoghar']);
  assert.deepEqual(await twins('Godda', 'Dewghar', { toState: 'Jharkhand' }), ['Godda>Devaghar']);
  assert.deepEqual(await twins('Deoghar', 'Dumka'), []);
  assert.deepEqual(twinsIn(await api.rider.board('Dumka')), ['Doomka>']);
  assert.deepEqual(twinsIn(await api.rider.board('दुमका')), ['Doomka>', 'Dumka>']);
  assert.deepEqual(twinsIn(await api.rider.board('Deoghar')), []);
});

test("a stop's twins are in its city or that city's twins", async (t) => {
  const api = await startApi(t);
  const { places } = await api.rider.add(bus('Bus Stand, Dumka 07:00', 'Godda 09:00'));
  await api.seed(
    bus('Bus Stand, Doomka 08:00', 'Godda 10:00'),
    bus('Bus Stand, Deoghar 08:00', 'Godda 10:00')
  );
  const { twins } = await api.rider.search(places[0].id, 'Godda');
  assert.deepEqual(
    twins.map(({ from }) => [from.kind, from.city]),
    [['stop', 'Doomka']]
  );
});

test("a twin's first bus changes a list's version, and its next does not", async (t) => {
  const api = await startApi(t);
  await api.seed(bus('Dumka 07:00', 'Deoghar 09:00'));
  const versions = [];
  for (const time of ['08:00', '08:10', '08:20']) {
    versions.push((await api.rider.search('Dumka', 'Deoghar')).version);
    await api.seed(bus(`Doomka ${time}`, 'Devghar 10:00'));
  }
  assert.deepEqual([versions[0] === versions[1], versions[1] === versions[2]], [false, true]);
});
