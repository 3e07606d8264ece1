// A board's routes stay packed as text, a fifth of their size, until a search needs them.

import { MINUTES_PER_DAY, oncePerObject, stopMinute, toTime } from '@local-bus-timetable/rules';

const times = [];
const timeAt = (minute) => (times[minute] ??= toTime(minute));

export const packPart = (id, routes) => {
  const placeIds = [...new Set(routes.flatMap(({ stops }) => stops.map((stop) => stop.placeId)))];
  const indexOf = new Map(placeIds.map((placeId, index) => [placeId, index]));
  const rows = routes.map((route) => [
    route.id,
    route.operatorName,
    route.daysOfService,
    route.status === 'verified' ? 1 : 0,
    route.upVotes,
    route.downVotes,
    route.revision,
    route.updatedAt,
    route.stops.flatMap((stop) => [indexOf.get(stop.placeId), stopMinute(stop)]),
  ]);
  return { id, text: JSON.stringify([placeIds, rows]) };
};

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
    calls,
  ] = row;
  const stops = [];
  for (let at = 0; at < calls.length; at += 2) {
    const minute = calls[at + 1];
    const dayOffset = minute < MINUTES_PER_DAY ? 0 : 1;
    stops.push({ placeId: placeIds[calls[at]], time: timeAt(minute), dayOffset });
  }
  const status = verified ? 'verified' : 'pending';
  const score = upVotes - downVotes;
  return {
    id,
    operatorName,
    daysOfService,
    status,
    score,
    upVotes,
    downVotes,
    revision,
    updatedAt,
    stops,
  };
};

/** Null if the text is damaged. */
const unpack = oncePerObject(({ text }) => {
  try {
    const [placeIds, rows] = JSON.parse(text);
    return rows.map((row) => unpackRoute(row, placeIds));
  } catch {
    return null;
  }
});

export const routesOfPart = (part) => unpack(part) ?? [];

export const routesOfBoard = (board) => board.parts.flatMap(routesOfPart);

export const holdsPart = (board, id) => board.parts.some((part) => part.id === id && unpack(part));

/** Whether it has every part that the server listed, all of one version. */
export const isWholeBoard = (board) => board.wanted.every((id) => holdsPart(board, id));

/** Looks through the text first, which spares unpacking nearly every part. */
export const findInPart = (part, routeId) =>
  part.text.includes(routeId) ? routesOfPart(part).find(({ id }) => id === routeId) : undefined;
