import { dayOf, inClockOrder, runsOf } from '@local-bus-timetable/rules';

import { dayName, hourName } from '@/data/timeWords';
import { t } from '@/data/translate';
import { dotted } from '@/data/words';

import rowItems from './rowItems';

const HOURS_PER_DAY = 24;
const LEFT = { haveLeft: true, isUnderEarlier: true };

const section = (key, title, departures, rowOptions) =>
  departures.length === 0
    ? []
    : [{ type: 'title', key, title }, ...rowItems(departures, rowOptions)];

/**
 * The buses in clock order as the items of a list, as of `minute` or from a chosen `start`.
 * `byHour` gives each hour a heading.
 */
const timeItems = (legs, { minute, start, byHour }) => {
  const { upcoming, earlier, otherDays } = inClockOrder(legs, minute, start);
  const from = start ?? minute;
  const otherDayItems = section('otherDays', t('board.otherDays'), otherDays);
  if (!byHour) {
    return [
      ...(start === undefined
        ? section('upcoming', t('board.upcoming'), upcoming)
        : rowItems(upcoming)),
      ...section('earlier', t('board.earlier'), earlier, LEFT),
      ...otherDayItems,
    ];
  }

  // An untimed bus that may still come belongs with the present hour.
  const hourDue = ({ sortsAt }) => Math.floor(Math.max(sortsAt, from) / 60);
  const titleOf = (hour) => {
    const day = dayOf(hour * 60);
    return dotted(day > dayOf(from) && dayName(day, dayOf(from)), hourName(hour * 60));
  };
  const hours = runsOf(upcoming, hourDue);
  // A past hour's heading becomes tomorrow's at midnight, unless that is on the list already.
  const keyOfPast = (hour) =>
    hours.some(({ key }) => key === hour + HOURS_PER_DAY)
      ? `past ${hour}`
      : `hour ${hour + HOURS_PER_DAY}`;
  return [
    ...hours.flatMap(({ key: hour, departures }) =>
      section(`hour ${hour}`, titleOf(hour), departures)
    ),
    ...runsOf(earlier, ({ sortsAt }) => Math.floor(sortsAt / 60)).flatMap(
      ({ key: hour, departures }) =>
        section(keyOfPast(hour), dotted(t('board.earlier'), hourName(hour * 60)), departures, LEFT)
    ),
    ...otherDayItems,
  ];
};

export default timeItems;
