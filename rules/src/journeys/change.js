// Where to get off one bus and on to the other, in a town where each may call at many stops.

import { oncePerObject } from '../lookups.js';

export const WAIT_MINUTES = { atOneStop: 10, betweenStops: 30, most: 240 };

const callsByPlace = oncePerObject(
  ({ calls }) => new Map(calls.map((call) => [call.placeId, call]))
);

/**
 * The likeliest change between two rides, as { off, on, wait, isAtOneStop }: at one stop if it can
 * be, and then with the longest wait. `shift` is added to the second's minutes.
 */
export const bestChange = (first, second, shift) => {
  let best;
  const waitFor = (off, on) => on?.minute + shift - off.minute;
  const consider = (off, on) => {
    const wait = waitFor(off, on);
    const isAtOneStop = off.placeId === on?.placeId;
    const least = isAtOneStop ? WAIT_MINUTES.atOneStop : WAIT_MINUTES.betweenStops;
    const isBetter = !best || (isAtOneStop - best.isAtOneStop || wait - best.wait) > 0;
    if (wait >= least && wait <= WAIT_MINUTES.most && isBetter)
      best = { off, on, wait, isAtOneStop };
  };

  let latest = 0;
  for (const off of first.calls) {
    while (waitFor(off, second.calls[latest + 1]) <= WAIT_MINUTES.most) latest += 1;
    consider(off, second.calls[latest]);
    consider(off, callsByPlace(second).get(off.placeId));
  }
  return best;
};
