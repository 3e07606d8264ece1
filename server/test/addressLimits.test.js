import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, times } from './support/builders.js';
import { statusCounts } from './support/client.js';

const WIFI = '192.0.2.1';

const start = async (t, options) => {
  const api = await startApi(t, { requestsPerMinute: 1e6, ...options });
  return { api, at: (address, id) => api.install(id, address) };
};

const feedback = () => ({ id: randomUUID(), reason: 'other', note: 'Hello' });

const sendFeedback = async (installs) =>
  statusCounts(await Promise.all(installs.map((each) => each.post('/reports', feedback()))));

test('one address hides at most 33 buses in a day, and one block brings them back', async (t) => {
  const { api, at } = await start(t);
  const routes = await api.seed(...times(40, dumkaToDeoghar));
  const vandals = times(3, () => at(WIFI));
  const listed = async () => (await api.rider.board('Dumka')).routes;
  for (const [index, route] of routes.entries()) {
    for (const each of vandals) await (index < 15 ? each.report(route) : each.vote(route, -1));
  }
  assert.equal((await listed()).length, 7);

  const { status, error, headers } = await at(WIFI).vote(routes[39], -1);
  assert.deepEqual([status, error.code, headers['retry-after']], [429, 'busy', `${12 * 3600}`]);
  assert.equal((await vandals[0].vote(routes[20], -1)).status, 200);
  assert.equal((await at(WIFI).vote(routes[39], 1)).route.score, 1);
  assert.equal((await at('192.0.2.2').vote(routes[39], -1)).route.score, 0);

  await (await api.moderator()).post(`/moderation/routes/${routes[0].id}/block`, { who: 'hiders' });
  const after = await listed();
  assert.deepEqual([after.length, after.filter(({ score, doubts }) => score || doubts)], [40, []]);
  api.now += 12 * 3600_000;
  assert.equal((await at(WIFI).vote(routes[39], -1)).status, 200);
});

test('one address adds at most 1,000 places in a day, by new routes or by edits', async (t) => {
  const { api, at } = await start(t);
  const through150 = (road) => bus(...times(150, (index) => `Road ${road} stage ${index} 07:00`));
  const replies = [];
  for (const road of times(7, Number)) replies.push(await at(WIFI).add(through150(road)));
  assert.deepEqual(statusCounts(replies), { 201: 6, 429: 1 });
  assert.deepEqual((await api.rider.board('Road 6 stage 0')).routes, []);

  const author = at(WIFI);
  const { route } = await author.add(through150(0));
  assert.equal((await author.edit({ ...through150(7), id: route.id })).error.code, 'busy');
  assert.equal((await author.add(through150(7))).error.code, 'busy');
  assert.equal((await author.get('/me/limits')).routesLeft, 9);
});

test('one address adds at most 300 routes in a day', async (t) => {
  const { at } = await start(t);
  const replies = await Promise.all(times(301, () => at(WIFI).add(dumkaToDeoghar())));
  assert.deepEqual(statusCounts(replies), { 201: 300, 429: 1 });
});

test('an IPv6 address counts by its /64, and an IPv4 one however it is written', async (t) => {
  const { at } = await start(t);
  const oneNetwork = times(101, (index) => at(`2001:db8:0:1:${index}::${index}`));
  assert.deepEqual(await sendFeedback(oneNetwork), { 201: 100, 429: 1 });
  assert.deepEqual(await sendFeedback([at('2001:db8:0:2::1')]), { 201: 1 });
  const twoWays = times(101, (index) => at(index % 2 ? WIFI : `::ffff:${WIFI}`));
  assert.deepEqual(await sendFeedback(twoWays), { 201: 100, 429: 1 });
});

test('the machine itself and moderators are exempt, and a setting turns the limits off', async (t) => {
  const { api, at } = await start(t);
  assert.deepEqual(await sendFeedback(times(101, () => at('::1'))), { 201: 101 });
  await sendFeedback(times(100, () => at(WIFI)));
  assert.deepEqual(await sendFeedback([at(WIFI, (await api.moderator()).id)]), { 201: 1 });

  const unlimited = await start(t, { requestsPerMinute: 0 });
  assert.deepEqual(await sendFeedback(times(101, () => unlimited.at(WIFI))), { 201: 101 });
});
