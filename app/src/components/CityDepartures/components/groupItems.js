import {
  byTrustThenTime,
  dayOf,
  isUpcoming,
  leavingSoon,
  MINUTES_PER_DAY,
  scheduleFor,
} from '@local-bus-timetable/rules';

const CLOSED_ROWS = 3;

/** An open group is the whole day. A closed one is its soonest buses, tomorrow's if need be. */
const rowsOf = ({ legs }, isOpen, now, day) => {
  if (isOpen) return Object.values(scheduleFor(legs, now, day)).flat();
  const isToday = day === dayOf(now);
  const soonest = leavingSoon(legs, isToday ? now : day * MINUTES_PER_DAY, CLOSED_ROWS);
  const isOnShow = (departure) => !isToday || isUpcoming(departure, now);
  return [
    ...soonest.filter(isOnShow).sort(byTrustThenTime),
    ...soonest.filter((each) => !isOnShow(each)),
  ];
};

/**
 * The board by destination, as the items of a list. A row's departure is `departures()[index]`, as
 * sorting every group up front would hold back a large board's first rows.
 */
const groupItems = (groups, openKeys, now, day) => {
  const items = [];
  for (const group of groups) {
    const { key, legs } = group;
    const canOpen = legs.length > CLOSED_ROWS;
    const isOpen = canOpen && openKeys.has(key);
    const length = canOpen && !isOpen ? CLOSED_ROWS : legs.length;
    let rows;
    const departures = () => (rows ??= rowsOf(group, isOpen, now, day));

    items.push({ type: 'group', key, group, isAnchor: true });
    for (let index = 0; index < length; index += 1) {
      const isLast = !canOpen && index === length - 1;
      items.push({ type: 'groupRow', key: `${key}/${index}`, departures, index, isLast });
    }
    if (canOpen) items.push({ type: 'toggle', key: `${key}/toggle`, group, isOpen });
  }
  return items;
};

export default groupItems;
