// Finds buses in the saved lists and single routes. A finder is { key, legsAmong(getRoutes, places) }.
// Routes are slow to unpack, so it asks for them only if their places allow a leg.

import { distinctBy, oncePerObject, placeLookup } from '@local-bus-timetable/rules';

import { routesOf } from './packing';
import { stillHolds } from './routes';
import { newestFirst, placesIn, placesOf } from './timetable';

const legsByFinder = oncePerObject(() => oncePerObject(() => ({})));

/** The same array while the list's packs and places are, so that screens can keep their work. */
const legsOfList = ({ packs, places }, { key, legsAmong }) =>
  (legsByFinder(packs)(places)[key] ??= legsAmong(() => packs.flatMap(routesOf), places));

/** Reads the `whole` list and the routes learnt after it or, without one, all that is saved. */
export const readLegs = (timetable, finder, whole) => {
  const { lists, routes } = timetable;
  const later = [...routes.values()].flatMap(({ route, stamp }) =>
    route && stamp > (whole?.stamp ?? 0) ? route : []
  );
  const laterLegs = later.length > 0 ? finder.legsAmong(() => later, placesOf(routes)) : [];
  const sources = newestFirst([
    ...(whole ? [whole] : lists).map((list) => ({ ...list, legs: legsOfList(list, finder) })),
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
