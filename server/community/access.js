// Who may see a route, and who may write.

import { PROBLEMS } from '@local-bus-timetable/rules';

import { isModerator } from './moderators.js';
import { forbidden, notFound } from '../refusal.js';
import { findRoute } from '../timetable/routeStore.js';

export const routeNotFound = () => notFound(PROBLEMS.route.gone);

export const isCreator = (route, installId) => Boolean(installId) && route.createdBy === installId;

/** A route that exists and hasn't been deleted, though it may be hidden. */
export const requireRoute = async (db, id) => {
  const route = await findRoute(db, id);
  if (!route || route.deletedAt) throw routeNotFound();
  return route;
};

/** A hidden route is seen by its creator and by moderators alone. */
export const requireSightOf = async (db, route, installId) => {
  if (route.status !== 'hidden' || isCreator(route, installId)) return;
  if (!(await isModerator(db, installId))) throw routeNotFound();
};

export const requireModerator = async (db, installId) => {
  if (!(await isModerator(db, installId))) {
    throw forbidden('not_moderator', PROBLEMS.request.notModerator);
  }
};

export const isBlocked = async (db, installId) => {
  if (!installId) return false;
  const query = db.selectFrom('blockedInstalls').selectAll().where('installId', '=', installId);
  return Boolean(await query.executeTakeFirst());
};

export const requireUnblocked = async (db, installId) => {
  if (await isBlocked(db, installId)) throw forbidden('blocked', PROBLEMS.request.blocked);
};
