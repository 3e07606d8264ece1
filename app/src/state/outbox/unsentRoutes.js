// How routes that the server has yet to confirm are shown to their author.

import { oncePerObject, placeKey } from '@local-bus-timetable/rules';

import { placeGroups } from '@/state/timetable/timetable';

import { routeWrites } from './queue';

const placesByKey = oncePerObject(
  (places) => new Map(places.map((place) => [placeKey(place), place]))
);

export const savedPlace = (timetable, place) =>
  placeGroups(timetable)
    .map((places) => placesByKey(places).get(placeKey(place)))
    .find(Boolean);

/** An add or an edit as { route, places }. A place that the phone doesn't know gets a temporary id. */
export const unsentRouteOf = ({ routeId, payload, createdAt }, timetable) => {
  const places = payload.stops.map(
    ({ place }) => savedPlace(timetable, place) ?? { id: `new:${placeKey(place)}`, ...place }
  );
  const route = {
    id: routeId,
    operatorName: payload.operatorName,
    daysOfService: payload.daysOfService,
    status: 'pending',
    score: 0,
    upVotes: 0,
    downVotes: 0,
    updatedAt: createdAt,
    stops: payload.stops.map(({ place, ...timing }, index) => ({
      ...timing,
      placeId: places[index].id,
    })),
    isWaiting: true,
  };
  return { route, places };
};

let lastWaiting = [];

/** The route writes still to be sent. It stays the same list while only attempts are counted. */
export const waitingRouteWrites = (outbox) => {
  const waiting = outbox.filter(
    ({ kind, routeId }) =>
      kind === 'route' && !routeWrites(outbox, routeId).some(({ refusal }) => refusal)
  );
  const isUnchanged =
    waiting.length === lastWaiting.length &&
    waiting.every(
      ({ id, payload }, index) =>
        id === lastWaiting[index].id && payload === lastWaiting[index].payload
    );
  if (!isUnchanged) lastWaiting = waiting;
  return lastWaiting;
};

/** The stamp of a waiting write, which is later than anything that the server has said. */
export const UNSENT = Infinity;

export const withUnsent = (timetable, writes) => {
  if (writes.length === 0) return timetable;
  const entries = writes.map((write) => [
    write.routeId,
    { ...(write.payload && unsentRouteOf(write, timetable)), stamp: UNSENT },
  ]);
  return { ...timetable, routes: new Map([...timetable.routes, ...entries]) };
};
