// What riders are told of other riders' reports: counts and times, and never a note.

import { DOUBTS } from '@local-bus-timetable/rules';

import { resolveStops } from '../timetable/places.js';

/** Those from before its last edit are about another timetable. */
export const openReportsOn = (db, route) =>
  db
    .selectFrom('reports')
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .where('revision', '=', route.revision);

/** As the route's column holds them. */
export const findDoubts = async (db, route) => {
  const rows = await openReportsOn(db, route)
    .select(({ fn }) => ['reason', fn.count('installId').distinct().as('count')])
    .where('reason', 'in', DOUBTS)
    .groupBy('reason')
    .orderBy('reason')
    .execute();
  if (rows.length === 0) return null;
  return JSON.stringify(Object.fromEntries(rows.map(({ reason, count }) => [reason, count])));
};

/** Stored reports as replies give them. A right time's stop may have been renamed since. */
export const withRightTimes = async (db, rows) => {
  const { stops } = await resolveStops(
    db,
    rows.filter(({ time }) => time)
  );
  return rows.map(({ placeId, time, ...report }) =>
    time ? { ...report, placeId: stops.shift().placeId, time } : report
  );
};
