// A board's buses in clock order. `start` is the minute that the rider chose, and the legs have been
// filtered by it. Without one, the board is today's, as of `now`.

import { dayOf } from './clock.js';
import { byTime, departureOn } from './departures.js';
import { scheduleFor } from './schedule.js';

/** Each leg once, in `upcoming`, `earlier` or `otherDays`, and by time whatever its status. */
export const inClockOrder = (legs, now, start) => {
  const schedule =
    start === undefined
      ? scheduleFor(legs, now)
      : { upcoming: legs.map((leg) => departureOn(leg, dayOf(start))), earlier: [], otherDays: [] };
  Object.values(schedule).forEach((departures) => departures.sort(byTime));
  return schedule;
};

/** Cuts a sorted list where `keyOf` changes: [{ key, departures }]. */
export const runsOf = (departures, keyOf) => {
  const runs = [];
  for (const departure of departures) {
    const key = keyOf(departure);
    if (runs.at(-1)?.key !== key) runs.push({ key, departures: [] });
    runs.at(-1).departures.push(departure);
  }
  return runs;
};
