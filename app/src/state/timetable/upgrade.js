// Versions 1.0.0 and 1.0.1 stored a key for each route, search, board and part of a board.

import { byId, placeSchema, routeSchema } from '@local-bus-timetable/rules';

import { isSoundList, readEach, readPiece } from './layout';
import { keyWithEnds, listKey } from './lists';
import { countRoutes, toPacks, routesOf } from './packing';
import { newestFirst, placesIn } from './timetable';

const listOf = (head) => {
  const list = { ...head, buses: countRoutes(head.packs), stamp: head.fetchedAt };
  return isSoundList(list) && list;
};

/** Adds what those versions stored, where the timetable has nothing in its place. */
const withFirstRelease = (timetable, stored) => {
  const entries = readEach(stored, 'timetable/route/', ({ route, places, fetchedAt }) => ({
    route: routeSchema.parse(route),
    places: route.stops.map((_, index) => placeSchema.parse(places[index])),
    fetchedAt,
    stamp: fetchedAt || 0,
  }));
  const singles = new Map(entries.sort((a, b) => a.stamp - b.stamp).map((e) => [e.route.id, e]));

  const searches = readEach(stored, 'timetable/search/', (search, key) => {
    const { routeIds, etag, isOutdated, fetchedAt, ...fields } = search;
    // A board's search had only its name. A search that had lost routes was no longer an answer.
    if ((fields.from && key.endsWith('>')) || !routeIds.every((id) => singles.has(id))) return null;
    const saved = routeIds.map((id) => singles.get(id));
    const keys = [...new Set([keyWithEnds(key, fields), key])];
    const packs = toPacks(saved.map(({ route }) => route));
    return listOf({
      keys,
      fields,
      packs,
      places: [...placesIn(saved).values()],
      fetchedAt,
      isWhole: true,
    });
  });

  const boards = readEach(stored, 'timetable/board/', (board, key) => {
    const { city: from, places, parts, wanted, buses: total, fetchedAt } = board;
    const isWhole = wanted.every((id) => parts.includes(id));
    const readPart = (id) => readPiece(stored, `timetable/part/${key}/${id}`);
    // The first part of a board that was cut short repeats buses of the others.
    const withoutRepeats = (packs) => toPacks([...byId(packs.flatMap(routesOf)).values()]);
    const packs = isWhole ? wanted.map(readPart) : withoutRepeats(parts.map(readPart));
    if (isWhole && countRoutes(packs) !== total) return null;
    const keys = [listKey({ from })];
    return listOf({ keys, fields: { from }, packs, places, fetchedAt, total, isWhole });
  });

  const all = [...timetable.lists, ...newestFirst([...searches, ...boards])];
  const isFirstOfItsKey = (list) => all.find(({ keys }) => keys[0] === list.keys[0]) === list;
  return {
    lists: all.filter((list) => timetable.lists.includes(list) || isFirstOfItsKey(list)),
    routes: timetable.routes.size > 0 || singles.size === 0 ? timetable.routes : singles,
  };
};

export default withFirstRelease;
