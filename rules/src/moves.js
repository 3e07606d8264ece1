// A reply's places say what they were before a rename or a merge, and how their towns are spelt now.

import { oncePerObject } from './lookups.js';
import { cityKey, inCity } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

const ownCityKey = oncePerObject(({ city, state }) => cityKey({ city, state }));

const isAlike = (a, b) =>
  ['kind', 'id', 'name', 'city', 'state'].every((field) => a[field] === b[field]) &&
  a.spellings?.join() === b.spellings?.join();

/**
 * What these places tell of older copies. Each function gives the very same object if nothing moved.
 * - `place`: a saved place. It keeps its id, which its routes use and the server still knows.
 * - `target`: one end of a search, or a stand.
 */
export const movesIn = (places) => {
  const [stops, cities, citiesNowStops] = [new Map(), new Map(), new Map()];
  for (const place of places) {
    const { state, spellings, movedFrom = [], cityMovedFrom = [] } = place;
    stops.set(place.id, place);
    for (const old of movedFrom) {
      if (old.id) stops.set(old.id, place);
      else citiesNowStops.set(cityKey(old), place);
    }
    for (const city of spellings ?? [place.city])
      cities.set(cityKey({ city, state }), { city, state, spellings });
    for (const old of cityMovedFrom) cities.set(cityKey(old), place);
  }

  const inItsCity = (old) => {
    const now = cities.get(ownCityKey(old));
    if (now) return { ...old, ...inCity(old, now), spellings: now.spellings };
    // The town that it was a spelling of no longer names it.
    return old.spellings && cities.has(cityKey(old)) ? { ...old, spellings: undefined } : old;
  };
  const stopFor = (old) => stops.get(old.id) ?? citiesNowStops.get(ownCityKey(old));
  const ifMoved = (old, now) => (isAlike(old, now) ? old : now);

  return {
    place: oncePerObject((old) => {
      const now = stopFor(old) ?? inItsCity(old);
      return now === old ? old : ifMoved(old, { ...now, id: old.id });
    }),
    target: (old) => {
      if (!old?.city) return old;
      const toTarget = stopFor(old) || old.kind === 'stop' ? stopTarget : cityTarget;
      return ifMoved(old, toTarget(stopFor(old) ?? inItsCity(old)));
    },
  };
};
