import { weekdayOf } from './clock.js';

export const EVERY_DAY = 0b1111111;

export const weekdayBit = (weekday) => 1 << weekday;

/** The days of service moved on by some days, or back: Sundays a day later are Mondays. */
export const daysLater = (daysOfService, days) => {
  const shift = ((days % 7) + 7) % 7;
  return ((daysOfService << shift) | (daysOfService >> (7 - shift))) & EVERY_DAY;
};

/** Whether the bus leaves its first stop on that day. */
export const startsOn = (route, day) => (route.daysOfService & weekdayBit(weekdayOf(day))) !== 0;

/** The days on which the bus calls at a stop, which are one later after midnight. */
export const daysAt = ({ daysOfService }, { dayOffset }) => daysLater(daysOfService, dayOffset);
