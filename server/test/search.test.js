import { findLegs, meaningsOf, placeIdsOf, toTime } from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, times } from './support/builders.js';

test('a search finds the buses that call at From before To, in order of time', async (t) => {
  const { seed, rider } = await startApi(t);
  const [late, early] = await seed(
    bus('Dumka 18:00', 'Deoghar 20:00'),
    bus('Pakur 05:00', 'Dumka 07:00', 'Deoghar 09:30', 'Giridih 11:00'),
    bus('Deoghar 06:00', 'Dumka 08:00')
  );
  const { routes, places, from, to } = await rider.search('Dumka', 'Deoghar');
  assert.deepEqual(idsOf(routes), [early.id, late.id]);
  assert.deepEqual(places.map(({ name }) => name).sort(), ['Deoghar', 'Dumka', 'Giridih', 'Pakur']);
  assert.deepEqual(from, { kind: 'city', name: 'Dumka', city: 'Dumka', state: 'Jharkhand' });
  assert.equal(to.name, 'Deoghar');
});

test('any text can be searched, and a name that means nothing finds nothing', async (t) => {
  const { seed, rider } = await startApi(t);
  await seed(dumkaToDeoghar());
  assert.equal((await rider.search('  DUMKA ', 'déo-ghar')).routes.length, 1);
  for (const text of ['x', '%', "'; --", '\0', '', 'p_000000000000', 'क'.repeat(200)]) {
    const { status, routes, from, to } = await rider.search(text, 'Deoghar');
    assert.deepEqual([status, routes, from, to.name], [200, [], null, 'Deoghar']);
  }
  assert.equal((await rider.search('Dumka', 'x'.repeat(201))).error.field, 'to');
  assert.equal((await rider.get('/routes', { from: 'Dumka' })).error.field, 'to');
  assert.equal((await rider.search('Dumka', 'Gaya', { toState: 'Narnia' })).error.field, 'toState');
});

test('spellings of a place share it, and Hindi vowel signs keep places apart', async (t) => {
  const { seed, rider } = await startApi(t);
  await seed(bus('Dumka 07:00', 'रामपुर, Godda 08:00'));
  await seed(bus(' DUMKA  09:00', 'रामपुरा, GODDA 10:00'));
  const { routes, places } = await rider.search('dumka', 'godda');
  assert.equal(routes.length, 2);
  assert.deepEqual(
    places.map(({ name, city }) => `${name}, ${city}`),
    ['Dumka, Dumka', 'रामपुर, Godda', 'रामपुरा, Godda']
  );
  assert.equal(places[0].id, 'p_5xzwTfZJD1XF');
});

test('a name that fits two cities asks which, and a state settles it', async (t) => {
  const { seed, rider } = await startApi(t);
  const [, inBihar] = await seed(
    bus('Aurangabad, Aurangabad, Maharashtra 05:00', 'Ranchi 23:00'),
    bus('Aurangabad, Aurangabad, Bihar 07:00', 'Ranchi 12:00'),
    bus('Ranchi 13:00', 'Aurangabad, Aurangabad, Bihar 18:00')
  );
  const { routes, choices, choicesFor, from, to } = await rider.search('Aurangabad', 'Ranchi');
  assert.deepEqual([routes, choicesFor, from, to.name], [[], 'from', null, 'Ranchi']);
  assert.deepEqual(
    choices.map(({ state, buses }) => `${state} ${buses}`),
    ['Bihar 2', 'Maharashtra 1']
  );
  assert.equal((await rider.search('Ranchi', 'Aurangabad')).choicesFor, 'to');
  const settled = await rider.search('Aurangabad', 'Ranchi', { fromState: 'bihar', toState: '' });
  assert.deepEqual(idsOf(settled.routes), [inBihar.id]);
});

test('a stop means that stop alone, and counts the buses from the rest of its city', async (t) => {
  const { seed, rider } = await startApi(t);
  const [fromIti] = await seed(
    bus('ITI Stand, Ranchi 07:00', 'Gumla 09:00'),
    bus('Khadgarha, Ranchi 08:00', 'Gumla 10:00'),
    bus('Khadgarha, Ranchi 09:00', 'Kantatoli, Ranchi 09:10', 'Gumla 11:00')
  );
  const byName = await rider.search('iti stand', 'Gumla');
  assert.deepEqual([idsOf(byName.routes), byName.moreFromOtherStops], [[fromIti.id], 2]);
  assert.equal((await rider.search(byName.from.id, 'Gumla')).headers.etag, byName.headers.etag);
  const wholeCity = await rider.search('Ranchi', 'Gumla');
  assert.deepEqual([wholeCity.routes.length, wholeCity.moreFromOtherStops], [3, undefined]);
});

test('a search within one city offers no other stops, whose buses may go the other way', async (t) => {
  const { seed, rider } = await startApi(t);
  await seed(
    bus('Kantatoli, Ranchi 07:00', 'Dhurwa, Ranchi 07:40'),
    bus('Dhurwa, Ranchi 08:00', 'Kantatoli, Ranchi 08:40')
  );
  const { routes, moreFromOtherStops } = await rider.search('Kantatoli', 'Dhurwa');
  assert.deepEqual([routes.length, moreFromOtherStops], [1, undefined]);
});

test("a search's ETag changes with its answer, and not with a bus to elsewhere", async (t) => {
  const { seed, rider } = await startApi(t);
  const [route] = await seed(dumkaToDeoghar());
  const { headers } = await rider.search('Dumka', 'Deoghar');
  assert.equal(headers['cache-control'], 'no-cache');
  const again = () => rider.search('dumka', 'Deoghar', {}, { 'if-none-match': headers.etag });

  await seed(bus('Dumka 08:00', 'Pakur 10:00'));
  assert.equal((await again()).status, 304);
  await rider.vote(route, 1);
  assert.equal((await again()).routes[0].score, 1);
});

test("a rider's text can't pass for a place of the route", async (t) => {
  const { seed, rider } = await startApi(t);
  const [other] = await seed(bus('Pakur 07:00', 'Godda 09:00'));
  const operatorName = `"placeId":"${(await rider.open(other)).places[0].id}"`;
  await seed({ ...dumkaToDeoghar(), operatorName });
  const { routes, places } = await rider.search('Dumka', 'Deoghar');
  assert.deepEqual([routes[0].operatorName, places.length], [operatorName, 3]);
});

test('the server finds what the phone finds offline among the same routes', async (t) => {
  const { seed, rider } = await startApi(t);
  const towns = ['Dumka', 'Godda', 'Pakur', 'Ranchi'];
  const spots = towns.flatMap((town) => [town, `Chowk, ${town}`, `${town} Stand, ${town}`]);
  const paths = fc.sample(fc.shuffledSubarray(spots, { minLength: 2, maxLength: 5 }), {
    seed: 7,
    numRuns: 40,
  });
  const bodies = paths.map((path) => bus(...path.map((spot, i) => `${spot} ${toTime(400 + i)}`)));
  await seed(...bodies.slice(5), ...times(5, (i) => ({ body: bodies[i], status: 'hidden' })));
  const details = await Promise.all(bodies.slice(5).map(rider.open));
  const routes = details.map(({ route }) => route);
  const places = [...new Map(details.flatMap((d) => d.places).map((p) => [p.id, p])).values()];

  const texts = [...towns, 'Chowk', 'dumka stand', 'Nowhere', ...idsOf(places)];
  for (const [from, to] of texts.flatMap((from) => texts.map((to) => [from, to]))) {
    const ends = [from, to].map((text) => meaningsOf(text, undefined, places));
    const [fromIds, toIds] = ends.map((all) =>
      all.length === 1 ? placeIdsOf(all[0], places) : new Set()
    );
    const offline = findLegs(routes, fromIds, toIds).map(({ route }) => route.id);
    const online = await rider.search(from, to);
    assert.deepEqual(idsOf(online.routes).sort(), offline.sort(), `${from} to ${to}`);
    assert.equal(online.choices?.length, ends.find((all) => all.length > 1)?.length);
  }
});
