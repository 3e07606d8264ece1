// A connection is a journey with one change, on any date: { first, second, wait, isAtOneStop,
// secondDay, days }. The second bus starts `secondDay` days after the first, and `days` are the
// first's days of service on which the journey works and no other beats it.

import { firstRidesOf, secondRidesOf } from './rides.js';
import { addUnbeaten } from './unbeaten.js';
import { dayOf, minuteOfDay } from '../clock.js';
import { cityKey } from '../names.js';
import { daysLater } from '../serviceDays.js';
import { placeIdsOf } from '../targets.js';

const WAIT_MINUTES = { atOneStop: 10, betweenStops: 30, most: 120 };

/** What the rides need to know about From and To, which are targets, and the places between. */
export const journeyEnds = (from, to, places) => {
  const endCities = [cityKey(from), cityKey(to)];
  const changeCities = new Map();
  // The change is in a third city, so a trip within one city has none.
  for (const place of endCities[0] === endCities[1] ? [] : places) {
    if (!endCities.includes(cityKey(place))) changeCities.set(place.id, cityKey(place));
  }
  return {
    fromIds: placeIdsOf(from, places),
    toIds: placeIdsOf(to, places),
    changeCityOf: (placeId) => changeCities.get(placeId),
  };
};

const connect = (first, second) => {
  const wait = minuteOfDay(second.leaves - first.arrives);
  if (wait > WAIT_MINUTES.most) return null;
  const isAtOneStop =
    first.route.stops[first.toIndex].placeId === second.route.stops[second.fromIndex].placeId;
  if (wait < (isAtOneStop ? WAIT_MINUTES.atOneStop : WAIT_MINUTES.betweenStops)) return null;
  const secondDay = dayOf(first.arrives + wait - second.leaves);
  const days = first.route.daysOfService & daysLater(second.route.daysOfService, -secondDay);
  return days === 0 ? null : { first, second, wait, isAtOneStop, secondDay, days };
};

/** Every connection that is worth taking on some day. Their routes alone give the same ones again. */
export const findConnections = (routes, ends) => {
  const secondsByCity = new Map();
  for (const ride of routes.flatMap((route) => secondRidesOf(route, ends))) {
    if (!secondsByCity.has(ride.city)) secondsByCity.set(ride.city, []);
    secondsByCity.get(ride.city).push(ride);
  }

  // Most are beaten by another with the same first bus, which is quick to find.
  const bestByFirstBus = routes.flatMap((route) => {
    let best = [];
    for (const first of firstRidesOf(route, ends)) {
      for (const second of secondsByCity.get(first.city) ?? []) {
        const connection = connect(first, second);
        if (connection) best = addUnbeaten(best, connection);
      }
    }
    return best;
  });
  return bestByFirstBus.reduce(addUnbeaten, []);
};
