// The day and the hour from which a rider wants her buses.

import { dayOf, minuteOfDay, MINUTES_PER_DAY, parseTime, toTime } from './clock.js';

/** To a rider, today goes on until the first buses start. */
const DAWN = 4 * 60;

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/**
 * What a link's `day` and `after` ("HH:MM") mean at the minute `now`: { now, start, day, isNow,
 * isWholeDay }. It never starts in the past, so a bus that has left is never the next.
 */
export const chosenTime = (now, { day, after }) => {
  const today = dayOf(now);
  const minute = after ? parseTime(after) : 0;
  const isTonight = after && minute < DAWN && minuteOfDay(now) >= DAWN;
  const onDay =
    Number.isInteger(day) && day < today + WEEK.length ? day : today + (isTonight ? 1 : 0);
  const start = Math.max(now, onDay * MINUTES_PER_DAY + minute);
  return { now, start, day: dayOf(start), isNow: start === now, isWholeDay: start > now && !after };
};

/** The link's `day` and `after` for one of the minutes of `weekAhead`. */
export const linkedTime = (minute, now) => {
  const isPlainlyToday = dayOf(minute) === dayOf(now) && minuteOfDay(minute) >= DAWN;
  return { day: isPlainlyToday ? undefined : dayOf(minute), after: toTime(minute) };
};

/** What can be chosen: [{ day, hours }], as minutes. Today's run from now to 3 AM. */
export const weekAhead = (now) =>
  WEEK.map((ahead) => {
    const day = dayOf(now) + ahead;
    const length = (MINUTES_PER_DAY + (ahead === 0 ? DAWN : 0)) / 60;
    const hours = Array.from({ length }, (_, hour) => day * MINUTES_PER_DAY + hour * 60);
    return { day, hours: hours.filter((minute) => minute > now) };
  });
