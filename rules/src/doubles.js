import { MINUTES_PER_DAY, stopMinute } from './clock.js';
import { isTimed, nextDeparture } from './departures.js';
import { cityKey, placeKey } from './names.js';
import { startsOn } from './serviceDays.js';

const NEAR_MINUTES = 5;
/** Any seven days will do. */
const WEEK = [7, 8, 9, 10, 11, 12, 13];

/**
 * The listed buses that a new route probably repeats, nearest in time first, as departures: those
 * that leave its first city for its last within five minutes of it, on a day that both run. Inside
 * one city, they leave the same stop for the same stop. The new route's stops have a `place`.
 */
export const findDoubles = (added, legs, placesById) => {
  const [from, to] = [added.stops[0].place, added.stops.at(-1).place];
  const keyOf = cityKey(from) === cityKey(to) ? placeKey : cityKey;
  const placeOf = ({ placeId }) => placesById.get(placeId);
  const minutes = WEEK.filter((day) => startsOn(added, day)).map(
    (day) => day * MINUTES_PER_DAY + stopMinute(added.stops[0])
  );

  const nearest = ({ route, boardings }) => {
    const stands = boardings.filter(
      (each) => isTimed(each) && keyOf(placeOf(route.stops[each.fromIndex])) === keyOf(from)
    );
    if (stands.length === 0 || keyOf(placeOf(route.stops.at(-1))) !== keyOf(to)) return [];
    for (const minute of minutes) {
      const departure = nextDeparture({ route, boardings: stands }, minute - NEAR_MINUTES);
      const apart = Math.abs(departure.leavesAt - minute);
      if (apart <= NEAR_MINUTES) return { departure, apart };
    }
    return [];
  };
  return legs
    .filter(({ route }) => route.id !== added.id)
    .flatMap(nearest)
    .sort((a, b) => a.apart - b.apart || b.departure.route.score - a.departure.route.score)
    .map(({ departure }) => departure);
};
