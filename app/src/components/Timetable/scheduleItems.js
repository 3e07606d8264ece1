import { dayName } from '../../data/timeWords';

/** A schedule as the items of a list: each group's title, then its rows as the slices of a card. */
const scheduleItems = ({ upcoming, earlier, otherDays }, day, today) =>
  [
    [day === today ? 'Upcoming' : dayName(day, today), upcoming],
    ['Earlier today', earlier],
    ['Other days', otherDays],
  ]
    .filter(([, departures]) => departures.length > 0)
    .flatMap(([title, departures]) => [
      { type: 'title', key: title, title },
      ...departures.map((departure, index) => ({
        type: 'row',
        key: departure.route.id,
        departure,
        isFirst: index === 0,
        isLast: index === departures.length - 1,
      })),
    ]);

export default scheduleItems;
