import { weekdayOf } from './clock.js';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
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
export const daysAt = ({ daysOfService }, { dayOffset }) =>
  dayOffset ? ((daysOfService << 1) | (daysOfService >> 6)) & EVERY_DAY : daysOfService;

/** "Every day", "Mon–Fri" or "Mon, Wed, Fri–Sun". */
export const describeDays = (daysOfService) => {
  if (daysOfService === EVERY_DAY) return 'Every day';
  const runs = [];
  WEEKDAYS.forEach((name, weekday) => {
    if (!(daysOfService & weekdayBit(weekday))) return;
    const continuesRun = weekday > 0 && daysOfService & weekdayBit(weekday - 1);
    if (continuesRun) runs.at(-1).push(name.slice(0, 3));
    else runs.push([name.slice(0, 3)]);
  });
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
};
