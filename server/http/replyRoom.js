import { LRUCache } from 'lru-cache';

const ROOM_BYTES = 48 * 1024 * 1024;

/** The system takes this much off our hands at once. */
const SMALL_BYTES = 64 * 1024;

/**
 * Bounds the memory of replies that are still being read. Gives `holdFor(response, body, bytes)`.
 * When the room is full, those who have been reading the longest are cut off.
 */
export const createReplyRoom = () => {
  const readersOf = new LRUCache({
    maxSize: ROOM_BYTES,
    disposeAfter: (readers) => readers.forEach((response) => response.destroy()),
  });
  return (response, body, bytes) => {
    if (bytes <= SMALL_BYTES) return;
    const readers = readersOf.get(body) ?? new Set();
    readersOf.set(body, readers.add(response), { size: Math.min(bytes, ROOM_BYTES) });
    response.once('close', () => {
      readers.delete(response);
      if (readers.size === 0 && readersOf.peek(body) === readers) readersOf.delete(body);
    });
  };
};
