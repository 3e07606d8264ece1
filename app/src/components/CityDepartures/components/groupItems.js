import { byTime, byTrustThenTime, scheduleFor } from '@local-bus-timetable/rules';

const CLOSED_ROWS = 3;

/** A closed group shows its soonest buses, whatever their status, and then the day's others. */
const rowsOf = ({ legs }, isOpen, now, day) => {
  const { upcoming, earlier, otherDays } = scheduleFor(
    legs,
    now,
    day,
    isOpen ? byTrustThenTime : byTime
  );
  if (isOpen) return [...upcoming, ...earlier, ...otherDays];
  return [...upcoming.slice(0, CLOSED_ROWS).sort(byTrustThenTime), ...earlier, ...otherDays].slice(
    0,
    CLOSED_ROWS
  );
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
          return (rows ??= rowsOf(group, isOpen || !canOpen, now, day))[index];
        },
        isFirst: false,
        isLast: !canOpen && index === length - 1,
      })),
      ...(canOpen ? [{ type: 'toggle', key: `${group.key}/toggle`, group, isOpen }] : []),
    ];
  });

export default groupItems;
