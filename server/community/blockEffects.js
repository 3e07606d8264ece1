// What a block does to routes, and what lifting it undoes. Both touch only its own installs' work.

import { groupBy, VERIFY_AT_SCORE } from '@local-bus-timetable/rules';

import { findDoubts } from './doubts.js';
import { forgetHiders, hidingByReports, standingByVotes } from './hiders.js';
import { findConfirmedOn } from './votes.js';
import { giveWay } from '../giveWay.js';
import { findRoute, updateRoute } from '../timetable/routeStore.js';

const installsOf = (db, block) =>
  db.selectFrom('blockedInstalls').select('installId').where('blockNumber', '=', block.number);

const markOwnRoutes = (db, block, isBlocked) =>
  db
    .updateTable('routes')
    .set({ isBlocked })
    .where('createdBy', 'in', installsOf(db, block))
    .where('deletedAt', 'is', null)
    .returning(['id', 'hiddenBy'])
    .execute();

/** A moderator agreed with a report that hid it, from someone who is not blocked. */
const isUpheld = ({ exists, selectFrom }) =>
  exists(
    selectFrom('reports')
      .innerJoin('hiders as sender', 'sender.installId', 'reports.installId')
      .select('reports.id')
      .whereRef('sender.routeNumber', '=', 'routes.number')
      .where('sender.mutedUntil', 'is', null)
      .whereRef('reports.routeId', '=', 'routes.id')
      .whereRef('reports.revision', '=', 'routes.revision')
      .where('reports.status', '=', 'resolved')
      .where('reports.installId', 'not in', selectFrom('blockedInstalls').select('installId'))
  );

const findHiddenBy = (db, block) =>
  db
    .selectFrom('hiders')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .select('id')
    .where('installId', 'in', installsOf(db, block))
    .where('mutedUntil', 'is', null)
    .where('hiddenBy', 'in', ['votes', 'reports'])
    .where((eb) => eb.not(isUpheld(eb)))
    .execute();

const withdrawVotes = async (db, block) => {
  const votes = await db
    .selectFrom('votes')
    .innerJoin('routes', 'routes.number', 'routeNumber')
    .select(['id', 'value'])
    .where('installId', 'in', installsOf(db, block))
    .execute();
  await db.deleteFrom('votes').where('installId', 'in', installsOf(db, block)).execute();
  return votes;
};

const withdrawReports = (db, block) =>
  db
    .updateTable('reports')
    .set({ status: 'dismissed' })
    .where('installId', 'in', installsOf(db, block))
    .where('status', '=', 'open')
    .returning('routeId as id')
    .execute();

/** The changes that list a route as `status`, unless its author's block or other riders hide it. */
const listing = async (change, route, status) => {
  await forgetHiders(change, route);
  if (route.isBlocked) return { status: 'hidden', hiddenBy: 'block' };
  const listed = { ...route, status };
  return (await hidingByReports(change, listed)) ?? standingByVotes(change, listed);
};

/** The changes to a route that has lost these votes, and perhaps some reports. */
const afterWithdrawal = async (db, route, lostVotes = []) => {
  const lost = (side) => lostVotes.filter(({ value }) => value === side).length;
  const upVotes = route.upVotes - lost(1);
  const badge = route.status === 'hidden' ? route.listedAs : route.status;
  return {
    upVotes,
    downVotes: route.downVotes - lost(-1),
    confirmedOn: await findConfirmedOn(db, route),
    doubts: await findDoubts(db, route),
    // It can't have earned its badge without them.
    listedAs: lost(1) > 0 && upVotes < VERIFY_AT_SCORE ? 'pending' : badge,
  };
};

export const applyBlock = async (change, block) => {
  const { db } = change;
  const byRoute = (rows) => groupBy(rows, ({ id }) => id);
  const votes = byRoute(await withdrawVotes(db, block));
  const reported = byRoute(await withdrawReports(db, block));
  const own = byRoute(await markOwnRoutes(db, block, 1));
  const hid = byRoute(await findHiddenBy(db, block));
  const ids = [votes, reported, own, hid].flatMap((each) => [...each.keys()]).filter(Boolean);

  const totals = { routesHidden: 0, routesRestored: 0 };
  for (const id of new Set(ids)) {
    const route = await findRoute(db, id);
    const wasHidden = route.status === 'hidden';
    const changes = await afterWithdrawal(db, route, votes.get(id));
    if (!wasHidden || hid.has(id)) {
      Object.assign(changes, await listing(change, { ...route, ...changes }, changes.listedAs));
    }
    const isHidden = (await updateRoute(change, route, changes)).status === 'hidden';
    if (isHidden !== wasHidden) totals[isHidden ? 'routesHidden' : 'routesRestored'] += 1;
    await giveWay();
  }
  return totals;
};

export const undoBlock = async (change, block) => {
  for (const { id, hiddenBy } of await markOwnRoutes(change.db, block, 0)) {
    if (hiddenBy !== 'block') continue;
    const route = await findRoute(change.db, id);
    await updateRoute(change, route, await listing(change, route, route.listedAs));
    await giveWay();
  }
};
