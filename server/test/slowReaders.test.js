import assert from 'node:assert/strict';
import { Readable, Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { startApi } from './support/api.js';
import { bus, times } from './support/builders.js';
import { createReplyRoom } from '../http/replyRoom.js';

const PIECE = Buffer.alloc(100_000);

const BODIES = {
  bytes: () => Buffer.alloc(8 * PIECE.length),
  'a stream': () => Readable.from(times(5, () => PIECE)),
};

for (const [kind, makeBody] of Object.entries(BODIES)) {
  test(`of those who stop reading ${kind}, the first is cut off when the room is full`, async () => {
    const holdFor = createReplyRoom(20 * PIECE.length);
    const readers = times(3, () => new Writable({ write: () => {} }));
    for (const reader of readers) {
      const body = makeBody();
      holdFor(reader, body);
      if (body instanceof Readable) pipeline(body, reader).catch(() => {});
      await setImmediate();
    }
    assert.deepEqual(
      readers.map(({ destroyed }) => destroyed),
      [true, false, false]
    );
  });
}

test('a crowd that reads a board with no compression all get the whole of it', async (t) => {
  const { app, seed } = await startApi(t);
  await seed(...times(20, (n) => bus('Dumka 07:00', ...times(20, (at) => `Tola ${n + at} 08:00`))));
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/cities/Dumka/departures`;
  const read = async () => {
    const reply = await fetch(url, {
      headers: { 'accept-encoding': 'identity', connection: 'close' },
    });
    return (await reply.json()).routes.length;
  };
  assert.deepEqual(new Set(await Promise.all(times(300, read))), new Set([20]));
});

test('with no compression, a search as well as a board is made in small pieces', async (t) => {
  const { app, seed } = await startApi(t);
  const stops = (n) => times(20, (at) => `Tola ${n + at} 08:00`);
  await seed(...times(100, (n) => bus('Dumka 07:00', ...stops(n), 'Godda 09:00')));
  for (const url of ['/cities/Dumka/departures', '/routes?from=Dumka&to=Godda']) {
    const reply = await app.inject({ url, payloadAsStream: true });
    const sizes = [];
    await finished(reply.stream().on('data', ({ length }) => sizes.push(length)));
    assert.ok(sizes.length > 5 && Math.max(...sizes) < 40_000, `${url}: ${sizes}`);
  }
});
