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
 * The board by destination, as the items of a list. Each gets its `departure` only when drawn, as
 * sorting every group up front would hold back a large board's first rows.
 */
const groupItems = (groups, openKeys, now, day) =>
  groups.flatMap((group) => {
    const isOpen = openKeys.has(group.key);
    const canOpen = group.legs.length > CLOSED_ROWS;
    const length = isOpen || !canOpen ? group.legs.length : CLOSED_ROWS;
    let rows;
    return [
      { type: 'group', key: group.key, group },
      ...Array.from({ length }, (_, index) => ({
        type: 'row',
        key: `${group.key}/${index}`,
        get departure() {
          return (rows ??= rowsOf(group, isOpen && canOpen, now, day))[index];
        },
        isFirst: false,
        isLast: !canOpen && index === length - 1,
      })),
      ...(canOpen ? [{ type: 'toggle', key: `${group.key}/toggle`, group, isOpen }] : []),
    ];
  });

export default groupItems;
