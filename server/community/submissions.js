// What a contributor does with her own routes. The phone repeats a write whose reply it lost, so
// each of these recognises a repeat before anything else can refuse it.

import { PROBLEMS } from '@local-bus-timetable/rules';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  isBlocked,
  isCreator,
  requireModerator,
  requireRoute,
  requireSightOf,
  requireUnblocked,
} from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { withRightTimes } from './doubts.js';
import { replaceRoute } from './moderation.js';
import { REPORT_COLUMNS } from './reports.js';
import { clearVotes } from './votes.js';
import { withWhyHidden } from './whyHidden.js';
import { respellOwnPlaces } from '../names/respell.js';
import { removeUnusedPlaces } from '../names/unused.js';
import { conflict, forbidden, idTaken } from '../refusal.js';
import { addRoutes } from '../timetable/addRoutes.js';
import { noteNewPlaces, storeNewPlaces } from '../timetable/newPlaces.js';
import { checkStops, resolveStops } from '../timetable/places.js';
import { joinDocuments } from '../timetable/replyTexts.js';
import { findRoute, publicStops, removeRoute, updateRoute } from '../timetable/routeStore.js';

const MAX_CONTRIBUTIONS = 1000;

const requireOwnRoute = async (db, id, installId) => {
  const route = await requireRoute(db, id);
  await requireSightOf(db, route, installId);
  if (!isCreator(route, installId)) {
    throw forbidden('not_yours', PROBLEMS.route.notYours);
  }
  return route;
};

const requirePending = ({ status }) => {
  if (status === 'verified') {
    throw conflict('verified', PROBLEMS.route.verified);
  }
  if (status === 'hidden') {
    throw conflict('hidden', PROBLEMS.route.hidden);
  }
};

const contentOf = ({ operatorName, daysOfService, stops }) => ({
  operatorName,
  daysOfService,
  stops: publicStops(stops),
});

/** A moderator's corrected copy `replaces` a route, and is not one of her submissions. */
export const submitRoute = async (
  change,
  installId,
  { id = randomUUID(), replaces, seen = {}, ...content },
  routesPerDay
) => {
  const stored = await findRoute(change.db, id);
  if (stored) {
    if (!isCreator(stored, installId)) throw idTaken();
    return { route: stored, isNew: false };
  }
  await requireUnblocked(change.db, installId);
  if (replaces) {
    await requireModerator(change.db, installId);
    const original = await requireRoute(change.db, replaces);
    const route = await replaceRoute(change, original, {
      seen,
      copy: { id, ...content },
      installId,
    });
    if (!route) throw conflict('changed', PROBLEMS.route.changed);
    return { route, isNew: true };
  }
  await countTowardsLimit(change, installId, 'route', routesPerDay);
  const [{ route, refusal }] = await addRoutes(change, [{ id, ...content }], installId);
  if (refusal) throw refusal;
  return { route, isNew: true };
};

export const editRoute = async (change, installId, id, body) => {
  const route = await requireOwnRoute(change.db, id, installId);
  const { stops, placesById } = await resolveStops(change.db, body.stops);
  const content = contentOf({ ...body, stops });
  if (isDeepStrictEqual(content, contentOf(route))) {
    // A new spelling alone leaves the timetable, and so its votes, as they were.
    const mayEdit = route.status === 'pending' && !(await isBlocked(change.db, installId));
    if (mayEdit && (await respellOwnPlaces(change, installId, stops))) {
      await countTowardsLimit(change, installId, 'edit');
    }
    return route;
  }
  await requireUnblocked(change.db, installId);
  requirePending(route);
  await countTowardsLimit(change, installId, 'edit');

  const refusal = checkStops(stops, placesById);
  if (refusal) throw refusal;
  noteNewPlaces(stops, placesById);
  await storeNewPlaces(change, placesById, installId);
  const edited = await updateRoute(change, route, {
    ...content,
    ...(await clearVotes(change, route)),
    clearedVotes: route.upVotes + route.downVotes,
    revision: route.revision + 1,
    updatedAt: change.time,
  });
  await removeUnusedPlaces(change, route.stops);
  await respellOwnPlaces(change, installId, stops);
  return edited;
};

export const deleteRoute = async (change, installId, id) => {
  const stored = await findRoute(change.db, id);
  if (stored?.deletedAt && isCreator(stored, installId)) return;
  const route = await requireOwnRoute(change.db, id, installId);
  await requireUnblocked(change.db, installId);
  requirePending(route);
  await removeRoute(change, route);
  await removeUnusedPlaces(change, route.stops);
};

/** An install's routes and reports, newest first. */
export const findContributions = async (db, installId) => {
  const newest = (query) => query.orderBy('number', 'desc').limit(MAX_CONTRIBUTIONS).execute();
  const routes = await newest(
    db
      .selectFrom('routes')
      .select(['id', 'originalId', 'hiddenBy', 'document'])
      .where('createdBy', '=', installId)
      .where('deletedAt', 'is', null)
  );
  const reports = await newest(
    db.selectFrom('reports').select(REPORT_COLUMNS).where('installId', '=', installId)
  );
  return {
    documents: joinDocuments(await withWhyHidden(db, routes)),
    reports: await withRightTimes(db, reports),
  };
};
