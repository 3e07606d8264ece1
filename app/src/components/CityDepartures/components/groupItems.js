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

/** The board by destination, as the items of a list. */
const groupItems = (groups, openKeys, now, day) =>
  groups.flatMap((group) => {
    const { key, legs } = group;
    const canOpen = legs.length > CLOSED_ROWS;
    const isOpen = canOpen && openKeys.has(key);
    const rows = rowsOf(group, isOpen, now, day).map((departure, index, all) => ({
      type: 'row',
      key: `${key} ${departure.route.id} ${departure.leavesAt}`,
      departure,
      isFirst: false,
      isLast: !canOpen && index === all.length - 1,
    }));
    const toggle = canOpen ? [{ type: 'toggle', key: `${key} toggle`, group, isOpen }] : [];
    return [{ type: 'group', key, group }, ...rows, ...toggle];
  });

export default groupItems;
