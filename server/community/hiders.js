// When riders' votes or reports hide a route, and whose they were. After a restore those installs
// are muted for a while: they can't hide that route again.

import { RESTORE_GRACE_DAYS, statusAfterReport, statusAfterVote } from '@local-bus-timetable/rules';

import { openReportsOn } from './doubts.js';
import { inChunks } from '../database/chunks.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const hidersOf = (db, route) =>
  db.selectFrom('hiders').select('installId').where('routeNumber', '=', route.number);

const mutedOn = (change, route) => hidersOf(change.db, route).where('mutedUntil', '>', change.time);

const installIdsOf = async (query) => (await query.execute()).map(({ installId }) => installId);

export const isMuted = async (change, route, installId) =>
  Boolean(await mutedOn(change, route).where('installId', '=', installId).executeTakeFirst());

export const muteHiders = (change, route) =>
  change.db
    .updateTable('hiders')
    .set({ mutedUntil: new Date(change.now + RESTORE_GRACE_DAYS * DAY_MS).toISOString() })
    .where('routeNumber', '=', route.number)
    .where('mutedUntil', 'is', null)
    .execute();

export const forgetHiders = (change, route) =>
  change.db
    .deleteFrom('hiders')
    .where('routeNumber', '=', route.number)
    .where('mutedUntil', 'is', null)
    .execute();

const noteHiders = (change, route, installIds) =>
  inChunks(installIds, (chunk) =>
    change.db
      .insertInto('hiders')
      .values(chunk.map((installId) => ({ routeNumber: route.number, installId })))
      .onConflict((row) =>
        row.columns(['routeNumber', 'installId']).doUpdateSet({ mutedUntil: null })
      )
  );

/**
 * The status that a listed route's votes give it, as changes to the route. A muted install's down
 * vote lowers the score, but brings the route no nearer to being hidden.
 */
export const standingByVotes = async (change, route) => {
  const score = route.upVotes - route.downVotes;
  const status = statusAfterVote(route.status, score);
  if (status !== 'hidden') return { status, hiddenBy: null };

  const downVoters = await installIdsOf(
    change.db
      .selectFrom('votes')
      .select('installId')
      .where('routeNumber', '=', route.number)
      .where('value', '=', -1)
  );
  const muted = new Set(await installIdsOf(mutedOn(change, route)));
  const hiders = downVoters.filter((installId) => !muted.has(installId));
  const mutedVotes = downVoters.length - hiders.length;
  if (statusAfterVote(route.status, score + mutedVotes) !== 'hidden') {
    return { status: route.status, hiddenBy: null };
  }
  await noteHiders(change, route, hiders);
  return { status, hiddenBy: 'votes' };
};

/** The changes that hide a listed route, if it has reports enough since its last edit. */
export const hidingByReports = async (change, route) => {
  const reporters = await installIdsOf(
    openReportsOn(change.db, route).select('installId').distinct()
  );
  if (statusAfterReport(route.status, reporters.length) !== 'hidden') return undefined;
  await noteHiders(change, route, reporters);
  return { status: 'hidden', hiddenBy: 'reports' };
};
