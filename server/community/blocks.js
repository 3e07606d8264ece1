// A moderator blocks whoever is behind a route or a report, without learning an install ID.

import { randomUUID } from 'node:crypto';

import { isBlocked, requireRoute } from './access.js';
import { findHiders, forgetHiders, hidingByReports, standingByVotes } from './hiders.js';
import { isModerator } from './moderators.js';
import { requireReport } from './reports.js';
import { inChunks, insertRows } from '../database/chunks.js';
import { joinDocuments } from '../timetable/replyTexts.js';
import { findRoute, updateRoute } from '../timetable/routeStore.js';

const BLOCK_COLUMNS = [
  'id',
  'who',
  'routeId',
  'installs',
  'routesHidden',
  'routesRestored',
  'createdAt',
];

const installsOf = (db, block) =>
  db.selectFrom('blockedInstalls').select('installId').where('blockNumber', '=', block.number);

const routesBy = (db, block) =>
  db.selectFrom('routes').select('id').where('createdBy', 'in', installsOf(db, block));

/** The routes where a moderator has resolved a hider's report, and so agreed with it. */
const upheldRoutes = (db) =>
  db
    .selectFrom('hiders')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .innerJoin('reports', 'reports.routeId', 'routes.id')
    .select('routeNumber')
    .whereRef('reports.installId', '=', 'hiders.installId')
    .whereRef('reports.revision', '=', 'routes.revision')
    .where('reports.status', '=', 'resolved')
    .where('mutedUntil', 'is', null);

/** Works out a route's status afresh, from its author and from the votes and reports it has left. */
const reconsider = async (change, route, votes, status) => {
  await forgetHiders(change, route);
  const listed = { ...route, ...votes, status };
  const standing = (await isBlocked(change.db, route.createdBy))
    ? { status: 'hidden', hiddenBy: 'block' }
    : ((await hidingByReports(change, listed)) ?? (await standingByVotes(change, listed)));
  return updateRoute(change, route, { ...votes, ...standing });
};

/** Takes away a block's votes, and gives how many each route lost: { 1: ups, -1: downs } by id. */
const withdrawVotes = async ({ db }, block) => {
  const votes = await db
    .selectFrom('votes')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .select(['id', 'value'])
    .where('installId', 'in', installsOf(db, block))
    .execute();
  await db.deleteFrom('votes').where('installId', 'in', installsOf(db, block)).execute();
  const lost = new Map(votes.map(({ id }) => [id, { 1: 0, [-1]: 0 }]));
  for (const { id, value } of votes) lost.get(id)[value] += 1;
  return lost;
};

const undoWork = async (change, block) => {
  const { db } = change;
  const lostVotes = await withdrawVotes(change, block);
  await db
    .updateTable('reports')
    .set({ status: 'dismissed' })
    .where('installId', 'in', installsOf(db, block))
    .where('status', '=', 'open')
    .execute();
  const idsOf = async (query) => (await query.execute()).map(({ id }) => id);
  const ownIds = await idsOf(routesBy(db, block).where('status', '<>', 'hidden'));
  const hidByThem = new Set(
    await idsOf(
      db
        .selectFrom('hiders')
        .innerJoin('routes', 'routes.number', 'routeNumber')
        .select('id')
        .where('installId', 'in', installsOf(db, block))
        .where('mutedUntil', 'is', null)
        .where('hiddenBy', 'in', ['votes', 'reports'])
        .where('routes.number', 'not in', upheldRoutes(db))
    )
  );

  const totals = { routesHidden: 0, routesRestored: 0 };
  for (const id of new Set([...ownIds, ...hidByThem, ...lostVotes.keys()])) {
    const route = await findRoute(db, id);
    const { 1: ups = 0, [-1]: downs = 0 } = lostVotes.get(id) ?? {};
    const votes = { upVotes: route.upVotes - ups, downVotes: route.downVotes - downs };
    const wasHidden = route.status === 'hidden';
    if (wasHidden && !hidByThem.has(id)) {
      await updateRoute(change, route, votes);
      continue;
    }
    // A badge that their up votes helped to earn has to be earned without them.
    const from = wasHidden || ups > 0 ? 'pending' : route.status;
    const isHidden = (await reconsider(change, route, votes, from)).status === 'hidden';
    if (isHidden !== wasHidden) totals[isHidden ? 'routesHidden' : 'routesRestored'] += 1;
  }
  return totals;
};

const findBlock = (db, id) =>
  db.selectFrom('blocks').select(BLOCK_COLUMNS).where('id', '=', id).executeTakeFirst();

/** Gives the block, or nothing if none of them can be blocked: no moderator can, and nobody twice. */
const blockInstalls = async (change, candidates, { id = randomUUID(), who, routeId }) => {
  const { db, number } = change;
  const stored = await findBlock(db, id);
  if (stored) return stored;
  const installIds = [];
  for (const installId of candidates.filter(Boolean)) {
    const isExempt = (await isModerator(db, installId)) || (await isBlocked(db, installId));
    if (!isExempt) installIds.push(installId);
  }
  if (installIds.length === 0) return undefined;

  const block = { number, id, who, routeId, installs: installIds.length, createdAt: change.time };
  await insertRows(db, 'blocks', [{ ...block, routesHidden: 0, routesRestored: 0 }]);
  const members = installIds.map((installId) => ({ installId, blockNumber: number }));
  await insertRows(db, 'blockedInstalls', members);
  const totals = await undoWork(change, block);
  await db.updateTable('blocks').set(totals).where('number', '=', number).execute();
  return findBlock(db, id);
};

export const blockForRoute = async (change, routeId, { id, who }) => {
  const route = await requireRoute(change.db, routeId);
  const candidates = who === 'author' ? [route.createdBy] : await findHiders(change.db, route);
  return blockInstalls(change, candidates, { id, who, routeId });
};

export const blockForReport = async (change, reportId, { id }) => {
  const { installId, routeId } = await requireReport(change.db, reportId);
  return blockInstalls(change, [installId], { id, who: 'reporter', routeId });
};

/** They can write again, and the routes of theirs that it hid return. Says whether it was there. */
export const liftBlock = async (change, id) => {
  const { db } = change;
  const block = await db.selectFrom('blocks').selectAll().where('id', '=', id).executeTakeFirst();
  if (!block) return false;
  const hidden = await routesBy(db, block).where('hiddenBy', '=', 'block').execute();
  await db.deleteFrom('blockedInstalls').where('blockNumber', '=', block.number).execute();
  await db.deleteFrom('blocks').where('number', '=', block.number).execute();
  for (const { id } of hidden) await reconsider(change, await findRoute(db, id), {}, 'pending');
  return true;
};

/** Newest first, with the routes that they were made from. */
export const findBlocks = async (db) => {
  const blocks = await db
    .selectFrom('blocks')
    .select(BLOCK_COLUMNS)
    .orderBy('number', 'desc')
    .execute();
  const routeIds = new Set(blocks.flatMap(({ routeId }) => routeId ?? []));
  const routes = await inChunks([...routeIds], (chunk) =>
    db
      .selectFrom('routes')
      .select('document')
      .where('id', 'in', chunk)
      .where('deletedAt', 'is', null)
  );
  return { documents: joinDocuments(routes), blocks };
};
