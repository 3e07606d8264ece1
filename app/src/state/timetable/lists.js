// A query is a search, with a `kind` if it asks for its 'journeys', or for 'allStands' of a board
// that is too large. A board's From is a stop if it asks for that stand alone.
//
// A list is the server's reply to one query, as of one moment:
//
//   keys              first the key of what the query means, then the other ways it was asked
//   fields            the reply's own: from, to, choices and so on
//   packs, places     its packed routes, `buses` in number, and where they stop
//   version, stamp, fetchedAt
//   isWhole           if not, it is still arriving, and has a `total` and perhaps a `next` cursor
//
// A whole list of buses stays until the one that is arriving under its key is whole.

import { byId, searchKey, sideKey } from '@local-bus-timetable/rules';

import { withinBudget } from './budget';
import { countRoutes, toPacks, routesOf } from './packing';
import { newestFirst } from './timetable';

/** Smaller packs are packed again with whatever is added, so that they don't pile up. */
const SMALL_PACK_BYTES = 4000;

const KEY_PREFIXES = { journeys: '+', allStands: '*' };

export const listKey = (query) => (KEY_PREFIXES[query.kind] ?? '') + searchKey(query);

/** A key with each side that these ends know put as they have it. */
export const keyWithEnds = (key, { from, to }) => {
  const [, prefix, ...sides] = key.match(/^([+*]?)(.*)>(.*)$/);
  return prefix + [from, to].map((end, at) => (end ? sideKey(end) : sides[at])).join('>');
};

/** False if a pack was damaged on the disk. */
export const isIntact = ({ packs, buses }) => countRoutes(packs) === buses;

/** The lists that were fetched for this query, newest first. */
export const listsFor = ({ lists }, query) => {
  const key = listKey(query);
  return newestFirst(lists.filter(({ keys }) => keys.includes(key)));
};

const placesInUse = (places, packs) => {
  const used = new Set();
  for (const { stops } of packs.flatMap(routesOf))
    for (const { placeId } of stops) used.add(placeId);
  return used.size < places.length ? places.filter(({ id }) => used.has(id)) : places;
};

/** Lays a page, or what has changed, over a list. Only the packs that it touches are packed again. */
export const withRoutes = (list, { routes, places, votes = [], goneIds = [] }) => {
  if (routes.length + votes.length + goneIds.length === 0) return list;
  const replaced = new Set([...goneIds, ...routes.map(({ id }) => id)]);
  const votesById = byId(votes);
  const touched = list.packs.filter(
    (pack) =>
      (routes.length > 0 && pack.text.length < SMALL_PACK_BYTES) ||
      routesOf(pack).some(({ id }) => replaced.has(id) || votesById.has(id))
  );
  const before = touched.flatMap(routesOf);
  const staying = before
    .filter(({ id }) => !replaced.has(id))
    .map((route) =>
      votesById.has(route.id)
        ? { ...route, confirmedOn: undefined, doubts: undefined, ...votesById.get(route.id) }
        : route
    );
  const untouched = list.packs.filter((pack) => !touched.includes(pack));
  const packs = [...untouched, ...toPacks([...staying, ...routes])];
  const allPlaces =
    places.length > 0 ? [...byId(list.places.concat(places)).values()] : list.places;
  return {
    ...list,
    packs,
    buses: countRoutes(packs),
    places: staying.length < before.length ? placesInUse(allPlaces, packs) : allPlaces,
  };
};

/** The query with each name that the server knew replaced by what it means. */
export const asMeant = (query, { from, to }) => ({
  ...query,
  from: from ?? query.from,
  to: to ?? query.to,
});

/** What a list becomes on a reply to `since` its version. Without a reply, nothing has changed. */
export const caughtUp = (list, query, reply, moment) => {
  if (!reply) return { ...list, ...moment, isWhole: !list.next };
  const { routes, places, movedPlaces, votes, goneIds, since, version, total, next, ...fields } =
    reply;
  const keys = [listKey(asMeant(query, fields))];
  const start = since ? list : { packs: [], places: [], buses: 0, total, next };
  return { ...withRoutes(start, reply), ...moment, keys, fields, version, isWhole: !start.next };
};

/**
 * Puts the lists of the `kept` queries first, in that order, and drops those of the others that
 * are past the budget. A kept list that is past it lasts until the app closes, as does `spared`.
 */
export const inOrderOf = (timetable, kept, spared) => {
  const keys = kept.map(listKey);
  const wanted = new Set(
    keys.flatMap((key) => timetable.lists.filter((list) => list.keys.includes(key)))
  );
  const ordered = [...new Set([...wanted, ...timetable.lists])];
  const staying = new Set([...wanted, ...withinBudget(ordered), spared]);
  const lists = ordered.filter((list) => staying.has(list));
  const isUnchanged =
    wanted.size === timetable.keptLists &&
    timetable.lists.every((list, index) => list === lists[index]);
  return isUnchanged ? timetable : { ...timetable, lists, keptLists: wanted.size };
};

/** Saves the list that a query brought, unless a newer one is saved. It keeps its turn to go. */
export const withList = (timetable, query, fetched, kept) => {
  const [key, askedKey] = [fetched.keys[0], listKey(query)];
  const earlier = timetable.lists.filter(({ keys }) => keys[0] === key || keys[0] === askedKey);
  if (earlier.some(({ stamp }) => stamp > fetched.stamp)) return timetable;

  const keys = [...new Set([key, askedKey, ...earlier.flatMap((list) => list.keys)])];
  const list = { ...fetched, keys };

  const standsIn = (other) => other.isWhole && other.buses > 0;
  const update = (other) => {
    if (earlier.includes(other)) return !list.isWhole && standsIn(other) ? [list, other] : list;
    // A name that now means this list no longer leads to another.
    if (!other.keys.includes(askedKey)) return other;
    return { ...other, keys: other.keys.filter((each) => each !== askedKey) };
  };
  const lists = [...(earlier.length > 0 ? [] : [list]), ...timetable.lists.flatMap(update)];
  return inOrderOf({ ...timetable, lists: [...new Set(lists)] }, kept, list);
};
