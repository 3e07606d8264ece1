// A departure is a leg on one date: { route, board, alight, leavesAt, arrivesAt }.

import { dayOf, MINUTES_PER_DAY } from './clock.js';
import { startsOn } from './serviceDays.js';

/** A bus after midnight still counts as upcoming when it is this close. */
const LATE_NIGHT_MINUTES = 4 * 60;

const departure = (route, { board, alight, leaves, arrives }, serviceDay) => ({
  route,
  board,
  alight,
  leavesAt: serviceDay * MINUTES_PER_DAY + leaves,
  arrivesAt: serviceDay * MINUTES_PER_DAY + arrives,
});

/** The leg's first departure at or after `now`. Every route runs within a week, so there is one. */
export const nextDeparture = ({ route, boardings }, now) => {
  let soonest;
  for (const boarding of boardings) {
    let serviceDay = Math.ceil((now - boarding.leaves) / MINUTES_PER_DAY);
    for (let tries = 0; tries < 7 && !startsOn(route, serviceDay); tries += 1) serviceDay += 1;
    const candidate = departure(route, boarding, serviceDay);
    if (!soonest || candidate.leavesAt < soonest.leavesAt) soonest = candidate;
  }
  return soonest;
};

/** The leg's departure on a calendar day, which may belong to the previous day's trip. */
export const departureOn = ({ route, boardings }, day) => {
  const serviceDayOf = (boarding) => day - dayOf(boarding.leaves);
  const boarding = boardings.find((each) => startsOn(route, serviceDayOf(each)));
  return boarding && departure(route, boarding, serviceDayOf(boarding));
};

export const isUpcoming = ({ leavesAt }, now) =>
  dayOf(leavesAt) === dayOf(now) || leavesAt - now <= LATE_NIGHT_MINUTES;

export const isVerified = ({ route }) => route.status === 'verified';

const verifiedFirst = (a, b) => isVerified(b) - isVerified(a);
const byArrivalThenId = (a, b) => a.arrivesAt - b.arrivesAt || (a.route.id < b.route.id ? -1 : 1);

export const byTime = (a, b) =>
  a.leavesAt - b.leavesAt || verifiedFirst(a, b) || byArrivalThenId(a, b);

export const byTrustThenTime = (a, b) => verifiedFirst(a, b) || byTime(a, b);

/** The first by time, without the cost of sorting. */
export const soonestOf = (departures) =>
  departures.reduce((best, each) => (best && byTime(best, each) < 0 ? best : each), undefined);
