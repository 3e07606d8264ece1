// How the library lies on the disk: a key for each search, route, board and part of a board,
// since Android can't read back a value of more than about 2 MB.

import { oncePerObject, suggestionSchema, targetSchema } from '@local-bus-timetable/rules';
import * as z from 'zod';

import { TIMETABLE_PREFIX } from './disk';
import { BOARD_BYTES, bytesOf, CACHED_ROUTES, emptyLibrary, takeUpTo } from '../library/library';

const diskKey = (kind, name) => `${TIMETABLE_PREFIX}${kind}/${name}`;
const partKey = (boardKey, partId) => diskKey('part', `${boardKey}/${partId}`);

const boardHeader = oncePerObject((board) => ({
  ...board,
  parts: board.parts.map(({ id }) => id),
}));

const boardEntries = ([key, board]) => [
  [diskKey('board', key), boardHeader(board)],
  ...board.parts.map((part) => [partKey(key, part.id), part]),
];

export const entryBytes = ([, data]) => bytesOf(data);

/** The [key, data] pairs that belong on the disk, those most worth keeping first. */
export const toEntries = ({ searches, routes, boards }) => {
  const newestFirst = (kind, items) =>
    [...items].reverse().map(([name, data]) => [diskKey(kind, name), data]);
  return [
    ...newestFirst('search', searches),
    ...newestFirst('route', routes).slice(0, CACHED_ROUTES),
    ...takeUpTo([...boards].reverse().flatMap(boardEntries), BOARD_BYTES, entryBytes),
  ];
};

/** The library's searches and boards that have a piece missing from the disk. */
export const listsNotOnDisk = ({ searches, boards }, isOnDisk) => {
  const searchKeys = ([key, { routeIds }]) => [
    diskKey('search', key),
    ...routeIds.map((id) => diskKey('route', id)),
  ];
  const boardKeys = (entry) => boardEntries(entry).map(([key]) => key);
  const missing = (lists, keysOf) =>
    [...lists].filter((entry) => !keysOf(entry).every(isOnDisk)).map(([key]) => key);
  return [...missing(searches, searchKeys), ...missing(boards, boardKeys)];
};

const searchSchema = z.object({
  from: targetSchema.nullable(),
  to: targetSchema.nullish(),
  choices: z.array(suggestionSchema).optional(),
  routeIds: z.array(z.string()),
  fetchedAt: z.number(),
});

// Routes and places are checked by hand: a schema would add seconds to a cheap phone's launch.
const isText = (value) => typeof value === 'string';
const isPlace = ({ id, name, city, state }) =>
  typeof id === 'string' &&
  typeof name === 'string' &&
  typeof city === 'string' &&
  typeof state === 'string';

const isSound = {
  search: (search) => searchSchema.safeParse(search).success,
  route: ({ route, places }) =>
    isText(route.id) &&
    isText(route.updatedAt) &&
    route.stops.length >= 2 &&
    route.stops.every(
      ({ placeId, time }, index) =>
        isText(time) && isPlace(places[index]) && places[index].id === placeId
    ),
  board: ({ city, places, wanted, parts }) =>
    targetSchema.safeParse(city).success &&
    places.every(isPlace) &&
    [...wanted, ...parts].every(isText),
};

const isSoundPart = (part) =>
  isText(part?.text) &&
  (!part.hours || [part.hours.atCity, part.hours.anywhere].every(Array.isArray));

const soundItems = (stored, kind, orderBy) => {
  const prefix = diskKey(kind, '');
  const passes = (data) => {
    try {
      return Number.isFinite(data.fetchedAt) && isSound[kind](data);
    } catch {
      return false;
    }
  };
  const items = [];
  stored.forEach((data, key) => {
    if (key.startsWith(prefix) && passes(data)) items.push([key.slice(prefix.length), data]);
  });
  return items.sort((a, b) => a[1][orderBy] - b[1][orderBy]);
};

export const fromEntries = (stored) => {
  const withParts = ([key, header]) => {
    const parts = header.parts.map((id) => stored.get(partKey(key, id)));
    return [key, { ...header, parts: parts.filter(isSoundPart) }];
  };
  return {
    ...emptyLibrary,
    searches: new Map(soundItems(stored, 'search', 'fetchedAt')),
    routes: new Map(soundItems(stored, 'route', 'fetchedAt')),
    boards: new Map(soundItems(stored, 'board', 'openedAt').map(withParts)),
  };
};
