import {
  dayOf,
  EVERY_DAY,
  INDIA_OFFSET_MINUTES,
  indiaMinute,
  minuteOfDay,
  weekdayBit,
  weekdayOf,
} from '@local-bus-timetable/rules';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { dateLocale, t } from './translate';
import { dotted } from './words';

const hourOf = (minute) => Math.floor(minuteOfDay(minute) / 60);

/** What Hindi says in place of AM and PM. */
export const partOfDay = (minute) => {
  const hour = hourOf(minute);
  if (hour < 12) return hour < 4 ? 'smallHours' : 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
};

const withPartOfDay = (time, minute) =>
  t(`time.clock.${partOfDay(minute)}`, { time, amOrPm: hourOf(minute) < 12 ? 'AM' : 'PM' });

/** "7:55", for where the part of the day has just been said. */
export const bareTime = (minute) =>
  `${hourOf(minute) % 12 || 12}:${String(minute % 60).padStart(2, '0')}`;

/** "7:55 AM". Its space never breaks, so that a time stays whole. */
export const clockTime = (minute) => withPartOfDay(bareTime(minute), minute);

/** "5 PM", or "5:30 PM" if it is not on the hour. */
export const hourName = (minute) =>
  minute % 60
    ? clockTime(minute)
    : withPartOfDay(t('time.hour', { hour: hourOf(minute) % 12 || 12 }), minute);

/** "1 h 10 min" or, for a screen reader, "1 hour 10 minutes". */
export const duration = (length, { spoken } = {}) => {
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  return [
    hours > 0 && t(spoken ? 'time.spokenHours' : 'time.hours', { count: hours }),
    (minutes > 0 || hours === 0) &&
      t(spoken ? 'time.spokenMinutes' : 'time.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
};

export const countdown = (minutes, options) =>
  minutes === 0
    ? t('time.leavingNow')
    : t('time.countdown', { duration: duration(minutes, options) });

/** 0 is Monday. `width` is 'wide' or 'abbreviated'. */
export const weekdayName = (weekday, width = 'wide') =>
  dateLocale().localize.day((weekday + 1) % 7, { width });

/** "Today", "Tomorrow", "Friday" or, a week on, "Next Wednesday". */
export const dayName = (day, today, { midSentence } = {}) => {
  const weekday = weekdayName(weekdayOf(day));
  const key = { 0: 'today', 1: 'tomorrow' }[day - today] ?? (day - today >= 7 && 'nextWeek');
  return key ? t(`time.day.${midSentence ? 'midSentence' : 'alone'}.${key}`, { weekday }) : weekday;
};

/** Hindi names the hours after midnight by the day before: "tomorrow night" would be heard a day late. */
const withDay = (key, minute, now, options) =>
  t(`time.${partOfDay(minute) === 'smallHours' ? 'lateNight' : 'daytime'}.${key}`, {
    time: clockTime(minute),
    day: dayName(dayOf(minute), dayOf(now), options),
    dayBefore: dayName(dayOf(minute) - 1, dayOf(now), options),
  });

/** The day of a time that is after today. */
export const laterDay = (minute, now) => dayOf(minute) > dayOf(now) && withDay('day', minute, now);

/** "7:55 AM" today, else "tomorrow 7:55 AM", for the middle of a sentence. */
export const dayAndTime = (minute, now) =>
  dayOf(minute) > dayOf(now)
    ? withDay('dayAndTime', minute, now, { midSentence: true })
    : clockTime(minute);

/** "Every day", "Mon–Fri" or "Mon, Wed, Fri–Sun". */
export const daysLabel = (daysOfService) => {
  if (daysOfService === EVERY_DAY) return t('time.everyDay');
  const runs = [];
  for (let weekday = 0; weekday < 7; weekday += 1) {
    if (!(daysOfService & weekdayBit(weekday))) continue;
    if (weekday === 0 || !(daysOfService & weekdayBit(weekday - 1))) runs.push([]);
    runs.at(-1).push(weekdayName(weekday, 'abbreviated'));
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
};

/** "9:45 AM", or "12:40 AM next day" if that is after the day on which she would board. */
export const arrivalTime = ({ sortsAt, arrivesAt }, now) => {
  if (arrivesAt === undefined) return undefined;
  return dayOf(arrivesAt) > dayOf(Math.max(sortsAt, now))
    ? withDay('nextDay', arrivesAt, now)
    : clockTime(arrivesAt);
};

/** "2 Jan 2027". */
export const calendarDay = (day) =>
  format(new Date(1970, 0, 1 + day), t('time.datePattern'), { locale: dateLocale() });

/** A moment's day, by India's calendar. */
export const calendarDate = (isoTime) => calendarDay(dayOf(indiaMinute(Date.parse(isoTime))));

// date-fns's own Hindi has Devanagari digits.
const agoLocale = { formatDistance: (unit, count) => t(`time.ago.${unit}`, { count }) };

/** "2 hours ago", of a moment on the phone's own clock. */
export const age = (epochMs) => {
  const minutes = Math.floor((Date.now() - epochMs) / 60_000);
  return minutes < 1
    ? t('time.justNow')
    : formatDistanceStrict(0, minutes * 60_000, { locale: agoLocale });
};

export const isPhoneOnIndiaTime = () => new Date().getTimezoneOffset() === -INDIA_OFFSET_MINUTES;

/** The day of the rules' `chosenTime`, unless that is today. */
export const chosenDay = ({ day, now }) => day > dayOf(now) && dayName(day, dayOf(now));

/** The heading over the buses that leave before the chosen time on its day. */
export const earlierTitle = (time) =>
  time.isNow
    ? t('results.earlier')
    : dotted(t('results.before', { hour: hourName(time.start) }), chosenDay(time));
