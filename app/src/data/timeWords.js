import {
  dayOf,
  INDIA_OFFSET_MINUTES,
  indiaMinute,
  minuteOfDay,
  weekdayOf,
  WEEKDAYS,
} from '@local-bus-timetable/rules';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { count } from './words';

/** "7:55 AM". Its space never breaks, so that a time stays whole. */
export const clockTime = (minute) => {
  const hour = Math.floor(minuteOfDay(minute) / 60);
  const minutes = String(minute % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
};

/** "1 h 10 min" or, for a screen reader, "1 hour 10 minutes". */
export const duration = (length, { spoken } = {}) => {
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  return [
    hours > 0 && (spoken ? count(hours, 'hour') : `${hours}\u00a0h`),
    (minutes > 0 || hours === 0) && (spoken ? count(minutes, 'minute') : `${minutes}\u00a0min`),
  ]
    .filter(Boolean)
    .join(spoken ? ' ' : '\u00a0');
};

export const countdown = (minutes, options) =>
  minutes === 0
    ? 'Leaving now'
    : `in${options?.spoken ? ' ' : '\u00a0'}${duration(minutes, options)}`;

/** "Today", "Tomorrow", "Friday" or, a week on, "Next Wednesday". */
export const dayName = (day, today) => {
  if (day === today) return 'Today';
  if (day === today + 1) return 'Tomorrow';
  return `${day - today >= 7 ? 'Next ' : ''}${WEEKDAYS[weekdayOf(day)]}`;
};

/** "7:55 AM" today, else "Tomorrow 7:55 AM". */
export const dayAndTime = (minute, now, { midSentence } = {}) => {
  if (dayOf(minute) === dayOf(now)) return clockTime(minute);
  const day = dayName(dayOf(minute), dayOf(now));
  const start = midSentence ? day.replace(/^(Tomorrow|Next)/, (word) => word.toLowerCase()) : day;
  return `${start} ${clockTime(minute)}`;
};

/** "9:45 AM" or "12:40 AM next day". */
export const arrivalTime = ({ leavesAt, arrivesAt }) =>
  clockTime(arrivesAt) + (dayOf(arrivesAt) > dayOf(leavesAt) ? ' next\u00a0day' : '');

/** "2 Jan 2027", by India's calendar. */
export const calendarDate = (isoTime) =>
  format(new Date(1970, 0, 1 + dayOf(indiaMinute(Date.parse(isoTime)))), 'd MMM yyyy');

/** "2 hours ago". */
export const age = (epochMs, now) => {
  const minutes = now - indiaMinute(epochMs);
  return minutes < 1 ? 'just now' : `${formatDistanceStrict(0, minutes * 60_000)} ago`;
};

export const isPhoneOnIndiaTime = () => new Date().getTimezoneOffset() === -INDIA_OFFSET_MINUTES;
