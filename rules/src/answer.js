// The one answer to "when is my bus?". Results, a town on a board and a row on Home all give it.

import { dayOf, minuteOfDay } from './clock.js';
import {
  byTime,
  departureOn,
  isTimed,
  isUpcoming,
  isVerified,
  nextDeparture,
} from './departures.js';

/** For this long after its time, a bus may only be late. */
export const LATE_MINUTES = 15;

/** A bus this near is counted down to, and is preferred to one whose time is not known. */
export const SOON_MINUTES = 60;

const IMMINENT_MINUTES = 10;
const CHANGE_AFTER_MINUTES = 120;
const FOLLOWING = 2;

/** `departures` are in clock order. Those before `start` are untimed, and may have passed. */
const chooseNext = (departures, start) => {
  const toCome = departures.filter(({ sortsAt }) => sortsAt >= start);
  return (
    toCome.find(({ leavesAt }) => leavesAt - start <= SOON_MINUTES) ??
    toCome.find(({ sortsAt }) => dayOf(sortsAt) === dayOf(start)) ??
    departures.findLast(({ sortsAt }) => sortsAt < start) ??
    toCome[0]
  );
};

const findFollowing = (departures, next, start) => {
  const following = [];
  for (const departure of departures) {
    const isLaterDay =
      dayOf(departure.sortsAt) > dayOf(next.sortsAt) && !isUpcoming(departure, start);
    if (isLaterDay || following.length === FOLLOWING) break;
    if (departure.sortsAt > (following.at(-1) ?? next).sortsAt) following.push(departure);
  }
  return following;
};

/** None while an untimed bus may come later, or while one past midnight is upcoming too. */
const findLast = (upcoming, start) => {
  const { sortsAt, goneAfter } = upcoming.at(-1) ?? {};
  const last = upcoming.find((each) => each.sortsAt === sortsAt && each.goneAfter === goneAfter);
  const isSure = upcoming.every((each) => each === last || each.goneAfter <= last.sortsAt);
  return last && isSure && dayOf(last.sortsAt) === dayOf(start) ? last : undefined;
};

/** The leg at its first stand, if it was just due there. `onward` is its next stand in the city. */
export const justDueOf = (leg, now) => {
  const first = leg.boardings.find(isTimed);
  if (!first || minuteOfDay(now - 1 - first.earliest) >= LATE_MINUTES) return undefined;
  const due = nextDeparture({ route: leg.route, boardings: [first] }, now - LATE_MINUTES);
  if (due.leavesAt >= now) return undefined;
  const onward = nextDeparture(leg, now, due.serviceDay);
  return { ...due, onward: onward.serviceDay === due.serviceDay ? onward : undefined };
};

/**
 * What a rider needs to know of some legs at the minute `now`, from the minute `start` that she chose.
 * All but `count` and `needsChange` are departures, and lists of them are in clock order.
 * - `next`, the two times `following` it, and `nextVerified` if it is unverified.
 * - `justDue`: those that may only be late. `mayStillCome`: the last untimed one to have set out.
 * - `last`: the last listed on that day.
 * - `upcoming`, `earlier` and `otherDays`: each leg in just one of them.
 * - `later` and `setOut`: the upcoming but for `next`, parted by whether they may have passed.
 * - `needsChange`: whether the wait is long enough to look for a journey with one change.
 */
export const answerFor = (legs, { now, start = now }) => {
  const departures = [];
  const [earlier, otherDays] = [[], []];
  for (const leg of legs) {
    const departure = nextDeparture(leg, start);
    departures.push(departure);
    if (isUpcoming(departure, start)) continue;
    const gone = departureOn(leg, dayOf(start));
    if (gone) earlier.push(gone);
    else otherDays.push(departure);
  }
  [departures, earlier, otherDays].forEach((group) => group.sort(byTime));
  const upcoming = departures.filter((departure) => isUpcoming(departure, start));

  const next = chooseNext(departures, start);
  const setOut = upcoming.filter(({ sortsAt }) => sortsAt < start);
  const justDue =
    start === now ? legs.flatMap((leg) => justDueOf(leg, now) ?? []).sort(byTime) : [];
  const isNamed = [next, ...justDue].some((each) => each?.route === setOut.at(-1)?.route);
  const firstSure = departures.find(({ sortsAt }) => sortsAt >= start);
  return {
    count: legs.length,
    next,
    following: findFollowing(departures, next, start),
    nextVerified:
      next && !isVerified(next) ? chooseNext(departures.filter(isVerified), start) : undefined,
    justDue,
    mayStillCome: isNamed ? undefined : setOut.at(-1),
    last: findLast(upcoming, start),
    upcoming,
    later: upcoming.slice(setOut.length).filter((each) => each !== next),
    setOut: setOut.filter((each) => each !== next),
    earlier,
    otherDays,
    needsChange: !firstSure || firstSure.sortsAt - start > CHANGE_AFTER_MINUTES,
  };
};

/** So near that a late bus before it hardly matters. */
export const isImminent = ({ leavesAt }, now) => leavesAt - now <= IMMINENT_MINUTES;

/** One of an answer's groups as Results lists it: [verified, unverified]. */
export const byTrust = (departures) => [
  departures.filter(isVerified),
  departures.filter((departure) => !isVerified(departure)),
];
