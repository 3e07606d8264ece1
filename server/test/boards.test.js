import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, times } from './support/builders.js';

test('a board has each bus that leaves any stop of the city once, and no terminus', async (t) => {
  const { seed, rider } = await startApi(t);
  const [through, local] = await seed(
    bus('Gumla 05:00', 'ITI Stand, Ranchi 07:00', 'Kantatoli, Ranchi 07:20', 'Bokaro 10:00'),
    bus('Kantatoli, Ranchi 08:00', 'Dhurwa, Ranchi 08:40'),
    bus('Gumla 06:00', 'ITI Stand, Ranchi 08:00')
  );
  const { routes, places, from, next } = await rider.board('ranchi', { startAt: '12:00' });
  assert.deepEqual([idsOf(routes), next], [[through.id, local.id], undefined]);
  assert.deepEqual(from, { kind: 'city', name: 'Ranchi', city: 'Ranchi', state: 'Jharkhand' });

  const dhurwa = places.find(({ name }) => name === 'Dhurwa');
  assert.deepEqual((await rider.board(dhurwa.id)).routes, routes);
  assert.deepEqual((await rider.board('Dhurwa')).from, from);
  const bokaro = await rider.board('Bokaro');
  assert.deepEqual([bokaro.routes, bokaro.from.name], [[], 'Bokaro']);
});

test('an unknown city is empty, and an ambiguous one offers its meanings', async (t) => {
  const { seed, rider } = await startApi(t);
  await seed(bus('Bilaspur, Bilaspur, Chhattisgarh 07:00', 'Bilaspur, Bilaspur, Haryana 22:00'));
  const unknown = await rider.board('Nowhere');
  assert.deepEqual([unknown.routes, unknown.from, unknown.choices], [[], null, undefined]);
  const { routes, choices } = await rider.board('Bilaspur');
  assert.deepEqual(routes, []);
  assert.deepEqual(
    choices.map(({ state, buses }) => `${state} ${buses}`),
    ['Chhattisgarh 1', 'Haryana 0']
  );
  assert.equal((await rider.board('Bilaspur', { state: 'Chhattisgarh' })).routes.length, 1);
});

test("a city's name may be long, in Hindi, or hold a slash", async (t) => {
  const { seed, rider } = await startApi(t);
  const names = ['रामपुर'.repeat(10), 'Chas/Bokaro 50%?'];
  await seed(bus(`${names[0]} 07:00`, `${names[1]} 08:00`, 'Dumka 09:00'));
  for (const name of names) assert.equal((await rider.board(name)).from.name, name);
  assert.equal((await rider.board('क'.repeat(201))).error.field, 'city');
  assert.equal((await rider.board('Dumka', { startAt: '25:00' })).error.field, 'startAt');
});

test('an unchanged board answers 304 at any hour, and every kind of write changes it', async (t) => {
  const api = await startApi(t);
  const { rider, install, seed } = api;
  const moderator = await api.moderator();
  const route = dumkaToDeoghar();
  await seed(bus('Dumka 06:00', 'Pakur 08:00'));
  const seen = new Set();
  for (const change of [
    () => rider.add(route),
    () => install().vote(route, 1),
    () => rider.edit({ ...route, operatorName: 'Pagal Baba' }),
    () => moderator.post(`/moderation/routes/${route.id}/hide`),
    () => moderator.post(`/moderation/routes/${route.id}/restore`),
    () => rider.remove(route),
  ]) {
    await change();
    const { version, headers } = await rider.board('Dumka', { startAt: '07:00' });
    assert.ok(!seen.has(version));
    seen.add(version);
    assert.equal(headers.etag, `W/"${version}"`);

    await seed(bus('Godda 06:00', 'Dumka 08:00'));
    const again = await rider.board(
      'Dumka',
      { startAt: '19:30' },
      { 'if-none-match': headers.etag }
    );
    assert.equal(again.status, 304);
  }
});

test('two databases with the same buses never share a version', async (t) => {
  const route = dumkaToDeoghar();
  const versionOn = async ({ seed, rider }) => {
    await seed(route);
    return (await rider.board('Dumka')).version;
  };
  assert.notEqual(await versionOn(await startApi(t)), await versionOn(await startApi(t)));
});

test('a first reply stays small however long the routes are', async (t) => {
  const { app, seed } = await startApi(t);
  const farBus = (n) => bus('Dumka 07:00', ...times(99, (i) => `Village ${n} ${i} 23:59`));
  await seed(...times(20, farBus));
  const headers = { 'accept-encoding': 'gzip' };
  const { rawPayload } = await app.inject({
    url: '/cities/Dumka/departures?startAt=07:00',
    headers,
  });
  assert.ok(rawPayload.length < 12_000);
  assert.ok(JSON.parse(gunzipSync(rawPayload)).routes.length > 0);
});

test('boards and searches come in the encoding that the client takes', async (t) => {
  const { app, seed } = await startApi(t);
  await seed(...times(10, dumkaToDeoghar));
  for (const url of ['/cities/Dumka/departures', '/routes?from=Dumka&to=Deoghar']) {
    const plain = await app.inject(url);
    assert.equal(plain.headers['content-encoding'], undefined);
    for (const [accepted, encoding, decode] of [
      ['gzip', 'gzip', gunzipSync],
      ['gzip, deflate, br', 'br', brotliDecompressSync],
      ['br;q=0, gzip', 'gzip', gunzipSync],
    ]) {
      const reply = await app.inject({ url, headers: { 'accept-encoding': accepted } });
      assert.equal(reply.headers['content-encoding'], encoding);
      assert.match(reply.headers.vary, /accept-encoding/i);
      assert.equal(decode(reply.rawPayload).toString(), plain.body);
    }
  }
});
