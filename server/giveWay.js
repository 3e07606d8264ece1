import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const inTurn = pLimit(1);

/**
 * Awaited between the steps of long work. However many are at it, only one step is taken before
 * other requests get their turn.
 */
export const giveWay = () => inTurn(() => setImmediate());

const fewAtOnce = pLimit(2);

/** Runs a slow query in its turn. A crowd of them would take all of PostgreSQL's connections. */
export const runInTurn = (query) => fewAtOnce(() => giveWay().then(query));

/** Each item, giving way in between. */
export async function* givingWay(items) {
  for (const [index, item] of items.entries()) {
    if (index > 0) await giveWay();
    yield item;
  }
}

const STEP_MS = 5;

/** Runs a generator to its end, giving way now and then, and resolves to what it returns. */
export const runGivingWay = async (steps) => {
  for (;;) {
    const end = performance.now() + STEP_MS;
    while (performance.now() < end) {
      const { done, value } = steps.next();
      if (done) return value;
    }
    await giveWay();
  }
};
