import assert from 'node:assert/strict';
import { test } from 'node:test';

import { insertRows } from '../../database/chunks.js';
import { startApi } from '../support/api.js';
import { times } from '../support/builders.js';
import { atEnd, sharedDatabase } from '../support/database.js';
import { startExpoMock, tokenOf } from '../support/expoMock.js';
import { startServer, until } from '../support/processes.js';

test('10,000 tokens get an announcement despite 429s, 5xx and a kill midway', async (t) => {
  const mock = await startExpoMock();
  atEnd(t, mock.close);
  const url = await sharedDatabase(t);
  const api = await startApi(t, { url });
  const tokens = times(10_000, tokenOf).sort();
  const rows = tokens.map((token) => ({ token, installId: token }));
  await insertRows(api.db, 'pushTokens', rows);

  const settings = { DATABASE_URL: url, EXPO_BASE_URL: mock.url };
  const first = await startServer(t, settings);
  let killed;
  const fired = new Set();
  mock.failure = async () => {
    // The server dies with a batch claimed and in flight.
    if (mock.accepted.length >= 5000 && !killed) {
      killed = await first.stop('SIGKILL');
      return 'drop';
    }
    const status = { 3: 429, 8: 500, 14: 503 }[mock.batchSizes.length % 20];
    fired.add(status);
    return status && [status];
  };
  const moderator = first.install((await api.moderator()).id);
  await moderator.post('/announcements', { title: 'Strike', body: 'No buses on Monday.' });

  await until(() => killed);
  // Rather than wait two minutes for the dead process's claim to lapse.
  await api.db
    .updateTable('pushDeliveries')
    .set({ dueAt: 0 })
    .where('ticketId', 'is', null)
    .execute();
  await startServer(t, settings);
  await until(() => mock.accepted.length >= tokens.length);

  assert.deepEqual(mock.accepted.map(({ to }) => to).sort(), tokens);
  assert.ok([429, 500, 503].every((status) => fired.has(status)));
  assert.equal(Math.max(...mock.batchSizes), 100);
});
