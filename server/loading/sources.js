// Keeps loaded routes in step with their files. A loaded route has no author.

import { byId } from '@local-bus-timetable/rules';
import { isDeepStrictEqual } from 'node:util';

import { clearVotes } from '../community/votes.js';
import { inChunks } from '../database/chunks.js';
import { removeUnusedPlaces } from '../names/unused.js';
import { resolveRoutes } from '../timetable/addRoutes.js';
import { noteNewPlaces, storeNewPlaces } from '../timetable/newPlaces.js';
import { checkStops } from '../timetable/places.js';
import {
  findRoute,
  publicStops,
  removeRoute,
  updateRoute,
  withStops,
} from '../timetable/routeStore.js';

const contentOf = ({ operatorName, daysOfService, stops }) => ({
  operatorName,
  daysOfService,
  stops: publicStops(stops),
});

/**
 * The loaded routes that these bodies bring back or, with a source, correct under the same id.
 * `rewrites` are { route, draft, refusal }.
 */
export const planRewrites = async (db, bodies, source) => {
  const ids = bodies.map(({ id }) => id);
  const rows = await inChunks(ids, (chunk) =>
    db
      .selectFrom('routes')
      .selectAll()
      .where('id', 'in', chunk)
      .where('createdBy', 'is', null)
      .$if(!source, (query) => query.where('deletedAt', 'is not', null))
  );
  const stored = byId(rows.map(withStops));
  const { drafts, placesById } = await resolveRoutes(
    db,
    bodies.filter(({ id }) => stored.has(id))
  );
  const rewrites = drafts.flatMap((draft) => {
    const route = stored.get(draft.id);
    if (!route.deletedAt && isDeepStrictEqual(contentOf(draft), contentOf(route))) return [];
    const refusal = checkStops(draft.stops, placesById);
    if (!refusal) noteNewPlaces(draft.stops, placesById);
    return { route, draft, refusal };
  });
  return { rewrites, placesById };
};

export const rewriteRoutes = async (change, { rewrites, placesById }) => {
  const accepted = rewrites.filter(({ refusal }) => !refusal);
  await storeNewPlaces(change, placesById, null);
  for (const { route, draft } of accepted) {
    await updateRoute(change, route, {
      ...contentOf(draft),
      ...(await clearVotes(change, route)),
      status: route.hiddenBy ? 'hidden' : 'pending',
      revision: route.revision + 1,
      updatedAt: change.time,
      deletedAt: null,
    });
  }
  for (const { route } of accepted) await removeUnusedPlaces(change, route.stops);
};

export const addToSource = ({ db }, source, bodies) =>
  inChunks(
    bodies.map(({ id }) => id),
    (chunk) =>
      db
        .insertInto('sourceRoutes')
        .columns(['source', 'routeId'])
        .expression(
          db
            .selectFrom('routes')
            .select((eb) => [eb.val(source).as('source'), 'id'])
            .where('id', 'in', chunk)
            .where('createdBy', 'is', null)
        )
        .onConflict((conflict) => conflict.doNothing())
  );

/**
 * The source's routes that are not among `keptIds`, as { id, isShared }. A hidden one stays as it
 * is, so that it is still hidden if the file lists it again.
 */
export const findDropped = async (db, source, keptIds) => {
  const rows = await db
    .selectFrom('sourceRoutes')
    .innerJoin('routes', 'id', 'routeId')
    .select(({ exists, selectFrom }) => [
      'id',
      exists(
        selectFrom('sourceRoutes as other')
          .select('other.source')
          .whereRef('other.routeId', '=', 'routes.id')
          .where('other.source', '<>', source)
      ).as('isShared'),
    ])
    .where('source', '=', source)
    .where('status', '<>', 'hidden')
    .execute();
  return rows.filter(({ id }) => !keptIds.has(id));
};

export const dropFromSource = async (change, source, dropped) => {
  const { db } = change;
  for (const { id, isShared } of dropped) {
    const route = await findRoute(db, id);
    if (route.status === 'hidden') continue;
    await db
      .deleteFrom('sourceRoutes')
      .where('source', '=', source)
      .where('routeId', '=', id)
      .execute();
    if (isShared) continue;
    await removeRoute(change, route);
    await removeUnusedPlaces(change, route.stops);
  }
};
