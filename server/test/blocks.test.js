import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { dumkaToDeoghar, times } from './support/builders.js';

const byEach = (installs, act) => Promise.all(installs.map(act));

const start = async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  return {
    api,
    moderator,
    installs: (count) => times(count, () => api.install()),
    block: (route, who, id) => moderator.post(`/moderation/routes/${route.id}/block`, { who, id }),
    lift: ({ id }) => moderator.post(`/moderation/blocks/${id}/lift`),
    standing: async (route) => {
      const { status, upVotes, downVotes } = (await moderator.open(route)).route;
      return `${status} +${upVotes} -${downVotes}`;
    },
  };
};

test('one block brings back the 100 buses that three installs hid, with their honest votes', async (t) => {
  const { api, moderator, installs, block } = await start(t);
  const routes = await api.seed(...times(100, dumkaToDeoghar));
  const [verified, unverified] = [routes.slice(0, 20), routes.slice(20)];
  const [honest, vandals] = [installs(4), installs(3)];
  for (const route of verified) await byEach(honest, (each) => each.vote(route, 1));
  for (const route of unverified.slice(0, 10)) {
    await honest[0].vote(route, 1);
    await honest[1].vote(route, -1);
  }
  const before = (await api.rider.board('Dumka')).routes;

  for (const route of verified) await byEach(vandals, (each) => each.report(route));
  for (const route of unverified) await byEach(vandals, (each) => each.vote(route, -1));
  assert.deepEqual((await api.rider.board('Dumka')).routes, []);
  const [first] = (await moderator.get('/moderation/queue')).routes;
  assert.deepEqual(first.behind, { installs: 3, hidIt: true, otherRoutesHidden: 99 });

  const { block: made } = await block(first, 'hiders');
  assert.deepEqual([made.installs, made.routesRestored, made.routesHidden], [3, 100, 0]);
  const byId = (a, b) => a.id.localeCompare(b.id);
  const after = (await api.rider.board('Dumka')).routes;
  assert.deepEqual(after.sort(byId), before.sort(byId));
  assert.equal(after.filter(({ status }) => status === 'verified').length, 20);
  assert.equal((await honest[0].open(verified[0])).myVote, 1);
  const queue = await moderator.get('/moderation/queue');
  assert.deepEqual([queue.routes, queue.reports], [[], []]);
});

test('a blocked install reads as before, and each of its writes is refused with the reason', async (t) => {
  const { api, block, lift } = await start(t);
  const { rider } = api;
  const [other] = await api.seed(dumkaToDeoghar());
  const own = dumkaToDeoghar();
  await rider.add(own);
  const { block: made } = await block(own, 'author');

  const writeAll = async () => [
    await rider.add(dumkaToDeoghar()),
    await rider.edit({ ...own, operatorName: 'Another' }),
    await rider.vote(other, 1),
    await rider.report(other),
    await rider.remove(own),
  ];
  for (const { status, error } of await writeAll()) {
    assert.deepEqual([status, error.code], [403, 'blocked']);
    assert.match(error.message, /moderator has blocked/);
  }
  assert.equal((await rider.add(own)).status, 200);
  assert.equal((await rider.search('Dumka', 'Deoghar')).routes.length, 1);
  const [{ hiddenBy, hiddenFor }] = (await rider.get('/me/contributions')).routes;
  assert.deepEqual([hiddenBy, hiddenFor], ['moderator', ['blocked']]);

  await lift(made);
  assert.ok((await writeAll()).every(({ status }) => status < 300));
});

test("lifting a block brings back its author's routes as they were, but none that others hid", async (t) => {
  const { api, moderator, installs, block, lift, standing } = await start(t);
  const routes = times(4, dumkaToDeoghar);
  for (const route of routes) await api.rider.add(route);
  await byEach(installs(3), (each) => each.vote(routes[0], 1));
  await byEach(installs(3), (each) => each.vote(routes[2], -1));
  await moderator.post(`/moderation/routes/${routes[3].id}/hide`);
  const before = await byEach(routes, standing);

  const { block: made } = await block(routes[1], 'author');
  assert.equal(made.routesHidden, 2);
  assert.deepEqual((await api.install().board('Dumka')).routes, []);
  const listed = await moderator.get('/moderation/blocks');
  assert.deepEqual([listed.blocks, listed.routes[0].id], [[made], routes[1].id]);

  assert.deepEqual([(await lift(made)).changed, (await lift(made)).changed], [true, false]);
  assert.deepEqual(await byEach(routes, standing), before);
  assert.deepEqual((await moderator.get('/moderation/blocks')).blocks, []);
});

test('a block takes back a badge that it helped to earn, and leaves what others decided', async (t) => {
  const { api, moderator, installs, standing } = await start(t);
  const routes = await api.seed(...times(5, dumkaToDeoghar));
  const [boosted, propped, doomed, kept, reported] = routes;
  const [vandal, ...honest] = installs(5);
  await byEach([vandal, ...honest.slice(0, 2)], (each) => each.vote(boosted, 1));
  await vandal.vote(propped, 1);
  await byEach(honest.slice(0, 3), (each) => each.vote(propped, -1));
  await byEach([vandal, ...honest.slice(0, 2)], (each) => each.vote(kept, -1));
  await moderator.post(`/moderation/routes/${kept.id}/hide`);
  for (const each of [vandal, ...honest]) await each.report(doomed);
  const { report } = await vandal.report(reported, { reason: 'other', note: 'Abuse' });

  const { block } = await moderator.post(`/moderation/reports/${report.id}/block`);
  assert.deepEqual([block.who, block.installs, block.routeId], ['reporter', 1, reported.id]);
  assert.deepEqual(await byEach(routes, standing), [
    'pending +2 -0',
    'hidden +0 -3',
    'hidden +0 -0',
    'hidden +0 -2',
    'pending +0 -0',
  ]);
  assert.equal((await moderator.get('/moderation/queue')).reports.length, honest.length);
});

test('a resolved report keeps a route hidden through a block, unless its sender is blocked', async (t) => {
  const { api, moderator, installs, block, standing } = await start(t);
  const routes = await api.seed(...times(2, dumkaToDeoghar));
  const [upheld, other] = routes;
  const resolve = ({ report }) => moderator.post(`/moderation/reports/${report.id}/resolve`);
  const [honest, ...vandals] = installs(4);
  await byEach(vandals.slice(1), (each) => each.report(upheld));
  await resolve(await honest.report(upheld));
  const [junk] = await byEach(vandals, (each) => each.report(other));
  await resolve(junk);

  await block(other, 'hiders');
  assert.deepEqual(await byEach(routes, standing), ['hidden +0 -0', 'pending +0 -0']);
});

test('a verified bus at +2 keeps its badge through a block of its author, or of its hiders', async (t) => {
  const { api, installs, block, lift, standing } = await start(t);
  const { route } = await api.rider.add(dumkaToDeoghar());
  await byEach(installs(3), (each) => each.vote(route, 1));
  await api.install().vote(route, -1);
  await lift((await block(route, 'author')).block);
  assert.equal(await standing(route), 'verified +3 -1');
  await byEach(installs(3), (each) => each.report(route));
  await block(route, 'hiders');
  assert.equal(await standing(route), 'verified +3 -1');
  await block(route, 'voters');
  assert.equal(await standing(route), 'pending +0 -1');
});

test("a blocked author's route that was restored stays listed through another's block", async (t) => {
  const { api, moderator, block, standing } = await start(t);
  const other = api.install();
  const { route } = await api.rider.add(dumkaToDeoghar());
  await block(route, 'author');
  await moderator.post(`/moderation/routes/${route.id}/restore`);
  await other.vote(route, -1);
  await block((await other.add(dumkaToDeoghar())).route, 'author');
  assert.equal(await standing(route), 'pending +0 -0');
});

test('a blocked install can appeal once a day, and its appeal names its block', async (t) => {
  const { api, moderator, installs } = await start(t);
  const say = (install, note) => install.post('/reports', { reason: 'other', note });
  const [first, second] = installs(2);
  for (const { report } of [await say(first, 'Buy this'), await say(second, 'Buy that')]) {
    await moderator.post(`/moderation/reports/${report.id}/block`);
  }
  const { blocks } = await moderator.get('/moderation/blocks');
  assert.deepEqual(
    blocks.map(({ note }) => note),
    ['Buy that', 'Buy this']
  );

  assert.equal((await say(first, 'Sorry')).status, 201);
  assert.equal((await say(first, 'Very sorry')).error.code, 'blocked');
  const { reports } = await moderator.get('/moderation/queue');
  assert.deepEqual(
    reports.map(({ note, block }) => [note, block.id]),
    [['Sorry', blocks[1].id]]
  );
  api.now += 24 * 3600_000;
  assert.equal((await say(first, 'Very sorry')).status, 201);
});

test('a route stays hidden when its hiders are blocked, if its author is blocked too', async (t) => {
  const { api, installs, block, lift, standing } = await start(t);
  const route = dumkaToDeoghar();
  await api.rider.add(route);
  await byEach(installs(3), (each) => each.report(route));
  const { block: ofAuthor } = await block(route, 'author');
  await block(route, 'hiders');
  assert.equal(await standing(route), 'hidden +0 -0');
  await lift(ofAuthor);
  assert.equal(await standing(route), 'pending +0 -0');
});

test('a repeat makes no second block, and a moderator or a loaded route gives nobody to block', async (t) => {
  const { api, moderator, block } = await start(t);
  const [loaded] = await api.seed(dumkaToDeoghar());
  const [byRider, byModerator] = times(2, dumkaToDeoghar);
  await api.rider.add(byRider);
  await moderator.add(byModerator);
  await api.install().vote(byModerator, 1);
  const blockable = async (route) => (await moderator.open(route)).blockable;
  assert.deepEqual(await byEach([loaded, byRider, byModerator], blockable), [
    [],
    ['author'],
    ['voters'],
  ]);
  assert.equal((await api.rider.open(byModerator)).blockable, undefined);
  const id = randomUUID();
  const first = await block(byRider, 'author', id);
  assert.deepEqual((await block(byRider, 'author', id)).block, first.block);

  for (const [route, who] of [
    [byRider, 'author'],
    [byRider, 'hiders'],
    [byModerator, 'author'],
    [loaded, 'author'],
  ]) {
    assert.equal((await block(route, who)).changed, false);
  }
  assert.equal((await block(byRider, 'everyone')).status, 400);
  assert.equal((await block(dumkaToDeoghar(), 'author')).status, 404);
  assert.equal((await moderator.get('/moderation/blocks')).blocks.length, 1);
});
