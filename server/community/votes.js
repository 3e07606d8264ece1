import { dayOfMoment, PROBLEMS, toDate } from '@local-bus-timetable/rules';

import { isCreator, requireRoute, requireUnblocked, routeNotFound } from './access.js';
import { countTowardsLimit } from './dailyLimits.js';
import { standingByVotes } from './hiders.js';
import { conflict, forbidden } from '../refusal.js';
import { updateRoute } from '../timetable/routeStore.js';

/** { value, createdAt }, if there is one. */
export const findVote = async (db, route, installId) => {
  if (!installId) return undefined;
  return db
    .selectFrom('votes')
    .select(['value', 'createdAt'])
    .where('routeNumber', '=', route.number)
    .where('installId', '=', installId)
    .executeTakeFirst();
};

/** The day of its latest up vote. */
export const findConfirmedOn = async (db, route) => {
  const { latest } = await db
    .selectFrom('votes')
    .select(({ fn }) => fn.max('createdAt').as('latest'))
    .where('routeNumber', '=', route.number)
    .where('value', '=', 1)
    .executeTakeFirst();
  return latest && toDate(dayOfMoment(latest));
};

/** Removes a route's votes, and gives the changes that the route then needs. */
export const clearVotes = async (change, route) => {
  await change.db.deleteFrom('votes').where('routeNumber', '=', route.number).execute();
  return { upVotes: 0, downVotes: 0, confirmedOn: null };
};

/** Voting up again on a later day says that the bus still runs. */
const confirmsAgain = (change, route, { value, createdAt }) =>
  value === 1 && route.status !== 'hidden' && dayOfMoment(createdAt) < dayOfMoment(change.time);

export const castVote = async (change, installId, routeId, { value, revision }) => {
  const route = await requireRoute(change.db, routeId);
  if (isCreator(route, installId)) {
    throw forbidden('own_route', PROBLEMS.vote.ownRoute);
  }
  const earlier = await findVote(change.db, route, installId);
  const isOutdated = revision !== undefined && revision !== route.revision;
  const isRepeat = earlier?.value === value && !isOutdated;
  if (isRepeat && !confirmsAgain(change, route, earlier)) return route;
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

  const gained = (side) => Number(value === side) - Number(earlier?.value === side);
  const votes = { upVotes: route.upVotes + gained(1), downVotes: route.downVotes + gained(-1) };
  const standing = await standingByVotes(change, { ...route, ...votes });
  const confirmedOn = await findConfirmedOn(change.db, route);
  return updateRoute(change, route, { ...votes, ...standing, confirmedOn });
};
