import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { dumkaToDeoghar, times } from './support/builders.js';
import { statusCounts } from './support/client.js';

const standing = ({ route }) =>
  `${route.status} ${route.score} +${route.upVotes} -${route.downVotes}`;

test('three votes verify a route, and later votes never make it pending again', async (t) => {
  const { rider, install } = await startApi(t);
  const { route } = await rider.add(dumkaToDeoghar());
  const [first, second, third] = times(3, () => install());
  assert.equal(standing(await first.vote(route, 1)), 'pending 1 +1 -0');
  assert.equal(standing(await second.vote(route, 1)), 'pending 2 +2 -0');
  assert.equal(standing(await third.vote(route, 1)), 'verified 3 +3 -0');
  assert.equal(standing(await third.vote(route, 1)), 'verified 3 +3 -0');
  assert.equal(standing(await third.vote(route, -1)), 'verified 1 +2 -1');
  assert.equal((await third.open(route)).myVote, -1);
  assert.equal((await rider.search('Dumka', 'Deoghar')).routes[0].status, 'verified');
});

test('nobody votes on her own route, or by more than one', async (t) => {
  const { rider, install } = await startApi(t);
  const { route } = await rider.add(dumkaToDeoghar());
  assert.equal((await rider.vote(route, 1)).status, 403);
  assert.equal((await install().vote(route, 2)).error.field, 'value');
  assert.equal((await install().vote(dumkaToDeoghar(), 1)).status, 404);
});

test('a score of -3 hides a route, which then takes only repeats of its votes', async (t) => {
  const { rider, install, moderator } = await startApi(t);
  const { route } = await rider.add(dumkaToDeoghar());
  await Promise.all(times(2, () => install().vote(route, -1)));
  const last = install();
  assert.equal(standing(await last.vote(route, -1, 1)), 'hidden -3 +0 -3');
  assert.equal(standing(await last.vote(route, -1, 1)), 'hidden -3 +0 -3');
  assert.equal((await last.vote(route, 1)).status, 404);
  assert.equal((await install().vote(route, 1)).status, 404);

  assert.deepEqual((await rider.search('Dumka', 'Deoghar')).routes, []);
  const viewers = [last, rider, await moderator()];
  const replies = await Promise.all(viewers.map((viewer) => viewer.open(route)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 200, 200]
  );
});

test('votes that arrive together, some twice, are each counted once', async (t) => {
  const { rider, install, seed } = await startApi(t);
  const [route] = await seed({ body: dumkaToDeoghar(), upVotes: 30 });
  const votes = times(60, (index) => [install(), index % 3 === 0 ? -1 : 1]);
  await Promise.all([...votes, ...votes].map(([voter, value]) => voter.vote(route, value)));
  assert.equal(standing(await rider.open(route)), 'verified 50 +70 -20');
});

test('a hundred votes a day get in, and repeats cost nothing', async (t) => {
  const { rider, seed } = await startApi(t);
  const [first, ...others] = await seed(...times(110, dumkaToDeoghar));
  await Promise.all(times(5, () => rider.vote(first, 1)));
  const replies = await Promise.all(others.map((route) => rider.vote(route, 1)));
  assert.deepEqual(statusCounts(replies), { 200: 99, 429: 10 });
  assert.equal((await rider.vote(first, 1)).status, 200);
  const { routes } = await rider.board('Dumka');
  assert.equal(routes.filter(({ score }) => score === 1).length, 100);
});

test("an up vote confirms a bus on India's day, and again on a later one without scoring twice", async (t) => {
  const api = await startApi(t);
  const [route] = await api.seed(dumkaToDeoghar());
  const after = async (voter, value) => {
    const { score, confirmedOn } = (await voter.vote(route, value)).route;
    return [score, confirmedOn];
  };
  await api.install().vote(route, 1);
  assert.deepEqual(await after(api.rider, 1), [2, '2027-01-04']);
  api.now = Date.parse('2027-03-01T00:10:00+05:30');
  assert.deepEqual(await after(api.rider, 1), [2, '2027-03-01']);
  assert.deepEqual(await after(api.rider, -1), [0, '2027-01-04']);
});
