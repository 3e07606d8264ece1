// A board's buses in clock order. `start` is the minute that the rider chose, and the legs have been
// filtered by it. Without one, the board is today's, as of `now`.

import { dayOf } from './clock.js';
import { byTime, dayDue, departureOn, isUpcoming, nextDeparture, soonestOf } from './departures.js';
import { firstAndLastOn, scheduleFor } from './schedule.js';

/** Each leg once, in `upcoming`, `earlier` or `otherDays`, and by time whatever its status. */
export const inClockOrder = (legs, now, start) => {
  const schedule =
    start === undefined
      ? scheduleFor(legs, now)
      : { upcoming: legs.map((leg) => departureOn(leg, dayOf(start))), earlier: [], otherDays: [] };
  Object.values(schedule).forEach((departures) => departures.sort(byTime));
  return schedule;
};

/**
 * When the last bus leaves on the day of the next one. Null if an untimed bus may come later, or if
 * one just past midnight is upcoming too.
 */
export const lastListedFrom = (legs, now) => {
  const departures = legs.map((leg) => nextDeparture(leg, now));
  const day = dayDue(soonestOf(departures), now);
  const runsOn = departures.some((each) => dayOf(each.sortsAt) > day && isUpcoming(each, now));
  return runsOn ? null : firstAndLastOn(legs, day, now).last;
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
