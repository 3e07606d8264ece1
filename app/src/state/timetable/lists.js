// A list is the server's answer to one search, as of one moment:
//
//   keys              first the key of what the search means, then the other ways it was asked
//   fields            the reply's own: from, to, choices and so on
//   pages, places     its packed routes, `buses` in number, and where they stop
//   version, stamp, fetchedAt
//   isWhole           if not, it is still arriving, and has a `total` and perhaps a `next` cursor
//
// A whole list of buses stays until the one that is arriving under its key is whole.

import { byId, searchKey } from '@local-bus-timetable/rules';

import { withinBudget } from './budget';
import { countRoutes, packPages, routesOf } from './packing';
import { newestFirst } from './timetable';

/** Smaller pages are packed again with whatever is added, so that they don't pile up. */
const SMALL_PAGE_BYTES = 4000;

export const isForJourneys = ({ kind }) => kind === 'journeys';

export const listKey = (search) => (isForJourneys(search) ? '+' : '') + searchKey(search);

/** False if a page was damaged on the disk. */
export const isIntact = ({ pages, buses }) => countRoutes(pages) === buses;

/** The lists that were fetched for this search, newest first. */
export const listsFor = ({ lists }, search) => {
  const key = listKey(search);
  return newestFirst(lists.filter(({ keys }) => keys.includes(key)));
};

/** Lays a page, or what has changed, over a list. Only the pages that it touches are packed again. */
export const withRoutes = (list, { routes, places, votes = [], goneIds = [] }) => {
  if (routes.length + votes.length + goneIds.length === 0) return list;
  const replaced = new Set([...goneIds, ...routes.map(({ id }) => id)]);
  const votesById = byId(votes);
  const touched = list.pages.filter(
    (page) =>
      (routes.length > 0 && page.text.length < SMALL_PAGE_BYTES) ||
      routesOf(page).some(({ id }) => replaced.has(id) || votesById.has(id))
  );
  const staying = touched
    .flatMap(routesOf)
    .filter(({ id }) => !replaced.has(id))
    .map((route) => ({ ...route, ...votesById.get(route.id) }));
  const untouched = list.pages.filter((page) => !touched.includes(page));
  const pages = [...untouched, ...packPages([...staying, ...routes])];
  const allPlaces = places.length > 0 && [...byId(list.places.concat(places)).values()];
  return { ...list, pages, buses: countRoutes(pages), places: allPlaces || list.places };
};

/** The search with each name that the server knew replaced by what it means. */
export const asMeant = (search, { from, to }) => ({
  ...search,
  from: from ?? search.from,
  to: to ?? search.to,
});

/** What a list becomes on a reply to `since` its version. Without a reply, nothing has changed. */
export const caughtUp = (list, search, reply, moment) => {
  if (!reply) return { ...list, ...moment, isWhole: !list.next };
  const { routes, places, votes, goneIds, since, version, total, next, ...fields } = reply;
  const keys = [listKey(asMeant(search, fields))];
  const start = since ? list : { pages: [], places: [], buses: 0, total, next };
  return { ...withRoutes(start, reply), ...moment, keys, fields, version, isWhole: !start.next };
};

/**
 * Puts the lists of the `kept` searches first, in that order, and drops those of the others that
 * are past the budget. A kept list that is past it lasts until the app closes, as does `spared`.
 */
export const inOrderOf = (timetable, kept, spared) => {
  const keys = kept.map(listKey);
  const wanted = keys.flatMap((key) => timetable.lists.filter((list) => list.keys.includes(key)));
  const ordered = [...new Set([...wanted, ...timetable.lists])];
  const staying = new Set([...wanted, ...withinBudget(ordered), spared]);
  const lists = ordered.filter((list) => staying.has(list));
  const isUnchanged = timetable.lists.every((list, index) => list === lists[index]);
  return isUnchanged ? timetable : { ...timetable, lists };
};

/** Saves the list that a search brought, unless a newer one is saved. It keeps its turn to go. */
export const withList = (timetable, search, fetched, kept) => {
  const [key, askedKey] = [fetched.keys[0], listKey(search)];
  const earlier = timetable.lists.filter(({ keys }) => keys[0] === key || keys[0] === askedKey);
  if (earlier.some(({ stamp }) => stamp > fetched.stamp)) return timetable;

  const keys = [...new Set([key, askedKey, ...earlier.flatMap((list) => list.keys)])];
  const list = { ...fetched, keys };
  const names = ({ fields }) => JSON.stringify([fields.from, fields.to]);
  const standsIn = (other) => other.isWhole && other.buses > 0 && names(other) === names(list);
  const update = (other) => {
    if (earlier.includes(other)) return !list.isWhole && standsIn(other) ? [list, other] : list;
    // A name that now means this list no longer leads to another.
    if (!other.keys.includes(askedKey)) return other;
    return { ...other, keys: other.keys.filter((each) => each !== askedKey) };
  };
  const lists = [...(earlier.length > 0 ? [] : [list]), ...timetable.lists.flatMap(update)];
  return inOrderOf({ ...timetable, lists: [...new Set(lists)] }, kept, list);
};
