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
    await rider.post('/reports', { reason: 'other', note: 'Hello' }),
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

test('a route stays hidden when a hider is blocked, if a moderator resolved the reports that hid it', async (t) => {
  const { api, moderator, installs, block, standing } = await start(t);
  const routes = await api.seed(...times(2, dumkaToDeoghar));
  const [upheld, other] = routes;
  const resolve = ({ report }) => moderator.post(`/moderation/reports/${report.id}/resolve`);
  await resolve(await api.install().report(other));
  const hiders = installs(3);
  await byEach(await byEach(hiders, (each) => each.report(upheld)), resolve);
  await byEach(hiders, (each) => each.report(other));

  await block(other, 'hiders');
  assert.deepEqual(await byEach(routes, standing), ['hidden +0 -0', 'pending +0 -0']);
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
