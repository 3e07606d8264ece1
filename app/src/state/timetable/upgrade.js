// Versions 1.0.0 and 1.0.1 stored a key for each route, search, board and part of a board.

import { placeSchema, routeSchema } from '@local-bus-timetable/rules';

import { isSoundList, readEach, readPiece } from './layout';
import { listKey, withRoutes } from './lists';
import { countRoutes, routesOf } from './packing';
import { newestFirst } from './timetable';

/** Adds what those versions stored, where the timetable has nothing in its place. */
const withFirstRelease = (timetable, stored) => {
  const routes = new Map(
    readEach(stored, 'timetable/route/', ({ route, places, fetchedAt }) => ({
      route: routeSchema.parse(route),
      places: route.stops.map((_, index) => placeSchema.parse(places[index])),
      fetchedAt,
      stamp: fetchedAt || 0,
    }))
      .sort((a, b) => a.stamp - b.stamp)
      .map((entry) => [entry.route.id, entry])
  );

  const searches = readEach(stored, 'timetable/search/', (search, key) => {
    const { routeIds, etag, isOutdated, fetchedAt, ...fields } = search;
    const { from, to } = fields;
    // A board's search had only its name. A search that had lost routes was no longer an answer.
    if ((from && key.endsWith('>')) || !routeIds.every((id) => routes.has(id))) return null;
    const entries = routeIds.map((id) => routes.get(id));
    const reply = {
      routes: entries.map(({ route }) => route),
      places: entries.flatMap(({ places }) => places),
    };
    const sideKey = (target, at) =>
      target ? listKey({ from: target }).slice(0, -1) : key.split('>')[at];
    const keys = [...new Set([[from, to].map(sideKey).join('>'), key])];
    const empty = { keys, fields, fetchedAt, stamp: fetchedAt, pages: [], places: [], buses: 0 };
    return isSoundList(empty) && { ...withRoutes(empty, reply), isWhole: true };
  });

  const boards = readEach(stored, 'timetable/board/', (board, key) => {
    const { city: from, places, parts, wanted, buses: total, fetchedAt } = board;
    const isWhole = wanted.every((id) => parts.includes(id));
    const pages = (isWhole ? wanted : parts).map((id) =>
      readPiece(stored, `timetable/part/${key}/${id}`)
    );
    const head = { keys: [listKey({ from })], fields: { from }, fetchedAt, stamp: fetchedAt };
    const list = { ...head, places, pages, buses: countRoutes(pages), total, isWhole };
    if (!isSoundList(list)) return null;
    // The first part of a board that was cut short repeats buses of the others.
    const distinct = new Map(pages.flatMap(routesOf).map((route) => [route.id, route]));
    if (isWhole) return list.buses === total && list;
    return withRoutes({ ...list, pages: [] }, { routes: [...distinct.values()], places: [] });
  });

  const all = [...timetable.lists, ...newestFirst([...searches, ...boards])];
  const isFirstOfItsKey = (list) => all.find(({ keys }) => keys[0] === list.keys[0]) === list;
  return {
    ...timetable,
    lists: all.filter((list) => timetable.lists.includes(list) || isFirstOfItsKey(list)),
    routes: timetable.routes.size > 0 || routes.size === 0 ? timetable.routes : routes,
  };
};

export default withFirstRelease;
