// A moderator's decisions. Each applies only to a route as she saw it, and says whether it changed
// anything, since a queue can be out of date.

import { correctionBy, PROBLEMS } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';

import { requireRoute } from './access.js';
import { isReplaced, lineOf } from './copies.js';
import { findDoubts } from './doubts.js';
import { muteHiders } from './hiders.js';
import { closeOpenReports, requireReport } from './reports.js';
import { clearVotes } from './votes.js';
import { isAsSeen } from './whyHidden.js';
import { conflict } from '../refusal.js';
import { addRoutes } from '../timetable/addRoutes.js';
import { findRoute, updateRoute } from '../timetable/routeStore.js';

export const hideRoute = async (change, id, { resolvesReports, ...seen }) => {
  const route = await requireRoute(change.db, id);
  if (['moderator', 'copy'].includes(route.hiddenBy) || !isAsSeen(route, seen)) return false;
  await updateRoute(change, route, {
    ...(resolvesReports && (await closeOpenReports(change, route, 'resolved'))),
    status: 'hidden',
    hiddenBy: 'moderator',
  });
  return true;
};

export const restoreRoute = async (change, id, seen) => {
  const route = await requireRoute(change.db, id);
  if (route.status !== 'hidden' || !isAsSeen(route, seen)) return false;
  if (await isReplaced(change.db, route)) return false;
  await muteHiders(change, route);
  await updateRoute(change, route, {
    ...(await closeOpenReports(change, route, 'dismissed')),
    ...(await clearVotes(change, route)),
    status: 'pending',
    hiddenBy: null,
    isBlocked: 0,
  });
  return true;
};

/** Lists a corrected copy in a route's place, and gives it. Gives nothing if the route has changed. */
export const replaceRoute = async (change, original, { seen, copy, installId }) => {
  if (!isAsSeen(original, seen) || (await isReplaced(change.db, original))) return undefined;
  await updateRoute(change, original, {
    ...(await closeOpenReports(change, original, 'resolved')),
    status: 'hidden',
    hiddenBy: 'copy',
  });
  const draft = { ...copy, originalId: lineOf(original) };
  const [{ route, refusal }] = await addRoutes(change, [draft], installId);
  if (refusal) throw refusal;
  return route;
};

/** Gives the corrected copy that the report's time makes. */
export const acceptReport = async (change, id, seen, installId) => {
  const report = await requireReport(change.db, id);
  if (!report.time) throw conflict('no_time', PROBLEMS.report.noTime);
  if (report.status !== 'open') return undefined;
  const route = await requireRoute(change.db, report.routeId);
  const correction = report.revision === route.revision && correctionBy(route, report);
  if (!correction) return undefined;
  const copy = { id: randomUUID(), operatorName: route.operatorName, ...correction };
  return replaceRoute(change, route, { seen, copy, installId });
};

/** `status` is "resolved" or "dismissed". */
export const closeReport = async (change, id, status) => {
  const { db } = change;
  const report = await requireReport(db, id);
  if (report.status !== 'open') return false;
  await db.updateTable('reports').set({ status }).where('id', '=', id).execute();
  const route = report.routeId && (await findRoute(db, report.routeId));
  if (route) await updateRoute(change, route, { doubts: await findDoubts(db, route) });
  return true;
};
