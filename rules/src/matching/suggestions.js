import { placeLookup } from '../lookups.js';
import { cityKey, isNamedAsCity } from '../names.js';

/**
 * A city, { city, state, buses }, and its stops, [{ id, name, buses }], as suggestions. What has no
 * buses is left out, and the city stands for an only stop of its own name.
 */
export const suggestionsOfCity = ({ city, state, buses }, stops) => {
  if (buses === 0) return [];
  const served = stops.filter((stop) => stop.buses > 0);
  const isJustTheCity = served.length === 1 && isNamedAsCity({ name: served[0].name, city });
  const ofCity = { kind: 'city', name: city, city, state, buses };
  const ofStop = ({ id, name, buses }) => ({ kind: 'stop', id, name, city, state, buses });
  return isJustTheCity ? [ofCity] : [ofCity].concat(served.map(ofStop));
};

/** Each city and stop that the routes call at, with the number that do. Hidden ones don't count. */
export const suggestionsFrom = (routes, places) => {
  const cities = new Map();
  const stopsById = new Map();
  const addStop = (place) => {
    const key = cityKey(place);
    if (!cities.has(key)) {
      cities.set(key, { city: place.city, state: place.state, buses: 0, stops: [], last: null });
    }
    const stop = { id: place.id, name: place.name, buses: 0, tally: cities.get(key) };
    stop.tally.stops.push(stop);
    stopsById.set(place.id, stop);
    return stop;
  };

  for (const route of routes) {
    if (route.status === 'hidden') continue;
    for (const { placeId } of route.stops) {
      const stop = stopsById.get(placeId) ?? addStop(placeLookup(places).get(placeId));
      stop.buses += 1;
      // A bus that calls at two stops of a city is still one bus.
      if (stop.tally.last !== route) stop.tally.buses += 1;
      stop.tally.last = route;
    }
  }

  return [...cities.values()].flatMap((city) => suggestionsOfCity(city, city.stops));
};
