import { MINUTES_PER_DAY, stopMinute } from './clock.js';
import { isTimed, nextDeparture } from './departures.js';
import { cityKey, placeKey } from './names.js';
import { startsOn } from './serviceDays.js';

const NEAR_MINUTES = 5;
/** Any seven days will do. */
const WEEK = [7, 8, 9, 10, 11, 12, 13];

/** The form's places have only their names, and a listed town may go by another spelling. */
const withSpellings = (place, listed) => {
  const isItsTown = ({ spellings, state }) =>
    spellings?.some((city) => cityKey({ city, state }) === cityKey(place));
  return { ...place, spellings: listed.find(isItsTown)?.spellings };
};

/** The departure of a leg that is near a new route's, with the minutes that they are `apart`. */
const departureNear = (leg, body) => {
  for (const day of WEEK.filter((each) => startsOn(body, each))) {
    const minute = day * MINUTES_PER_DAY + stopMinute(body.stops[0]);
    const departure = nextDeparture(leg, minute - NEAR_MINUTES);
    const apart = Math.abs(departure.leavesAt - minute);
    if (apart <= NEAR_MINUTES) return { ...departure, apart, body };
  }
  return [];
};

/**
 * The listed buses that new routes over the same stops probably repeat: those that leave the first
 * city for the last within five minutes of one, on a day that both run. Inside one city, they leave
 * the same stop for the same stop. Each is a departure with its `places` and the `body` that
 * repeats it. The nearest are paired first, and neither a bus nor a body twice.
 */
export const findDoubles = (bodies, legs, placesById) => {
  const [{ stops }] = bodies;
  const [from, to] = [stops[0], stops.at(-1)].map(({ place }) =>
    withSpellings(place, [...placesById.values()])
  );
  const keyOf = cityKey(from) === cityKey(to) ? placeKey : cityKey;

  const pairs = legs.flatMap(({ route, boardings }) => {
    const places = route.stops.map(({ placeId }) => placesById.get(placeId));
    const stands = boardings.filter(
      (each) => isTimed(each) && keyOf(places[each.fromIndex]) === keyOf(from)
    );
    if (stands.length === 0 || keyOf(places.at(-1)) !== keyOf(to)) return [];
    return bodies
      .flatMap((body) => departureNear({ route, boardings: stands }, body))
      .map((pair) => ({ ...pair, places }));
  });
  const doubles = [];
  for (const pair of pairs.sort((a, b) => a.apart - b.apart || b.route.score - a.route.score)) {
    if (!doubles.some(({ route, body }) => route === pair.route || body === pair.body))
      doubles.push(pair);
  }
  return doubles.sort((a, b) => bodies.indexOf(a.body) - bodies.indexOf(b.body));
};
