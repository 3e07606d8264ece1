// A reply that was on its way while a route changed may be from before the change. Saving it would
// drop a bus that the rider has just added, or bring back one that is gone.

import { correctionsState } from '../atoms';

class Overtaken extends Error {}

export const noteCorrection = ({ set }) => set(correctionsState, (count) => count + 1);

/** Runs `work(current)`, and starts it again if a request passed to `current` is overtaken. */
export const readAfterCorrections = async (store, work) => {
  const seen = store.get(correctionsState);
  const current = (request) =>
    request.finally(() => {
      if (store.get(correctionsState) !== seen) throw new Overtaken();
    });
  try {
    return await work(current);
  } catch (error) {
    if (error instanceof Overtaken) return readAfterCorrections(store, work);
    throw error;
  }
};
