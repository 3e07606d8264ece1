// A ride is one bus's part of a journey: { route, fromIndex, toIndex }, with indexes of its stops and
// `stopMinute`s. `ends` is { fromIds, toIds, changeCityOf(placeId) }, where the last names a
// place's city if a rider may change there.

import { stopMinute } from '../clock.js';
import { isTimed } from '../departures.js';
import { findLeg, knownMinute } from '../legs.js';

const changeAt = (stop, { changeCityOf }) =>
  stop.isUntimed ? undefined : changeCityOf(stop.placeId);

/** From the last stand in From to each place of change. A direct bus needs no change, so has none. */
export const firstRidesOf = (route, ends) => {
  const leg = findLeg(route, ends.fromIds);
  if (!leg || findLeg(route, ends.fromIds, ends.toIds)) return [];
  const rides = [];
  route.stops.forEach((stop, toIndex) => {
    const city = toIndex > leg.boardings[0].fromIndex ? changeAt(stop, ends) : undefined;
    if (city === undefined) return;
    const stands = leg.boardings.filter(({ fromIndex }) => fromIndex < toIndex);
    const { fromIndex, earliest, until } = stands.findLast(isTimed) ?? stands.at(-1);
    rides.push({ route, fromIndex, toIndex, city, earliest, until, arrives: stopMinute(stop) });
  });
  return rides;
};

/** From each place of change to the next stop in To, which it reaches at `arrivesAfter` or later. */
export const secondRidesOf = (route, ends) => {
  const { stops } = route;
  const rides = [];
  let toIndex;
  for (let fromIndex = stops.length - 1; fromIndex >= 0; fromIndex -= 1) {
    const stop = stops[fromIndex];
    if (ends.toIds.has(stop.placeId)) toIndex = fromIndex;
    const city = toIndex > fromIndex ? changeAt(stop, ends) : undefined;
    if (city === undefined) continue;
    rides.push({
      route,
      fromIndex,
      toIndex,
      city,
      leaves: stopMinute(stop),
      arrives: knownMinute(stops[toIndex]),
      arrivesAfter: stopMinute(stops[toIndex]),
    });
  }
  return rides;
};
