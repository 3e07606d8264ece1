// Who may see a route.

import { PROBLEMS } from '@local-bus-timetable/rules';

import { isModerator } from './moderators.js';
import { notFound } from '../refusal.js';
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
