import { toTime } from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, times } from './support/builders.js';
import { sharedDatabase } from './support/database.js';
import { copyData } from '../database/copy.js';
import { write } from '../database/write.js';
import { respellPlace } from '../names/respell.js';

const longBusAt = (minute) =>
  bus(`Dumka ${toTime(minute)}`, ...times(29, (index) => `Village ${index} 23:59`));

/** 480 buses from Dumka, one every three minutes. */
const startWithLargeBoard = async (t) => {
  const api = await startApi(t);
  return { ...api, buses: await api.seed(...times(480, (index) => longBusAt(index * 3))) };
};

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** A client's copy of a list. Each `step` makes one request, and says whether the copy is whole. */
const createCopy = (ask, startAt) => {
  const copy = { routes: new Map(), changeReplies: 0 };
  let version;
  let cursor;
  copy.step = async () => {
    const reply = cursor
      ? await ask({ cursor })
      : await ask({ startAt, since: version ?? '' }, { 'if-none-match': `W/"${version}"` });
    if (reply.status === 304) return true;
    if (!cursor && !reply.since) copy.routes.clear();
    if (reply.since) copy.changeReplies += 1;
    reply.routes.forEach((route) => copy.routes.set(route.id, route));
    reply.goneIds?.forEach((id) => copy.routes.delete(id));
    for (const votes of reply.votes ?? []) {
      const { confirmedOn, doubts, ...route } = copy.routes.get(votes.id);
      copy.routes.set(route.id, { ...route, ...votes, score: votes.upVotes - votes.downVotes });
    }
    const isWhole = !cursor && !reply.next;
    if (!cursor) version = reply.version;
    cursor = reply.next;
    return isWhole;
  };
  return copy;
};

test('pages and changes add up to the whole list, whatever is written between them', async (t) => {
  const api = await startWithLargeBoard(t);
  const { rider, install, buses } = api;
  const moderator = await api.moderator();
  const spots = ['Dumka', 'Chowk, Dumka', 'Village 3', 'Chowk, Village 3', 'Godda'];
  const owners = times(6, () => ({ id: bus().id, install: install() }));
  const bodyOf = (id, path, minute) => ({
    ...bus(...path.map((spot, index) => `${spot} ${toTime(minute + index * 9)}`)),
    id,
  });
  await api.seed(bodyOf(bus().id, spots, 0));
  const { places } = await rider.board('Dumka');
  const chowk = places.find(({ name, city }) => name === 'Chowk' && city === 'Dumka').id;
  const asks = [
    (...rest) => rider.board('Dumka', ...rest),
    (...rest) => rider.search('Dumka', 'Village 3', ...rest),
    (...rest) => rider.search(chowk, 'Village 3', ...rest),
    (...rest) => rider.search('Godda', chowk, ...rest),
    (...rest) => rider.search('Dumka', 'Dumka', ...rest),
  ];
  const writes = [
    ({ owner, path, minute }) => owner.install.add(bodyOf(owner.id, path, minute)),
    ({ owner, path, minute }) => owner.install.edit(bodyOf(owner.id, path, minute)),
    ({ owner, minute }) => minute < 100 && owner.install.remove(owner),
    ({ route, minute }) => install().vote(route, minute % 3 ? 1 : -1),
    ({ route }) => install().vote(route, 1),
    ({ route }) => install().report(route),
    ({ route }) => moderator.post(`/moderation/routes/${route.id}/hide`),
    ({ route }) => moderator.post(`/moderation/routes/${route.id}/restore`),
  ];
  const steps = fc.record({
    act: fc.constantFrom(...writes),
    owner: fc.constantFrom(...owners),
    route: fc.constantFrom(...owners, ...buses.filter((_, index) => index % 80 === 0)),
    path: fc.shuffledSubarray(spots, { minLength: 2 }),
    minute: fc.nat(1400),
    reader: fc.nat(asks.length - 1),
    restarts: fc.nat(15),
  });

  const copies = asks.map((ask) => createCopy(ask, '23:00'));
  let compared = 0;
  for (const step of fc.sample(steps, { seed: 5, numRuns: 220, unbiased: true })) {
    const ask = asks[step.reader];
    if (step.restarts === 0) copies[step.reader] = createCopy(ask, toTime(step.minute));
    const copy = copies[step.reader];
    await Promise.all([step.act(step), copy.step()]);
    if (!(await copy.step())) continue;
    assert.deepEqual([...copy.routes.values()].sort(byId), (await ask()).routes.sort(byId));
    compared += copy.changeReplies > 0 ? 1 : 0;
  }
  assert.ok(compared > 100);
});

test('a large list starts with what can be boarded soonest, and has each bus once', async (t) => {
  const { rider, seed, buses } = await startWithLargeBoard(t);
  const [twoStands] = await seed(bus('Dumka 22:00', 'Tin Bazar, Dumka 23:31', 'Village 3 23:59'));
  const expected = idsOf([buses[470], twoStands, ...buses.slice(471), ...buses.slice(0, 470)]);
  for (const ask of [
    (query) => rider.board('Dumka', query),
    (query) => rider.search('Dumka', 'Village 3', query),
  ]) {
    const pages = [await ask({ startAt: '23:30' })];
    while (pages.at(-1).next) pages.push(await ask({ cursor: pages.at(-1).next }));
    assert.deepEqual(idsOf(pages.flatMap(({ routes }) => routes)), expected);
    assert.deepEqual([pages.length, pages[0].total], [4, 481]);
  }
});

test('an app that asks for a board in parts gets all of it', async (t) => {
  const { rider, buses } = await startWithLargeBoard(t);
  const { routes } = await rider.board('Dumka', { at: '07:00' });
  assert.deepEqual(idsOf(routes).sort(), idsOf(buses).sort());
  assert.equal((await rider.board('Dumka', { cursor: 'soon' })).error.field, 'cursor');
});

test('a refresh costs what changed', async (t) => {
  const { app, rider, install, buses } = await startWithLargeBoard(t);
  const { version } = await rider.board('Dumka', { startAt: '07:00' });
  for (const route of buses.slice(0, 100)) await install().vote(route, 1);
  const url = `/cities/Dumka/departures?since=${version}`;
  const { rawPayload } = await app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
  const { routes, votes, goneIds } = JSON.parse(gunzipSync(rawPayload));
  assert.deepEqual([routes, votes.length, goneIds], [[], 100, []]);
  assert.ok(rawPayload.length < 4000);
});

test('when too much has changed, the list starts again', async (t) => {
  const { rider, seed } = await startApi(t);
  await seed(dumkaToDeoghar());
  const { version } = await rider.board('Dumka');
  await seed(...times(1000, longBusAt));
  const { since, total } = await rider.board('Dumka', { since: version, startAt: '07:00' });
  assert.deepEqual([since, total], [undefined, 1001]);
});

test('a version from before a backup was restored gets the whole list', async (t) => {
  const [live, restored] = [await startApi(t), await startApi(t)];
  const [kept] = await live.seed(dumkaToDeoghar());
  const atBackup = await live.rider.board('Dumka');
  await copyData(live.db, restored.db);
  await live.seed(dumkaToDeoghar());
  const { version, headers } = await live.rider.board('Dumka');

  const [added] = await restored.seed(dumkaToDeoghar());
  const ifChanged = { 'if-none-match': headers.etag };
  const reply = await restored.rider.board('Dumka', { since: version }, ifChanged);
  assert.deepEqual([reply.since, idsOf(reply.routes)], [undefined, [kept.id, added.id]]);
  const changes = await restored.rider.board('Dumka', { since: atBackup.version });
  assert.deepEqual([changes.since, idsOf(changes.routes)], [atBackup.version, [added.id]]);
});

test('a name that has come to mean something else gets the whole list', async (t) => {
  const { rider, seed } = await startApi(t);
  await seed(bus('Kadma, Jamshedpur 07:00', 'Ranchi 10:00'));
  const { version } = await rider.search('Kadma', 'Ranchi');
  const [fromTown] = await seed(bus('Kadma 08:00', 'Ranchi 09:00'));
  const { since, routes } = await rider.search('Kadma', 'Ranchi', { since: version });
  assert.deepEqual([since, idsOf(routes)], [undefined, [fromTown.id]]);
});

test("a place's new name reaches the lists that pass it, in every process", async (t) => {
  const url = await sharedDatabase(t);
  const [one, other] = [await startApi(t, { url }), await startApi(t, { url })];
  await one.seed(dumkaToDeoghar());
  const { version } = await other.rider.search('Dumka', 'Deoghar');
  const { number } = await one.db
    .selectFrom('places')
    .select('number')
    .where('name', '=', 'Basukinath')
    .executeTakeFirst();
  await write(one, (change) => respellPlace(change, number, 'Basukinath Dham'));
  const { since, places } = await other.rider.search('Dumka', 'Deoghar', { since: version });
  assert.deepEqual([since, places[1].name], [version, 'Basukinath Dham']);
});

test('a tag that only contains the version is not taken for it', async (t) => {
  const { rider, seed } = await startApi(t);
  await seed(dumkaToDeoghar());
  // No bus arrives at Dumka, so this version is no more than the end of a later one.
  const { version } = await rider.search('Deoghar', 'Dumka');
  const statusWith = async (tag) =>
    (await rider.search('Deoghar', 'Dumka', {}, { 'if-none-match': tag })).status;
  assert.equal(await statusWith(`W/"11.otherDatabase${version}"`), 200);
  assert.equal(await statusWith(`"other", W/"${version}"`), 304);
});
