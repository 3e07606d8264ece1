import { cityKey, normalizeName } from '../names.js';
import { cityTarget, stopTarget } from '../targets.js';

/**
 * One city and its stops, each { id, name, city, state, buses }, as suggestions. The city stands
 * for an only stop of its own name.
 */
export const suggestionsOfCity = (city, stops) => {
  const isJustTheCity =
    stops.length === 1 && normalizeName(stops[0].name) === normalizeName(city.city);
  return [
    { ...cityTarget(city), buses: city.buses },
    ...(isJustTheCity ? [] : stops).map((stop) => ({ ...stopTarget(stop), buses: stop.buses })),
  ];
};

/** Each city and stop that the routes call at, with the number that do. Hidden ones don't count. */
export const suggestionsFrom = (routes, places) => {
  const cities = new Map();
  const stopsById = new Map();
  for (const place of places) {
    const key = cityKey(place);
    if (!cities.has(key)) {
      cities.set(key, { city: place.city, state: place.state, buses: 0, stops: [], last: null });
    }
    if (stopsById.has(place.id)) continue;
    const stop = { ...place, buses: 0, tally: cities.get(key) };
    stop.tally.stops.push(stop);
    stopsById.set(place.id, stop);
  }

  for (const route of routes) {
    if (route.status === 'hidden') continue;
    for (const { placeId } of route.stops) {
      const stop = stopsById.get(placeId);
      stop.buses += 1;
      // A bus that calls at two stops of a city is still one bus.
      if (stop.tally.last !== route) stop.tally.buses += 1;
      stop.tally.last = route;
    }
  }

  const hasBuses = ({ buses }) => buses > 0;
  return [...cities.values()]
    .filter(hasBuses)
    .flatMap((city) => suggestionsOfCity(city, city.stops.filter(hasBuses)));
};
