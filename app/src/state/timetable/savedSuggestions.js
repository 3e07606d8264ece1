// The pickers' suggestions from what the phone has saved.

import {
  cityKey,
  cityTarget,
  createMatcher,
  DISTRICT_SEATS,
  oncePerObject,
  suggestionsFrom,
  targetKey,
} from '@local-bus-timetable/rules';

import { routesOf } from './packing';
import { placesOf } from './timetable';

const cityOf = ({ fields: { from, to }, buses, total, isWhole }) =>
  to || from.kind === 'stop'
    ? { ...cityTarget(from), isUncounted: true, isWhole: false }
    : { ...from, buses: isWhole ? buses : total, isWhole };

/** The cities from which buses are saved: whole boards, then parts of boards, then searches. */
export const savedCities = oncePerObject(({ lists }) =>
  lists
    .filter(({ fields, buses }) => fields.from && buses > 0)
    .map(cityOf)
    .sort((a, b) => b.isWhole - a.isWhole || Boolean(a.isUncounted) - Boolean(b.isUncounted))
    .filter((city, at, all) => all.findIndex((each) => cityKey(each) === cityKey(city)) === at)
);

/** The cities and stops of each pack, and then of the single routes. */
function* suggestionsIn({ lists, routes }) {
  for (const { packs, places } of lists)
    for (const pack of packs) yield* suggestionsFrom(routesOf(pack), places);
  const singles = [...routes.values()].flatMap(({ route }) => route ?? []);
  yield* suggestionsFrom(singles, placesOf(routes));
}

/** It is kept from one picker to the next, since indexing thousands of places takes seconds. */
export const createPlaceIndex = () => {
  const matcher = createMatcher();
  const indexed = new Map();
  // A count of the saved buses only ranks a place. A district seat is ranked as if it had one.
  const put = (suggestion) => matcher.put({ buses: 1, ...suggestion, isUncounted: true });
  DISTRICT_SEATS.forEach(put);

  return {
    /** Brings the index up to date, a place at each step. */
    *update(timetable) {
      const counts = new Map();
      for (const each of suggestionsIn(timetable)) {
        const key = targetKey(each);
        counts.set(key, each.buses + (counts.get(key) ?? 0));
        indexed.set(key, each);
        yield put({ ...each, buses: counts.get(key), isSaved: true });
      }
      indexed.forEach((each, key) => counts.has(key) || matcher.remove(each));
      DISTRICT_SEATS.forEach((seat) => counts.has(targetKey(seat)) || put(seat));
    },

    /** Finds the district seats, and the cities and stops of the saved buses. */
    suggest: matcher.suggest,

    /** Finds the saved boards, and the other cities that saved buses call at. */
    suggestCities: (text, limit, boards) =>
      matcher.suggest(text, limit, (each) =>
        each.kind === 'city' && each.isSaved
          ? (boards.find((city) => !city.isUncounted && cityKey(city) === cityKey(each)) ?? each)
          : null
      ),
  };
};
