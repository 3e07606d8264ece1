// Journeys by brute force: every pair of buses, stops and dates, from the routes alone.

import fc from 'fast-check';

import { nextDeparture } from '../../src/departures.js';
import { findLeg, startsOn, toTime } from '../../src/index.js';

const DAY = 1440;

const minuteOf = ({ time, dayOffset }, day) =>
  (day + dayOffset) * DAY + Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** A journey as text, to compare. */
export const journeyText = ({ first, second, wait }) =>
  `${first.route.id} ${first.serviceDay} to ${first.toIndex}, wait ${wait}, ${second.route.id} ${second.serviceDay} ${second.fromIndex}-${second.toIndex}`;

const everyRide = (routes, placesById, days) =>
  routes.flatMap((route) => {
    const stops = route.stops.map((stop) => ({ ...stop, ...placesById.get(stop.placeId) }));
    return days
      .filter((day) => startsOn(route, day))
      .flatMap((serviceDay) =>
        stops.map((stop, index) => ({ route, stops, serviceDay, stop, index }))
      );
  });

const firstBus = ({ route, stops, serviceDay, index }, isFrom, isTo) => {
  const stands = range(0, index - 1).filter((each) => isFrom(stops[each]));
  if (stands.length === 0 || stops.slice(stands[0] + 1).some(isTo)) return [];
  const fromIndex = stands.findLast((each) => !stops[each].isUntimed) ?? stands.at(-1);
  const earliest = minuteOf(stops[fromIndex], serviceDay);
  const nextTimed = stops.slice(fromIndex).find((stop) => !stop.isUntimed);
  const latest = minuteOf(nextTimed, serviceDay);
  return {
    route,
    stops,
    serviceDay,
    fromIndex,
    toIndex: index,
    earliest,
    latest,
    change: stops[index],
  };
};

const secondBus = ({ route, stops, serviceDay, index }, isTo) => {
  const toIndex = stops.findIndex((stop, each) => each > index && isTo(stop));
  if (toIndex < 0) return [];
  const earliest = minuteOf(stops[toIndex], serviceDay);
  const latest = stops[toIndex].isUntimed ? Infinity : earliest;
  return {
    route,
    stops,
    serviceDay,
    fromIndex: index,
    toIndex,
    earliest,
    latest,
    change: stops[index],
  };
};

const isAsGood = (a, b) =>
  (a.first.earliest >= b.first.latest ||
    (a.first.route === b.first.route &&
      a.first.fromIndex === b.first.fromIndex &&
      a.first.serviceDay >= b.first.serviceDay)) &&
  (a.second.latest <= b.second.earliest ||
    (a.second.route === b.second.route &&
      a.second.toIndex === b.second.toIndex &&
      a.second.serviceDay <= b.second.serviceDay));

const safetyOf = ({ first, second, wait }) =>
  [first, second].filter(({ route }) => route.status === 'verified').length * 1000 +
  (first.change.id === second.change.id ? 500 : 0) +
  wait;

const nameOf = ({ first, second }) =>
  `${first.route.id},${second.route.id},${first.toIndex},${second.fromIndex}`;

const beats = (a, b) =>
  a !== b &&
  isAsGood(a, b) &&
  (!isAsGood(b, a) ||
    safetyOf(a) > safetyOf(b) ||
    (safetyOf(a) === safetyOf(b) && nameOf(a) < nameOf(b)));

/** The towns that a bus takes her through, each stay in one once. */
const townsOn = ({ stops, fromIndex, toIndex }) =>
  stops
    .slice(fromIndex, toIndex + 1)
    .map(({ city }) => city)
    .filter((city, index, all) => city !== all[index - 1]);

const passesTwice = (first, second) => {
  const [before, after] = [townsOn(first), townsOn(second)];
  return (
    after.slice(1).some((town) => before.includes(town)) ||
    before.indexOf(after[0]) < before.length - 1
  );
};

/** What `journeysFor` should give with no direct bus, as sorted texts. `from` and `to` are targets. */
export const everyJourney = (routes, placesById, from, to, start) => {
  const isAt = (target) => (stop) =>
    stop.city === target.city && (target.kind === 'city' || stop.name === target.name);
  const today = Math.floor(start / DAY);
  const changes = everyRide(routes, placesById, range(today - 3, today + 11)).filter(
    ({ stop }) => !stop.isUntimed && new Set([from.city, to.city, stop.city]).size === 3
  );
  const firsts = changes.flatMap((ride) => firstBus(ride, isAt(from), isAt(to)));
  const seconds = changes.flatMap((ride) => secondBus(ride, isAt(to)));
  const possible = firsts.flatMap((first) =>
    seconds.flatMap((second) => {
      const wait =
        minuteOf(second.change, second.serviceDay) - minuteOf(first.change, first.serviceDay);
      const least = first.change.id === second.change.id ? 10 : 30;
      const works =
        first.change.city === second.change.city &&
        wait >= least &&
        wait <= 240 &&
        !passesTwice(first, second);
      return works && first.latest >= start ? { first, second, wait } : [];
    })
  );

  /** She is told of the first stand that the bus has yet to leave. */
  const shownAt = ({ route, stops, serviceDay, toIndex }) => {
    const [fromIds, toIds] = [stops.filter(isAt(from)), [stops[toIndex]]].map(
      (some) => new Set(some.map(({ id }) => id))
    );
    return nextDeparture(findLeg(route, fromIds, toIds), start, serviceDay).sortsAt;
  };
  const best = possible.filter((journey) => !possible.some((other) => beats(other, journey)));
  const dayOf = ({ first }) => Math.floor(shownAt(first) / DAY);
  const upcoming = best.filter(
    (each) => dayOf(each) <= today || shownAt(each.first) <= start + 240
  );
  const nextDay = Math.min(...best.map(dayOf));
  return (upcoming.length > 0 ? upcoming : best.filter((each) => dayOf(each) === nextDay))
    .map(journeyText)
    .sort();
};

const SPOTS = [
  ['Dumka', 'Dumka'],
  ['Tin Bazar', 'Dumka'],
  ['Godda', 'Godda'],
  ['Kargil Chowk', 'Godda'],
  ['Pakur', 'Pakur'],
  ['Hat Para', 'Pakur'],
  ['Jama', 'Jama'],
  ['Deoghar', 'Deoghar'],
].map(([name, city]) => ({ name, city, state: 'Jharkhand' }));

export const randomEnd = fc.constantFrom(
  'Dumka',
  'Godda',
  'Pakur',
  'Jama',
  'Tin Bazar',
  'Hat Para'
);

/** Its times are round and close to midnight, so that buses often meet, and often tie. */
export const randomMeetingBus = fc
  .record({
    places: fc.shuffledSubarray(SPOTS, { minLength: 2, maxLength: 4 }),
    start: fc.integer({ min: -18, max: 12 }).map((tens) => (tens * 10 + DAY) % DAY),
    gaps: fc.array(fc.constantFrom(0, 9, 10, 20, 30, 60, 61, 120), { minLength: 4, maxLength: 4 }),
    untimed: fc.array(fc.nat(4), { minLength: 4, maxLength: 4 }),
    daysOfService: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
    upVotes: fc.constantFrom(0, 3),
  })
  .map(({ places, start, gaps, untimed, daysOfService, upVotes }) => {
    const stops = places.map((place, index) => {
      if (index > 0 && untimed[index] === 0) return { place, isUntimed: true };
      const minute = gaps.slice(0, index).reduce((sum, gap) => sum + gap, start);
      return { place, time: toTime(minute), dayOffset: minute < DAY ? 0 : 1 };
    });
    return { body: { operatorName: null, daysOfService, stops }, upVotes, downVotes: 0 };
  });
