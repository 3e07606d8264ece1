import { byTime, departureOn, nextDeparture } from './departures.js';
import { cityKey, placeKey } from './names.js';
import { cityTarget, stopTarget } from './targets.js';

const SAMPLED_BUSES = 300;

/** The last stop's city or, for a trip that ends in the board's own city, the last stop. */
export const destinationOf = (lastPlace, city) =>
  cityKey(lastPlace) === cityKey(city) ? stopTarget(lastPlace) : cityTarget(lastPlace);

/** A board's legs by destination, in alphabetical order: [{ key, destination, legs }]. */
export const groupByDestination = (legs, placesById, city) => {
  const groups = new Map();
  const groupsByLastStop = new Map();
  for (const leg of legs) {
    const { placeId } = leg.route.stops.at(-1);
    let group = groupsByLastStop.get(placeId);
    if (!group) {
      const place = placesById.get(placeId);
      const destination = destinationOf(place, city);
      const key = destination.kind === 'city' ? cityKey(place) : placeKey(place);
      group = groups.get(key) ?? { key, destination, legs: [] };
      groups.set(key, group);
      groupsByLastStop.set(placeId, group);
    }
    group.legs.push(leg);
  }
  // A space sorts before any letter, which puts Ram before Ramgarh.
  const sortable = [...groups].map(([key, group]) => [key.replaceAll('|', ' '), group]);
  return sortable.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
};

/** When the first and the last of the legs leave on a day. */
export const summarizeDay = (legs, day) => {
  const minutes = legs.flatMap((leg) => departureOn(leg, day)?.leavesAt ?? []);
  minutes.sort((a, b) => a - b);
  return { first: minutes[0], last: minutes.at(-1) };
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

/** The towns passed between boarding and getting off, in order. Of many, the busiest are kept. */
export const townsOnTheWay = ({ route, board, alight }, placesById, busesAt, count) => {
  const places = route.stops.slice(board, alight + 1).map(({ placeId }) => placesById.get(placeId));
  const towns = new Map(places.map((place) => [cityKey(place), place]));
  towns.delete(cityKey(places[0]));
  towns.delete(cityKey(places.at(-1)));
  const busiest = [...towns.values()].sort((a, b) => busesAt(b) - busesAt(a)).slice(0, count);
  return [...towns.values()].filter((place) => busiest.includes(place)).map(({ city }) => city);
};
