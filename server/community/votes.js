import { PROBLEMS } from '@local-bus-timetable/rules';

import { isCreator, requireRoute, requireUnblocked, routeNotFound } from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { standingByVotes } from './hiders.js';
import { conflict, forbidden } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

/** 1, -1 or null. */
export const findVote = async (db, route, installId) => {
  if (!installId) return null;
  const vote = await db
    .selectFrom('votes')
    .select('value')
    .where('routeNumber', '=', route.number)
    .where('installId', '=', installId)
    .executeTakeFirst();
  return vote?.value ?? null;
};

/** Removes a route's votes, and gives the changes that the route then needs. */
export const clearVotes = async (change, route) => {
  await change.db.deleteFrom('votes').where('routeNumber', '=', route.number).execute();
  return { upVotes: 0, downVotes: 0 };
};

export const castVote = async (change, installId, routeId, { value, revision }) => {
  const route = await requireRoute(change.db, routeId);
  if (isCreator(route, installId)) {
    throw forbidden('own_route', PROBLEMS.vote.ownRoute);
  }
  const earlier = await findVote(change.db, route, installId);
  const isOutdated = revision !== undefined && revision !== route.revision;
  if (earlier === value && !isOutdated) return route;
  await requireUnblocked(change.db, installId);
  if (route.status === 'hidden') throw routeNotFound();
  if (isOutdated) {
    throw conflict('old_revision', PROBLEMS.vote.oldRevision);
  }

  await countTowardsLimit(change, installId, 'vote');
  const vote = { value, createdAt: change.time };
  await change.db
    .insertInto('votes')
    .values({ routeNumber: route.number, installId, ...vote })
    .onConflict((row) => row.columns(['routeNumber', 'installId']).doUpdateSet(vote))
    .execute();

  const gained = (side) => Number(value === side) - Number(earlier === side);
  const votes = { upVotes: route.upVotes + gained(1), downVotes: route.downVotes + gained(-1) };
  const standing = await standingByVotes(change, { ...route, ...votes });
  return updateRoute(change, route, { ...votes, ...standing });
};
