import { LIMITS, withStandInTimes } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { logEdits } from './cityCalls.js';
import { createTally } from './counts.js';
import { findPlaces } from './places.js';
import { completed, removeRoute, updateRoute, withStops } from './routeStore.js';
import { chunksOf, inChunks } from '../database/chunks.js';

/** So few that parsing them keeps no other request waiting. */
const ROUTES_AT_ONCE = 50;

const findRouteNumbers = async (db, places) => {
  const numbers = places.map(({ number }) => number);
  const calls = await inChunks(numbers, (chunk) =>
    db.selectFrom('routeStops').select('routeNumber').where('placeNumber', 'in', chunk).distinct()
  );
  return [...new Set(calls.map(({ routeNumber }) => routeNumber))];
};

/** A hidden route blocks no merge. It keeps its first call at a stop, and goes if that leaves it one. */
const dropRepeats = (change, route, stops) =>
  stops.length < LIMITS.stopsMin
    ? removeRoute(change, route)
    : updateRoute(change, route, { stops: withStandInTimes(stops) });

const updateDocuments = (db, routes) =>
  inChunks(routes, (chunk) => {
    const cases = chunk.map(({ number, document }) => sql`when ${number} then ${document}`);
    return db
      .updateTable('routes')
      .set({ document: sql`case "number" ${sql.join(cases, sql` `)} end` })
      .where(
        'number',
        'in',
        chunk.map(({ number }) => number)
      );
  });

/** Puts one stored place for another on every route. Each move is { from, to }. Votes stay. */
export const replacePlaces = async (change, moves) => {
  const { db } = change;
  const newIds = new Map(moves.map(({ from, to }) => [from.id, to.id]));
  const moved = (stop) => ({ ...stop, placeId: newIds.get(stop.placeId) ?? stop.placeId });
  const isFirstCall = ({ placeId }, index, stops) =>
    stops.findIndex((stop) => stop.placeId === placeId) === index;

  const numbers = await findRouteNumbers(
    db,
    moves.map(({ from }) => from)
  );
  const tally = createTally();
  for (const chunk of chunksOf(numbers, ROUTES_AT_ONCE)) {
    const edits = [];
    for (const row of await db
      .selectFrom('routes')
      .selectAll()
      .where('number', 'in', chunk)
      .execute()) {
      const before = withStops(row);
      const after = completed({ ...before, stops: before.stops.map(moved) });
      if (before.status === 'hidden' && !after.stops.every(isFirstCall)) {
        await dropRepeats(change, before, after.stops.filter(isFirstCall));
        continue;
      }
      edits.push({ before, after });
    }
    const [removed, added] = [edits.map(({ before }) => before), edits.map(({ after }) => after)];
    await updateDocuments(db, added);
    const placesById = await findPlaces(
      db,
      [...removed, ...added].flatMap(({ stops }) => stops)
    );
    tally.add({ removed, added }, placesById);
    await logEdits(change, edits, placesById);
  }
  await tally.store(change);
  for (const { from, to } of moves) {
    await db
      .updateTable('routeStops')
      .set({ placeNumber: to.number, cityNumber: to.cityNumber })
      .where('placeNumber', '=', from.number)
      .execute();
  }
};
