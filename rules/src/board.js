import { byTime, nextDeparture } from './departures.js';
import { cityKey, normalizeName, placeKey } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

const SAMPLED_BUSES = 300;

const letterOf = ([first]) => (/\d/.test(first) ? '#' : first.toUpperCase());

/** The last stop's city or, for a trip that ends in the board's own city, the last stop. */
export const destinationOf = (lastPlace, city) =>
  cityKey(lastPlace) === cityKey(city) ? stopTarget(lastPlace) : cityTarget(lastPlace);

/**
 * A board's legs by destination: [{ key, destination, isInCity, letter, legs }], in the alphabetical
 * order of `nameOf` each. Trips within the city come last.
 */
export const groupByDestination = (legs, placesById, city, nameOf = ({ name }) => name) => {
  const groups = new Map();
  const groupEndingAt = (place) => {
    const destination = destinationOf(place, city);
    const isInCity = destination.kind === 'stop';
    const key = isInCity ? placeKey(place) : cityKey(place);
    if (!groups.has(key)) {
      const name = normalizeName(nameOf(destination));
      // A space sorts before any letter, which puts Ram before Ramgarh.
      const order = `${Number(isInCity)}${name} ${key}`;
      groups.set(key, { key, destination, isInCity, letter: letterOf(name), order, legs: [] });
    }
    return groups.get(key);
  };

  const groupsByLastStop = new Map();
  for (const leg of legs) {
    const { placeId } = leg.route.stops.at(-1);
    if (!groupsByLastStop.has(placeId)) {
      groupsByLastStop.set(placeId, groupEndingAt(placesById.get(placeId)));
    }
    groupsByLastStop.get(placeId).legs.push(leg);
  }
  return [...groups.values()].sort((a, b) => (a.order < b.order ? -1 : 1));
};

/** The next few departures to anywhere. After today's last, they are tomorrow's first. */
export const leavingSoon = (legs, now, count) => {
  const soonest = [];
  // Only what beats the last one kept is sorted in, as a board has thousands and shows a few.
  for (const leg of legs) {
    const departure = nextDeparture(leg, now);
    if (soonest.length === count && byTime(departure, soonest.at(-1)) > 0) continue;
    soonest.push(departure);
    soonest.sort(byTime).splice(count);
  }
  return soonest;
};

/** How many of a board's buses call at a place's city, judged from a sample: it only ranks towns. */
export const busesByCity = (legs, placesById) => {
  const calls = new Map();
  const step = Math.ceil(legs.length / SAMPLED_BUSES);
  for (let index = 0; index < legs.length; index += step) {
    for (const { placeId } of legs[index].route.stops) {
      const key = cityKey(placesById.get(placeId));
      calls.set(key, (calls.get(key) ?? 0) + step);
    }
  }
  return (place) => calls.get(cityKey(place)) ?? 0;
};
