import { LRUCache } from 'lru-cache';

const ROOM_BYTES = 48 * 1024 * 1024;

/** The system takes this much off our hands at once. */
const SMALL_BYTES = 64 * 1024;

/** A stream has its list's entries and places, and behind the piece that waits, the next ones. */
const streamBytes = (waitingBytes) => 256 * 1024 + 6 * waitingBytes;

/**
 * Bounds the memory of replies that wait for their readers. Gives `holdFor(response, body)`, for bytes
 * or a stream. When the room is full, those who have kept us waiting the longest are cut off.
 */
export const createReplyRoom = (roomBytes = ROOM_BYTES) => {
  const readersOf = new LRUCache({
    maxSize: roomBytes,
    disposeAfter: (readers) => readers.forEach((response) => response.destroy()),
  });
  const hold = (response, body, bytes) => {
    if (response.destroyed) return;
    const readers = readersOf.get(body) ?? new Set();
    readersOf.set(body, readers.add(response), { size: Math.min(bytes, roomBytes) });
  };
  const release = (response, body) => {
    const readers = readersOf.peek(body);
    if (readers?.delete(response) && readers.size === 0) readersOf.delete(body);
  };

  return (response, body) => {
    if (body.length <= SMALL_BYTES) return;
    response.once('close', () => release(response, body));
    if (Buffer.isBuffer(body)) return hold(response, body, body.length);
    body.on('pause', () => hold(response, body, streamBytes(response.writableLength)));
    response.on('drain', () => release(response, body));
  };
};
