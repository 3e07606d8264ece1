import { dayOf, MINUTES_PER_DAY } from './clock.js';
import { byTrustThenTime, departureOn, isUpcoming, nextDeparture } from './departures.js';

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
    const onTheDay = departureOn(leg, day);
    if (onTheDay) schedule[isToday ? 'earlier' : 'upcoming'].push(onTheDay);
    else schedule.otherDays.push(next);
  }
  Object.values(schedule).forEach((group) => group.sort(byTrustThenTime));
  return schedule;
};

/** When the day's last bus leaves. Undefined if a later one, past midnight, is listed with it. */
export const lastBusMinute = (upcoming, day) => {
  const latest = upcoming.reduce((minute, { leavesAt }) => Math.max(minute, leavesAt), -Infinity);
  return dayOf(latest) === day ? latest : undefined;
};
