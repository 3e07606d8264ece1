// A connection is a journey with one change, on any date: two rides and their change, as { first,
// second, off, on, wait, isAtOneStop, secondDay, days }. The second bus starts `secondDay` days after
// the first, and `days` are the first's days of service on which it works and no other beats it.

import { bestChange, WAIT_MINUTES } from './change.js';
import { createDetourCheck, firstRidesOf, secondRidesOf } from './rides.js';
import { addUnbeaten } from './unbeaten.js';
import { minuteOfDay, MINUTES_PER_DAY } from '../clock.js';
import { groupBy } from '../lookups.js';
import { cityKey } from '../names.js';
import { daysLater } from '../serviceDays.js';
import { placeIdsOf } from '../targets.js';

// These bound the work, however many buses meet. Real timetables stay inside them.
const MOST_TRIED_AT_A_TOWN = 100;
const MOST_KEPT_FOR_A_BUS = 10;

/** What the rides need to know about From and To, which are targets, and the places between. */
export const journeyEnds = (from, to, places) => {
  const towns = new Map(places.map((place) => [place.id, cityKey(place)]));
  return {
    fromIds: placeIdsOf(from, places),
    toIds: placeIdsOf(to, places),
    towns: [cityKey(from), cityKey(to)],
    townOf: (placeId) => towns.get(placeId),
  };
};

const leavesTownAt = ({ calls }) => calls.at(-1).minute;

/** Of rides in the order that they leave their town each day, the first to do so from a minute on. */
const firstLeaving = (rides, minute) => {
  let [low, high] = [0, rides.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (minuteOfDay(leavesTownAt(rides[middle])) < minuteOfDay(minute)) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** A known arrival first, and then the earliest. */
const byPromise = (a, b) =>
  (a.second.arrives === undefined) - (b.second.arrives === undefined) ||
  (a.secondDay - b.secondDay) * MINUTES_PER_DAY + a.second.arrivesAfter - b.second.arrivesAfter;

/** One bus's connections that none of its others beats. */
const connectionsOf = (route, onwardByTown, ends) => {
  let best = [];
  const isDetour = createDetourCheck(ends);
  // By stand, since a bus that comes back through From leaves it later the second time.
  const surelyThereBy = {};
  for (const first of firstRidesOf(route, ends)) {
    const onward = onwardByTown.get(first.town) ?? [];
    const readyAt = first.calls[0].minute + WAIT_MINUTES.atOneStop;
    const start = firstLeaving(onward, readyAt);
    for (let tried = 0; tried < Math.min(onward.length, MOST_TRIED_AT_A_TOWN); tried += 1) {
      const second = onward[(start + tried) % onward.length];
      const secondDay = Math.ceil((readyAt - leavesTownAt(second)) / MINUTES_PER_DAY);
      const shift = secondDay * MINUTES_PER_DAY;
      if (leavesTownAt(second) + shift > surelyThereBy[first.fromIndex]) break;
      if (second.arrivesAfter + shift > surelyThereBy[first.fromIndex]) continue;

      const days = route.daysOfService & daysLater(second.route.daysOfService, -secondDay);
      const change = days !== 0 && bestChange(first, second, shift);
      if (!change || isDetour(first, second)) continue;
      if (days === route.daysOfService && second.arrives !== undefined)
        surelyThereBy[first.fromIndex] = second.arrives + shift;
      best = addUnbeaten(best, { first, second, ...change, secondDay, days });
      if (best.length > MOST_KEPT_FOR_A_BUS) best = best.sort(byPromise).slice(0, -1);
    }
  }
  return best;
};

/** `findConnections` a bus at a time, so that a server can do other work in between. */
export function* connectionSteps(routes, ends) {
  // The change is in a third town, so a trip within one has none.
  if (ends.towns[0] === ends.towns[1]) return [];
  const onward = [];
  for (const route of routes) yield onward.push(...secondRidesOf(route, ends));
  const onwardByTown = groupBy(onward, ({ town }) => town);
  for (const rides of onwardByTown.values()) {
    yield rides.sort((a, b) => minuteOfDay(leavesTownAt(a)) - minuteOfDay(leavesTownAt(b)));
  }
  let unbeaten = [];
  for (const route of routes)
    yield (unbeaten = connectionsOf(route, onwardByTown, ends).reduce(addUnbeaten, unbeaten));
  return unbeaten;
}

/** Every connection that is worth taking on some day. Their routes alone give the same ones again. */
export const findConnections = (routes, ends) => {
  const steps = connectionSteps(routes, ends);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};
