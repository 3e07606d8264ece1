import {
  DISTRICT_SEATS as seatsOnThePhone,
  suggestionsReplySchema,
} from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus as timedBus } from './support/builders.js';

const bus = (...stops) => timedBus(...stops.map((stop) => `${stop} 07:00`));

const label = ({ kind, name, city, buses }) =>
  `${kind === 'stop' ? `${name}, ${city}` : name}: ${buses}`;

const start = async (context, ...bodies) => {
  const api = await startApi(context);
  const { app } = api;
  if (bodies.length > 0) await api.seed(...bodies);

  const { id: installId } = await api.moderator();
  const send = async (method, url, payload) => {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { 'x-install-id': installId },
    });
    assert.ok(reply.statusCode < 300, reply.body);
    return reply.body && reply.json();
  };
  const ask = (path) => async (q) =>
    suggestionsReplySchema.parse(await send('GET', `${path}?${new URLSearchParams({ q })}`))
      .suggestions;
  const places = ask('/places');
  const withBuses = async (q) => (await places(q)).filter(({ buses }) => buses > 0).map(label);
  return { app, seed: api.seed, send, places, withBuses, cities: ask('/cities') };
};

const DISTRICT_SEATS = {
  Bokaro: ['बोकारो', 'Bokaro Steel City'],
  Chaibasa: ['चाईबासा'],
  Chatra: ['चतरा'],
  Deoghar: ['देवघर'],
  Dhanbad: ['धनबाद'],
  Dumka: ['दुमका'],
  Garhwa: ['गढ़वा', 'गढवा'],
  Giridih: ['गिरिडीह', 'गिरीडीह'],
  Godda: ['गोड्डा'],
  Gumla: ['गुमला'],
  Hazaribagh: ['हज़ारीबाग़', 'हजारीबाग', 'Hazaribag'],
  Jamshedpur: ['जमशेदपुर', 'Tatanagar', 'टाटानगर'],
  Jamtara: ['जामताड़ा'],
  Khunti: ['खूँटी', 'खूंटी'],
  Koderma: ['कोडरमा', 'Kodarma'],
  Latehar: ['लातेहार'],
  Lohardaga: ['लोहरदगा'],
  Medininagar: ['मेदिनीनगर', 'Daltonganj', 'Daltenganj', 'डाल्टनगंज', 'डालटनगंज'],
  Pakur: ['पाकुड़'],
  Ramgarh: ['रामगढ़'],
  Ranchi: ['राँची', 'रांची'],
  Sahibganj: ['साहिबगंज', 'साहेबगंज', 'Sahebganj'],
  Seraikela: ['सरायकेला', 'Saraikela', 'Seraikella'],
  Simdega: ['सिमडेगा'],
};

test("on an empty database, each of Jharkhand's 24 district seats comes first in English and Hindi", async (t) => {
  const { places } = await start(t);
  assert.equal(Object.keys(DISTRICT_SEATS).length, 24);
  assert.deepEqual(
    seatsOnThePhone.map(({ name }) => name),
    Object.keys(DISTRICT_SEATS)
  );
  for (const [seat, others] of Object.entries(DISTRICT_SEATS)) {
    for (const typed of [seat, ...others]) {
      const [{ otherName, ...first }] = await places(typed);
      assert.deepEqual(
        first,
        { kind: 'city', name: seat, city: seat, state: 'Jharkhand', buses: 0 },
        typed
      );
    }
  }
});

test('Deoghar, which has buses, is offered first for Devghar, Deogar and देवघर', async (t) => {
  const { places, cities } = await start(t, bus('Deoghar', 'Dumka'));
  for (const typed of ['Devghar', 'Deogar', 'देवघर']) {
    assert.equal(label((await places(typed))[0]), 'Deoghar: 1');
    assert.equal(label((await cities(typed))[0]), 'Deoghar: 1');
  }
});

test('two stops called Bus Stand show their cities, and each id searches that stop alone', async (t) => {
  const { places, send } = await start(
    t,
    bus('Bus Stand, Dumka', 'Godda'),
    bus('Bus Stand, Deoghar', 'Jasidih')
  );
  const stands = await places('bus stand');
  assert.deepEqual(stands.map(label), ['Bus Stand, Deoghar: 1', 'Bus Stand, Dumka: 1']);
  const toGodda = ({ id }) => send('GET', `/routes?from=${id}&to=Godda`);
  assert.equal((await toGodda(stands[0])).routes.length, 0);
  assert.equal((await toGodda(stands[1])).routes.length, 1);
});

test('रामपुर and रामपुरा are two places, and " DUMKA " is Dumka and the gazetteer\'s town', async (t) => {
  const { places, withBuses } = await start(
    t,
    bus('Dumka', 'रामपुर, Godda'),
    bus(' DUMKA ', 'रामपुरा, Godda')
  );
  assert.deepEqual(await withBuses('रामपुर'), ['रामपुर, Godda: 1', 'रामपुरा, Godda: 1']);
  assert.deepEqual((await places('dumka')).filter(({ name }) => /dumka/i.test(name)).map(label), [
    'Dumka: 2',
  ]);
});

test("a town that was entered under another of its names comes before the gazetteer's", async (t) => {
  const { places } = await start(t, bus('Kodarma', 'Baba Dham'));
  assert.deepEqual((await places('koderma')).slice(0, 2).map(label), ['Kodarma: 1', 'Koderma: 0']);
  assert.deepEqual((await places('deoghar')).slice(0, 2).map(label), [
    'Baba Dham: 1',
    'Deoghar: 0',
  ]);
});

test('suggestions follow a route as it is added, edited, hidden, restored and deleted', async (t) => {
  const { places, withBuses, send } = await start(t);
  assert.deepEqual(await withBuses('dumka'), []);

  const { route } = await send('POST', '/routes', bus('Dumka', 'Nonihat'));
  assert.deepEqual(await withBuses('dumka'), ['Dumka: 1']);
  assert.deepEqual(await withBuses('nonihat'), ['Nonihat: 1']);

  await send('PUT', `/routes/${route.id}`, { ...bus('Dudhani, Dumka', 'Nonihat'), id: route.id });
  assert.deepEqual(await withBuses('dumka'), ['Dumka: 1', 'Dudhani, Dumka: 1']);

  const assertGone = async () => {
    assert.equal(label((await places('dumka'))[0]), 'Dumka: 0');
    for (const name of ['Dudhani', 'Nonihat']) {
      assert.ok(
        (await places(name)).every((place) => place.name !== name || place.state !== 'Jharkhand')
      );
    }
  };
  await send('POST', `/moderation/routes/${route.id}/hide`);
  await assertGone();
  await send('POST', `/moderation/routes/${route.id}/restore`);
  assert.deepEqual(await withBuses('dudhani'), ['Dudhani, Dumka: 1']);
  await send('DELETE', `/routes/${route.id}`);
  await assertGone();
});

test('a stop named as its city is listed only while the city has another', async (t) => {
  const { withBuses, send } = await start(t, bus('Dumka', 'Godda'));
  const { route } = await send('POST', '/routes', bus('Dudhani, Dumka', 'Godda'));
  assert.deepEqual(await withBuses('dumka'), ['Dumka: 2', 'Dumka, Dumka: 1', 'Dudhani, Dumka: 1']);
  await send('DELETE', `/routes/${route.id}`);
  assert.deepEqual(await withBuses('dumka'), ['Dumka: 1']);
});

test("a stop counts the buses of each spelling of its town, and outlives one's deletion", async (t) => {
  const { withBuses, send } = await start(t, bus('Tower Chowk, Deoghar', 'Godda'));
  assert.deepEqual(await withBuses('tower'), ['Tower Chowk, Deoghar: 1']);
  const other = bus('Tower Chowk, Devghar', 'Tower Road, Devghar', 'Godda');
  const { route } = await send('POST', '/routes', other);
  assert.deepEqual(await withBuses('tower'), ['Tower Chowk, Deoghar: 2', 'Tower Road, Deoghar: 1']);
  await send('DELETE', `/routes/${route.id}`);
  assert.deepEqual(await withBuses('tower'), ['Tower Chowk, Deoghar: 1']);
});

test('a large write that bypasses the server shows at once, to everyone who is asking', async (t) => {
  const { seed, withBuses } = await start(t, bus('Dumka', 'Godda'));
  await withBuses('dumka');
  const villagesOf = (number) =>
    Array.from({ length: 100 }, (_, at) => `Tola ${number * 100 + at}`);
  await seed(...Array.from({ length: 45 }, (_, number) => bus('Dumka', ...villagesOf(number))));
  const answers = await Promise.all(['tola 4499', 'tola 7', 'dumka'].map(withBuses));
  assert.deepEqual(
    answers.map(([first]) => first),
    ['Tola 4499: 1', 'Tola 7: 1', 'Dumka: 46']
  );
});

test('cities are those that buses leave from, counted by departures, the busiest first', async (t) => {
  const { cities, withBuses } = await start(
    t,
    bus('Dumka', 'Bus Stand, Deoghar'),
    bus('Dumka', 'Deoghar', 'Dhanbad')
  );
  for (const typed of ['', ' ', 'd']) {
    assert.deepEqual((await cities(typed)).map(label), ['Dumka: 2', 'Deoghar: 1']);
  }
  assert.equal((await withBuses('deoghar'))[0], 'Deoghar: 2');
});

test('at most 50 cities are given', async (t) => {
  const { cities } = await start(t, bus(...Array.from({ length: 60 }, (_, at) => `Tola ${at}`)));
  assert.equal((await cities('')).length, 50);
  assert.equal((await cities('tola')).length, 50);
});

test('any text is a query, and two texts are refused by name', async (t) => {
  const { app, places, cities } = await start(t, bus('Dumka', 'Godda'));
  for (const typed of ['%', "'", '\0', '\ud800', '🚌', '__proto__', 'x'.repeat(5000)]) {
    assert.ok((await places(typed)).length <= 15);
    assert.ok((await cities(typed)).length <= 1);
  }
  assert.deepEqual((await app.inject('/places')).json(), { suggestions: [] });
  assert.deepEqual(Object.keys((await app.inject('/places?q=dumka')).json().suggestions[0]), [
    'kind',
    'name',
    'city',
    'state',
    'buses',
  ]);
  const refusal = await app.inject('/places?q=a&q=b');
  assert.deepEqual([refusal.statusCode, refusal.json().error.field], [400, 'q']);
});
