import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startApi } from './support/api.js';
import { times } from './support/builders.js';
import { atEnd } from './support/database.js';
import { pushError, startExpoMock, tokenOf } from './support/expoMock.js';
import { insertRows } from '../database/chunks.js';
import { countRows } from '../database/copy.js';
import { TURN_MS } from '../push/deliveries.js';
import { connectToExpo } from '../push/expo.js';
import { sendSome } from '../push/sender.js';

// The SDK reads its address when it is loaded, which is at the first send.
const mock = await startExpoMock();
process.env.EXPO_BASE_URL = mock.url;
after(mock.close);

const MINUTE_MS = 60_000;

const startPush = async (t, tokenCount, notice = { title: 'Strike', body: 'No buses.' }) => {
  mock.reset();
  const api = await startApi(t);
  api.expo = connectToExpo({ retryMinTimeout: 1 });
  atEnd(t, api.expo.close);
  const tokens = times(tokenCount, tokenOf).sort();
  const rows = tokens.map((token) => ({ token, installId: token }));
  await insertRows(api.db, 'pushTokens', rows);
  const { announcement } = await (await api.moderator()).post('/announcements', notice);
  /** Lets time pass, then sends all that is due. */
  const sendAfter = async (ms) => {
    api.now += ms;
    while (await sendSome(api)) api.now += TURN_MS;
  };
  return { api, tokens, announcement, sendAfter };
};

const reached = () => mock.accepted.map(({ to }) => to).sort();

const tokensIn = async (db) =>
  (await db.selectFrom('pushTokens').selectAll().execute()).map(({ token }) => token).sort();

test('posting sends nothing itself, and then every token gets one message', async (t) => {
  const notice = { title: 'ह'.repeat(80), body: '🚌'.repeat(500) };
  const { api, tokens, announcement, sendAfter } = await startPush(t, 1050, notice);
  assert.deepEqual(mock.batchSizes, []);
  await sendAfter(0);
  assert.deepEqual(reached(), tokens);
  assert.equal(Math.max(...mock.batchSizes), 100);
  const { id, createdAt } = announcement;
  const data = { announcement: { id, createdAt } };
  const delivery = { channelId: 'updates', priority: 'high', ttl: 86_400, sound: 'default' };
  assert.deepEqual(mock.accepted[0], { to: tokens[0], ...notice, ...delivery, data });

  await sendAfter(15 * MINUTE_MS);
  assert.deepEqual([reached(), await countRows(api.db, 'pushDeliveries')], [tokens, 0]);
});

test('sending goes on after the clock is put back', async (t) => {
  const { api, tokens } = await startPush(t, 1);
  await api.db
    .updateTable('pushTurn')
    .set({ freeAt: api.now + 365 * 86_400_000 })
    .execute();
  await sendSome(api);
  await sendSome(api);
  assert.deepEqual(reached(), tokens);
});

test('however many senders there are, a second has at most 600 messages', async (t) => {
  const { api } = await startPush(t, 1000);
  const start = api.now;
  for (; api.now <= start + 1000; api.now += 50) await Promise.all(times(3, () => sendSome(api)));
  assert.ok(reached().length >= 500 && reached().length <= 600);
  assert.equal(new Set(reached()).size, reached().length);
});

test('a 429, a 5xx and a lost connection are each tried again later', async (t) => {
  const { api, tokens, sendAfter } = await startPush(t, 150);
  for (const failure of [[429], [503], 'drop']) {
    mock.failure = () => failure;
    await sendAfter(MINUTE_MS);
  }
  assert.deepEqual([reached(), api.logged.length], [[], 6]);
  mock.failure = () => undefined;
  await sendAfter(MINUTE_MS);
  assert.deepEqual(reached(), tokens);
});

test('a dead token is dropped, whether its ticket or a late receipt says so', async (t) => {
  const { api, tokens, sendAfter } = await startPush(t, 3);
  mock.ticket = (token) => token === tokens[0] && pushError('DeviceNotRegistered');
  mock.receipt = () => null;
  await sendAfter(0);
  await sendAfter(15 * MINUTE_MS);
  assert.deepEqual(await tokensIn(api.db), tokens.slice(1));

  mock.receipt = (token) => (token === tokens[1] ? pushError('DeviceNotRegistered') : undefined);
  await sendAfter(MINUTE_MS);
  assert.deepEqual([await tokensIn(api.db), reached()], [[tokens[2]], tokens.slice(1)]);
});

test('a message that came too fast is sent again, and no other', async (t) => {
  const { tokens, sendAfter } = await startPush(t, 3);
  mock.ticket = (token) => token === tokens[1] && pushError('MessageRateExceeded');
  await sendAfter(0);
  mock.ticket = () => undefined;
  await sendAfter(MINUTE_MS);
  assert.deepEqual(reached(), tokens);
});

test("another app's token doesn't hold up its batch", async (t) => {
  const { tokens, sendAfter } = await startPush(t, 5);
  const details = { '@other/app': tokens.slice(0, 1), '@our/app': tokens.slice(1) };
  const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Two projects', details }];
  mock.failure = (path, messages) => {
    if (messages[0].to !== tokens[0]) return undefined;
    return messages.length > 1 ? [400, errors] : [403];
  };
  await sendAfter(0);
  assert.deepEqual(reached(), tokens.slice(1));
});

test('a message that never gets through is given up after about a day', async (t) => {
  const { api, sendAfter } = await startPush(t, 1);
  mock.failure = () => [500];
  for (let turn = 0; turn < 60; turn += 1) await sendAfter(30 * MINUTE_MS);
  assert.equal(await countRows(api.db, 'pushDeliveries'), 0);
  assert.equal((await tokensIn(api.db)).length, 1);
});

test('an install has one token, and a token one install', async (t) => {
  const { db, rider, install } = await startApi(t);
  await rider.post('/push-token', { token: tokenOf('old') });
  await rider.post('/push-token', { token: tokenOf('new') });
  assert.equal((await install().post('/push-token', { token: tokenOf('new') })).ok, true);
  assert.deepEqual(await tokensIn(db), [tokenOf('new')]);
  assert.equal((await rider.post('/push-token', { token: 'hello' })).error.field, 'token');
  assert.equal((await rider.post('/push-token', {})).error.field, 'token');
});
