// A moderator's decisions. Each says whether it changed anything, since a queue can be out of date.

import { requireRoute } from './access.js';
import { muteHiders } from './hiders.js';
import { closeOpenReports, requireReport } from './reports.js';
import { clearVotes } from './votes.js';
import { updateRoute } from '../timetable/routeStore.js';

/** `status` is the one that the moderator saw, if she says. */
export const hideRoute = async (change, id, { status }) => {
  const route = await requireRoute(change.db, id);
  if (route.hiddenBy === 'moderator' || (status && status !== route.status)) return false;
  await updateRoute(change, route, { status: 'hidden', hiddenBy: 'moderator' });
  return true;
};

export const restoreRoute = async (change, id) => {
  const route = await requireRoute(change.db, id);
  if (route.status !== 'hidden') return false;
  await closeOpenReports(change, route, { status: 'dismissed' });
  await muteHiders(change, route);
  const noVotes = await clearVotes(change, route);
  await updateRoute(change, route, { ...noVotes, status: 'pending', hiddenBy: null });
  return true;
};

/** `status` is "resolved" or "dismissed". */
export const closeReport = async (change, id, status) => {
  if ((await requireReport(change.db, id)).status !== 'open') return false;
  await change.db.updateTable('reports').set({ status }).where('id', '=', id).execute();
  return true;
};
