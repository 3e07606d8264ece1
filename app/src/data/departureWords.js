// A departure in words. An untimed stop has no time of its own, and none is ever given for it.

import { dayDue, dayOf, isTimed, MINUTES_PER_DAY, stopsOf } from '@local-bus-timetable/rules';

import {
  arrivalTime,
  bareTime,
  clockTime,
  countdown,
  dayAndTime,
  dayName,
  duration,
  partOfDay,
} from './timeWords';
import { t } from './translate';
import { cityName, dotted, placeLabel, placeName } from './words';

/** Whether one "AM", or one Hindi word for the part of the day, serves for both. */
export const sharePartOfDay = (a, b) => partOfDay(a) === partOfDay(b);

/** "8:40 AM", "Between 8:30 and 10:15 AM" or "After 5:30 PM from Ranchi". */
export const whenLabel = ({ route, leavesAt, untimed }, placesById) => {
  if (!untimed) return clockTime(leavesAt);
  const { afterStop, afterAt, beforeAt } = untimed;
  const start = clockTime(afterAt);
  if (beforeAt === undefined) {
    const place = placeLabel(placesById.get(route.stops[afterStop].placeId));
    return t('departure.after', { start, place });
  }
  return t(sharePartOfDay(afterAt, beforeAt) ? 'departure.betweenNear' : 'departure.between', {
    start,
    end: clockTime(beforeAt),
    bareStart: bareTime(afterAt),
    bareEnd: bareTime(beforeAt),
  });
};

/** The same with its day, unless that is today. */
export const dayAndWhen = (departure, placesById, now, options) => {
  if (isTimed(departure)) return dayAndTime(departure.leavesAt, now, options);
  const day = dayDue(departure, now);
  return dotted(day > dayOf(now) && dayName(day, dayOf(now)), whenLabel(departure, placesById));
};

/** A row counts down to a bus that is nearer than this. */
export const COUNTDOWN_MINUTES = 60;

/** "in 15 min". Nothing for a bus that is untimed, has left, or is `within` minutes or more away. */
export const timeLeft = ({ leavesAt }, now, { within = MINUTES_PER_DAY, ...options } = {}) =>
  leavesAt >= now && leavesAt - now < within ? countdown(leavesAt - now, options) : undefined;

export const viaLabel = (via) => via && t('departure.via', { town: cityName(via) });

/** "arrives 9:45 AM" or "arrival not known". `place` is named where it would not be plain. */
export const arrivalLabel = (departure, place) => {
  if (departure.arrivesAt === undefined) {
    return place ? t('departure.arrivalNotKnownAt', { place }) : t('departure.arrivalNotKnown');
  }
  const time = arrivalTime(departure);
  return place ? t('departure.arrivesAt', { place, time }) : t('departure.arrives', { time });
};

export const standLabel = (departure, placesById) =>
  t('departure.from', { stand: placeName(stopsOf(departure, placesById).boardAt) });

/** "from Booty More", for a bus that is given there because it has left a stand before. */
export const laterStandLabel = (departure, legs, placesById) => {
  const { boardings } = legs.find(({ route }) => route === departure.route);
  const hasLeftOne = boardings.some(
    (each) => isTimed(each) && each.fromIndex < departure.fromIndex
  );
  return hasLeftOne && standLabel(departure, placesById);
};

/** "8:15 AM was due 7 min ago, and may be late", with its `destination` if one is given. */
export const justDueLabel = ({ leavesAt }, now, { destination, ...options } = {}) =>
  t(destination ? 'departure.justDueTo' : 'departure.justDue', {
    time: clockTime(leavesAt),
    place: destination && placeLabel(destination),
    duration: duration(now - leavesAt, options),
  });
