// Finds the buses of a search whose ends are known, in the saved lists and single routes.

import {
  distinctBy,
  findLegs,
  oncePerObject,
  placeIdsOf,
  placeLookup,
  targetKey,
} from '@local-bus-timetable/rules';

import { isForJourneys } from './lists';
import { routesOf } from './packing';
import { stillHolds } from './routes';
import { newestFirst, placesIn, placesOf } from './timetable';

/** Routes are slow to unpack, so they are asked for only if their places allow a leg. */
const legsAmong = (getRoutes, places, search) => {
  const [fromIds, toIds] = [search.from, search.to].map((end) => end && placeIdsOf(end, places));
  if (!isForJourneys(search))
    return fromIds.size > 0 && toIds?.size !== 0 ? findLegs(getRoutes(), fromIds, toIds) : [];
  // Journeys have no legs of their own: any bus that calls at either end may be part of one.
  const isEnd = ({ placeId }) => fromIds.has(placeId) || toIds.has(placeId);
  const routes = fromIds.size + toIds.size > 0 ? getRoutes() : [];
  return routes.filter(({ stops }) => stops.some(isEnd)).map((route) => ({ route }));
};

const legsByQuestion = oncePerObject(() => ({}));

/** A list's legs stay the same array while its pages do, so that screens can keep their work. */
export const legsOfList = ({ pages, places }, search) => {
  const key = `${targetKey(search.from)}>${search.to && targetKey(search.to)} ${search.kind}`;
  return (legsByQuestion(pages)[key] ??= legsAmong(() => pages.flatMap(routesOf), places, search));
};

/** Reads the `whole` list and the routes learnt after it or, without one, all that is saved. */
export const readLegs = (timetable, search, whole) => {
  const { lists, routes } = timetable;
  const later = [...routes.values()].flatMap(({ route, stamp }) =>
    route && stamp > (whole?.stamp ?? 0) ? route : []
  );
  const laterLegs = later.length > 0 ? legsAmong(() => later, placesOf(routes), search) : [];
  const sources = newestFirst([
    ...(whole ? [whole] : lists).map((list) => ({ ...list, legs: legsOfList(list, search) })),
    ...laterLegs.map((leg) => ({ ...routes.get(leg.route.id), legs: [leg] })),
  ])
    .filter(({ legs }) => legs.length > 0)
    .reverse();
  const legs = sources.flatMap((source) =>
    source.legs.filter(({ route }) => stillHolds(timetable, route, source))
  );
  const [oldest] = sources;
  const isAsFetched = sources.length === 1 && legs.length === oldest.legs.length;
  return {
    legs: isAsFetched ? oldest.legs : distinctBy(legs, ({ route }) => route.id),
    placesById: isAsFetched ? placeLookup(oldest.places) : placesIn(sources),
    fetchedAt: oldest?.fetchedAt,
  };
};
