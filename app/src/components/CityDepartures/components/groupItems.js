import { scheduleFor } from '@local-bus-timetable/rules';

import rowItems from './rowItems';

/** Past this many rows, the group's header is off the screen. */
const LONG_GROUP = 8;

const rowsOf = ({ legs }, { minute, start }) => {
  const { upcoming, earlier, otherDays } = scheduleFor(legs, start ?? minute);
  const inCard = { isFirst: false, isLast: false };
  return [
    ...rowItems(upcoming, inCard),
    ...rowItems(earlier, { ...inCard, haveLeft: true }),
    ...rowItems(otherDays, inCard),
  ];
};

const openGroupItems = (header, when) => {
  const { group, passing } = header;
  const rows = rowsOf(group, when);
  const canClose = rows.length > LONG_GROUP;
  const footer = { type: 'footer', key: `${group.key} footer`, group, passing, canClose };
  const items = [
    { ...header, isFirst: true },
    ...rows,
    ...(canClose || passing > 0 ? [footer] : []),
  ];
  return [...items.slice(0, -1), { ...items.at(-1), isLast: true }];
};

/**
 * Groups as the items of a list. Closed ones share a card, and an open one has its own. `passing`
 * counts the buses that call at the destination and go on, which are in other groups.
 */
const groupItems = (groups, { isOpen, reached, ...when }) =>
  groups.flatMap((group, index) => {
    const passing = reached.byKey.get(group.key).legs.length - group.legs.length;
    const header = { type: 'group', key: group.key, group, passing, isOpen: isOpen(group) };
    if (header.isOpen) return openGroupItems({ ...header, isLast: false }, when);
    const endsCard = (neighbour) => !neighbour || isOpen(neighbour);
    return { ...header, isFirst: endsCard(groups[index - 1]), isLast: endsCard(groups[index + 1]) };
  });

export default groupItems;
