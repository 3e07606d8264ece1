// A board's routes stay packed as text, a fifth of their size. A search reads the text into rows of
// numbers, and makes routes of only those rows that it needs.

import { MINUTES_PER_DAY, oncePerObject, stopMinute, toTime } from '@local-bus-timetable/rules';

// Positions in a packed row. Its calls are a place's index and a minute, in turns.
const ID = 0;
const CALLS = 8;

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

const DAMAGED = { placeIds: [], rows: [], routes: [] };

const isSoundRow = (row) => typeof row[ID] === 'string' && row[CALLS].length >= 4;

const open = oncePerObject(({ text }) => {
  try {
    const [placeIds, rows] = JSON.parse(text);
    return Array.isArray(placeIds) && rows.every(isSoundRow)
      ? { placeIds, rows, routes: Array(rows.length) }
      : DAMAGED;
  } catch {
    return DAMAGED;
  }
});

/** The part's routes or, given a set of ids, those among them. */
export const routesOfPart = (part, ids) => {
  const { placeIds, rows, routes } = open(part);
  const found = [];
  rows.forEach((row, index) => {
    if (!ids || ids.has(row[ID])) found.push((routes[index] ??= unpackRoute(row, placeIds)));
  });
  return found;
};

export const routesOfBoard = (board, ids) => board.parts.flatMap((part) => routesOfPart(part, ids));

export const partsOf = (boards) => boards.flatMap(({ parts }) => parts);

/** The ids of the parts' routes that call at one of these places, at a minute that is wanted. */
export const idsCallingAt = (parts, wantedPlaceIds, isWanted = () => true) =>
  parts.map(open).flatMap(({ placeIds, rows }) => {
    const places = [...wantedPlaceIds].map((id) => placeIds.indexOf(id)).filter((at) => at >= 0);
    const callsThere = (calls) => {
      for (let at = 0; at < calls.length; at += 2)
        if (places.includes(calls[at]) && isWanted(calls[at + 1])) return true;
      return false;
    };
    return rows.filter((row) => callsThere(row[CALLS])).map((row) => row[ID]);
  });

export const holdsPart = (board, id) =>
  board.parts.some((part) => part.id === id && open(part) !== DAMAGED);

/** Whether it has every part that the server listed, all of one version. */
export const isWholeBoard = (board) => board.wanted.every((id) => holdsPart(board, id));

/** The same, but taking on trust the parts that a glance would not otherwise read. */
export const looksWhole = (board) =>
  board.wanted.every(
    (id) => board.parts.some((part) => part.id === id && part.hours) || holdsPart(board, id)
  );

/** Looks through the text first, which spares reading nearly every part. */
export const findInPart = (part, routeId) =>
  part.text.includes(routeId) ? routesOfPart(part, new Set([routeId]))[0] : undefined;
