// How routes that the server has yet to confirm are shown to their author.

import { oncePerObject, placeKey } from '@local-bus-timetable/rules';

import { routeWrites } from './queue';
import { knownPlaces } from '../library/library';

const placesByKey = oncePerObject(
  (library) => new Map([...knownPlaces(library).values()].map((place) => [placeKey(place), place]))
);

/** An add or an edit as { route, places }. A place that the phone doesn't know gets a passing id. */
export const draftOf = ({ routeId, payload, createdAt }, library) => {
  const places = payload.stops.map(
    ({ place }) =>
      placesByKey(library).get(placeKey(place)) ?? { id: `new:${placeKey(place)}`, ...place }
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
    stops: payload.stops.map(({ time, dayOffset }, index) => ({
      placeId: places[index].id,
      time,
      dayOffset,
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

export const withUnsent = (library, writes) => {
  if (writes.length === 0) return library;
  const entry = (write) => [write.routeId, write.payload ? draftOf(write, library) : null];
  return { ...library, unsent: new Map(writes.map(entry)) };
};
