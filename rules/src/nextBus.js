import { dayOf, minuteOfDay } from './clock.js';
import {
  dayDue,
  hasGone,
  isTimed,
  isUpcoming,
  isVerified,
  nextDeparture,
  soonestOf,
} from './departures.js';

/** For this long after its time, a bus may only be late. */
export const LATE_MINUTES = 15;
/** Later buses are given by weekday, which would be ambiguous past a week. */
const NAMED_DAYS = 7;

/** A timed bus is preferred, unless that would pass over the last bus of an earlier day. */
const chooseNext = (legs, departures, now) => {
  const untimed = soonestOf(departures.filter((each) => each.untimed));
  const atTimedStand = (departure, index) => {
    if (isTimed(departure)) return departure;
    const boardings = legs[index].boardings.filter(isTimed);
    return boardings.length > 0 && nextDeparture({ route: departure.route, boardings }, now);
  };
  const timed = soonestOf(departures.map(atTimedStand).filter(Boolean));
  if (!timed || !untimed || timed.sortsAt <= untimed.sortsAt) return { next: timed ?? untimed };
  return isUpcoming(timed, now) || dayDue(timed, now) === dayDue(untimed, now)
    ? { next: timed, maybeSooner: untimed }
    : { next: untimed };
};

const soonestVerified = (legs, departures, now) =>
  chooseNext(legs.filter(isVerified), departures.filter(isVerified), now).next;

export const isJustDue = ({ leavesAt }, now) => leavesAt < now && now - leavesAt <= LATE_MINUTES;

/** The bus that left its last stand most lately, if it may only be late. */
export const findJustDue = (legs, now) => {
  let latest;
  for (const { route, boardings } of legs) {
    const last = boardings.at(-1);
    if (last.untimed || minuteOfDay(now - 1 - last.earliest) >= LATE_MINUTES) continue;
    const due = nextDeparture({ route, boardings: [last] }, now - LATE_MINUTES);
    if (due.leavesAt >= now || due.leavesAt < latest?.leavesAt) continue;
    latest = due.leavesAt === latest?.leavesAt ? soonestOf([latest, due]) : due;
  }
  return latest;
};

const timeKey = ({ sortsAt, goneAfter }) => `${sortsAt}-${goneAfter}`;

/** The times after `next`, each once, as far as the first on a later day. */
const findFollowing = (legs, departures, next, now, count) => {
  const waiting = [...departures];
  const following = [];
  const times = new Set([timeKey(next)]);
  while (following.length < count) {
    const soonest = soonestOf(waiting);
    if (dayOf(soonest.sortsAt) > dayOf(now) + NAMED_DAYS) break;
    // The same bus at its next stand is not another bus, but its next trip is.
    const index = waiting.indexOf(soonest);
    waiting[index] = nextDeparture(legs[index], now, soonest.serviceDay + 1);

    const isNextItself = soonest.route === next.route && soonest.serviceDay === next.serviceDay;
    if (isNextItself || soonest.sortsAt < next.sortsAt || times.has(timeKey(soonest))) continue;
    times.add(timeKey(soonest));
    following.push(soonest);
    if (dayDue(soonest, now) > dayDue(next, now)) break;
  }
  return following;
};

/**
 * What a rider at the stand needs, as departures. Null when there are no legs.
 * - `next`: the soonest timed bus of either status. It is untimed only if its day has no timed one.
 * - `maybeSooner`: an untimed bus that may come before it.
 * - `justDue`: a bus whose time has only just passed.
 * - `following`: up to `count` later ones.
 * - `nextVerified`: when `next` is unverified, the next of those that riders have confirmed.
 */
export const findNextBus = (legs, now, count = 2) => {
  if (legs.length === 0) return null;
  const departures = legs.map((leg) => nextDeparture(leg, now));
  const { next, maybeSooner } = chooseNext(legs, departures, now);
  return {
    next,
    maybeSooner,
    justDue: findJustDue(legs, now),
    following: findFollowing(legs, departures, next, now, count),
    nextVerified: isVerified(next) ? undefined : soonestVerified(legs, departures, now),
  };
};

/**
 * For where there is room for only one time: the next bus, unless an untimed one will have come and
 * gone by then. Undefined when there are no legs.
 */
export const findFirstToCome = (legs, now) => {
  const departures = legs.map((leg) => nextDeparture(leg, now));
  const { next } = chooseNext(legs, departures, now);
  return soonestOf(departures.filter((each) => hasGone(each, next.sortsAt))) ?? next;
};
