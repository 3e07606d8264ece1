// A journey is a connection on one date: { first, second, wait }, of two departures.

import { dayOf, MINUTES_PER_DAY } from '../clock.js';
import { isUpcoming, nextDeparture } from '../departures.js';
import { findLeg } from '../legs.js';
import { startsOn } from '../serviceDays.js';

const departureOf = ({ route, fromIndex, toIndex }, serviceDay) => {
  const [fromIds, toIds] = [fromIndex, toIndex].map(
    (index) => new Set([route.stops[index].placeId])
  );
  return nextDeparture(findLeg(route, fromIds, toIds), 0, serviceDay);
};

const nextJourney = ({ first, second, wait, secondDay, days }, start) => {
  let day = Math.ceil((start - first.until) / MINUTES_PER_DAY);
  while (!startsOn({ daysOfService: days }, day)) day += 1;
  return {
    first: departureOf(first, day),
    second: departureOf(second, day + secondDay),
    wait,
    arrivesAfter: (day + secondDay) * MINUTES_PER_DAY + second.arrivesAfter,
  };
};

export const journeyKey = ({ first, second }) =>
  [first.route.id, first.serviceDay, first.toIndex, second.route.id, second.fromIndex].join();

const byArrival = (a, b) =>
  a.arrivesAfter - b.arrivesAfter ||
  a.first.sortsAt - b.first.sortsAt ||
  (journeyKey(a) < journeyKey(b) ? -1 : 1);

/**
 * The journeys from a minute on, by arrival. `upcoming` are those left on its day or soon past
 * midnight, as for a bus. If there are none, `later` are those of the next day that has any.
 */
export const journeysFrom = (connections, start) => {
  const journeys = connections.flatMap((connection) => {
    const next = nextJourney(connection, start);
    // Last night's bus can still be due at an untimed stop, which must not hide tonight's.
    const isLastNights = dayOf(next.first.sortsAt) < dayOf(start);
    return isLastNights ? [next, nextJourney(connection, next.first.goneAfter + 1)] : next;
  });
  journeys.sort(byArrival);
  const upcoming = journeys.filter(({ first }) => isUpcoming(first, start));
  if (upcoming.length > 0) return { upcoming, later: [] };
  const dayOfJourney = ({ first }) => dayOf(first.sortsAt);
  const day = Math.min(...journeys.map(dayOfJourney));
  return { upcoming, later: journeys.filter((journey) => dayOfJourney(journey) === day) };
};
