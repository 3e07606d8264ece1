import { toTime } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, times } from './support/builders.js';

const longBusAt = (minute) =>
  bus(`Dumka ${toTime(minute)}`, ...times(11, (index) => `Village ${index} 23:59`));

/** 480 buses from Dumka, one every three minutes. */
const startWithLargeBoard = async (t) => {
  const api = await startApi(t);
  return { ...api, buses: await api.seed(...times(480, (index) => longBusAt(index * 3))) };
};

const fetchParts = (rider, parts) =>
  Promise.all(parts.map(({ name }) => rider.board('Dumka', { part: name })));

test('a board has each bus that leaves any stop of the city once, and no terminus', async (t) => {
  const { seed, rider } = await startApi(t);
  const [through, local] = await seed(
    bus('Gumla 05:00', 'ITI Stand, Ranchi 07:00', 'Kantatoli, Ranchi 07:20', 'Bokaro 10:00'),
    bus('Kantatoli, Ranchi 08:00', 'Dhurwa, Ranchi 08:40'),
    bus('Gumla 06:00', 'ITI Stand, Ranchi 08:00')
  );
  const { routes, places, from, parts } = await rider.board('ranchi', { at: '12:00' });
  assert.deepEqual([idsOf(routes), parts], [[through.id, local.id], undefined]);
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
  assert.equal((await rider.board('Dumka', { at: '25:00' })).error.field, 'at');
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
    const { version, headers } = await rider.board('Dumka', { at: '07:00' });
    assert.ok(!seen.has(version));
    seen.add(version);
    assert.equal(headers.etag, `W/"${version}"`);

    await seed(bus('Godda 06:00', 'Dumka 08:00'));
    const again = await rider.board('Dumka', { at: '19:30' }, { 'if-none-match': headers.etag });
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

test('a large board starts with the next departures, going on past midnight', async (t) => {
  const { rider, seed, buses } = await startWithLargeBoard(t);
  const [twoStands] = await seed(bus('Dumka 22:00', 'Tin Bazar, Dumka 23:31', 'Pakur 23:59'));
  const { routes } = await rider.board('Dumka', { at: '23:30' });
  const expected = [buses[470], twoStands, ...buses.slice(471), ...buses.slice(0, 29)];
  assert.deepEqual(idsOf(routes), idsOf(expected));
});

test('the parts of a large board are the whole board, each bus once', async (t) => {
  const { rider, buses } = await startWithLargeBoard(t);
  const { parts, version } = await rider.board('Dumka', { at: '07:00' });
  assert.deepEqual(
    parts.map(({ name }) => name),
    ['0-360', '360-720', '720-1080', '1080-1440']
  );
  const replies = await fetchParts(rider, parts);
  assert.deepEqual(idsOf(replies.flatMap(({ routes }) => routes)), idsOf(buses));
  assert.deepEqual(
    replies.map((reply) => [reply.tag, reply.routes.length, reply.version]),
    parts.map((part) => [part.tag, part.buses, version])
  );
  assert.deepEqual(idsOf((await rider.board('Dumka')).routes).sort(), idsOf(buses).sort());
});

test("a write changes its own part's tag and no other", async (t) => {
  const { rider, seed, buses } = await startWithLargeBoard(t);
  const { parts: before } = await rider.board('Dumka', { at: '07:00' });
  await seed(longBusAt(400));
  await rider.vote(buses.at(-1), 1);
  const { parts: after } = await rider.board('Dumka', { at: '07:00' });
  const unchanged = (parts) => parts.map(({ tag }, index) => tag === before[index].tag);
  assert.deepEqual(unchanged(after), [true, false, true, false]);
  assert.deepEqual(unchanged(await fetchParts(rider, before)), [true, false, true, false]);
});

test('a crowded minute is split, and a part that is gone answers with another tag', async (t) => {
  const { rider, seed } = await startWithLargeBoard(t);
  const { parts: before } = await rider.board('Dumka', { at: '07:00' });
  await seed(...times(200, () => longBusAt(420)));
  const { parts } = await rider.board('Dumka', { at: '07:00' });
  const names = parts.map(({ name }) => name);
  assert.ok(names.includes('420-421.2') && !names.includes('360-720'));
  const ids = idsOf((await fetchParts(rider, parts)).flatMap(({ routes }) => routes));
  assert.deepEqual([ids.length, new Set(ids).size], [680, 680]);
  assert.deepEqual(idsOf((await rider.board('Dumka')).routes).sort(), ids.sort());

  const gone = await rider.board('Dumka', { part: '360-720' });
  assert.equal(gone.status, 200);
  assert.notEqual(gone.tag, before[1].tag);
  assert.deepEqual((await rider.board('Nowhere', { part: '0-360' })).routes, []);
});

test('a first reply stays small however long the routes are', async (t) => {
  const { app, seed } = await startApi(t);
  const farBus = (n) => bus('Dumka 07:00', ...times(99, (i) => `Village ${n} ${i} 23:59`));
  await seed(...times(20, farBus));
  const headers = { 'accept-encoding': 'gzip' };
  const { rawPayload } = await app.inject({ url: '/cities/Dumka/departures?at=07:00', headers });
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
