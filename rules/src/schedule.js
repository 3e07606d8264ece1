import { dayOf, MINUTES_PER_DAY } from './clock.js';
import {
  byTrustThenTime,
  departureOn,
  departuresOn,
  hasGone,
  isTimed,
  isUpcoming,
  nextDeparture,
} from './departures.js';

/**
 * Puts each leg in exactly one group, as the departure that a rider would ask about.
 * For today: `upcoming`, `earlier` or `otherDays`. For a later day, `upcoming` is that day's buses.
 */
export const scheduleFor = (legs, now, day = dayOf(now)) => {
  const isToday = day === dayOf(now);
  const schedule = { upcoming: [], earlier: [], otherDays: [] };
  for (const leg of legs) {
    const next = nextDeparture(leg, isToday ? now : day * MINUTES_PER_DAY);
    if (isToday && isUpcoming(next, now)) {
      schedule.upcoming.push(next);
      continue;
    }
    const mayComeAfterMidnight = dayOf(next.sortsAt) < day;
    const onTheDay = departureOn(leg, day) ?? (mayComeAfterMidnight && next);
    if (onTheDay) schedule[isToday ? 'earlier' : 'upcoming'].push(onTheDay);
    else schedule.otherDays.push(next);
  }
  Object.values(schedule).forEach((group) => group.sort(byTrustThenTime));
  return schedule;
};

const furthest = (departures, pick, field) =>
  departures.reduce((minute, each) => pick(minute ?? each[field], each[field]), null);

/** The earliest or latest minute of them all, if a timed bus is the one that leaves then. */
const timedEdge = (departures, pick, field) => {
  const minute = furthest(departures.filter(isTimed), pick, field);
  return minute === furthest(departures, pick, field) ? minute : null;
};

/**
 * When the day's last bus leaves. Null if an untimed bus may come later, or if a later one, past
 * midnight, is listed with it.
 */
export const lastBusMinute = (upcoming, day) => {
  const latest = timedEdge(upcoming, Math.max, 'goneAfter');
  return dayOf(latest) === day ? latest : null;
};

/** A bus is listed at a later stand only once it has left those before. */
const listedOn = (leg, day, now) => {
  const stands = departuresOn(leg, day);
  const isStillBefore = (stand, later) =>
    stand.serviceDay === later.serviceDay &&
    stand.leavesAt < later.leavesAt &&
    !hasGone(stand, now);
  return stands.filter((later) => !stands.some((stand) => isStillBefore(stand, later)));
};

/**
 * When a day's first and last buses leave, as they are listed `now`. Each is null if there is no
 * bus, or if an untimed one may come before the first or after the last.
 */
export const firstAndLastOn = (legs, day, now) => {
  const fromLastNight = legs
    .filter(({ boardings }) => boardings.some(({ untimed }) => untimed))
    .flatMap((leg) => departuresOn(leg, day - 1))
    .filter(({ goneAfter }) => dayOf(goneAfter) >= day);
  const departures = [...fromLastNight, ...legs.flatMap((leg) => listedOn(leg, day, now))];
  return {
    first: timedEdge(departures, Math.min, 'sortsAt'),
    last: timedEdge(departures, Math.max, 'goneAfter'),
  };
};
