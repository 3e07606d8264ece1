import { statusAfterReport } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';

import { requireRoute, requireSightOf } from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { idTaken } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

/** What replies say of a report. Its author is never among it. */
export const REPORT_COLUMNS = ['id', 'routeId', 'reason', 'note', 'status', 'createdAt'];

const isMuted = async (change, installId, routeId) =>
  Boolean(
    await change.db
      .selectFrom('reports')
      .select('id')
      .where('routeId', '=', routeId)
      .where('installId', '=', installId)
      .where('mutedUntil', '>', change.time)
      .executeTakeFirst()
  );

const hideIfReportedEnough = async (change, route) => {
  const { reporters } = await change.db
    .selectFrom('reports')
    .select((eb) => eb.fn.count('installId').distinct().as('reporters'))
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .executeTakeFirst();
  const status = statusAfterReport(route.status, reporters);
  if (status !== route.status) await updateRoute(change, route, { status, hiddenBy: 'reports' });
};

export const closeOpenReports = (change, route, changes) =>
  change.db
    .updateTable('reports')
    .set(changes)
    .where('routeId', '=', route.id)
    .where('status', '=', 'open')
    .execute();

export const fileReport = async (change, installId, { id = randomUUID(), ...content }) => {
  const { db } = change;
  const stored = await db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'installId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored) {
    const { installId: author, ...report } = stored;
    if (author !== installId) throw idTaken();
    return { report, isNew: false };
  }

  const route = content.routeId && (await requireRoute(db, content.routeId));
  if (route) await requireSightOf(db, route, installId);
  await countTowardsLimit(change, installId, 'report');
  const status = route && (await isMuted(change, installId, route.id)) ? 'dismissed' : 'open';
  const report = { id, ...content, status, createdAt: change.time };
  await db
    .insertInto('reports')
    .values({ ...report, number: change.number, installId })
    .execute();
  if (route) await hideIfReportedEnough(change, route);
  return { report, isNew: true };
};
