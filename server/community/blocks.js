// A moderator blocks whoever is behind a route or a report, without learning an install ID.

import { randomUUID } from 'node:crypto';

import { requireRoute } from './access.js';
import { applyBlock, undoBlock } from './blockEffects.js';
import { requireReport } from './reports.js';
import { isAsSeen } from './whyHidden.js';
import { inChunks, insertRows } from '../database/chunks.js';
import { joinDocuments } from '../timetable/replyTexts.js';

/** Each selects { routeNumber, installId }. */
const BEHIND_ROUTES = {
  author: (db) =>
    db
      .selectFrom('routes')
      .select(['number as routeNumber', 'createdBy as installId'])
      .where('createdBy', 'is not', null),
  hiders: (db) => db.selectFrom('hiders').selectAll().where('mutedUntil', 'is', null),
  voters: (db) => db.selectFrom('votes').selectAll().where('value', '=', 1),
};

/** No moderator can be blocked, and nobody twice. */
const blockable = (db, installs) =>
  db
    .selectFrom(installs.as('installs'))
    .where('installId', 'not in', db.selectFrom('moderators').select('installId'))
    .where('installId', 'not in', db.selectFrom('blockedInstalls').select('installId'));

/** For each of these routes, which of "author", "hiders" and "voters" has someone to block. */
export const findBlockable = async (db, routes) => {
  const found = new Map(routes.map(({ number }) => [number, []]));
  for (const [who, behind] of Object.entries(BEHIND_ROUTES)) {
    const rows = await inChunks([...found.keys()], (chunk) =>
      blockable(db, behind(db)).select('routeNumber').distinct().where('routeNumber', 'in', chunk)
    );
    for (const { routeNumber } of rows) found.get(routeNumber).push(who);
  }
  return [...found.values()];
};

/** Each has the report that it was made from, if any, since nothing else tells senders apart. */
const selectBlocks = (db) =>
  db
    .selectFrom('blocks')
    .leftJoin('reports', 'reports.id', 'reportId')
    .select(['blocks.id', 'blocks.number', 'blocks.routeId', 'blocks.createdAt'])
    .select(['who', 'installs', 'routesHidden', 'routesRestored', 'reason', 'note']);

const findBlock = (db, id) => selectBlocks(db).where('blocks.id', '=', id).executeTakeFirst();

/** Gives the block, or nothing if none of the installs can be blocked. */
const blockInstalls = async (change, installs, fields) => {
  const { db, number } = change;
  const members = await installs.select('installId').execute();
  if (members.length === 0) return undefined;
  const block = { ...fields, number, installs: members.length, createdAt: change.time };
  await insertRows(db, 'blocks', [{ ...block, routesHidden: 0, routesRestored: 0 }]);
  await insertRows(
    db,
    'blockedInstalls',
    members.map((member) => ({ ...member, blockNumber: number }))
  );
  const totals = await applyBlock(change, block);
  await db.updateTable('blocks').set(totals).where('number', '=', number).execute();
  return findBlock(db, block.id);
};

export const blockForRoute = async (change, routeId, { id = randomUUID(), who, ...seen }) => {
  const { db } = change;
  const route = await requireRoute(db, routeId);
  const stored = await findBlock(db, id);
  if (stored || !isAsSeen(route, seen)) return stored;
  const installs = blockable(db, BEHIND_ROUTES[who](db)).where('routeNumber', '=', route.number);
  return blockInstalls(change, installs, { id, who, routeId });
};

export const blockForReport = async (change, reportId, { id = randomUUID() }) => {
  const { db } = change;
  const { routeId } = await requireReport(db, reportId);
  const sender = blockable(db, db.selectFrom('reports').selectAll().where('id', '=', reportId));
  const stored = await findBlock(db, id);
  return stored ?? blockInstalls(change, sender, { id, who: 'reporter', routeId, reportId });
};

/** They can write again, and the routes of theirs that it hid return. Says whether it was there. */
export const liftBlock = async (change, id) => {
  const { db } = change;
  const block = await findBlock(db, id);
  if (!block) return false;
  await undoBlock(change, block);
  await db.deleteFrom('blockedInstalls').where('blockNumber', '=', block.number).execute();
  await db.deleteFrom('blocks').where('number', '=', block.number).execute();
  return true;
};

/** Newest first, with the routes that they were made from. */
export const findBlocks = async (db) => {
  const blocks = await selectBlocks(db).orderBy('blocks.number', 'desc').execute();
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
