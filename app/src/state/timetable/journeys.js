// The buses for a trip's journeys with one change are a list of their own, saved like any other.

import {
  cityKey,
  findConnections,
  journeyEnds,
  placeIdsOf,
  targetKey,
} from '@local-bus-timetable/rules';

import { readLegs } from './legs';
import { isIntact, listsFor } from './lists';

/** Undefined unless both ends are known, and are in two towns. */
export const journeysQuery = ({ from, to }) =>
  from?.city && to?.city && cityKey(from) !== cityKey(to)
    ? { kind: 'journeys', from, to }
    : undefined;

const busesAtEitherEnd = ({ from, to }) => ({
  key: `${targetKey(from)}+${targetKey(to)}`,
  legsAmong: (getRoutes, places) => {
    const ids = new Set([...placeIdsOf(from, places), ...placeIdsOf(to, places)]);
    const callsThere = ({ stops }) => stops.some(({ placeId }) => ids.has(placeId));
    return ids.size > 0
      ? getRoutes()
          .filter(callsThere)
          .map((route) => ({ route }))
      : [];
  },
});

const connectionsByLegs = new WeakMap();

/** { connections, placesById, isWhole }. Without their own list, `makesDo` with the other saved buses. */
export const readConnections = (timetable, query, makesDo) => {
  const whole = listsFor(timetable, query).find((list) => list.isWhole && isIntact(list));
  if (!whole && !makesDo) return { connections: [], isWhole: false };
  const { legs, placesById } = readLegs(timetable, busesAtEitherEnd(query), whole);
  if (!connectionsByLegs.has(legs)) {
    const ends = journeyEnds(query.from, query.to, [...placesById.values()]);
    connectionsByLegs.set(
      legs,
      findConnections(
        legs.map(({ route }) => route),
        ends
      )
    );
  }
  return {
    connections: connectionsByLegs.get(legs),
    placesById,
    isWhole: Boolean(whole),
    fetchedAt: whole?.fetchedAt,
  };
};
