import { PROBLEMS, RESTORE_GRACE_DAYS } from '@local-bus-timetable/rules';
import { sql } from 'kysely';

import { requireRoute } from './access.js';
import { closeOpenReports, REPORT_COLUMNS } from './reports.js';
import { clearVotes } from './votes.js';
import { inChunks } from '../database/chunks.js';
import { notFound } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Of each kind in the queue: the oldest reports, the lowest scores, and the latest hidden. */
const QUEUE_LENGTH = 300;

export const hideRoute = async (change, id) => {
  const route = await requireRoute(change.db, id);
  await updateRoute(change, route, { status: 'hidden', hiddenBy: 'moderator' });
};

export const restoreRoute = async (change, id) => {
  const route = await requireRoute(change.db, id);
  const mutedUntil = new Date(change.now + RESTORE_GRACE_DAYS * DAY_MS).toISOString();
  await closeOpenReports(change, route, { status: 'dismissed' });
  // This takes in the reports that the moderator dismissed one by one before restoring.
  await change.db
    .updateTable('reports')
    .set({ mutedUntil })
    .where('routeId', '=', route.id)
    .where('status', '=', 'dismissed')
    .where('mutedUntil', 'is', null)
    .execute();
  const noVotes = await clearVotes(change, route);
  await updateRoute(change, route, { ...noVotes, status: 'pending', hiddenBy: null });
};

/** `status` is "resolved" or "dismissed". */
export const closeReport = async (change, id, status) => {
  const query = change.db.updateTable('reports').set({ status }).where('id', '=', id);
  const { numUpdatedRows } = await query.executeTakeFirst();
  if (numUpdatedRows === 0n) throw notFound(PROBLEMS.report.unknown);
};

/** Routes that riders hid, then reported ones, then low scores, then those that a moderator hid. */
export const findQueue = async (db) => {
  const reports = await db
    .selectFrom('reports')
    .select(REPORT_COLUMNS)
    .where('status', '=', 'open')
    .orderBy('number')
    .limit(QUEUE_LENGTH)
    .execute();

  const routes = db.selectFrom('routes').select(['id', 'hiddenBy', 'document']);
  const first = (query) => query.orderBy('number', 'desc').limit(QUEUE_LENGTH).execute();
  const hiddenBy = (cause) =>
    first(routes.where('hiddenBy', '=', cause).orderBy('hiddenAt', 'desc'));
  const reportedIds = [...new Set(reports.flatMap(({ routeId }) => routeId ?? []))];
  const reported = await inChunks(reportedIds, (chunk) => routes.where('id', 'in', chunk));
  const inOrder = [
    ...(await hiddenBy('reports')),
    ...(await hiddenBy('votes')),
    ...reported.sort((a, b) => reportedIds.indexOf(a.id) - reportedIds.indexOf(b.id)),
    ...(await first(
      routes.where('score', '<', sql.lit(0)).where('status', '<>', 'hidden').orderBy('score')
    )),
    ...(await hiddenBy('moderator')),
  ];
  const documents = [...new Map(inOrder.map((route) => [route.id, route])).values()].map((route) =>
    JSON.stringify({ ...JSON.parse(route.document), hiddenBy: route.hiddenBy })
  );
  return { documents: documents.join(','), reports };
};
