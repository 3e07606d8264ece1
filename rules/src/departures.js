// A departure is a leg on one date: { route, fromIndex, toIndex, serviceDay }. Its minutes are
//   to show:    `leavesAt` and `arrivesAt`, each undefined where its stop is untimed. In place of
//               `leavesAt` comes `untimed`: { afterStop, afterAt, beforeAt }, the index and time of
//               the last timed stop before, and the time of the next one, if there is one.
//   to compare: `sortsAt`, which also gives its day, and `goneAfter`, its last minute as upcoming.

import { dayOf, MINUTES_PER_DAY } from './clock.js';
import { startsOn } from './serviceDays.js';

/** A bus after midnight still counts as upcoming when it is this close. */
const LATE_NIGHT_MINUTES = 4 * 60;

const departure = (
  route,
  { fromIndex, toIndex, earliest, until, arrives, untimed },
  serviceDay
) => {
  const midnight = serviceDay * MINUTES_PER_DAY;
  const sortsAt = midnight + earliest;
  return {
    route,
    fromIndex,
    toIndex,
    serviceDay,
    sortsAt,
    goneAfter: midnight + until,
    leavesAt: untimed ? undefined : sortsAt,
    arrivesAt: arrives === undefined ? undefined : midnight + arrives,
    untimed: untimed && {
      afterStop: untimed.afterStop,
      afterAt: sortsAt,
      beforeAt: untimed.before === undefined ? undefined : midnight + untimed.before,
    },
  };
};

export const isTimed = ({ untimed }) => !untimed;

/** The day on which a departure that has not gone is waited for. */
const dayDue = ({ sortsAt }, now) => dayOf(Math.max(sortsAt, now));

/**
 * The leg's first departure that has not gone by `now`, on a run of `firstServiceDay` or later.
 * Every route runs within a week, so there is one. A bus that has a time at one of its stands that
 * day is given there.
 */
export const nextDeparture = ({ route, boardings }, now, firstServiceDay = -Infinity) => {
  let timed;
  let untimed;
  for (const boarding of boardings) {
    let serviceDay = Math.max(Math.ceil((now - boarding.until) / MINUTES_PER_DAY), firstServiceDay);
    for (let tries = 0; tries < 7 && !startsOn(route, serviceDay); tries += 1) serviceDay += 1;
    const candidate = departure(route, boarding, serviceDay);
    if (boarding.untimed) untimed = untimed?.sortsAt <= candidate.sortsAt ? untimed : candidate;
    else timed = timed?.sortsAt <= candidate.sortsAt ? timed : candidate;
  }
  if (!timed || !untimed) return timed ?? untimed;
  const isSameCall =
    timed.serviceDay === untimed.serviceDay && dayDue(timed, now) === dayDue(untimed, now);
  return isSameCall || timed.sortsAt <= untimed.sortsAt ? timed : untimed;
};

/** The leg's departure on a calendar day, if it has one, from its first stand that has a time. */
export const departureOn = ({ route, boardings }, day) => {
  const serviceDayOf = ({ earliest }) => day - dayOf(earliest);
  const stands = boardings.filter((boarding) => startsOn(route, serviceDayOf(boarding)));
  const stand = stands.find(isTimed) ?? stands[0];
  return stand && departure(route, stand, serviceDayOf(stand));
};

export const isUpcoming = ({ sortsAt }, now) =>
  dayOf(sortsAt) <= dayOf(now) || sortsAt - now <= LATE_NIGHT_MINUTES;

export const isVerified = ({ route }) => route.status === 'verified';

const timedFirst = (a, b) => isTimed(b) - isTimed(a);
const verifiedFirst = (a, b) => isVerified(b) - isVerified(a);
const arrivalOrder = ({ arrivesAt }) => arrivesAt ?? Number.MAX_SAFE_INTEGER;
const byArrivalThenId = (a, b) =>
  arrivalOrder(a) - arrivalOrder(b) || (a.route.id < b.route.id ? -1 : 1);

export const byTime = (a, b) =>
  a.sortsAt - b.sortsAt || timedFirst(a, b) || verifiedFirst(a, b) || byArrivalThenId(a, b);
