// How a large board is cut up for a slow connection. A trip is a bus as these rules need it:
// { number, digest, stopCount, minutes }, with the minute of the day of each of its boardings.

import { MINUTES_PER_DAY } from '@local-bus-timetable/rules';

import { placeCodesIn } from './lists.js';
import { shortHash } from '../hash.js';

const WHOLE_BOARD = { buses: 150, stops: 1500 };
const NEXT_DEPARTURES = { buses: 40, bytes: 12_000 };
const PART_BYTES = 40_000;

/** What each adds to a gzipped reply, as measured on real and generated timetables. */
const BYTES = { route: 40, stop: 6, place: 34 };

const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);

/** Buses share their first few places. Of the rest, two in five are new to a part. */
const newPlacesOf = (stopCount) => Math.max(0, stopCount - 4) * 0.4;

const bytesOf = ({ stopCount }) =>
  BYTES.route + stopCount * BYTES.stop + newPlacesOf(stopCount) * BYTES.place;

export const tagOf = (trips) => shortHash(trips.map(({ digest }) => digest).join(''));

export const isSmallBoard = (trips) =>
  trips.length <= WHOLE_BOARD.buses &&
  sumOf(trips, ({ stopCount }) => stopCount) <= WHOLE_BOARD.stops;

const splitMinute = (trips, name) => {
  const parts = [];
  let room = 0;
  for (const trip of trips) {
    if (room < bytesOf(trip)) {
      parts.push({ name: `${name}.${parts.length + 1}`, trips: [] });
      room = PART_BYTES;
    }
    parts.at(-1).trips.push(trip);
    room -= bytesOf(trip);
  }
  return parts;
};

/** Halves the day until each part is small, so that a new bus leaves the other parts as they were. */
export const cutIntoParts = (trips, start = 0, end = MINUTES_PER_DAY) => {
  const name = `${start}-${end}`;
  if (trips.length === 0) return [];
  if (sumOf(trips, bytesOf) <= PART_BYTES) return [{ name, trips }];
  if (end - start === 1) return splitMinute(trips, name);
  const middle = Math.floor((start + end) / 2);
  const earlier = trips.filter(({ minutes }) => minutes[0] < middle);
  const later = trips.filter(({ minutes }) => minutes[0] >= middle);
  return [...cutIntoParts(earlier, start, middle), ...cutIntoParts(later, middle, end)];
};

/** The trips that can be boarded soonest from a minute of the day, going on past midnight. */
export const nextTrips = (trips, from) => {
  const waitFor = (minute) => (minute - from + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return trips
    .map((trip) => ({ trip, wait: Math.min(...trip.minutes.map(waitFor)) }))
    .sort((a, b) => a.wait - b.wait)
    .slice(0, NEXT_DEPARTURES.buses)
    .map(({ trip }) => trip);
};

/** As many of the first routes as fit a first reply, and at least one. */
export const fitFirstReply = (routes) => {
  const places = new Set();
  let routeBytes = 0;
  return routes.filter(({ document, stopCount }, index) => {
    routeBytes += BYTES.route + stopCount * BYTES.stop;
    const bytes = routeBytes + placeCodesIn(document, places).size * BYTES.place;
    return index === 0 || bytes <= NEXT_DEPARTURES.bytes;
  });
};
