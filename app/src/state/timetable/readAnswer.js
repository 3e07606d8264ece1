import {
  byId,
  cityTarget,
  distinctBy,
  findLegs,
  isTyped,
  meaningsOf,
  oncePerObject,
  placeIdsOf,
  placeLookup,
  targetKey,
} from '@local-bus-timetable/rules';

import { isForJourneys, isIntact, listKey, listsFor } from './lists';
import { routesOf } from './packing';
import { isLatestCopy } from './routes';
import { newestFirst, placesOf } from './timetable';

/** What each side means: what the server last said, else what the places saved since tell. */
const resolve = ({ lists, routes, unsent }, search, { fields = {}, stamp = 0 } = {}) => {
  const meanings = (side) => {
    const place = search[side];
    if (!place || fields[side]) return place ? [fields[side]] : [];
    if (!isTyped(place)) return [place];
    if (fields.choices && (fields.choicesFor ?? 'from') === side) return fields.choices;
    const later = [...lists, ...routes.values()].filter((saved) => saved.stamp > stamp);
    const named = [placesOf(unsent), ...later.map(({ places = [] }) => places)].flatMap((places) =>
      meaningsOf(place.name, place.state, places)
    );
    const cities = named.filter(({ kind }) => kind === 'city');
    return distinctBy(cities[0] ? cities : named, targetKey);
  };
  const [from, to] = [meanings('from'), meanings('to')];
  const only = (targets) => (targets.length === 1 ? targets[0] : undefined);
  const choicesFor = (from.length > 1 && 'from') || (to.length > 1 && 'to') || undefined;
  return {
    from: only(from) && !search.to ? cityTarget(from[0]) : only(from),
    to: only(to),
    choicesFor,
    choices: { from, to }[choicesFor],
  };
};

/** Journeys have no legs of their own: any bus that calls at either end may be part of one. */
const findParts = (routes, fromIds, toIds) =>
  routes
    .filter(({ stops }) => stops.some(({ placeId }) => fromIds.has(placeId) || toIds.has(placeId)))
    .map((route) => ({ route }));

const finderFor = (search) => (isForJourneys(search) ? findParts : findLegs);

const legsByQuestion = oncePerObject(() => new Map());

/** A list's legs stay the same array while its pages do, so that screens can keep their work. */
const legsOfList = ({ pages, places }, search) => {
  const { from, to } = search;
  const known = legsByQuestion(pages);
  const question = `${targetKey(from)}>${to && targetKey(to)} ${search.kind}`;
  if (!known.has(question)) {
    const [fromIds, toIds] = [from, to].map((target) => target && placeIdsOf(target, places));
    const mayHaveSome = isForJourneys(search)
      ? fromIds.size + toIds.size > 0
      : fromIds.size > 0 && toIds?.size !== 0;
    known.set(
      question,
      mayHaveSome ? finderFor(search)(pages.flatMap(routesOf), fromIds, toIds) : []
    );
  }
  return known.get(question);
};

/** The legs of these lists, newest first, with the single routes learnt after `stamp` laid over. */
const readLegs = (timetable, lists, stamp, search) => {
  const { from, to } = search;
  const { routes, unsent } = timetable;
  const sources = lists.filter((list) => legsOfList(list, search).length > 0).reverse();
  const later = new Map([...[...routes].filter(([, entry]) => entry.stamp > stamp), ...unsent]);
  const singles = [...later.values()].flatMap((entry) => entry?.route ?? []);
  const groups = [placesOf(unsent), placesOf(routes), ...sources.map(({ places }) => places)];
  const idsOf = (target) => new Set(groups.flatMap((places) => [...placeIdsOf(target, places)]));
  const singleLegs =
    singles.length > 0 ? finderFor(search)(singles, idsOf(from), to && idsOf(to)) : [];
  const listLegs = sources.flatMap((list) =>
    legsOfList(list, search).filter(({ route }) => isLatestCopy(timetable, route, list))
  );

  const [oldest] = sources;
  const asFetched = sources.length === 1 && legsOfList(oldest, search);
  if (asFetched && singleLegs.length === 0 && listLegs.length === asFetched.length)
    return { legs: asFetched, places: placeLookup(oldest.places), oldest };

  // Of a route's copies the last stands. A list's copy is only left if no single is newer.
  const legs = new Map([...singleLegs, ...listLegs].map((leg) => [leg.route.id, leg]));
  const used = [...sources, ...singleLegs.map(({ route }) => later.get(route.id))];
  const places = byId(used.flatMap((each) => each.places));
  return { legs: [...legs.values()], places, oldest: used[0] };
};

const NO_LEGS = { legs: [], places: new Map() };

/**
 * All that the phone can say about a search. The newest whole list that covers it is its answer:
 * its own, or the board of its From. With none, every saved route answers, and there may be more.
 */
const readAnswer = (timetable, search) => {
  const asked = listsFor(timetable, search).filter(isIntact);
  const meaning = resolve(timetable, search, asked[0]);
  const { from, to } = meaning;
  const isUnderstood = from && (to || !search.to);
  const listsKeyed = (key) => timetable.lists.filter(({ keys }) => keys[0] === key);
  const understood = { ...search, from, to };
  const meant = isUnderstood ? listsKeyed(listKey(understood)) : [];
  const own = newestFirst([...asked, ...meant]);
  // A board with none of the buses may only know a place by another name, so an own list is surer.
  const hasOwn = own.some(({ isWhole }) => isWhole);
  const covers = (list) => !hasOwn || (isUnderstood && legsOfList(list, understood).length > 0);
  const board =
    from && !isForJourneys(search)
      ? listsKeyed(listKey({ from: cityTarget(from) })).filter(covers)
      : [];
  const covering = newestFirst([...own, ...board]).filter(({ isWhole }) => isWhole);
  const whole = covering.find(isIntact);

  const lists = whole ? [whole] : newestFirst(timetable.lists);
  const { legs, places, oldest } = isUnderstood
    ? readLegs(timetable, lists, whole?.stamp ?? 0, understood)
    : NO_LEGS;
  return {
    ...own[0]?.fields,
    ...meaning,
    legs,
    placesById: places,
    isWhole: Boolean(whole),
    total: whole ? undefined : own[0]?.total,
    fetchedAt: (whole ?? own[0] ?? oldest)?.fetchedAt,
    /** The keys of the lists that prove that no bus is missing. */
    wholeLists: covering.map(({ keys }) => keys[0]),
  };
};

export default readAnswer;
