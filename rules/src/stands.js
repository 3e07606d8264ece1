// A stand is a stop where a bus is boarded. It is one stand under every spelling of its town.

import { placeKey } from './names.js';
import { stopTarget } from './targets.js';

const standAt = ({ stops }, { fromIndex }, placesById) => placesById.get(stops[fromIndex].placeId);

/** The stands of some legs as suggestions, busiest first, and then in the order of their calls. */
export const standsOf = (legs, placesById) => {
  const stands = new Map();
  for (const { route, boardings } of legs) {
    for (const boarding of boardings) {
      const place = standAt(route, boarding, placesById);
      const key = placeKey(place);
      if (!stands.has(key)) stands.set(key, { ...stopTarget(place), buses: 0 });
      stands.get(key).buses += 1;
    }
  }
  return [...stands.values()].sort((a, b) => b.buses - a.buses);
};

/** The legs that can be boarded at a stand, each with that boarding alone. */
export const legsFromStand = (legs, placesById, stand) =>
  legs
    .map(({ route, boardings }) => ({
      route,
      boardings: boardings.filter(
        (each) => placeKey(standAt(route, each, placesById)) === placeKey(stand)
      ),
    }))
    .filter(({ boardings }) => boardings.length > 0);

/** A stand that is known only by { id, name }, as a target. */
export const standIn = (city, { id, name }) => stopTarget({ ...city, id, name });
