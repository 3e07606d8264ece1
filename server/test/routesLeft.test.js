import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, times } from './support/builders.js';
import { statusCounts } from './support/client.js';

test("an install is told how many of today's routes it has left", async (t) => {
  const api = await startApi(t);
  const { rider } = api;
  const left = async (install = rider) => (await install.get('/me/limits')).routesLeft;
  assert.equal(await left(), 10);

  const route = dumkaToDeoghar();
  await rider.add(route);
  await rider.add(route);
  await rider.add(bus('Dumka 07:00'));
  await rider.remove(route);
  assert.deepEqual([await left(), await left(api.install())], [9, 10]);

  api.now = Date.parse('2027-01-05T00:00:00+05:30');
  assert.equal(await left(), 10);
});

test('a server can allow more routes a day, and its refusal names no other number', async (t) => {
  const { rider } = await startApi(t, { routesPerDay: 12 });
  const replies = await Promise.all(times(13, () => rider.add(dumkaToDeoghar())));
  assert.deepEqual(statusCounts(replies), { 201: 12, 429: 1 });
  assert.doesNotMatch(replies.find(({ error }) => error).error.message, /\d/);
  const { routesLeft, routesPerDay } = await rider.get('/me/limits');
  assert.deepEqual([routesLeft, routesPerDay], [0, 12]);
});
