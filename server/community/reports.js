import { PROBLEMS, rightTimesOf } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';

import { isBlocked, requireRoute, requireUnblocked } from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { findDoubts, openReportsOn, withRightTimes } from './doubts.js';
import { hidingByReports, isMuted } from './hiders.js';
import { badInput, idTaken, notFound } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

/** What replies say of a report. Its author is never among it. */
export const REPORT_COLUMNS = [
  'id',
  'routeId',
  'reason',
  'note',
  'placeId',
  'time',
  'status',
  'createdAt',
];

const findReport = async (db, id) => {
  const rows = await db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'installId', 'revision'])
    .where('id', '=', id)
    .execute();
  return (await withRightTimes(db, rows))[0];
};

export const requireReport = async (db, id) => {
  const report = await findReport(db, id);
  if (!report) throw notFound(PROBLEMS.report.unknown);
  return report;
};

/** Gives the changes that the route then needs. */
export const closeOpenReports = async (change, route, status) => {
  await change.db
    .updateTable('reports')
    .set({ status })
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .execute();
  return { doubts: null };
};

/** For a route's author: the { placeId, time } that most reports give, if any does. */
export const findRightTime = async (db, route) => {
  const rows = await openReportsOn(db, route)
    .select(['placeId', 'time'])
    .orderBy('number')
    .execute();
  const [[report] = []] = rightTimesOf(route, await withRightTimes(db, rows));
  return report;
};

/** A blocked install can still send feedback, to appeal. */
const countReport = async (change, installId, routeId) => {
  if (routeId) await requireUnblocked(change.db, installId);
  const isAppeal = !routeId && (await isBlocked(change.db, installId));
  await countTowardsLimit(change, installId, isAppeal ? 'appeal' : 'report');
};

/** A hidden route takes reports too: one that waited offline may be what explains the hiding. */
export const fileReport = async (change, installId, { id = randomUUID(), ...body }) => {
  const { db } = change;
  const stored = await findReport(db, id);
  if (stored) {
    const { installId: author, revision, ...report } = stored;
    if (author !== installId) throw idTaken();
    return { report, isNew: false };
  }

  await countReport(change, installId, body.routeId);
  const route = body.routeId && (await requireRoute(db, body.routeId));
  const status = route && (await isMuted(change, route, installId)) ? 'dismissed' : 'open';
  const [{ revision: seen = Infinity, ...report }] = await withRightTimes(db, [
    { id, ...body, status, createdAt: change.time },
  ]);
  const revision = route && Math.min(seen, route.revision);
  const isItsStop = ({ placeId }) => placeId === report.placeId;
  if (report.time && revision === route.revision && !route.stops.some(isItsStop)) {
    throw badInput(['placeId'], PROBLEMS.report.notItsStop);
  }
  await db
    .insertInto('reports')
    .values({ ...report, number: change.number, installId, revision })
    .execute();
  if (route) {
    await updateRoute(change, route, {
      doubts: await findDoubts(db, route),
      ...(route.status !== 'hidden' && (await hidingByReports(change, route))),
    });
  }
  return { report, isNew: true };
};
