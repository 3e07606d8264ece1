import { departureOn } from './departures.js';
import { findLegs } from './legs.js';
import { createMatcher } from './matching/matcher.js';
import { suggestionsFrom } from './matching/suggestions.js';
import { cityKey, placeKey } from './names.js';
import { oncePerObject } from './once.js';
import { targetKey } from './targets.js';

/** The stops where a board's buses can be boarded, busiest first: [{ placeId, buses }]. */
export const standsOf = oncePerObject((legs) => {
  const buses = new Map();
  for (const { route, boardings } of legs) {
    for (const { board } of boardings) {
      const { placeId } = route.stops[board];
      buses.set(placeId, (buses.get(placeId) ?? 0) + 1);
    }
  }
  return [...buses]
    .map(([placeId, count]) => ({ placeId, buses: count }))
    .sort((a, b) => b.buses - a.buses);
});

/** Looks up the cities and stops that a board's buses go to or pass. It does no work until asked. */
export const placesOnward = (legs, placesById) => {
  const index = oncePerObject(() => {
    const rides = legs.map(({ route, boardings }) => ({
      stops: route.stops.slice(boardings[0].board + 1),
    }));
    const ids = new Set(rides.flatMap(({ stops }) => stops.map(({ placeId }) => placeId)));
    const places = [...ids].map((id) => placesById.get(id));
    // Nobody at the stand is going to the city that she is in, though she may be to a stop in it.
    const city = legs.length > 0 && cityKey(placesById.get(standsOf(legs)[0].placeId));
    const onward = suggestionsFrom(rides, places).filter((target) => targetKey(target) !== city);
    const idsByKey = new Map();
    for (const place of places) {
      for (const key of [cityKey(place), placeKey(place)])
        idsByKey.set(key, [...(idsByKey.get(key) ?? []), place.id]);
    }
    return { idsByKey, matcher: createMatcher(onward) };
  });
  return {
    prepare: () => index(legs),
    /** The targets that the text names, and the ids of their stops. */
    find: (text) => {
      const { idsByKey, matcher } = index(legs);
      const targets = matcher.filter(text);
      const ids = targets.flatMap((target) => idsByKey.get(targetKey(target)));
      return { targets, placeIds: new Set(ids) };
    },
  };
};

/** The legs that leave from `standId`, reach one of `toIds` and run on `day`. Each is optional. */
export const filterBoard = (legs, { standId, toIds, day }) => {
  const narrow = () => {
    const standIds = standId ? [standId] : standsOf(legs).map(({ placeId }) => placeId);
    const routes = legs.map(({ route }) => route);
    return findLegs(routes, new Set(standIds), toIds);
  };
  const narrowed = standId || toIds ? narrow() : legs;
  return day === undefined ? narrowed : narrowed.filter((leg) => departureOn(leg, day));
};
