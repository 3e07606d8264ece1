// The pickers' suggestions from what the phone has saved. Indexing thousands of places at once would
// stall the keyboard, so it is done in slices, and the index is kept from one picker to the next.

import {
  byId,
  cityKey,
  cityTarget,
  createMatcher,
  DISTRICT_SEATS,
  oncePerObject,
  placeLookup,
  suggestionsFrom,
  targetKey,
} from '@local-bus-timetable/rules';

import { routesOf } from './packing';
import { placesOf } from './timetable';

const SLICE_MS = 6;

const savedBoards = (lists) => {
  const boards = lists.filter(({ fields }) => fields.from && fields.to === undefined);
  const isShown = ({ keys, isWhole }) =>
    isWhole || !boards.some((other) => other.isWhole && other.keys[0] === keys[0]);
  return boards
    .filter((board) => board.buses > 0 && isShown(board))
    .map(({ fields, buses, total, isWhole }) => ({
      ...fields.from,
      buses: isWhole ? buses : total,
      isWhole,
    }));
};

/** The cities from which buses are saved: whole boards, then parts of boards, then searches. */
export const savedCities = oncePerObject(({ lists }) => {
  const boards = savedBoards(lists).sort((a, b) => b.isWhole - a.isWhole);
  const searched = lists
    .filter(({ fields, buses }) => fields.from && fields.to && buses > 0)
    .map(({ fields }) => ({ ...cityTarget(fields.from), isUncounted: true, isWhole: false }));
  return [...boards, ...searched].filter(
    (city, index, all) => all.findIndex((each) => cityKey(each) === cityKey(city)) === index
  );
});

/** Each page's routes and their places, and then the single routes'. */
function* savedPages({ lists, routes, unsent }) {
  for (const { pages, places } of lists)
    for (const page of pages) yield [routesOf(page), placeLookup(places)];
  for (const entries of [routes, unsent])
    yield [[...entries.values()].flatMap((entry) => entry?.route ?? []), byId(placesOf(entries))];
}

export const createPlaceIndex = () => {
  const matcher = createMatcher();
  const indexed = new Map();
  // A count of the saved buses only ranks a place. A district seat is ranked as if it had one.
  const put = (suggestion) => matcher.put({ buses: 1, ...suggestion, isUncounted: true });
  DISTRICT_SEATS.forEach(put);

  function* steps(timetable) {
    const counts = new Map();
    for (const [routes, places] of savedPages(timetable)) {
      yield;
      const ids = new Set(routes.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
      for (const each of suggestionsFrom(
        routes,
        [...ids].map((id) => places.get(id))
      )) {
        const key = targetKey(each);
        counts.set(key, each.buses + (counts.get(key) ?? 0));
        indexed.set(key, each);
        put({ ...each, buses: counts.get(key), isSaved: true });
        yield;
      }
    }
    indexed.forEach((each, key) => counts.has(key) || matcher.remove(each));
    DISTRICT_SEATS.forEach((seat) => counts.has(targetKey(seat)) || put(seat));
  }

  return {
    /** Brings the index up to date, and then calls back. Returns a function that stops it. */
    update: (timetable, onDone) => {
      const work = steps(timetable);
      let timer;
      const slice = () => {
        const end = globalThis.performance.now() + SLICE_MS;
        while (globalThis.performance.now() < end) if (work.next().done) return onDone();
        timer = setTimeout(slice);
      };
      slice();
      return () => clearTimeout(timer);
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
