import { LRUCache } from 'lru-cache';

/**
 * A bounded cache, as `cached(key, make)`. Callers that ask for a key at the same time share one
 * `make`, so a crowd at a bus stand builds its board once.
 */
export const createCache = (maxSize, sizeCalculation) => {
  const cache = new LRUCache({
    maxSize,
    sizeCalculation,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: make }) => make(),
  });
  return (key, make) => cache.get(key) ?? cache.fetch(key, { context: make });
};
