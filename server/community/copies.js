// A route and its corrected copies are one line. At most one of a line is live: listed, or hidden in
// a way that a block, or the lifting of one, can undo. So a bus is never listed twice.

import { inChunks } from '../database/chunks.js';

export const lineOf = ({ id, originalId }) => originalId ?? id;

const isLive = ({ deletedAt, hiddenBy }) => !deletedAt && !['moderator', 'copy'].includes(hiddenBy);

/** For each of these routes, the id of another that is live in its place, if any. */
export const findReplacements = async (db, routes) => {
  const relatives = await inChunks(routes.map(lineOf), (lines) =>
    db
      .selectFrom('routes')
      .select(['id', 'originalId', 'hiddenBy', 'deletedAt'])
      .where((eb) => eb('id', 'in', lines).or('originalId', 'in', lines))
  );
  const live = new Map(relatives.filter(isLive).map((route) => [lineOf(route), route.id]));
  return routes.map((route) => (isLive(route) ? undefined : live.get(lineOf(route))));
};

export const isReplaced = async (db, route) => Boolean((await findReplacements(db, [route]))[0]);
