import { PROBLEMS } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';

import { requireRoute, requireUnblocked } from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { hidingByReports, isMuted } from './hiders.js';
import { idTaken, notFound } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

/** What replies say of a report. Its author is never among it. */
export const REPORT_COLUMNS = ['id', 'routeId', 'reason', 'note', 'status', 'createdAt'];

const findReport = (db, id) =>
  db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'installId'])
    .where('id', '=', id)
    .executeTakeFirst();

export const requireReport = async (db, id) => {
  const report = await findReport(db, id);
  if (!report) throw notFound(PROBLEMS.report.unknown);
  return report;
};

export const closeOpenReports = (change, route, changes) =>
  change.db
    .updateTable('reports')
    .set(changes)
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .execute();

/** A hidden route takes reports too: one that waited offline may be what explains the hiding. */
export const fileReport = async (
  change,
  installId,
  { id = randomUUID(), revision, ...content }
) => {
  const { db } = change;
  const stored = await findReport(db, id);
  if (stored) {
    const { installId: author, ...report } = stored;
    if (author !== installId) throw idTaken();
    return { report, isNew: false };
  }

  await requireUnblocked(db, installId);
  const route = content.routeId && (await requireRoute(db, content.routeId));
  await countTowardsLimit(change, installId, 'report');
  const status = route && (await isMuted(change, route, installId)) ? 'dismissed' : 'open';
  const report = { id, ...content, status, createdAt: change.time };
  await db
    .insertInto('reports')
    .values({
      ...report,
      number: change.number,
      installId,
      revision: route && Math.min(revision ?? Infinity, route.revision),
    })
    .execute();
  const hiding = route && route.status !== 'hidden' && (await hidingByReports(change, route));
  if (hiding) await updateRoute(change, route, hiding);
  return { report, isNew: true };
};
