// Saved routes stay in packs of text, a fifth of their size, until something reads them.

import { MINUTES_PER_DAY, oncePerObject, stopMinute, toTime } from '@local-bus-timetable/rules';

const ROUTES_PER_PACK = 200;

/** A row's calls are a place's index and a minute, in turns. An untimed stop's index is inverted. */
export const toPack = (routes) => {
  const indexes = new Map();
  const packStops = (stops) => {
    const calls = [];
    for (const stop of stops) {
      if (!indexes.has(stop.placeId)) indexes.set(stop.placeId, indexes.size);
      const index = indexes.get(stop.placeId);
      calls.push(stop.isUntimed ? ~index : index, stopMinute(stop));
    }
    return calls;
  };
  const rows = routes.map((route) => {
    const { id, operatorName, daysOfService, status, revision, updatedAt, stops } = route;
    const votes = [Number(status === 'verified'), route.upVotes, route.downVotes];
    const { confirmedOn, doubts, originalId } = route;
    const optional =
      confirmedOn || doubts || originalId ? [{ confirmedOn, doubts, originalId }] : [];
    return [
      id,
      operatorName,
      daysOfService,
      ...votes,
      revision,
      updatedAt,
      ...optional,
      packStops(stops),
    ];
  });
  return { text: JSON.stringify([[...indexes.keys()], rows]) };
};

export const toPacks = (routes) =>
  Array.from({ length: Math.ceil(routes.length / ROUTES_PER_PACK) }, (_, index) =>
    toPack(routes.slice(index * ROUTES_PER_PACK, (index + 1) * ROUTES_PER_PACK))
  );

const times = [];

const unpackRoute = (row, placeIds) => {
  const [
    id,
    operatorName,
    daysOfService,
    verified,
    upVotes,
    downVotes,
    revision,
    updatedAt,
    optional,
  ] = row;
  const calls = row.at(-1);
  const stops = [];
  for (let at = 0; at < calls.length; at += 2) {
    const index = calls[at];
    const minute = calls[at + 1];
    const stop = {
      placeId: placeIds[index < 0 ? ~index : index],
      time: (times[minute] ??= toTime(minute)),
      dayOffset: minute < MINUTES_PER_DAY ? 0 : 1,
    };
    stops.push(index < 0 ? { ...stop, isUntimed: true } : stop);
  }
  const route = { id, operatorName, daysOfService, upVotes, downVotes, revision, updatedAt, stops };
  route.status = verified ? 'verified' : 'pending';
  route.score = upVotes - downVotes;
  return optional === calls ? route : Object.assign(route, optional);
};

/** A damaged pack has none. */
export const routesOf = oncePerObject(({ text }) => {
  try {
    const [placeIds, rows] = JSON.parse(text);
    return rows.map((row) => unpackRoute(row, placeIds));
  } catch {
    return [];
  }
});

export const countRoutes = (packs) => packs.reduce((sum, pack) => sum + routesOf(pack).length, 0);
