import { answerFor, byTrust, legsTo } from '@local-bus-timetable/rules';

import sectionItems from '@/components/Timetable/sectionItems';

/** Under more rows than this, a town's links would be out of reach, so they go above. */
const LONG_TOWN = 6;

/** An open place's rows as Results has them, and its links. With none to come, all are shown. */
const busItems = (place, extent, time) => {
  const { next, last, upcoming, setOut, earlier, otherDays } = answerFor(legsTo(place), time);
  const rowsOf = (name, departures) =>
    sectionItems(`${place.key} ${name}`, null, byTrust(departures).flat(), {
      to: place.target,
      isFirst: false,
      isLast: false,
    }).map((item) => ({
      ...item,
      place,
      isNext: item.row.departure === next,
      isLastListed: item.row.departure === last,
    }));
  const showsAll = extent === 'all' || upcoming.length === 0;
  const rows = rowsOf(
    'upcoming',
    upcoming.filter((each) => !setOut.includes(each))
  );
  const before = [...earlier, ...setOut];
  const others = showsAll ? [...rowsOf('earlier', before), ...rowsOf('otherDays', otherDays)] : [];
  const links = {
    type: 'links',
    key: `${place.key} links`,
    place,
    hidden: showsAll ? 0 : before.length + otherDays.length,
    areEarlierToday: time.isNow && otherDays.length === 0,
  };
  const items = rows.length > LONG_TOWN ? [links, ...others, ...rows] : [...rows, ...others, links];
  return [...items.slice(0, -1), { ...items.at(-1), isLast: true }];
};

/** What `filterBoard` found as the items of a list. Closed places share a card, and an open one has its own. */
export const townItems = ({ exact, sections, near }, opening) =>
  Object.entries({ exact: exact ? [exact] : [], ...sections, near }).flatMap(
    ([section, places]) => {
      const endsCard = (place) => !place || Boolean(opening.of(place));
      const hasTitle = places.length > 0 && !['exact', 'destinations'].includes(section);
      return [
        ...(hasTitle ? [{ type: 'title', key: section }] : []),
        ...places.map((place, index) => ({
          type: 'town',
          key: place.key,
          place,
          extent: opening.of(place),
          isFirst: endsCard(place) || endsCard(places[index - 1]),
          isLast: !endsCard(place) && endsCard(places[index + 1]),
        })),
      ];
    }
  );

/** Those items with the buses of each open place under it. The same array if none is open. */
export const withOpenTowns = (items, time) =>
  items.some(({ extent }) => extent)
    ? items.flatMap((item) =>
        item.extent ? [item, ...busItems(item.place, item.extent, time)] : item
      )
    : items;
