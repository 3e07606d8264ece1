// How the timetable lies on the disk. A list is a small header, which names the pieces that hold its
// places and pages. A piece never changes, so a check rewrites only the header and what is new.
// The single routes are one value, with no pieces.

import { targetSchema, withTheirPlaces } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { TIMETABLE_PREFIX } from '@/state/utilities/storage/formats';

import { packPage, routesOf } from './packing';
import { newestFirst, placesOf } from './timetable';

const LIST_PREFIX = `${TIMETABLE_PREFIX}list/`;
const ROUTES_KEY = `${TIMETABLE_PREFIX}routes`;

const pieceKeys = new WeakMap();

const keyOfPiece = (piece) => {
  if (!pieceKeys.has(piece)) pieceKeys.set(piece, `${TIMETABLE_PREFIX}piece/${randomUUID()}`);
  return pieceKeys.get(piece);
};

export const keyOf = ({ pages, isWhole, keys }) =>
  pages ? `${LIST_PREFIX}${isWhole ? 'whole' : 'arriving'}/${keys[0]}` : ROUTES_KEY;

export const piecesOf = ({ places, pages }) =>
  pages ? [places, ...pages].map((piece) => [keyOfPiece(piece), piece]) : [];

export const keysOf = (item) => [keyOf(item), ...piecesOf(item).map(([key]) => key)];

export const headerOf = (item) => {
  if (item.pages)
    return { ...item, places: keyOfPiece(item.places), pages: item.pages.map(keyOfPiece) };
  const page = packPage([...item.values()].flatMap(({ route }) => route ?? []));
  const entries = [...item].map(([id, { route, places, ...entry }]) => [id, entry]);
  return { page, places: placesOf(item), entries };
};

const headerSchema = z.object({
  keys: z.array(z.string()).min(1),
  fields: z.object({ from: targetSchema.nullable(), to: targetSchema.nullish() }),
  stamp: z.number(),
  fetchedAt: z.number(),
});

// Places are checked by hand: a schema would add seconds to a cheap phone's launch.
const isPlace = (place) =>
  typeof place.id === 'string' &&
  typeof place.name === 'string' &&
  typeof place.city === 'string' &&
  typeof place.state === 'string';

export const isSoundList = (list) =>
  headerSchema.safeParse(list).success &&
  list.places.every(isPlace) &&
  (list.places.length > 0 || list.buses === 0) &&
  list.pages.every(({ text }) => typeof text === 'string');

/** What `read` makes of each value under a prefix. One that is damaged costs only itself. */
export const readEach = (stored, prefix, read) =>
  [...stored].flatMap(([key, value]) => {
    try {
      return (key.startsWith(prefix) && read(value, key.slice(prefix.length))) || [];
    } catch {
      return [];
    }
  });

export const readPiece = (stored, key) => {
  pieceKeys.set(stored.get(key), key);
  return stored.get(key);
};

export const readTimetable = (stored) => {
  const lists = readEach(stored, LIST_PREFIX, (header) => {
    const [places, ...pages] = [header.places, ...header.pages].map((k) => readPiece(stored, k));
    const list = { ...header, places, pages };
    return isSoundList(list) && list;
  });
  const routes = readEach(stored, ROUTES_KEY, ({ page, places, entries }) => {
    const saved = withTheirPlaces(routesOf(page), places);
    const copies = new Map(saved.map((copy) => [copy.route.id, copy]));
    const isSound =
      saved.every((copy) => copy.places.every(isPlace)) &&
      entries.every(([, { stamp }]) => Number.isFinite(stamp));
    return isSound && entries.map(([id, entry]) => [id, { ...entry, ...copies.get(id) }]);
  });
  return { lists: newestFirst(lists), routes: new Map(routes) };
};
