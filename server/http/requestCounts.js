import { LRUCache } from 'lru-cache';

/**
 * The rate limiter's store. Its own follows the time of day, so putting the clock back would keep
 * an address's minute from ever ending.
 */
export class RequestCounts {
  #windows = new LRUCache({ max: 50_000 });

  incr(address, done, windowMs) {
    const now = performance.now();
    let window = this.#windows.get(address);
    if (!window || window.endsAt <= now) {
      window = { count: 0, endsAt: now + windowMs };
      this.#windows.set(address, window);
    }
    window.count += 1;
    done(null, { current: window.count, ttl: window.endsAt - now });
  }

  child() {
    return this;
  }
}
