import {
  cityTarget,
  findLegs,
  isTyped,
  meaningsOf,
  placeIdsOf,
  targetKey,
} from '@local-bus-timetable/rules';

import { readLegs } from './legs';
import { isIntact, listKey, listsFor } from './lists';
import { newestFirst, placesIn } from './timetable';

/** What each side means: what the server last said, else what the places saved since tell. */
const resolve = ({ lists, routes }, query, { fields = {}, stamp = 0 } = {}) => {
  const meanings = (side) => {
    const place = fields[side] ?? query[side];
    if (!place || !isTyped(place)) return place ? [place] : [];
    if (fields.choices && (fields.choicesFor ?? 'from') === side) return fields.choices;
    const later = [...lists, ...routes.values()].filter((saved) => saved.stamp > stamp);
    return meaningsOf(place.name, place.state, [...placesIn(later).values()]);
  };
  const all = { from: meanings('from'), to: meanings('to') };
  const [from, to] = [all.from, all.to].map(([first, second]) => (second ? undefined : first));
  const choicesFor = ['from', 'to'].find((side) => all[side].length > 1);
  const meansItsCity = from && !query.to && isTyped(query.from);
  return { from: meansItsCity ? cityTarget(from) : from, to, choicesFor, choices: all[choicesFor] };
};

const directBuses = ({ from, to }) => ({
  key: `${targetKey(from)}>${to && targetKey(to)}`,
  legsAmong: (getRoutes, places) => {
    const [fromIds, toIds] = [from, to].map((end) => end && placeIdsOf(end, places));
    return fromIds.size > 0 && toIds?.size !== 0 ? findLegs(getRoutes(), fromIds, toIds) : [];
  },
});

const boardsOf = (from) => [
  { from },
  { from: cityTarget(from) },
  { from: cityTarget(from), kind: 'allStands' },
];

/**
 * The buses that the phone has for a search. The newest whole list that covers it gives them: its
 * own, or a board of its From. With none, every saved route does, and there may be more.
 */
const readBuses = (timetable, query) => {
  const asked = listsFor(timetable, query).filter(isIntact);
  const meaning = resolve(timetable, query, asked[0]);
  const { from, to } = meaning;
  const meant = from && (to || !query.to) && { ...query, from, to };

  const listsMeaning = (queries) => {
    const wanted = queries.map(listKey);
    return timetable.lists.filter(({ keys }) => wanted.includes(keys[0]));
  };
  const own = newestFirst([...asked, ...listsMeaning(meant ? [meant] : [])]);
  const covering = newestFirst([...own, ...listsMeaning(from ? boardsOf(from) : [])]).filter(
    ({ isWhole, fields }) => isWhole && !fields.tooLarge
  );
  const whole = covering.find(isIntact);
  const found = meant
    ? readLegs(timetable, directBuses(meant), whole)
    : { legs: [], placesById: new Map() };

  return {
    ...own[0]?.fields,
    ...meaning,
    ...found,
    /** The sides at which the server knows of no bus at all. */
    unserved: ['from', 'to'].filter((side) => query[side] && own[0]?.fields[side] === null),
    isWhole: Boolean(whole),
    total: whole ? undefined : own[0]?.total,
    fetchedAt: (whole ?? own[0] ?? found).fetchedAt,
    /** The keys of the lists that prove that no bus is missing. */
    wholeLists: covering.map(({ keys }) => keys[0]),
  };
};

export default readBuses;
