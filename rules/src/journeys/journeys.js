// A journey is a connection on one date: { first, second, wait }, of two departures.

import { justDueOf } from '../answer.js';
import { dayOf, MINUTES_PER_DAY, stopMinute } from '../clock.js';
import { byTime, isUpcoming, nextDeparture } from '../departures.js';
import { findLeg, OPEN_WAIT_MINUTES } from '../legs.js';
import { distinctBy } from '../lookups.js';
import { startsOn } from '../serviceDays.js';

/** A change of bus is worth its trouble if it gets her there this much sooner. */
const WORTHWHILE_MINUTES = 60;

const idsAt = ({ stops }, indexes) => new Set(indexes.map((index) => stops[index].placeId));

/** The first bus from all its stands in From, so that it is given as a direct bus would be. */
const firstLeg = ({ first: { route, leg }, off }) => {
  const stands = leg.boardings.map(({ fromIndex }) => fromIndex);
  return findLeg(route, idsAt(route, stands), idsAt(route, [off.index]));
};

const secondLeg = ({ second: { route, toIndex }, on }) =>
  findLeg(route, idsAt(route, [on.index]), idsAt(route, [toIndex]));

const worksOn = ({ days }, day) => startsOn({ daysOfService: days }, day);

const nextJourney = (connection, start, firstDay = 0) => {
  let day = Math.max(firstDay, Math.ceil((start - connection.first.until) / MINUTES_PER_DAY));
  while (!worksOn(connection, day)) day += 1;
  return {
    first: nextDeparture(firstLeg(connection), start, day),
    second: nextDeparture(secondLeg(connection), 0, day + connection.secondDay),
    wait: connection.wait,
  };
};

export const journeyKey = ({ first, second }) =>
  [first.route.id, first.serviceDay, first.toIndex, second.route.id, second.fromIndex].join();

const earliestArrival = ({ route, toIndex, serviceDay }) =>
  serviceDay * MINUTES_PER_DAY + stopMinute(route.stops[toIndex]);

const byArrival = (a, b) =>
  earliestArrival(a.second) - earliestArrival(b.second) ||
  a.first.sortsAt - b.first.sortsAt ||
  (journeyKey(a) < journeyKey(b) ? -1 : 1);

/** Where an arrival is not known, the doubt goes to the direct bus. */
const beats = ({ second }, direct) =>
  (second.arrivesAt ?? earliestArrival(second) + OPEN_WAIT_MINUTES) + WORTHWHILE_MINUTES <=
  earliestArrival(direct);

/**
 * The journeys to offer beside the `answer` for the direct buses, by arrival: those left on the day
 * or soon past midnight, else those of the next day that has any. `justDue` are first buses.
 */
export const journeysFor = (connections, { now, start = now }, { next, needsChange }) => {
  // An untimed bus that may have passed is nothing to count on.
  const isWorthwhile = (journey) =>
    needsChange && (!next || next.sortsAt < start || beats(journey, next));
  const journeys = connections
    .flatMap((connection) => {
      const journey = nextJourney(connection, start);
      // The day before's bus can still be due at an untimed stop, which must not hide the next.
      return [journey, nextJourney(connection, start, journey.first.serviceDay + 1)];
    })
    .filter(isWorthwhile)
    .sort(byArrival);
  const upcoming = journeys.filter(({ first }) => isUpcoming(first, start));
  const dayOfJourney = ({ first }) => dayOf(first.sortsAt);
  const nextDay = Math.min(...journeys.map(dayOfJourney));

  const dueOf = (connection) => {
    const due = justDueOf(firstLeg(connection), now);
    const isOffered =
      due &&
      worksOn(connection, due.serviceDay) &&
      isWorthwhile(nextJourney(connection, due.leavesAt));
    return isOffered ? due : [];
  };
  return {
    journeys:
      upcoming.length > 0 ? upcoming : journeys.filter((each) => dayOfJourney(each) === nextDay),
    justDue:
      start === now
        ? distinctBy(connections.flatMap(dueOf), ({ route }) => route).sort(byTime)
        : [],
  };
};
