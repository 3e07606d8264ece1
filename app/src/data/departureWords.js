// A departure in words. An untimed stop has no time of its own, and none is ever given for it.

import {
  asShown,
  cityKey,
  dayOf,
  isAboutToLeave,
  isTimed,
  LATE_MINUTES,
  placeKey,
  stopsOf,
  targetKey,
} from '@local-bus-timetable/rules';

import {
  bareTime,
  clockTime,
  countdown,
  dayAndTime,
  duration,
  laterDay,
  partOfDay,
} from './timeWords';
import { t } from './translate';
import { cityName, dotted, placeLabel, placeName } from './words';

/** Whether one "AM", or one Hindi word for the part of the day, serves for both. */
const sharePartOfDay = (a, b) => partOfDay(a) === partOfDay(b);

/** "from Ranchi", for a bus of which only its time there is known. */
export const setsOutLabel = ({ route, untimed }, placesById) =>
  untimed &&
  untimed.beforeAt === undefined &&
  t('departure.from', {
    stand: placeLabel(placesById.get(route.stops[untimed.afterStop].placeId)),
  });

/** "8:40 AM", "Between 8:30 and 10:15 AM" or "After 5:30 PM from Ranchi". `length` may be 'short'. */
export const whenLabel = (departure, placesById, length = 'full') => {
  if (isTimed(departure)) return clockTime(departure.leavesAt);
  const { afterAt, beforeAt } = departure.untimed;
  const start = clockTime(afterAt);
  if (beforeAt === undefined)
    return t(`departure.untimed.${length}.after`, {
      start,
      from: setsOutLabel(departure, placesById),
    });
  return t(
    `departure.untimed.${length}.${sharePartOfDay(afterAt, beforeAt) ? 'near' : 'between'}`,
    {
      start,
      end: clockTime(beforeAt),
      bareStart: bareTime(afterAt),
      bareEnd: bareTime(beforeAt),
    }
  );
};

/** The same with its day, unless that is today. */
export const dayAndWhen = (departure, placesById, now) =>
  isTimed(departure)
    ? dayAndTime(departure.leavesAt, now)
    : dotted(laterDay(departure.sortsAt, now), whenLabel(departure, placesById));

/** Its day, on a list whose heading gives the day of `start`. */
export const dayLabel = ({ sortsAt }, { now, start = now }) =>
  dayOf(sortsAt) > dayOf(start) && laterDay(sortsAt, now);

/** "in 15 min", within the hour. */
export const timeLeft = (departure, now, options) =>
  isAboutToLeave(departure, now) && countdown(departure.leavesAt - now, options);

/** "Due 5 min ago" while it may only be late, and then "Earlier today". */
export const goneLabel = ({ leavesAt, goneAfter }, now) =>
  goneAfter < now &&
  (now - leavesAt <= LATE_MINUTES
    ? t('departure.due.ago', { duration: duration(now - leavesAt) })
    : t('results.earlier'));

/** "then 9:00, 9:50". The part of the day is said only where it changes. */
export const followingLabel = ({ next, following }, now, { spoken } = {}) => {
  const times = following.map((departure, index) => {
    const [before, minute] = [(following[index - 1] ?? next).sortsAt, departure.sortsAt];
    const isPlain = !spoken && sharePartOfDay(before, minute);
    const time =
      dayOf(minute) > dayOf(before)
        ? dayAndTime(minute, now)
        : (isPlain ? bareTime : clockTime)(minute);
    return isTimed(departure) ? time : t('departure.afterTime', { time });
  });
  return times.length > 0 && t('departure.then', { times: times.join(', ') });
};

export const fromLabel = (stand) => t('departure.from', { stand: placeName(stand) });

const saysOnlyItsTown = ({ name, city }) => name.split(',')[0] === city;

/** "from Booty More", unless that is the `usual` stand. A town's bare name says nothing. */
export const standLabel = (departure, placesById, usual) =>
  !saysOnlyItsTown(stopsOf(departure, placesById).boardAt) &&
  otherStandLabel(departure, placesById, usual);

/** The same under a heading that names the `usual` stand, where silence would mean that one. */
export const otherStandLabel = (departure, placesById, usual) => {
  const { boardAt } = stopsOf(departure, placesById);
  const isNews = usual ? placeKey(usual) !== placeKey(boardAt) : !saysOnlyItsTown(boardAt);
  return isNews && fromLabel(boardAt);
};

export const destinationName = (departure, placesById) =>
  placeName(stopsOf(departure, placesById).destination);

/** The name of where the bus ends, unless that is where she is going `to`. */
export const onwardName = (departure, placesById, to) => {
  const { destination } = stopsOf(departure, placesById);
  const isHers = to && [targetKey(to), cityKey(to)].includes(targetKey(destination));
  return !isHers && placeName(destination);
};

/** "Listed as Patiyala", since a few spellings that count as one town are really two. */
export const spellingLabel = (departure, placesById) => {
  const { boardAt, alightAt } = stopsOf(departure, placesById);
  const others = [boardAt, alightAt].filter(
    (place) => ![asShown(place).city, cityName(place)].includes(place.city)
  );
  return (
    others.length > 0 &&
    t('departure.listedAs', { names: others.map(({ city }) => city).join(', ') })
  );
};

const DUE_NAMED = 3;

/** "8:15 AM was due 7 min ago, and may be late". On a board, each bus is named `byDestination`. */
export const justDueLabel = (
  justDue,
  placesById,
  now,
  { byDestination, isBrief, ...options } = {}
) => {
  const nameOf = (departure) => {
    const time = clockTime(departure.leavesAt);
    return byDestination
      ? t('departure.spokenTo', { time, place: destinationName(departure, placesById) })
      : t('departure.theBus', { time });
  };
  const names = [...new Set(justDue.map(nameOf))].slice(-DUE_NAMED);
  if (names.length !== 1)
    return names.length > 0 && t('departure.due.several', { buses: names.join(', ') });

  const due = justDue.at(-1);
  const values = { bus: names[0], duration: duration(now - due.leavesAt, options) };
  if (!due.onward) return t('departure.due.one', values);
  const [stand, nextStand] = [due, due.onward].map((each) =>
    placeName(stopsOf(each, placesById).boardAt)
  );
  return t(isBrief ? 'departure.due.atStand' : 'departure.due.onward', {
    ...values,
    stand,
    nextStand,
    when: whenLabel(due.onward, placesById, 'short'),
  });
};

export const mayStillComeLabel = ({ mayStillCome }, placesById) =>
  mayStillCome && t('departure.mayStillCome', { when: whenLabel(mayStillCome, placesById) });
