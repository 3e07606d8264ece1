// How the timetable lies on the disk. A list is a small header, which names the pieces that hold its
// places and packs. A piece never changes, so a check rewrites only the header and what is new.
// The single routes are one value, with no pieces.

import { targetSchema, withTheirPlaces } from '@local-bus-timetable/rules';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { TIMETABLE_PREFIX } from '@/state/utilities/storage/formats';

import { toPack, routesOf } from './packing';
import { newestFirst, placesOf } from './timetable';

const LIST_PREFIX = `${TIMETABLE_PREFIX}list/`;
const ROUTES_KEY = `${TIMETABLE_PREFIX}routes`;

/** Room that is held while there is some, so that on a full disk a new search costs no list. */
export const RESERVE = { key: `${TIMETABLE_PREFIX}reserve`, filler: ' '.repeat(16_000) };

const pieceKeys = new WeakMap();

const keyOfPiece = (piece) => {
  if (!pieceKeys.has(piece)) pieceKeys.set(piece, `${TIMETABLE_PREFIX}piece/${randomUUID()}`);
  return pieceKeys.get(piece);
};

export const keyOf = ({ packs, isWhole, keys, key = ROUTES_KEY }) =>
  packs ? `${LIST_PREFIX}${isWhole ? 'whole' : 'arriving'}/${keys[0]}` : key;

export const piecesOf = ({ places, packs }) =>
  packs ? [places, ...packs].map((piece) => [keyOfPiece(piece), piece]) : [];

export const keysOf = (item) => [keyOf(item), ...piecesOf(item).map(([key]) => key)];

export const headerOf = (item) => {
  if (item === RESERVE) return item.filler;
  if (item.packs)
    return { ...item, places: keyOfPiece(item.places), packs: item.packs.map(keyOfPiece) };
  const pack = toPack([...item.values()].flatMap(({ route }) => route ?? []));
  const entries = [...item].map(([id, { route, places, ...entry }]) => [id, entry]);
  return { pack, places: placesOf(item), entries };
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
  list.packs.every(({ text }) => typeof text === 'string');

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
    const [places, ...packs] = [header.places, ...header.packs].map((k) => readPiece(stored, k));
    const list = { ...header, places, packs };
    return isSoundList(list) && list;
  });
  const routes = readEach(stored, ROUTES_KEY, ({ pack, places, entries }) => {
    const saved = withTheirPlaces(routesOf(pack), places);
    const copies = new Map(saved.map((copy) => [copy.route.id, copy]));
    const isSound =
      saved.every((copy) => copy.places.every(isPlace)) &&
      entries.every(([, { stamp }]) => Number.isFinite(stamp));
    return isSound && entries.map(([id, entry]) => [id, { ...entry, ...copies.get(id) }]);
  });
  return { lists: newestFirst(lists), routes: new Map(routes) };
};
