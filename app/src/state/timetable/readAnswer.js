import { cityTarget, isTyped, meaningsOf } from '@local-bus-timetable/rules';

import { legsOfList, readLegs } from './legs';
import { isForJourneys, isIntact, listKey, listsFor } from './lists';
import { newestFirst, placesIn } from './timetable';

/** What each side means: what the server last said, else what the places saved since tell. */
const resolve = ({ lists, routes }, search, { fields = {}, stamp = 0 } = {}) => {
  const meanings = (side) => {
    const place = fields[side] ?? search[side];
    if (!place || !isTyped(place)) return place ? [place] : [];
    if (fields.choices && (fields.choicesFor ?? 'from') === side) return fields.choices;
    const later = [...lists, ...routes.values()].filter((saved) => saved.stamp > stamp);
    return meaningsOf(place.name, place.state, [...placesIn(later).values()]);
  };
  const all = { from: meanings('from'), to: meanings('to') };
  const [from, to] = [all.from, all.to].map(([first, second]) => (second ? undefined : first));
  const choicesFor = ['from', 'to'].find((side) => all[side].length > 1);
  const start = from && !search.to ? cityTarget(from) : from;
  return { from: start, to, choicesFor, choices: all[choicesFor] };
};

/**
 * All that the phone can say about a search. The newest whole list that covers it is its answer:
 * its own, or the board of its From. With none, every saved route answers, and there may be more.
 */
const readAnswer = (timetable, search) => {
  const asked = listsFor(timetable, search).filter(isIntact);
  const meaning = resolve(timetable, search, asked[0]);
  const { from, to } = meaning;
  const meant = from && (to || !search.to) && { ...search, from, to };
  const listsMeaning = (other) => {
    const key = other && listKey(other);
    return timetable.lists.filter(({ keys }) => keys[0] === key);
  };
  const own = newestFirst([...asked, ...listsMeaning(meant)]);
  // A board with none of the buses may only know a place by another name, so an own list is surer.
  const hasOwn = own.some(({ isWhole }) => isWhole);
  const covers = (board) => !hasOwn || (meant && legsOfList(board, meant).length > 0);
  const boards = listsMeaning(from && !isForJourneys(search) && { from: cityTarget(from) });
  const covering = newestFirst([...own, ...boards.filter(covers)]).filter(({ isWhole }) => isWhole);
  const whole = covering.find(isIntact);

  const found = meant ? readLegs(timetable, meant, whole) : { legs: [], placesById: new Map() };
  return {
    ...(own[0] && { twins: [], ...own[0].fields }),
    ...meaning,
    ...found,
    isWhole: Boolean(whole),
    total: whole ? undefined : own[0]?.total,
    fetchedAt: (whole ?? own[0] ?? found).fetchedAt,
    /** The keys of the lists that prove that no bus is missing. */
    wholeLists: covering.map(({ keys }) => keys[0]),
  };
};

export default readAnswer;
