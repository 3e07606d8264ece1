import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, stop, times } from './support/builders.js';
import { statusCounts } from './support/client.js';
import { countRows } from '../database/copy.js';

test("a new route is pending, in searches and among its author's contributions", async (t) => {
  const { rider, install } = await startApi(t);
  const { id, ...withoutId } = dumkaToDeoghar();
  const { status, route, isMine, myVote } = await rider.add(withoutId);
  assert.deepEqual([status, route.status, isMine, myVote], [201, 'pending', true, null]);
  assert.deepEqual((await install().search('Basukinath', 'Deoghar')).routes, [route]);
  assert.equal((await install().open(route)).isMine, false);

  const { route: second } = await rider.add(dumkaToDeoghar());
  assert.deepEqual((await rider.get('/me/contributions')).routes, [second, route]);
  assert.deepEqual((await install().get('/me/contributions')).routes, []);
});

test('a bad route is refused with its field named, and leaves nothing behind', async (t) => {
  const { rider, seed, db } = await startApi(t);
  const [known] = await seed(bus('Dumka 07:00', 'Pakur 09:00'));
  const [dumka] = (await rider.open(known)).places;
  const withStop = (last) => ({
    ...bus(),
    stops: [stop('Dumka 07:00'), stop('Godda 08:00'), last],
  });
  for (const [body, field, words] of [
    [bus('Dumka 07:00'), 'stops', /^Stops: .*at least 2/],
    [bus(...times(151, (i) => `Stop ${i} 07:00`)), 'stops', /at most 150/],
    [bus('Dumka 07:00', 'Godda 06:00'), 'stops.1.time', /^Stop 2, time: .*earlier/],
    [bus('Dumka 07:00', 'DUMKA 08:00'), 'stops.1.place', /already a stop/],
    [withStop({ placeId: dumka.id, time: '09:00' }), 'stops.2.place', /already a stop/],
    [withStop({ placeId: 'p_000000000000', time: '09:00' }), 'stops.2.placeId', /No place/],
    [withStop(stop('X 09:00')), 'stops.2.place.name', /at least 2/],
    [withStop(stop('ͺͺ 09:00')), 'stops.2.place.name', /letter or a digit/],
    [withStop(stop('Gaya, Gaya, Narnia 09:00')), 'stops.2.place.state', /India's states/],
    [{ ...dumkaToDeoghar(), daysOfService: 0 }, 'daysOfService', /^Days of service: Choose/],
    [{ ...dumkaToDeoghar(), daysOfService: '127' }, 'daysOfService', /as a number/],
    [{ ...dumkaToDeoghar(), id: '7' }, 'id', /UUID/],
    [[], 'body', /JSON object/],
  ]) {
    const { status, error } = await rider.add(body);
    assert.deepEqual([status, error.field], [400, field]);
    assert.match(error.message, words);
  }
  assert.deepEqual([await countRows(db, 'places'), await countRows(db, 'dailyCounts')], [2, 0]);
});

test('a repeated POST changes nothing, and nobody else can use its id', async (t) => {
  const { rider, install, seed } = await startApi(t);
  const body = dumkaToDeoghar();
  const first = await rider.add(body);
  const again = await rider.add({ ...body, id: body.id.toUpperCase(), operatorName: 'Other' });
  assert.deepEqual([again.status, again.route], [200, first.route]);
  assert.equal((await install().add(body)).status, 409);
  assert.equal((await rider.add((await seed(dumkaToDeoghar()))[0])).status, 409);
});

test('an edit moves the route, clears its votes and raises its revision, once', async (t) => {
  const api = await startApi(t);
  const { rider } = api;
  const voter = api.install();
  const { route } = await rider.add(dumkaToDeoghar());
  await voter.vote(route, 1);
  api.now += 60_000;
  const body = { ...bus('Dumka 07:15', 'Godda 09:00'), id: route.id };
  const { route: edited } = await rider.edit(body);
  assert.deepEqual([edited.revision, edited.score, (await voter.open(route)).myVote], [2, 0, null]);
  assert.ok(edited.updatedAt > route.updatedAt);
  assert.equal((await rider.search('Dumka', 'Deoghar')).to, null);
  assert.deepEqual((await rider.search('Dumka', 'Godda')).routes, [edited]);

  assert.equal((await voter.vote(route, 1, 1)).error.code, 'old_revision');
  await Promise.all([voter, api.install(), api.install()].map((each) => each.vote(route, 1, 2)));
  const { route: repeated } = await rider.edit(body);
  assert.deepEqual([repeated.revision, repeated.score, repeated.status], [2, 3, 'verified']);
});

test('only its author changes a route, and only while it is pending', async (t) => {
  const { rider, install } = await startApi(t);
  const body = dumkaToDeoghar();
  const changed = { ...body, operatorName: null };
  const attempts = async (who) => [
    (await who.edit(changed)).status,
    (await who.remove(body)).status,
  ];
  assert.deepEqual(await attempts(rider), [404, 404]);
  await rider.add(body);
  assert.deepEqual(await attempts(install()), [403, 403]);
  assert.equal((await rider.call('PUT', `/routes/${body.id}`, dumkaToDeoghar())).error.field, 'id');
  await Promise.all(times(3, () => install().vote(body, 1)));
  assert.deepEqual(await attempts(rider), [409, 409]);
  await Promise.all(times(3, () => install().report(body)));
  assert.deepEqual(await attempts(rider), [409, 409]);
  assert.deepEqual(await attempts(install()), [404, 404]);
  assert.deepEqual(idsOf((await rider.get('/me/contributions')).routes), [body.id]);
});

test('a deleted route is gone, and no repeat brings it back', async (t) => {
  const { rider, install, moderator } = await startApi(t);
  const body = dumkaToDeoghar();
  await rider.add(body);
  await install().report(body);
  assert.deepEqual([(await rider.remove(body)).ok, (await rider.remove(body)).ok], [true, true]);
  assert.equal((await rider.add(body)).status, 200);

  assert.equal((await rider.open(body)).status, 404);
  assert.equal((await install().remove(body)).status, 404);
  assert.equal((await rider.board('Dumka')).from, null);
  assert.deepEqual((await rider.get('/me/contributions')).routes, []);
  const judge = await moderator();
  assert.deepEqual((await judge.get('/moderation/queue')).reports, []);
  assert.equal((await judge.post(`/moderation/routes/${body.id}/restore`)).status, 404);
});

test("ten routes a day get in, exactly, and the day is India's", async (t) => {
  const api = await startApi(t);
  const { rider } = api;
  api.now = Date.parse('2027-01-04T23:59:00+05:30');
  const bodies = times(15, dumkaToDeoghar);
  const replies = await Promise.all(bodies.map(rider.add));
  assert.deepEqual(statusCounts(replies), { 201: 10, 429: 5 });
  assert.equal(replies.find(({ error }) => error).error.code, 'daily_limit');

  const stored = bodies[replies.findIndex(({ route }) => route)];
  assert.equal((await rider.add(stored)).status, 200);
  assert.equal((await rider.edit({ ...stored, daysOfService: 1 })).status, 200);
  await rider.remove(stored);
  assert.equal((await rider.add(dumkaToDeoghar())).status, 429);
  assert.equal((await api.install().add(dumkaToDeoghar())).status, 201);
  api.now += 60_000;
  assert.equal((await rider.add(dumkaToDeoghar())).status, 201);
});

test('a write needs an install ID, in either case', async (t) => {
  const { rider } = await startApi(t);
  const body = dumkaToDeoghar();
  const addAs = (id) => rider.call('POST', '/routes', body, { 'x-install-id': id });
  assert.equal((await addAs('me')).error.field, 'X-Install-Id');
  await addAs(rider.id.toUpperCase());
  assert.equal((await rider.open(body)).isMine, true);
});

test("nobody owns a loaded route, not even a caller who doesn't say who she is", async (t) => {
  const { app, seed } = await startApi(t);
  const [shown, hidden] = await seed(dumkaToDeoghar(), { body: dumkaToDeoghar(), downVotes: 3 });
  assert.equal((await app.inject(`/routes/${shown.id}`)).json().isMine, false);
  assert.equal((await app.inject(`/routes/${hidden.id}`)).statusCode, 404);
  assert.equal((await app.inject('/routes/not-an-id')).statusCode, 404);
});
