import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, idsOf, times } from './support/builders.js';
import { countRows } from '../database/copy.js';
import { createReplyTexts } from '../timetable/replyTexts.js';
import { findRoute } from '../timetable/routeStore.js';

const namesIn = ({ places }) => places.map(({ name }) => name);
const withStops = (route, ...stops) => ({ ...bus(...stops), id: route.id });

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

test('a name in capitals is shown in title case, but for its initials', async (t) => {
  const { rider } = await startApi(t);
  const added = await rider.add(
    bus('KANNUR-THAVAKKARA BUS STAND, KANNUR, Kerala 07:00', 'KSRTC DEPOT, IRITTY, Kerala 08:00')
  );
  assert.deepEqual(namesIn(added), ['Kannur-Thavakkara Bus Stand', 'KSRTC Depot']);
});

test("Hindi for a gazetteer's town finds it, and makes no second town", async (t) => {
  const { rider, db } = await startApi(t);
  const first = async (q) => (await rider.get('/places', { q })).suggestions[0].name;
  assert.deepEqual([await first('दुमका'), await first('मधुपुर')], ['Dumka', 'Madhupur']);

  const added = await rider.add(bus('बस स्टैंड, दुमका 07:00', 'मधुपुर 08:00', 'रांची 12:00'));
  assert.deepEqual(
    added.places.map(({ city }) => city),
    ['Dumka', 'Madhupur', 'Ranchi']
  );
  await rider.add(bus('Dumka 09:00', 'Madhupur 10:00', 'Ranchi 14:00'));
  assert.equal(await countRows(db, 'cities'), 3);
  assert.equal((await rider.search('दुमका', 'राँची')).routes.length, 2);
  assert.equal((await rider.board('मधुपुर', { spellings: true })).routes.length, 2);
});

test('a name without its district asks which town, and Hindi for a bus stand finds the stands', async (t) => {
  const api = await startApi(t);
  await api.seed(
    bus('Gobindpur (Dhanbad) 07:00', 'Basukinath 09:00', 'Bus Stand, Dumka 10:00'),
    bus('Gobindpur (Ranchi) 07:00', 'Bus Stand, Dumka 12:00')
  );
  const { choices } = await api.rider.search('Gobindpur', 'Dumka', { spellings: true });
  assert.deepEqual(
    choices.map(({ name }) => name),
    ['Gobindpur (Dhanbad)', 'Gobindpur (Ranchi)']
  );
  assert.equal((await suggested(api, 'बस स्टैंड'))[0].name, 'Bus Stand');
});
