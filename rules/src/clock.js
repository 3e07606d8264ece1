// Time is counted in whole minutes on India's clock, and days from 1 January 1970. A fixed offset
// is exact, since India has one zone and no summer time.

export const MINUTES_PER_DAY = 24 * 60;
export const INDIA_OFFSET_MINUTES = 330;
const THURSDAY = 3;

export const indiaMinute = (epochMs) => Math.floor(epochMs / 60_000) + INDIA_OFFSET_MINUTES;

export const dayOf = (minute) => Math.floor(minute / MINUTES_PER_DAY);

/** India's day at an ISO 8601 time, or on such a date. */
export const dayOfMoment = (text) => dayOf(indiaMinute(Date.parse(text)));

/** A day as "2027-01-06". */
export const toDate = (day) => new Date(day * MINUTES_PER_DAY * 60_000).toISOString().slice(0, 10);

export const minuteOfDay = (minute) => minute - dayOf(minute) * MINUTES_PER_DAY;

/** 0 is Monday and 6 is Sunday. */
export const weekdayOf = (day) => (day + THURSDAY) % 7;

/** "07:30" is 450. */
export const parseTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** 450 is "07:30", and so is 450 on any later day. */
export const toTime = (minute) => {
  const twoDigits = (number) => String(number).padStart(2, '0');
  return `${twoDigits(Math.floor(minuteOfDay(minute) / 60))}:${twoDigits(minute % 60)}`;
};

/** Minutes from the midnight that starts the bus's day of service. */
export const stopMinute = ({ time, dayOffset }) => parseTime(time) + dayOffset * MINUTES_PER_DAY;
