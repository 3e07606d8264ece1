// The ways to download a list: whole, in pages, or as what has changed. A list is
// { version, fields, findTrips(), findChanges(version)?, findMoreFields()?, inPieces()? }. Its
// version is read before its routes, so a reply is never older than it says. If it's newer, the
// next check sends those changes again, which does no harm.

import { parseTime } from '@local-bus-timetable/rules';

import { findVotes, inPieces, isListed, withDocuments } from './documents.js';
import {
  BYTES,
  cursorOf,
  fitInto,
  inTimeOrder,
  isSmallList,
  PAGE_BYTES,
  positionOf,
  startPosition,
  tripsAfter,
} from './pages.js';
import { joinDocuments } from './replyTexts.js';

async function* documentsInPieces(db, trips) {
  for await (const piece of inPieces(db, trips)) {
    if (piece.length > 0) yield joinDocuments(piece);
  }
}

const findPage = async (db, trips, position, bytes) => {
  const rest = tripsAfter(trips, position);
  const candidates = fitInto(rest, bytes);
  const page = fitInto(await withDocuments(db, candidates), bytes);
  const last = page.at(-1) ?? candidates.at(-1);
  const isLast = last?.number === rest.at(-1)?.number;
  return {
    documents: joinDocuments(page),
    total: trips.length,
    next: isLast ? undefined : cursorOf({ ...last, start: position.start }),
  };
};

/** Null when the list can't tell what has changed, or it is too much for one reply. */
const findChangesSince = async (db, list, since) => {
  const changed = await list.findChanges?.(since);
  if (!changed) return null;
  const changes = { since, votes: [], goneIds: [] };
  if (changed.length === 0) return changes;

  const trips = new Map((await list.findTrips()).map((trip) => [trip.number, trip]));
  const [edited, others] = [[], []];
  for (const { number, isEdited } of changed) {
    if (isEdited && trips.has(number)) edited.push(trips.get(number));
    else if (isEdited || trips.has(number)) others.push({ number });
  }
  const room = PAGE_BYTES.changes - others.length * BYTES.vote;
  const fits = (routes) => room > 0 && fitInto(routes, room).length === routes.length;
  if (!fits(edited)) return null;
  const routes = await withDocuments(db, edited);
  if (!fits(routes)) return null;

  for (const { number, ...route } of await findVotes(db, others)) {
    if (trips.has(number) && isListed(route)) changes.votes.push(route);
    else changes.goneIds.push(route.id);
  }
  return { ...changes, documents: joinDocuments(routes) };
};

const findRoutes = async (db, list, { since, cursor, startAt }) => {
  const changes = since && !cursor && (await findChangesSince(db, list, since));
  if (changes) return changes;
  if (!cursor && !startAt && list.inPieces) return { pieces: list.inPieces() };
  const trips = await list.findTrips();
  if (cursor) return findPage(db, trips, positionOf(cursor), PAGE_BYTES.later);
  if (isSmallList(trips)) {
    return { documents: joinDocuments(await withDocuments(db, inTimeOrder(trips))) };
  }
  if (startAt) return findPage(db, trips, startPosition(parseTime(startAt)), PAGE_BYTES.first);
  return { pieces: documentsInPieces(db, inTimeOrder(trips)) };
};

/** A reply's fields, with its routes as `documents` or, for all of a large list, as `pieces`. */
export const download = async (db, list, query) => ({
  ...(await findRoutes(db, list, query)),
  ...list.fields,
  ...(await list.findMoreFields?.()),
  version: list.version,
});
