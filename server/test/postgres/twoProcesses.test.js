import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dumkaToDeoghar, bus, idsOf, times } from '../support/builders.js';
import { statusCounts } from '../support/client.js';
import { atEnd, postgresDatabase } from '../support/database.js';
import { startExpoMock, tokenOf } from '../support/expoMock.js';
import { runCommand, startServer, until } from '../support/processes.js';

/** They start together, so they also race to make the tables. */
const startTwo = async (t, settings) => {
  const DATABASE_URL = await postgresDatabase(t);
  const servers = await Promise.all(times(2, () => startServer(t, { DATABASE_URL, ...settings })));
  /** The same install, through one server or the other by turns. */
  const through = (turn, id) => servers[turn % 2].install(id);
  return { DATABASE_URL, servers, through };
};

test('scores are exact when votes come through two processes at once', async (t) => {
  const { through } = await startTwo(t);
  const { route } = await through(0).add(dumkaToDeoghar());
  const voters = times(200, (turn) => through(turn).id);
  const voteAll = (ids, value) =>
    Promise.all(ids.flatMap((id) => times(2, (turn) => through(turn, id).vote(route, value))));
  assert.deepEqual(statusCounts(await voteAll(voters, 1)), { 200: 400 });
  await voteAll(voters.slice(0, 50), -1);
  const { score, upVotes, downVotes } = (await through(1).open(route)).route;
  assert.deepEqual([score, upVotes, downVotes], [100, 150, 50]);
});

test('daily limits are exact across two processes', async (t) => {
  const { through } = await startTwo(t);
  const { id } = through(0);
  const burst = async (count, act) =>
    statusCounts(await Promise.all(times(count, (turn) => act(through(turn, id), turn))));
  const added = await Promise.all(times(120, (turn) => through(turn).add(dumkaToDeoghar())));

  assert.deepEqual(await burst(30, (rider) => rider.add(dumkaToDeoghar())), { 201: 10, 429: 20 });
  assert.deepEqual(await burst(120, (rider, n) => rider.vote(added[n].route, 1)), {
    200: 100,
    429: 20,
  });
  assert.deepEqual(await burst(40, (rider, n) => rider.report(added[n].route)), {
    201: 20,
    429: 20,
  });
});

test('a write through one process shows at once through the other', async (t) => {
  const { servers } = await startTwo(t);
  const [writer, reader] = servers.map(({ rider }) => rider);
  const expected = [];
  for (const hour of [10, 11, 12, 13]) {
    expected.push((await writer.add(bus(`Dumka ${hour}:00`, 'Deoghar 20:00'))).route.id);
    assert.deepEqual(idsOf((await reader.board('Dumka')).routes), expected);
    assert.deepEqual(idsOf((await reader.search('Dumka', 'Deoghar')).routes), expected);
  }
  await writer.remove({ id: expected.shift() });
  assert.deepEqual(idsOf((await reader.board('Dumka')).routes), expected);
});

test('two processes send an announcement once between them', async (t) => {
  const mock = await startExpoMock();
  atEnd(t, mock.close);
  const { DATABASE_URL, servers, through } = await startTwo(t, { EXPO_BASE_URL: mock.url });
  const tokens = times(1500, tokenOf).sort();
  for (const [turn, token] of tokens.entries()) await through(turn).post('/push-token', { token });
  const { rider } = servers[0];
  await runCommand(['moderator', 'add', rider.id], { DATABASE_URL });
  await rider.post('/announcements', { title: 'Strike', body: 'No buses on Monday.' });

  await until(() => new Set(mock.accepted.map(({ to }) => to)).size === tokens.length);
  await Promise.all(servers.map(({ stop }) => stop()));
  assert.deepEqual(mock.accepted.map(({ to }) => to).sort(), tokens);
});
