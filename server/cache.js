import { LRUCache } from 'lru-cache';

/**
 * A bounded cache, as `cached(key, make)`. Callers that ask for a key at the same time share one
 * `make`, so a crowd at a bus stand builds its board once.
 */
export const createCache = (maxSize, sizeCalculation) => {
  const made = new LRUCache({ maxSize, sizeCalculation });
  // The cache's own `fetch` would do this, at the cost of an AbortController for each value.
  const making = new Map();
  const start = (key, make) => {
    const value = make().finally(() => making.delete(key));
    return making.set(key, value).get(key);
  };
  return async (key, make) => {
    if (made.has(key)) return made.get(key);
    const value = await (making.get(key) ?? start(key, make));
    made.set(key, value);
    return value;
  };
};
