// The ways to download a list: whole, in pages, or as what has changed. A list is
// { version, fields, findEntries(), findChanges(version)?, findMoreFields()?, inPieces()? }. Its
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
  entriesAfter,
} from './pages.js';
import { joinDocuments } from './replyTexts.js';

const GZIP_RATIO = 10;

async function* documentsInPieces(db, entries, textBytes) {
  for await (const piece of inPieces(db, entries, textBytes / GZIP_RATIO)) {
    if (piece.length > 0) yield joinDocuments(piece);
  }
}

const findPage = async (db, entries, position, bytes) => {
  const rest = entriesAfter(entries, position);
  const candidates = fitInto(rest, bytes);
  const page = fitInto(await withDocuments(db, candidates), bytes);
  const last = page.at(-1) ?? candidates.at(-1);
  const isLast = last?.number === rest.at(-1)?.number;
  return {
    documents: joinDocuments(page),
    total: entries.length,
    next: isLast ? undefined : cursorOf({ ...last, start: position.start }),
  };
};

/** Null when the list can't tell what has changed, or it is too much for one reply. */
export const findChangesSince = async (db, list, since) => {
  const changed = await list.findChanges?.(since);
  if (!changed) return null;
  const changes = { since, votes: [], goneIds: [] };
  if (changed.length === 0) return changes;

  const entries = new Map((await list.findEntries()).map((entry) => [entry.number, entry]));
  const [edited, others] = [[], []];
  for (const { number, isEdited } of changed) {
    if (isEdited && entries.has(number)) edited.push(entries.get(number));
    else if (isEdited || entries.has(number)) others.push({ number });
  }
  const room = PAGE_BYTES.changes - others.length * BYTES.vote;
  const fits = (routes) => room > 0 && fitInto(routes, room).length === routes.length;
  if (!fits(edited)) return null;
  const routes = await withDocuments(db, edited);
  if (!fits(routes)) return null;

  for (const { number, ...route } of await findVotes(db, others)) {
    if (entries.has(number) && isListed(route)) changes.votes.push(route);
    else changes.goneIds.push(route.id);
  }
  return { ...changes, documents: joinDocuments(routes) };
};

/** A reply's routes as `documents` or, for all of a large list, as `pieces` of about `pieceBytes`. */
export const findRoutes = async (db, list, { cursor, startAt, pieceBytes }) => {
  if (!cursor && !startAt && list.inPieces) return { pieces: list.inPieces(pieceBytes) };
  const entries = await list.findEntries();
  if (cursor) return findPage(db, entries, positionOf(cursor), PAGE_BYTES.later);
  if (isSmallList(entries)) {
    return { documents: joinDocuments(await withDocuments(db, inTimeOrder(entries))) };
  }
  if (startAt) return findPage(db, entries, startPosition(parseTime(startAt)), PAGE_BYTES.first);
  return { pieces: documentsInPieces(db, inTimeOrder(entries), pieceBytes) };
};

/** What every reply has besides. */
export const findFields = async (list) => ({
  ...list.fields,
  ...(await list.findMoreFields?.()),
  version: list.version,
});
